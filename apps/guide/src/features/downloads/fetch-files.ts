import { StorageFullError, type StagedFile } from '../../ports/files';
import type { AssetFile } from './asset-files';
import type { DownloadContext } from './download-context';
import { runInParallel } from './run-in-parallel';
import type { StallWatchdog } from './stall-watchdog';

/** A download is refused unless it leaves this much space free. */
export const RESERVED_BYTES = 50_000_000;
const MAX_PARALLEL_HEAD_REQUESTS = 6;

/** The server sent something other than the asset, such as a Wi-Fi login page. */
export class CorruptFileError extends Error {}

export interface FetchObserver {
  onBytesReceived(fileName: string, receivedBytes: number): void;
  onFileStored(): void;
}

function assertCanSendRequest({ ports }: DownloadContext, watchdog: StallWatchdog): void {
  watchdog.signal.throwIfAborted();
  if (!ports.network.isOnline()) throw new Error('The device is offline');
}

/** SVG is the only asset type that is markup. */
function hasExpectedType(fileName: string, { leadingBytes }: StagedFile): boolean {
  const leadingText = new TextDecoder().decode(leadingBytes).trimStart();
  return fileName.endsWith('.svg') ? !/^<(!doctype )?html/i.test(leadingText) : !leadingText.startsWith('<');
}

function isValidFile({ inventory }: DownloadContext, file: AssetFile, stagedFile: StagedFile): boolean {
  const expectedSize = inventory.getExpectedSize(file);
  const hasExpectedSize = expectedSize === null ? stagedFile.bytes > 0 : stagedFile.bytes === expectedSize;
  if (!hasExpectedSize) return false;
  return file.sha256 === null
    ? hasExpectedType(file.fileName, stagedFile)
    : stagedFile.sha256 === file.sha256;
}

/** Resolves to false if there is no staged file or it is not valid. */
async function commitIfValid(context: DownloadContext, file: AssetFile): Promise<boolean> {
  const stagedFile = await context.ports.files.openStagedFile(file.fileName);
  if (!stagedFile || !isValidFile(context, file, stagedFile)) return false;
  await context.inventory.commitFile(file.fileName, stagedFile);
  return true;
}

export async function discardTransfer(
  { ports, inventory }: DownloadContext,
  fileName: string,
): Promise<void> {
  await ports.downloader.discardTransfer(fileName);
  inventory.setReceivedSize(fileName, 0);
}

async function fetchFile(
  context: DownloadContext,
  file: AssetFile,
  watchdog: StallWatchdog,
  observer: FetchObserver,
): Promise<void> {
  const { ports, inventory } = context;
  const { fileName } = file;
  const expectedSize = inventory.getExpectedSize(file);

  // The transfer may have finished while the app was not running. Only a known size can prove that.
  if (expectedSize !== null && (await commitIfValid(context, file))) return;

  assertCanSendRequest(context, watchdog);
  const url = ports.content.getAssetUrl(file.owner, file.path);
  await ports.downloader.transferFile({
    url,
    fileName,
    signal: watchdog.signal,
    onProgress(receivedBytes) {
      // Bytes past the expected size are not progress, so the watchdog aborts a body that never ends.
      if (expectedSize !== null && receivedBytes > expectedSize) return;
      watchdog.reset();
      inventory.setReceivedSize(fileName, receivedBytes);
      observer.onBytesReceived(fileName, receivedBytes);
    },
  });
  watchdog.reset();
  if (await commitIfValid(context, file)) return;

  await discardTransfer(context, fileName);
  inventory.clearMeasuredSize(fileName);
  throw new CorruptFileError(`The body of ${url} does not have the expected size, hash or type`);
}

/** Sends a HEAD request for each file whose size the manifest does not give. */
export function measureFiles(
  context: DownloadContext,
  files: AssetFile[],
  watchdog: StallWatchdog,
): Promise<void> {
  const { ports, inventory } = context;
  return runInParallel(files.filter(inventory.needsMeasuring), MAX_PARALLEL_HEAD_REQUESTS, async (file) => {
    assertCanSendRequest(context, watchdog);
    const url = ports.content.getAssetUrl(file.owner, file.path);
    const { bytes, contentType } = await ports.content.fetchAssetHeaders(url, watchdog.signal);
    if (contentType?.startsWith('text/html'))
      throw new CorruptFileError(`${url} has Content-Type ${contentType}`);
    watchdog.reset();
    inventory.setMeasuredSize(file.fileName, bytes);
  });
}

/** Makes one attempt to store each of `files` that is missing. Rejects if any is still missing. */
export async function fetchMissingFiles(
  context: DownloadContext,
  files: AssetFile[],
  watchdog: StallWatchdog,
  observer: FetchObserver,
): Promise<void> {
  const { ports, inventory } = context;
  const missingFiles = files.filter((file) => !inventory.isStored(file));
  if (missingFiles.length === 0) return;

  await measureFiles(context, missingFiles, watchdog);
  const { missingBytes, receivedBytes } = inventory.calculateTotals(missingFiles);
  const requiredBytes = missingBytes - receivedBytes + RESERVED_BYTES;
  const freeBytes = await ports.files.getFreeBytes();
  if (freeBytes !== null && freeBytes < requiredBytes) {
    throw new StorageFullError(`freeBytes (${freeBytes}) is less than requiredBytes (${requiredBytes})`);
  }

  await runInParallel(missingFiles, ports.downloader.maxParallelTransfers, async (file) => {
    await fetchFile(context, file, watchdog, observer);
    observer.onFileStored();
  });
}
