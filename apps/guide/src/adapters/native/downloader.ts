import {
  completeHandler,
  createDownloadTask,
  getExistingDownloadTasks,
  setConfig,
} from '@kesha-antonov/react-native-background-downloader';
import { File } from 'expo-file-system';
import { HttpStatusError } from '../../ports/content';
import type { Downloader, TransferRequest } from '../../ports/downloader';
import { deleteFileIfExists, getStagingDirectory, listDirectoryFiles } from './asset-directories';

/** The batch that continues while the app is suspended. Android 14 allows about 120 pending jobs. */
const MAX_PARALLEL_TRANSFERS = 16;
const PROGRESS_INTERVAL_MS = 250;
const PROGRESS_MIN_BYTES = 16_000;
/** iOS may suspend a background launch as soon as `completeHandler` is called, and allows 30 s. */
const COMPLETE_HANDLER_DELAY_MS = 5000;

type DownloadTask = ReturnType<typeof createDownloadTask>;

interface Transfer {
  task: DownloadTask;
  /** Settles the `transferFile` call that is waiting for the task, if there is one. */
  settle?(error?: Error): void;
}

function convertTaskError(fileName: string, message: string, errorCode: number): Error {
  const isHttpStatus = errorCode >= 400 && errorCode <= 599;
  return isHttpStatus
    ? new HttpStatusError(fileName, errorCode)
    : new Error(`The transfer of ${fileName} failed with errorCode ${errorCode}: ${message}`);
}

export function createNativeDownloader(): Downloader {
  const directory = getStagingDirectory();
  const transfers = new Map<string, Transfer>();
  let initialization: Promise<void> | undefined;

  function attachTask(task: DownloadTask): Transfer {
    const transfer: Transfer = { task };
    // The delay leaves time to verify this file and to enqueue the next.
    const scheduleCompleteHandler = () =>
      setTimeout(() => void completeHandler(task.id), COMPLETE_HANDLER_DELAY_MS);
    task.done(() => {
      scheduleCompleteHandler();
      transfer.settle?.();
    });
    task.error(({ error, errorCode }) => {
      scheduleCompleteHandler();
      transfers.delete(task.id);
      transfer.settle?.(convertTaskError(task.id, error, errorCode));
    });
    transfers.set(task.id, transfer);
    return transfer;
  }

  /** The library discards the events of an earlier launch's task until it has been attached again. */
  async function attachExistingTasks(): Promise<void> {
    // Progress notifications stay off, because each file would get its own. Android still shows the
    // library's foreground service notification, whose English text cannot be configured.
    setConfig({ progressInterval: PROGRESS_INTERVAL_MS, progressMinBytes: PROGRESS_MIN_BYTES });
    (await getExistingDownloadTasks()).forEach(attachTask);
  }

  const ensureInitialized = () => (initialization ??= attachExistingTasks().catch(console.warn));

  function createTransfer(fileName: string, url: string): Transfer {
    const file = new File(directory, fileName);
    directory.create({ idempotent: true });
    deleteFileIfExists(file);
    return attachTask(createDownloadTask({ id: fileName, url, destination: file.uri }));
  }

  /** Neither `pause` nor `stop` calls a handler, so an abort is settled here. */
  async function runTransfer(transfer: Transfer, signal: AbortSignal): Promise<void> {
    const { task } = transfer;
    const settleAsAborted = () => transfer.settle?.(new Error(`The transfer of ${task.id} was aborted`));
    const pauseTask = () => void task.pause().then(settleAsAborted, settleAsAborted);
    signal.addEventListener('abort', pauseTask);
    try {
      await new Promise<void>((resolve, reject) => {
        transfer.settle = (error) => (error ? reject(error) : resolve());
        if (task.state === 'PENDING') task.start();
        else if (task.state === 'PAUSED') task.resume().catch(reject);
        else if (task.state === 'DONE') resolve();
      });
    } finally {
      signal.removeEventListener('abort', pauseTask);
    }
  }

  async function transferFile({ url, fileName, signal, onProgress }: TransferRequest): Promise<void> {
    await ensureInitialized();
    signal.throwIfAborted();
    const transfer = transfers.get(fileName) ?? createTransfer(fileName, url);
    transfer.task.progress(({ bytesDownloaded }) => onProgress(bytesDownloaded));
    await runTransfer(transfer, signal);
    transfers.delete(fileName);
  }

  return {
    maxParallelTransfers: MAX_PARALLEL_TRANSFERS,
    lock: { acquire: async () => undefined, isHeld: () => true, subscribe: () => () => undefined },
    transferFile,

    async listTransfers() {
      await ensureInitialized();
      return [...new Set([...transfers.keys(), ...listDirectoryFiles(directory).map((file) => file.name)])];
    },

    async discardTransfer(fileName) {
      await ensureInitialized();
      const transfer = transfers.get(fileName);
      transfers.delete(fileName);
      await transfer?.task.stop();
      transfer?.settle?.(new Error(`The transfer of ${fileName} was discarded`));
      deleteFileIfExists(new File(directory, fileName));
    },
  };
}
