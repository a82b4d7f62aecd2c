import { create } from 'zustand';

/** Android's double-tap timeout. */
const GUARD_DURATION_MS = 300;

export const useTouchGuardStore = create<{ isActive: boolean }>(() => ({ isActive: false }));

let releaseTimer: ReturnType<typeof setTimeout> | undefined;

/** Call this when a tap changes what is under the finger, so that the second tap of a double tap has no effect. */
export const activateTouchGuard = (): void => {
  clearTimeout(releaseTimer);
  useTouchGuardStore.setState({ isActive: true });
  releaseTimer = setTimeout(() => useTouchGuardStore.setState({ isActive: false }), GUARD_DURATION_MS);
};
