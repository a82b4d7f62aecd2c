import {
  SEARCH_RADII_KM,
  VEHICLE_CLASSES,
  type Quote,
  type QuoteOption,
  type VehicleClass,
} from '@sameway/contracts';
import Radar from 'lucide-react-native/icons/radar';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Divider } from '../../../components/Divider';
import { Icon } from '../../../components/Icon';
import { OptionCard } from '../../../components/OptionCard';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { VehicleArtwork } from '../../../components/VehicleArtwork';
import { formatCount } from '../../../format/count';
import { formatDistance } from '../../../format/distance';
import { formatDuration } from '../../../format/duration';
import { formatFareRange } from '../../../format/money';
import { VEHICLE_CLASS_NAMES, VEHICLE_SEAT_COUNTS } from '../../../format/vehicle';
import { useLayout } from '../../../theme/useLayout';

const WIDER_SEARCH_MESSAGE = `You can still request it. We start within ${SEARCH_RADII_KM[0]} km and widen the search to ${SEARCH_RADII_KM[2]} km.`;

const describeDrivers = ({ driverCount, etaMin }: QuoteOption): string => {
  if (driverCount === 0) return 'No drivers nearby';
  const countText = formatCount(driverCount, 'driver');
  return etaMin === null ? countText : `${formatDuration(etaMin)} away · ${countText}`;
};

type VehicleOptionProps = { option: QuoteOption; currency: string; isSelected: boolean; onPress: () => void };

const VehicleOption = ({ option, currency, isSelected, onPress }: VehicleOptionProps): ReactElement => {
  const { isCompact, isStacked } = useLayout();
  const isGreyed = option.driverCount === 0;
  const isExplained = isGreyed && isSelected;
  const tone = isGreyed ? 'muted' : 'foreground';
  const name = VEHICLE_CLASS_NAMES[option.class];
  const seatCount = VEHICLE_SEAT_COUNTS[option.class];
  const fareRange = formatFareRange(option.fareLow, option.fareHigh, currency);
  const label = `${name}, ${fareRange}, ${seatCount} seats, ${describeDrivers(option)}`;
  const fareText = (
    <Text variant="subheading" tone={tone}>
      {fareRange}
    </Text>
  );

  return (
    <OptionCard
      isPlain
      isSelected={isSelected}
      label={isExplained ? `${label}. ${WIDER_SEARCH_MESSAGE}` : label}
      onPress={onPress}
      className="-mx-1.5 gap-2 px-3 py-3"
    >
      <View className="flex-row items-center gap-3">
        {!isStacked && (
          <VehicleArtwork vehicleClass={option.class} width={isCompact ? 52 : 80} isGreyed={isGreyed} />
        )}
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center">
            <Text variant="subheading" tone={tone} className="pr-1.5">
              {name}
            </Text>
            <Icon icon={User} size={13} color="muted" />
            <Text variant="caption" tone="muted" className="grow pl-0.5 pr-2">
              {seatCount}
            </Text>
            {isCompact && fareText}
          </View>
          <Text variant="caption" tone="muted">
            {describeDrivers(option)}
          </Text>
        </View>
        {!isCompact && fareText}
      </View>
      {isExplained && (
        <View className="flex-row items-center gap-2.5 px-1">
          <Icon icon={Radar} size={18} color="accent" />
          <Text variant="caption" tone="accent" className="flex-1">
            {WIDER_SEARCH_MESSAGE}
          </Text>
        </View>
      )}
    </OptionCard>
  );
};

const OptionSkeletons = (): ReactElement => (
  <View accessible role="progressbar" aria-label="Loading fares">
    {VEHICLE_CLASSES.map((vehicleClass) => (
      <View key={vehicleClass} className="h-[70px] flex-row items-center gap-3 px-2">
        <Skeleton width={80} height={36} radius={12} />
        <View className="flex-1 gap-2">
          <Skeleton width="55%" />
          <Skeleton width="80%" height={10} />
        </View>
        <Skeleton width={56} />
      </View>
    ))}
  </View>
);

type VehicleOptionListProps = {
  /** Undefined while it loads. */
  quote: Quote | undefined;
  selectedClass: VehicleClass | undefined;
  onSelect: (vehicleClass: VehicleClass) => void;
};

export const VehicleOptionList = ({
  quote,
  selectedClass,
  onSelect,
}: VehicleOptionListProps): ReactElement => {
  const { isCompact } = useLayout();
  return (
    <View className="-mb-2.5 gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between">
        <Text role="heading" variant="heading" className="pr-2">
          Choose a ride
        </Text>
        {quote && (
          <Text tone="muted">
            {formatDistance(quote.distanceKm)} · {formatDuration(quote.durationMin)}
          </Text>
        )}
      </View>
      {quote ? (
        <View role="radiogroup" aria-label="Type of car">
          {quote.options.map((option) => (
            <VehicleOption
              key={option.class}
              option={option}
              currency={quote.currency}
              isSelected={option.class === selectedClass}
              onPress={() => onSelect(option.class)}
            />
          ))}
        </View>
      ) : (
        <OptionSkeletons />
      )}
      {/* A compact list often scrolls, and the sheet then draws this line itself. */}
      {!isCompact && <Divider />}
    </View>
  );
};
