import type { Offer } from '@sameway/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Divider } from '../../../../components/Divider';
import { Pill } from '../../../../components/Pill';
import { RatingLabel } from '../../../../components/RatingLabel';
import { StopList } from '../../../../components/StopList';
import { Text } from '../../../../components/Text';
import { formatDistance } from '../../../../format/distance';
import { formatDuration } from '../../../../format/duration';
import { formatFareRange } from '../../../../format/money';
import { VEHICLE_CLASS_NAMES } from '../../../../format/vehicle';
import { formatPaymentMethod } from '../../../payments/core/paymentWording';
import { CountdownRing } from './CountdownRing';

const formatLeg = ({ durationMin, distanceKm }: Pick<Offer, 'durationMin' | 'distanceKm'>): string =>
  `${formatDuration(durationMin)} · ${formatDistance(distanceKm)}`;

export const OfferDetails = ({ offer }: { offer: Offer }): ReactElement => {
  const { rider, pickupRoute } = offer;
  const paymentName = formatPaymentMethod(offer.paymentType, null);

  return (
    <View className="gap-3.5">
      <View className="flex-row gap-3">
        <View className="flex-1">
          <Pill label={`${VEHICLE_CLASS_NAMES[offer.class]} · ${paymentName}`} className="self-start" />
          <Text role="heading" variant="display" numberOfLines={1} adjustsFontSizeToFit className="mt-2">
            {formatFareRange(offer.fareLow, offer.fareHigh, offer.currency)}
          </Text>
          <View className="flex-row items-center gap-1">
            <Text tone="muted" numberOfLines={1} className="shrink">
              {rider.firstName}
            </Text>
            <View className="flex-row items-center gap-1">
              <Text aria-hidden tone="muted">
                ·
              </Text>
              <RatingLabel ratingAvg={rider.ratingAvg} ratingCount={rider.ratingCount} variant="body" />
            </View>
          </View>
        </View>
        <CountdownRing expiresAt={offer.expiresAt} />
      </View>
      <Divider />
      <StopList
        isBold
        pickup={{
          label: offer.pickup.label,
          detail: pickupRoute ? `${formatLeg(pickupRoute)} away` : undefined,
        }}
        dropoff={{ label: offer.dropoff.label, detail: `${formatLeg(offer)} ride` }}
      />
    </View>
  );
};
