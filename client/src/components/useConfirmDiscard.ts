import { useScopedDialog } from './useScopedDialog';

/** The question is withdrawn when the caller unmounts or `scopeKey` changes, as after a slow save. */
export const useConfirmDiscard = (scopeKey?: string): (() => Promise<boolean>) => {
  const showDialog = useScopedDialog(scopeKey);

  return () =>
    showDialog({
      title: 'Discard your changes?',
      message: 'What you typed hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
};
