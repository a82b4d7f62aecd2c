import type { LucideIcon } from 'lucide-react-native';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

type DialogOptions = {
  title: string;
  message: string;
  confirmLabel: string;
  /** Null leaves only the confirm button, for a notice. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
  icon?: LucideIcon;
};

type DialogState = {
  /** Kept after closing, for the exit animation. */
  options: DialogOptions | null;
  /** Null while no dialog is open. */
  resolve: ((isConfirmed: boolean) => void) | null;
};

export const useDialogStore = create<DialogState>(() => ({ options: null, resolve: null }));

export const closeDialog = (isConfirmed: boolean): void => {
  const { resolve } = useDialogStore.getState();
  useDialogStore.setState({ resolve: null });
  resolve?.(isConfirmed);
};

/** Resolves to true when the user confirms. A dialog that is already open resolves to false. */
export const showDialog = (options: DialogOptions): Promise<boolean> => {
  closeDialog(false);
  Keyboard.dismiss();
  return new Promise((resolve) => {
    useDialogStore.setState({ options, resolve });
  });
};
