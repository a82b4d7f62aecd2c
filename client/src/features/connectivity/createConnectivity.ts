import { ApiError } from '@sameway/contracts';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { ConnectionError, type SendRequest } from '../../ports/Transport';

const PROBE_INTERVAL_MS = 3_000;

/** `reconnecting` means that only the realtime connection is down, so requests may still succeed. */
export type ConnectionStatus = 'online' | 'reconnecting' | 'offline';

type Signals = { hasNetwork: boolean; isServerReachable: boolean; isRealtimeInterrupted: boolean };

export type Connectivity = {
  store: StoreApi<{ status: ConnectionStatus }>;
  report: (signals: Partial<Signals>) => void;
  /** Sends the request and reports whether the server answered. */
  sendRequest: SendRequest;
  stop: () => void;
};

const getConnectionStatus = (signals: Signals): ConnectionStatus => {
  if (!signals.hasNetwork || !signals.isServerReachable) return 'offline';
  return signals.isRealtimeInterrupted ? 'reconnecting' : 'online';
};

export const createConnectivity = (sendUnmonitoredRequest: SendRequest): Connectivity => {
  const store = createStore<{ status: ConnectionStatus }>(() => ({ status: 'online' }));
  let signals: Signals = { hasNetwork: true, isServerReachable: true, isRealtimeInterrupted: false };

  const report = (changedSignals: Partial<Signals>): void => {
    signals = { ...signals, ...changedSignals };
    const status = getConnectionStatus(signals);
    if (status !== store.getState().status) store.setState({ status });
  };

  const sendRequest: SendRequest = async (name, request, accessToken) => {
    try {
      const response = await sendUnmonitoredRequest(name, request, accessToken);
      report({ isServerReachable: true });
      return response;
    } catch (error) {
      if (error instanceof ApiError) report({ isServerReachable: true });
      if (error instanceof ConnectionError && error.reason === 'unreachable') {
        report({ isServerReachable: false });
      }
      throw error;
    }
  };

  // Screens disable their requests while offline, so without a probe nothing would detect the recovery.
  const probeTimer = setInterval(() => {
    if (signals.hasNetwork && !signals.isServerReachable) {
      sendRequest('getOperatorLinks', {}).catch(() => undefined);
    }
  }, PROBE_INTERVAL_MS);

  return { store, report, sendRequest, stop: () => clearInterval(probeTimer) };
};
