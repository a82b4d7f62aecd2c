import { useEffect, useRef } from 'react';
import { closeDialog, showDialog } from './dialogStore';

/** A `showDialog` whose dialog is withdrawn when the caller unmounts or `scopeKey` changes. */
export const useScopedDialog = (scopeKey?: string): typeof showDialog => {
  // A count, because a double tap opens a second dialog before the first one's promise settles.
  const pendingCountRef = useRef(0);

  useEffect(
    () => () => {
      if (pendingCountRef.current > 0) closeDialog(false);
    },
    [scopeKey],
  );

  return async (options) => {
    pendingCountRef.current += 1;
    const isConfirmed = await showDialog(options);
    pendingCountRef.current -= 1;
    return isConfirmed;
  };
};
