import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ComponentProps, ReactElement } from 'react';
import { Banner } from '../../../components/Banner';
import { useServices } from '../../../runtime/runtimeContext';
import { useCurrentUser } from '../../session/sessionHooks';
import { useLocationPermission } from '../hooks/useLocationPermission';
import { useLocationStatus } from '../hooks/useLocationStatus';

const MESSAGES_BY_ROLE = {
  rider: {
    off: 'Type your pickup address, or turn location on.',
    offInRide: 'Turn it on to get ride updates while your phone is locked.',
    approximate: 'Turn on precise location so your driver finds you.',
    unavailable: 'No GPS signal. Your position may be out of date.',
  },
  driver: {
    off: 'Turn location on to get ride requests.',
    offInRide: 'Turn it on so your rider can see where you are.',
    approximate: 'Turn on precise location so riders see where you are.',
    unavailable: 'No GPS signal. Riders can’t see you until it’s back.',
  },
};

type LocationBannerProps = Pick<ComponentProps<typeof Banner>, 'isFloating' | 'className'> & {
  isInRide?: boolean;
};

/** Renders nothing while a precise position is available. */
export const LocationBanner = ({ isInRide = false, ...props }: LocationBannerProps): ReactElement | null => {
  const { device } = useServices();
  const status = useLocationStatus();
  const { requestPermission } = useLocationPermission();
  const messages = MESSAGES_BY_ROLE[useCurrentUser().role ?? 'rider'];
  if (status === 'loading' || status === 'available') return null;

  const offMessage = isInRide ? messages.offInRide : messages.off;
  const allowAction = { label: 'Allow', onPress: () => void requestPermission() };
  const settingsAction = { label: 'Settings', onPress: () => void device.openSystemSettings() };
  const contentByStatus = {
    undetermined: { title: 'Location is off', message: offMessage, action: allowAction },
    denied: { title: 'Location is off', message: offMessage, action: settingsAction },
    approximate: {
      title: 'Location is approximate',
      message: messages.approximate,
      action: settingsAction,
      icon: MapPin,
    },
    unavailable: { title: 'Location unavailable', message: messages.unavailable },
  };

  return <Banner tone="warning" icon={LocateOff} {...contentByStatus[status]} {...props} />;
};
