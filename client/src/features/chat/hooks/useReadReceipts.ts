import type { Message } from '@sameway/contracts';
import { useEffect } from 'react';
import { useRuntime } from '../../../runtime/runtimeContext';
import { useIsScreenVisible } from './useIsScreenVisible';

/** Marks the conversation as read up to `message`, once the screen is visible. */
export const useReadReceipts = (message: Message | undefined): void => {
  const { conversations } = useRuntime().chat;
  const isScreenVisible = useIsScreenVisible();

  useEffect(() => {
    if (message && isScreenVisible) conversations.markRead(message);
  }, [conversations, message, isScreenVisible]);
};
