import type { ReactElement } from 'react';
import { DriverHomeScreen } from '../driver/screens/DriverHomeScreen';
import { RiderHomeScreen } from '../request/screens/RiderHomeScreen';
import { useCurrentUser } from '../session/sessionHooks';

export const HomeScreen = (): ReactElement =>
  useCurrentUser().role === 'driver' ? <DriverHomeScreen /> : <RiderHomeScreen />;
