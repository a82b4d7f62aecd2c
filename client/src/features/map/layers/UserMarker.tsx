import type { ReactElement } from 'react';
import { useDevicePosition } from '../../location/hooks/useDevicePosition';
import { PersonMarker } from './PersonMarker';

export const UserMarker = (): ReactElement | null => {
  const position = useDevicePosition();
  return position && <PersonMarker position={position} accessibilityLabel="Your location" />;
};
