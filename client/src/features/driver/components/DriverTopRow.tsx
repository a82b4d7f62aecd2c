import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { FLOATING_SHADOW } from '../../../theme/shadows';
import { MapTopRow } from '../../map/MapTopRow';
import { useAvailability } from '../../ride/rideQueries';
import { useDriverStatus } from '../hooks/useDriverStatus';
import { STATUS_TEXTS } from './statusTexts';
import { TodayEarnings } from './TodayEarnings';

const StatusPill = (): ReactElement => {
  const status = useDriverStatus();
  const isOffline = useAvailability()?.online === false;
  const label = isOffline ? 'Offline' : STATUS_TEXTS[status].onlineLabel;
  const onlineDotClass = status === 'online' || status === 'onRide' ? 'bg-primary' : 'bg-star';

  return (
    <View
      accessible
      role="status"
      aria-label={`Status: ${label}`}
      className="min-h-11 flex-row items-center gap-2 rounded-full bg-background px-4"
      style={FLOATING_SHADOW}
    >
      <View className={clsx('h-2.5 w-2.5 rounded-full', isOffline ? 'bg-muted' : onlineDotClass)} />
      <Text weight="semibold" numberOfLines={1} className="shrink">
        {label}
      </Text>
    </View>
  );
};

export const DriverTopRow = ({ onEarningsPress }: { onEarningsPress?: () => void }): ReactElement => (
  <MapTopRow start={<StatusPill />} end={<TodayEarnings onPress={onEarningsPress} />} />
);
