import { createHash } from 'node:crypto';
import { getAssetUrl, parseManifest, type AssetInfo, type Manifest } from '@trails/content';
import { listOwnerFiles } from '../../../apps/guide/src/features/downloads/asset-files';

export const SERVER_URL = 'https://guide.test';

const LOGIN_PAGE = Buffer.from('<!doctype html><title>Sign in to use this Wi-Fi</title>');

export type ServerFault =
  | { type: 'unreachable' | 'login-page' | 'wrong-bytes' }
  | { type: 'status'; status: number }
  /** The response ends after `byteCount` bytes: `cut` with a connection error, `stall` with no event. */
  | { type: 'cut' | 'stall'; byteCount: number };

export interface ServerRequest {
  method: string;
  url: string;
  etag?: string | null;
  rangeStart?: number;
}

export interface ServerResponse {
  /** 0 if no connection was made. */
  status: number;
  contentType: string;
  etag: string;
  body: Buffer;
  ending: 'complete' | 'cut' | 'stall';
}

const bodiesBySha256 = new Map<string, Buffer>();

export function calculateSha256(data: Uint8Array): string {
  return createHash('sha256').update(data).digest('hex');
}

/** Returns the `assets` entry for `content`. Every simulated server serves `content` for that entry. */
export function createAsset(content: string): AssetInfo {
  const body = Buffer.from(content);
  const sha256 = calculateSha256(body);
  bodiesBySha256.set(sha256, body);
  return { bytes: body.length, sha256 };
}

function applyFault(response: ServerResponse, fault: ServerFault | undefined): ServerResponse {
  switch (fault?.type) {
    case undefined:
      return response;
    case 'unreachable':
      return { ...response, status: 0, body: Buffer.alloc(0) };
    case 'status':
      return { ...response, status: fault.status, body: Buffer.alloc(0) };
    case 'login-page':
      return { ...response, status: 200, contentType: 'text/html', body: LOGIN_PAGE };
    case 'wrong-bytes':
      return { ...response, body: Buffer.alloc(response.body.length, '?') };
    case 'cut':
    case 'stall':
      return { ...response, body: response.body.subarray(0, fault.byteCount), ending: fault.type };
  }
}

/** An in-memory publisher's server, with injectable faults. */
export function createSimulatedServer() {
  const bodiesByUrl = new Map<string, Buffer>();

  function createResponse({ url, etag: cachedEtag, rangeStart = 0 }: ServerRequest): ServerResponse {
    const body = bodiesByUrl.get(url);
    const etag = body ? `"${calculateSha256(body)}"` : '';
    const response = {
      contentType: 'application/octet-stream',
      etag,
      body: Buffer.alloc(0),
      ending: 'complete',
    } as const;
    if (!body) return { ...response, status: 404 };
    if (etag === cachedEtag) return { ...response, status: 304 };
    if (rangeStart >= body.length) return { ...response, status: 416 };
    return { ...response, status: rangeStart > 0 ? 206 : 200, body: body.subarray(rangeStart) };
  }

  const server = {
    requests: [] as ServerRequest[],
    /** Called once per request. A test assigns its own function. */
    selectFault: (_request: ServerRequest): ServerFault | undefined => undefined,

    /**
     * Serves `json` as the manifest, with each asset that it references, and deletes earlier versions.
     * An `assets` entry must come from `createAsset`; an asset without one has its URL as its content.
     */
    publishManifest(json: unknown): Manifest {
      const { manifest } = parseManifest(json);
      bodiesByUrl.clear();
      bodiesByUrl.set(`${SERVER_URL}/manifest.json`, Buffer.from(JSON.stringify(json)));
      for (const { owner, path, sha256 } of [manifest.guide, ...manifest.trails].flatMap(listOwnerFiles)) {
        const url = getAssetUrl(SERVER_URL, owner, path);
        bodiesByUrl.set(url, bodiesBySha256.get(sha256 ?? '') ?? Buffer.from(url));
      }
      return manifest;
    },

    handleRequest(request: ServerRequest): ServerResponse {
      server.requests.push(request);
      return applyFault(createResponse(request), server.selectFault(request));
    },

    /** Returns the GET requests for assets, oldest first. */
    listAssetRequests: (): ServerRequest[] =>
      server.requests.filter(({ method, url }) => method === 'GET' && !url.endsWith('/manifest.json')),
  };
  return server;
}

export type SimulatedServer = ReturnType<typeof createSimulatedServer>;
