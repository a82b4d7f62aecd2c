import type { Ride } from '@sameway/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../../../components/Avatar';
import { RatingLabel } from '../../../../components/RatingLabel';
import { Text } from '../../../../components/Text';
import { formatFareRange } from '../../../../format/money';
import { useLayout } from '../../../../theme/useLayout';
import { formatPaymentMethod } from '../../../payments/core/paymentWording';

/** The rider with the fare and the means of payment. It fills the free width of a row. */
export const RiderSummary = ({ ride }: { ride: Ride }): ReactElement => {
  const { displayName, photoUrl, ratingAvg, ratingCount } = ride.rider;
  const fareRange = formatFareRange(ride.fareLow, ride.fareHigh, ride.currency);
  const { isCompact } = useLayout();

  return (
    <View className="flex-1 flex-row items-center gap-3">
      {!isCompact && <Avatar name={displayName} photoUrl={photoUrl} size={48} />}
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Text weight="bold" numberOfLines={1} className="shrink">
            {displayName}
          </Text>
          <View>
            <RatingLabel ratingAvg={ratingAvg} ratingCount={ratingCount} />
          </View>
        </View>
        <Text variant="caption" tone="muted">
          {`${fareRange} · ${formatPaymentMethod(ride.paymentMethod.type, null)}`}
        </Text>
      </View>
    </View>
  );
};
