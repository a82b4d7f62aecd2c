import { ApiError, type Message } from '@sameway/contracts';
import type { StoreApi } from 'zustand/vanilla';
import type { RealtimeClient } from '../../../ports/RealtimeClient';
import type { KeyValueStorage } from '../../../ports/Storage';
import { readJson, writeJson } from '../../../storage/jsonStorage';
import { isServerFault } from '../../connectivity/errorMessages';
import { getServerNowMs } from '../../connectivity/serverClock';
import {
  findNextMessage,
  queueSchema,
  withoutExpiredMessages,
  withoutMessage,
  withRejection,
  type QueuedMessage,
} from '../core/messageQueue';

const RETRY_DELAY_MS = 2_000;

type Dependencies = {
  queue: StoreApi<QueuedMessage[]>;
  realtime: RealtimeClient;
  storage: KeyValueStorage;
  storageKey: string;
  onMessageStored: (message: Message) => void;
};

/**
 * Restores one user's queue, persists its changes, and sends it one message at a time. A message leaves the
 * queue only after its acknowledgement; the server drops a repeated `clientId`. Returns the stop function.
 */
export const startQueueDelivery = ({
  queue,
  realtime,
  storage,
  storageKey,
  onMessageStored,
}: Dependencies): (() => void) => {
  let status: 'restoring' | 'idle' | 'sending' | 'stopped' = 'restoring';
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const setQueue = (messages: QueuedMessage[]): void => queue.setState(messages, true);

  const handleAcknowledgement = (message: Message): void => {
    if (status === 'stopped') return;
    status = 'idle';
    onMessageStored(message);
    setQueue(withoutMessage(queue.getState(), message.clientId));
  };

  const handleFailure = (assignmentId: string, error: unknown): void => {
    if (status === 'stopped') return;
    status = 'idle';
    if (error instanceof ApiError && !isServerFault(error)) {
      setQueue(withRejection(queue.getState(), assignmentId, error.code));
    } else {
      retryTimer = setTimeout(sendNextMessage, RETRY_DELAY_MS);
    }
  };

  const sendNextMessage = (): void => {
    const nextMessage = findNextMessage(queue.getState());
    if (!nextMessage || status !== 'idle' || realtime.getStatus() !== 'connected') return;
    const { rideId, assignmentId, clientId, text } = nextMessage;
    status = 'sending';
    clearTimeout(retryTimer);
    realtime.emit('chat:send', { rideId, assignmentId, clientId, text }).then(
      ({ message }) => handleAcknowledgement(message),
      (error: unknown) => handleFailure(assignmentId, error),
    );
  };

  const handleQueueChange = (messages: QueuedMessage[]): void => {
    // A write before the restore would replace the stored messages.
    if (status === 'restoring') return;
    writeJson(storage, storageKey, messages);
    sendNextMessage();
  };

  const restoreQueue = async (): Promise<void> => {
    const storedMessages = (await readJson(storage, storageKey, queueSchema)) ?? [];
    if (status === 'stopped') return;
    status = 'idle';
    setQueue([...withoutExpiredMessages(storedMessages, getServerNowMs()), ...queue.getState()]);
  };

  const unsubscribers = [queue.subscribe(handleQueueChange), realtime.onStatusChange(sendNextMessage)];
  void restoreQueue();

  return () => {
    status = 'stopped';
    clearTimeout(retryTimer);
    for (const unsubscribe of unsubscribers) unsubscribe();
  };
};
