import { useStore } from 'zustand';
import { useRuntime } from '../../runtime/runtimeContext';
import type { ConnectionStatus } from './createConnectivity';

export const useConnectionStatus = (): ConnectionStatus =>
  useStore(useRuntime().connectivity.store, (state) => state.status);

/** True without a network, or while the server is unreachable. */
export const useIsOffline = (): boolean => useConnectionStatus() === 'offline';
