import { HttpStatusError } from '../../ports/content';
import type { Downloader, TransferRequest } from '../../ports/downloader';
import { createWebDownloadLock } from './download-lock';
import { stagedBlobs } from './staged-blobs';

const HTTP_PARTIAL_CONTENT = 206;
const HTTP_RANGE_NOT_SATISFIABLE = 416;

/** More than a browser's six HTTP/1.1 connections, so that none idles while a file is being verified. */
const MAX_PARALLEL_TRANSFERS = 12;

async function transferFile({ url, fileName, signal, onProgress }: TransferRequest): Promise<void> {
  const stagedBlob = stagedBlobs.get(fileName);
  const headers = stagedBlob && { Range: `bytes=${stagedBlob.size}-` };
  const response = await fetch(url, { headers, signal, cache: 'no-store', priority: 'low' });
  if (response.status === HTTP_RANGE_NOT_SATISFIABLE) stagedBlobs.delete(fileName);
  if (!response.ok || !response.body) throw new HttpStatusError(url, response.status);

  const isResumed = stagedBlob !== undefined && response.status === HTTP_PARTIAL_CONTENT;
  const parts: BlobPart[] = isResumed ? [stagedBlob] : [];
  let receivedBytes = isResumed ? stagedBlob.size : 0;
  const reader = response.body.getReader();
  try {
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      parts.push(chunk.value);
      receivedBytes += chunk.value.length;
      onProgress(receivedBytes);
    }
  } finally {
    // An interrupted body is staged too, so that the next transfer resumes from its end.
    const type = response.headers.get('Content-Type') ?? '';
    stagedBlobs.set(fileName, new Blob(parts, { type }));
  }
}

export function createWebDownloader(): Downloader {
  return {
    maxParallelTransfers: MAX_PARALLEL_TRANSFERS,
    lock: createWebDownloadLock(),
    transferFile,
    listTransfers: async () => [...stagedBlobs.keys()],
    discardTransfer: async (fileName) => void stagedBlobs.delete(fileName),
  };
}
