import { useEffect } from 'react';
import { useServices } from '../../../runtime/runtimeContext';

/** Keeps the screen on while the calling component is mounted, also under a screen that covers it. */
export const useScreenAwake = (): void => {
  const { device } = useServices();
  useEffect(() => device.keepScreenAwake(), [device]);
};
