/**
 * The downloader's output by file name, until it is verified. It is kept in memory, because staging in
 * IndexedDB adds five transactions per file and leaves the connection idle on a slow device.
 */
export const stagedBlobs = new Map<string, Blob>();
