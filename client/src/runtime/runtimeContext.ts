import type { CallRoute } from '@sameway/contracts';
import { createContext, use } from 'react';
import type { RealtimeClient } from '../ports/RealtimeClient';
import type { Services } from '../ports/Services';
import type { AppRuntime } from './AppRuntime';

export const RuntimeContext = createContext<AppRuntime | null>(null);

export const useRuntime = (): AppRuntime => {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeContext provider');
  return runtime;
};

export const useServices = (): Services => useRuntime().services;

export const useApi = (): CallRoute => useRuntime().api;

export const useRealtime = (): RealtimeClient => useRuntime().realtime;
