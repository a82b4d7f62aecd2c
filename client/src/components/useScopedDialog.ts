import { useEffect, useRef } from 'react';
import { closeDialog, showDialog } from './dialogStore';

/** A `showDialog` whose dialog is withdrawn when the caller unmounts or `scopeKey` changes. */
export const useScopedDialog = (scopeKey?: string): typeof showDialog => {
  const isOpenRef = useRef(false);

  useEffect(
    () => () => {
      if (isOpenRef.current) closeDialog(false);
    },
    [scopeKey],
  );

  return async (options) => {
    isOpenRef.current = true;
    const isConfirmed = await showDialog(options);
    isOpenRef.current = false;
    return isConfirmed;
  };
};
