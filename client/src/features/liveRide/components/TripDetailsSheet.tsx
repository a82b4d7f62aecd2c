import type { Ride } from '@sameway/contracts';
import type { ReactElement } from 'react';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { formatDistance } from '../../../format/distance';
import { formatDuration } from '../../../format/duration';
import { formatFareRange } from '../../../format/money';
import { VEHICLE_CLASS_NAMES } from '../../../format/vehicle';
import { formatPaymentMethod } from '../../payments/core/paymentWording';
import { TripCard } from './TripCard';
import { TripFact } from './TripFact';

type TripDetailsSheetProps = { ride: Ride; isOpen: boolean; onClose: () => void };

export const TripDetailsSheet = ({ ride, isOpen, onClose }: TripDetailsSheetProps): ReactElement => (
  <Sheet title="Trip details" isOpen={isOpen} onClose={onClose}>
    <TripCard ride={ride}>
      <TripFact
        label={VEHICLE_CLASS_NAMES[ride.class]}
        value={`${formatDistance(ride.distanceKm)} · ${formatDuration(ride.durationMin)}`}
      />
      <TripFact label="Estimated fare" value={formatFareRange(ride.fareLow, ride.fareHigh, ride.currency)} />
      <TripFact
        label="Payment"
        value={formatPaymentMethod(ride.paymentMethod.type, ride.paymentMethod.label)}
      />
      {ride.pickupNote ? <TripFact label="Your note" value={ride.pickupNote} /> : null}
    </TripCard>
    <Text variant="caption" tone="muted" className="px-1">
      The final fare follows the actual distance and time. You pay your driver when the ride ends.
    </Text>
  </Sheet>
);
