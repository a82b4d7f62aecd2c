import { getFirstName, MAX_NEARBY_DRIVER_COUNT, SEARCH_RADII_KM } from '@sameway/contracts';
import Clock from 'lucide-react-native/icons/clock';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { formatCount } from '../../../format/count';
import { useLayout } from '../../../theme/useLayout';
import { useRecentDestinations } from '../../addresses/api/recentDestinationQueries';
import { AddressOption } from '../../addresses/components/AddressOption';
import { getAddressKey } from '../../addresses/core/addresses';
import { useServerNow } from '../../connectivity/useServerNow';
import { useCurrentUser } from '../../session/sessionHooks';
import { getGreeting } from '../core/greeting';
import type { HomeArea } from '../hooks/useHomeArea';
import { planTrip, planTripTo } from '../planningActions';
import { ShortcutChips } from './ShortcutChips';

const GREETING_INTERVAL_MS = 60_000;

const describeCarCount = (carCount: number): string => {
  if (carCount === 0) return 'No cars nearby';
  return carCount >= MAX_NEARBY_DRIVER_COUNT
    ? `${carCount}+ cars nearby`
    : `${formatCount(carCount, 'car')} nearby`;
};

export const DestinationPanel = ({ pickup, drivers }: Pick<HomeArea, 'pickup' | 'drivers'>): ReactElement => {
  const firstName = getFirstName(useCurrentUser().displayName ?? '');
  const hour = new Date(useServerNow(GREETING_INTERVAL_MS)).getHours();
  const { data: recentDestinations = [] } = useRecentDestinations();
  const { isCompact, isStacked } = useLayout();

  return (
    <View className="gap-3">
      <Text role="heading" variant="heading" numberOfLines={isStacked ? 2 : 1}>
        {getGreeting(hour)}, {firstName}
      </Text>
      <Pressable
        role="button"
        onPress={() => planTrip('dropoff')}
        className="min-h-14 flex-row flex-wrap content-center items-center gap-x-2.5 gap-y-1 rounded-control bg-fill px-4 py-2 active:bg-border"
      >
        <Icon icon={Search} />
        <Text variant="subheading" className="grow">
          Where to?
        </Text>
        {drivers && (
          <Pill label={describeCarCount(drivers.length)} tone={drivers.length > 0 ? 'accent' : 'warning'} />
        )}
      </Pressable>
      {drivers?.length === 0 && (
        <Text variant="caption" tone="muted" className="-mt-1 px-1">
          You can still request. We search up to {SEARCH_RADII_KM.at(-1)} km away.
        </Text>
      )}
      <ShortcutChips pickup={pickup} />
      <View className="-mt-2">
        {recentDestinations.slice(0, isCompact ? 1 : 2).map((address) => (
          <AddressOption
            key={getAddressKey(address)}
            address={address}
            icon={Clock}
            origin={pickup}
            onSelect={planTripTo}
          />
        ))}
      </View>
    </View>
  );
};
