import type { Ride } from '@sameway/contracts';
import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import { formatDistance } from '../../../../format/distance';
import { FLOATING_SHADOW } from '../../../../theme/shadows';
import { useLayout } from '../../../../theme/useLayout';
import { useRouteProgress } from '../../../liveRide/hooks/useRouteProgress';
import { findUpcomingManeuver } from '../../core/guidance';
import { MANEUVER_ICONS } from './maneuverIcons';

const AT_STOP_DISTANCE_KM = 0.03;

type Guidance = { icon: LucideIcon; title: string; instruction: string };

const useGuidance = (ride: Ride): Guidance => {
  const { points, progress, isOffRoute } = useRouteProgress(ride);
  const stop = ride.status === 'accepted' ? ride.pickup : ride.dropoff;
  const stopName = ride.status === 'accepted' ? 'Pickup' : 'Drop-off';

  if (!ride.navigation || !progress) {
    return { icon: Route, title: 'Routing', instruction: `Head to ${stop.label}` };
  }
  if (isOffRoute) return { icon: Route, title: 'Rerouting', instruction: `Head to ${stop.label}` };
  if (progress.remainingKm <= AT_STOP_DISTANCE_KM) {
    return { icon: MANEUVER_ICONS.arrive, title: 'You’re here', instruction: `${stopName} at ${stop.label}` };
  }
  const upcoming = findUpcomingManeuver(ride.navigation.maneuvers, points, progress);
  if (!upcoming) {
    const instruction = `Follow the route to ${stop.label}`;
    return { icon: Route, title: formatDistance(progress.remainingKm), instruction };
  }
  const { type, instruction } = upcoming.maneuver;
  return {
    icon: MANEUVER_ICONS[type],
    title: formatDistance(upcoming.distanceKm),
    instruction: type === 'arrive' ? `${stopName} at ${stop.label}` : instruction.replace(/\.$/, ''),
  };
};

export const TurnBanner = ({ ride }: { ride: Ride }): ReactElement => {
  const { icon, title, instruction } = useGuidance(ride);
  const { isCompact } = useLayout();
  return (
    <View
      accessible
      testID="turn-banner"
      className={clsx(
        'flex-row items-center rounded-card bg-guidance',
        isCompact ? 'gap-3 px-4 py-2' : 'min-h-20 gap-4 px-5 py-3',
      )}
      style={FLOATING_SHADOW}
    >
      <Icon icon={icon} size={isCompact ? 30 : 38} color="white" />
      <View className="flex-1">
        <Text variant={isCompact ? 'heading' : 'title'} tone="white" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Text>
        <Text tone="white" numberOfLines={2}>
          {instruction}
        </Text>
      </View>
    </View>
  );
};
