import { createStore } from 'zustand/vanilla';

export interface Toast {
  message: string;
}

/** Holds the latest brief message. The view announces it and dismisses it after a while. */
export function createToastStore() {
  const state = createStore<{ toast: Toast | null }>(() => ({ toast: null }));
  return {
    state,
    showToast: (message: string) => state.setState({ toast: { message } }),
    dismissToast: () => state.setState({ toast: null }),
  };
}

export type ToastStore = ReturnType<typeof createToastStore>;
