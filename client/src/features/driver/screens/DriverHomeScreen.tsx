import { router, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListGroup } from '../../../components/ListGroup';
import { LocationBanner } from '../../location/components/LocationBanner';
import { useLocationStatus } from '../../location/hooks/useLocationStatus';
import { MapScreen } from '../../map/MapScreen';
import { useCurrentUser } from '../../session/sessionHooks';
import { DelayedTransitionsBanner } from '../components/DelayedTransitionsBanner';
import { DriverTopRow } from '../components/DriverTopRow';
import { DestinationRow } from '../components/home/DestinationRow';
import { HomeLayers } from '../components/home/HomeLayers';
import { NotificationWarning } from '../components/home/NotificationWarning';
import { PhotoPromptRow } from '../components/home/PhotoPromptRow';
import { ShiftButtons } from '../components/home/ShiftButtons';
import { StatusHeader } from '../components/home/StatusHeader';
import { useDriverStatus } from '../hooks/useDriverStatus';
import { useShift } from '../hooks/useShift';

export const DriverHomeScreen = (): ReactElement => {
  const { photoUrl } = useCurrentUser();
  const status = useDriverStatus();
  const shift = useShift();
  // The sheet explains a missing permission, so the banner is needed only for a lost signal.
  const isSignalLost = useLocationStatus() === 'unavailable';
  // Home stays mounted under a whole ride, where it must neither animate its map nor repeat announcements.
  const isFocused = useIsFocused();
  const isReady = status === 'online' || status === 'offline';

  return (
    <MapScreen
      isAboveTabBar
      cameraKey={`${shift.isOnline}:${shift.destination?.label ?? ''}`}
      top={
        <>
          <DriverTopRow onEarningsPress={() => router.navigate('/earnings')} />
          {isSignalLost && <LocationBanner isFloating />}
        </>
      }
      layers={
        isFocused && <HomeLayers destination={shift.destination} isPositionStale={status === 'noGps'} />
      }
      footer={<ShiftButtons status={status} shift={shift} />}
    >
      <View className="gap-3">
        <StatusHeader status={status} />
        {isFocused && <DelayedTransitionsBanner />}
        {status === 'online' && <NotificationWarning />}
        {isReady && (
          <ListGroup>
            <DestinationRow
              destination={shift.destination}
              isSaving={shift.isSavingDestination}
              onChange={shift.setDestination}
            />
            {photoUrl === null && status === 'offline' && <PhotoPromptRow />}
          </ListGroup>
        )}
      </View>
    </MapScreen>
  );
};
