import type { Position } from '@sameway/contracts';
import { useStore } from 'zustand';
import { useRuntime } from '../../runtime/runtimeContext';

export const useDriverPosition = (rideId: string): Position | null =>
  useStore(useRuntime().rides.positions, (positions) => positions.driver[rideId] ?? null);

export const useRiderPosition = (rideId: string): Position | null =>
  useStore(useRuntime().rides.positions, (positions) => positions.rider[rideId] ?? null);
