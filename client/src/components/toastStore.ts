import { create } from 'zustand';
import type { ButtonAction } from './Button';

type ToastOptions = { tone?: 'info' | 'success' | 'danger'; title?: string; action?: ButtonAction };
export type Toast = ToastOptions & { id: number; message: string };

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces the visible toast, if there is one. */
export const showToast = (message: string, options: ToastOptions = {}): void => {
  useToastStore.setState(({ toast }) => ({ toast: { ...options, message, id: (toast?.id ?? 0) + 1 } }));
};

export const hideToast = (): void => {
  useToastStore.setState({ toast: null });
};
