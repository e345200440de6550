import type { AssetScope } from '@trails/content';

/** The server answered with an error status. */
export class HttpStatusError extends Error {
  readonly status: number;

  constructor(resource: string, status: number) {
    super(`The request for ${resource} returned HTTP ${status}`);
    this.status = status;
  }
}

export interface ManifestResponse {
  /** Not validated. */
  json?: unknown;
  etag: string | null;
}

export interface AssetHeaders {
  /** Null if the server does not state the uncompressed length. */
  bytes: number | null;
  contentType: string | null;
}

/** The publisher's server. A request rejects with `HttpStatusError` on an error status. */
export interface Content {
  /** Resolves to null if the manifest still has `etag`. Rejects if the body is not JSON. */
  fetchManifest(etag: string | null, signal: AbortSignal): Promise<ManifestResponse | null>;
  /** Sends a HEAD request. */
  fetchAssetHeaders(url: string, signal: AbortSignal): Promise<AssetHeaders>;
  getAssetUrl(scope: AssetScope, path: string): string;
}
