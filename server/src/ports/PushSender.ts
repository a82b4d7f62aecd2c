import type { PushPayload } from '@sameway/contracts';

export type PushSender = {
  send: (userId: string, payload: PushPayload) => void;
};
