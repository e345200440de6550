import { getAssetUrl } from '@trails/content';
import { HttpStatusError, type Content } from '../../../apps/guide/src/ports/content';
import type { Downloader } from '../../../apps/guide/src/ports/downloader';
import { LEADING_BYTE_COUNT, type Files } from '../../../apps/guide/src/ports/files';
import {
  calculateSha256,
  SERVER_URL,
  type ServerRequest,
  type ServerResponse,
  type SimulatedServer,
} from './content-server';

export interface MemoryFiles extends Files {
  verifiedFiles: Map<string, Buffer>;
  stagedFiles: Map<string, Buffer>;
  freeBytes: number | null;
}

function sendRequest(server: SimulatedServer, request: ServerRequest): ServerResponse {
  const response = server.handleRequest(request);
  if (response.status === 0) throw new TypeError('Network request failed');
  if (response.status >= 400) throw new HttpStatusError(request.url, response.status);
  return response;
}

async function waitForResponseEnd({ ending }: ServerResponse, signal: AbortSignal): Promise<void> {
  if (ending === 'stall') await new Promise((resolve) => signal.addEventListener('abort', resolve));
  if (ending !== 'complete') throw new TypeError('The response ended early');
}

export function createMemoryContent(server: SimulatedServer): Content {
  return {
    getAssetUrl: (scope, path) => getAssetUrl(SERVER_URL, scope, path),

    async fetchManifest(etag, signal) {
      const response = sendRequest(server, { method: 'GET', url: `${SERVER_URL}/manifest.json`, etag });
      await waitForResponseEnd(response, signal);
      return response.status === 304
        ? null
        : { json: JSON.parse(response.body.toString()), etag: response.etag };
    },

    async fetchAssetHeaders(url, signal) {
      const response = sendRequest(server, { method: 'HEAD', url });
      await waitForResponseEnd(response, signal);
      return { bytes: response.body.length, contentType: response.contentType };
    },
  };
}

function createMemoryFiles(): MemoryFiles {
  const verifiedFiles = new Map<string, Buffer>();
  const stagedFiles = new Map<string, Buffer>();
  const files: MemoryFiles = {
    verifiedFiles,
    stagedFiles,
    freeBytes: null,
    listFiles: async () => new Map([...verifiedFiles].map(([fileName, data]) => [fileName, data.length])),
    getFileUri: async (fileName) => (verifiedFiles.has(fileName) ? `file:///assets/${fileName}` : undefined),
    deleteFile: async (fileName) => void verifiedFiles.delete(fileName),
    getFreeBytes: async () => files.freeBytes,
    requestPersistence: () => undefined,
    subscribe: () => () => undefined,

    async openStagedFile(fileName) {
      const data = stagedFiles.get(fileName);
      if (!data) return undefined;
      return {
        bytes: data.length,
        sha256: calculateSha256(data),
        leadingBytes: data.subarray(0, LEADING_BYTE_COUNT),
        async commit() {
          verifiedFiles.set(fileName, data);
          stagedFiles.delete(fileName);
        },
      };
    },
  };
  return files;
}

function createMemoryDownloader(server: SimulatedServer, { stagedFiles }: MemoryFiles): Downloader {
  return {
    maxParallelTransfers: 2,
    lock: { acquire: async () => undefined, isHeld: () => true, subscribe: () => () => undefined },
    listTransfers: async () => [...stagedFiles.keys()],
    discardTransfer: async (fileName) => void stagedFiles.delete(fileName),

    async transferFile({ url, fileName, signal, onProgress }) {
      const stagedData = stagedFiles.get(fileName) ?? Buffer.alloc(0);
      const response = sendRequest(server, { method: 'GET', url, rangeStart: stagedData.length });
      const data = response.status === 206 ? Buffer.concat([stagedData, response.body]) : response.body;
      stagedFiles.set(fileName, data);
      onProgress(data.length);
      await waitForResponseEnd(response, signal);
    },
  };
}

/** Returns the `content`, `files` and `downloader` ports, in memory, connected to `server`. */
export function createMemoryDownloadPorts(server: SimulatedServer) {
  const files = createMemoryFiles();
  return { content: createMemoryContent(server), files, downloader: createMemoryDownloader(server, files) };
}
