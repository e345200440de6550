import { useRef, useState } from 'react';
import { useTranslator } from '../../i18n/language-context';
import type { PlainMessageKey } from '../../i18n/translator';
import { useServices } from '../services';

/** Runs one asynchronous action at a time, ignoring repeated taps, and shows a toast if it fails. */
export function useTask(failureKey: PlainMessageKey) {
  const { toasts } = useServices();
  const { formatMessage } = useTranslator();
  const [isRunning, setIsRunning] = useState(false);
  const isLocked = useRef(false);

  async function runTask(task: () => Promise<void>): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsRunning(true);
    try {
      await task();
    } catch (error) {
      console.warn(failureKey, error);
      toasts.showToast(formatMessage(failureKey));
    }
    isLocked.current = false;
    setIsRunning(false);
  }

  return { isRunning, runTask };
}
