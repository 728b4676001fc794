import { createStore, type StoreApi } from 'zustand/vanilla';

export type ToastTone = 'info' | 'success' | 'error' | 'unlock';

export interface Toast {
  message: string;
  tone: ToastTone;
}

export interface ToastStore {
  store: StoreApi<Toast | null>;
  /** Replaces the visible toast. A repeat of the visible message is ignored. */
  showToast(message: string, tone?: ToastTone): void;
  hideToast(): void;
}

export function createToastStore(): ToastStore {
  const store = createStore<Toast | null>(() => null);
  return {
    store,
    showToast: (message, tone = 'info') => {
      if (store.getState()?.message !== message) {
        store.setState({ message, tone }, true);
      }
    },
    hideToast: () => store.setState(null, true),
  };
}
