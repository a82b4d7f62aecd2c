import type { PushPayload } from '@sameway/contracts';

export type PushPermission = 'undetermined' | 'denied' | 'granted';

export type PushService = {
  getPermission: () => Promise<PushPermission>;
  /** Creates the notification channels and shows the system prompt if it is still undetermined. */
  register: () => Promise<PushPermission>;
  /** Each subscription returns its unsubscribe function. */
  onMessage: (listener: (payload: PushPayload) => void) => () => void;
  /** Reports a tap on a notification, including the tap that launched the app. */
  onOpen: (listener: (payload: PushPayload) => void) => () => void;
  /** Removes the notifications that satisfy `isMatch` from the system's tray. */
  dismiss: (isMatch: (payload: PushPayload) => boolean) => void;
};
