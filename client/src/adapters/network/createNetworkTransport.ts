import type { Transport } from '../../ports/Transport';
import { createRequestSender } from './createRequestSender';
import { createSocketClient } from './createSocketClient';

export const createNetworkTransport = (apiUrl: string): Transport => ({
  sendRequest: createRequestSender(apiUrl),
  createRealtimeClient: (credentials) => createSocketClient({ apiUrl, credentials }),
});
