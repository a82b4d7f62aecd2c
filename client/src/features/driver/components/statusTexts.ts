import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Satellite from 'lucide-react-native/icons/satellite';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { DriverStatus } from '../core/driverStatus';

type StatusText = {
  /** The status pill's text while the server has the driver online. */
  onlineLabel: string;
  title: string;
  message: string;
  /** Without an icon, Home shows the driver's car. */
  icon?: LucideIcon;
};

export const STATUS_TEXTS: Record<DriverStatus, StatusText> = {
  loading: { onlineLabel: 'Connecting', title: 'Connecting', message: 'Checking whether you’re online.' },
  online: { onlineLabel: 'Online', title: 'You’re online', message: 'Looking for riders' },
  offline: { onlineLabel: 'Online', title: 'You’re offline', message: 'Go online to get ride requests' },
  onRide: { onlineLabel: 'On a ride', title: 'You’re on a ride', message: 'New requests wait until it ends' },
  suspended: {
    onlineLabel: 'Suspended',
    title: 'Account suspended',
    message: 'You can’t go online for now. Contact support to find out why.',
    icon: Ban,
  },
  vehicleMissing: {
    onlineLabel: 'No vehicle',
    title: 'What do you drive?',
    message: 'Add your vehicle to go online. Riders use it to find you.',
  },
  locationUndetermined: {
    onlineLabel: 'Location off',
    title: 'Share your location',
    message: 'Requests go to the nearest driver, so we need to know where you are.',
    icon: MapPin,
  },
  locationDenied: {
    onlineLabel: 'Location off',
    title: 'Location is off',
    message: 'Allow location for Sameway in your phone’s settings to get requests.',
    icon: LocateOff,
  },
  locationApproximate: {
    onlineLabel: 'Weak location',
    title: 'Location is approximate',
    message: 'Turn on precise location so riders can find you and fares are right.',
    icon: MapPin,
  },
  noConnection: {
    onlineLabel: 'No connection',
    title: 'No connection',
    message: 'Requests can’t reach you until you’re connected again.',
    icon: WifiOff,
  },
  noGps: {
    onlineLabel: 'No GPS',
    title: 'Looking for GPS',
    message: 'Requests need your position. Check that location is on, and move into the open.',
    icon: Satellite,
  },
  outsideServiceArea: {
    onlineLabel: 'Out of area',
    title: 'Service not available in this area',
    message: 'Drive into a city that Sameway serves to get requests.',
    icon: MapPinOff,
  },
};
