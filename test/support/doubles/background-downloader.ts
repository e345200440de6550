/**
 * An in-memory react-native-background-downloader with its traps: it writes straight to the destination,
 * saves any 200 response, stalls without an event, calls no handler on pause or stop, forgets a task when
 * it ends, and discards the events of tasks that the current process has not attached.
 */
import type { ServerResponse, SimulatedServer } from '../stand-ins/content-server';
import { fileSystem } from './expo-file-system';

export const CHUNK_INTERVAL_MS = 50;
const CHUNK_BYTES = 32;

/** A transfer of the operating system. It outlives the app's process. */
interface NativeTransfer {
  url: string;
  destination: string;
  receivedData: Buffer;
  isPaused: boolean;
  /** The open connection's response, without the part of its body that has been received. */
  response?: ServerResponse;
  timer?: ReturnType<typeof setTimeout>;
}

const nativeTransfers = new Map<string, NativeTransfer>();
const attachedTasks = new Map<string, DownloadTask>();
let server: SimulatedServer;

function endTransfer(id: string, errorCode?: number): void {
  const task = attachedTasks.get(id);
  nativeTransfers.delete(id);
  attachedTasks.delete(id);
  if (!task || fileSystem.isKilled) return;
  task.state = errorCode === undefined ? 'DONE' : 'FAILED';
  if (errorCode === undefined) task.doneHandler?.();
  else task.errorHandler?.({ error: 'Download failed', errorCode });
}

function receiveChunk(id: string, transfer: NativeTransfer): void {
  if (!transfer.response) {
    transfer.response = server.handleRequest({
      method: 'GET',
      url: transfer.url,
      rangeStart: transfer.receivedData.length,
    });
    if (transfer.response.status === 200) transfer.receivedData = Buffer.alloc(0);
  }
  const { response } = transfer;
  if (response.status >= 400) return endTransfer(id, response.status);
  if (response.status === 0 || fileSystem.isFull) return endTransfer(id, -1);

  if (response.body.length > 0) {
    transfer.receivedData = Buffer.concat([transfer.receivedData, response.body.subarray(0, CHUNK_BYTES)]);
    response.body = response.body.subarray(CHUNK_BYTES);
    fileSystem.files.set(transfer.destination, transfer.receivedData);
    scheduleChunk(id, transfer);
    if (!fileSystem.isKilled)
      attachedTasks.get(id)?.progressHandler?.({ bytesDownloaded: transfer.receivedData.length });
  } else if (response.ending !== 'stall') {
    endTransfer(id, response.ending === 'cut' ? -1 : undefined);
  }
}

function scheduleChunk(id: string, transfer: NativeTransfer): void {
  clearTimeout(transfer.timer);
  if (!transfer.isPaused) transfer.timer = setTimeout(() => receiveChunk(id, transfer), CHUNK_INTERVAL_MS);
}

function setTransferPaused(id: string, isPaused: boolean): void {
  const transfer = nativeTransfers.get(id);
  if (transfer) scheduleChunk(id, Object.assign(transfer, { isPaused, response: undefined }));
}

function stopTransfer(id: string): void {
  setTransferPaused(id, true);
  nativeTransfers.delete(id);
}

class DownloadTask {
  id: string;
  state: string;
  parameters: { url: string; destination: string };
  progressHandler?: (event: { bytesDownloaded: number }) => void;
  doneHandler?: () => void;
  errorHandler?: (event: { error: string; errorCode: number }) => void;

  constructor(id: string, state: string, { url, destination }: { url: string; destination: string }) {
    this.id = id;
    this.state = state;
    this.parameters = { url, destination };
    attachedTasks.set(id, this);
  }

  progress = (progressHandler: DownloadTask['progressHandler']) => Object.assign(this, { progressHandler });
  done = (doneHandler: DownloadTask['doneHandler']) => Object.assign(this, { doneHandler });
  error = (errorHandler: DownloadTask['errorHandler']) => Object.assign(this, { errorHandler });

  start() {
    if (fileSystem.isKilled) return;
    if (this.state !== 'PENDING')
      return this.errorHandler?.({ error: 'Download already started', errorCode: -1 });
    this.state = 'DOWNLOADING';
    stopTransfer(this.id);
    nativeTransfers.set(this.id, { ...this.parameters, receivedData: Buffer.alloc(0), isPaused: false });
    setTransferPaused(this.id, false);
  }

  async pause() {
    this.state = 'PAUSED';
    setTransferPaused(this.id, true);
  }

  async resume() {
    this.state = 'DOWNLOADING';
    setTransferPaused(this.id, false);
  }

  async stop() {
    this.state = 'STOPPED';
    stopTransfer(this.id);
  }
}

export const backgroundDownloader = {
  nativeTransfers,
  /** The arguments of each `completeHandler` call. */
  completedIds: [] as string[],

  reset(simulatedServer: SimulatedServer): void {
    server = simulatedServer;
    backgroundDownloader.completedIds = [];
    backgroundDownloader.endProcess('cancel');
  },

  /** The system lets transfers `continue`, an Android force-stop makes them `pause`, and an iOS one `cancel`. */
  endProcess(transferOutcome: 'continue' | 'pause' | 'cancel'): void {
    attachedTasks.clear();
    for (const [id, transfer] of nativeTransfers) {
      if (transferOutcome === 'continue') scheduleChunk(id, transfer);
      else if (transferOutcome === 'pause') setTransferPaused(id, true);
      else stopTransfer(id);
    }
  },
};

export function createDownloadTask({ id, ...parameters }: { id: string; url: string; destination: string }) {
  return new DownloadTask(id, 'PENDING', parameters);
}

export async function getExistingDownloadTasks() {
  return [...nativeTransfers].map(
    ([id, transfer]) => new DownloadTask(id, transfer.isPaused ? 'PAUSED' : 'DOWNLOADING', transfer),
  );
}

export async function completeHandler(id: string) {
  backgroundDownloader.completedIds.push(id);
}

export const setConfig = () => undefined;
