import type { Ride } from '@sameway/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EtaBadge } from '../../../components/EtaBadge';
import { SegmentedProgress } from '../../../components/SegmentedProgress';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { formatDistance } from '../../../format/distance';
import { formatTime } from '../../../format/time';
import { useLayout } from '../../../theme/useLayout';
import { useServerNow } from '../../connectivity/useServerNow';
import { getDriverSignal } from '../core/driverSignal';
import { getRideHeadline, getStageProgress, STAGE_COUNT } from '../core/rideStage';
import { useRideRule } from '../hooks/useRideRule';
import { useRouteProgress } from '../hooks/useRouteProgress';
import { WaitingBadge } from './WaitingBadge';

const ARRIVAL_TIME_INTERVAL_MS = 10_000;

const ArrivalTime = ({
  remainingMin,
  remainingKm,
}: {
  remainingMin: number;
  remainingKm: number;
}): ReactElement => {
  const arrivalMs = useServerNow(ARRIVAL_TIME_INTERVAL_MS) + remainingMin * 60_000;
  return <Text tone="muted">{`Arrive at ${formatTime(arrivalMs)} · ${formatDistance(remainingKm)}`}</Text>;
};

/** The headline, the ETA and the progress. It re-renders with every position. */
export const RideStatusHeader = ({ ride }: { ride: Ride }): ReactElement => {
  const { status, arrivedAt, pickup } = ride;
  const { progress, remainingMin, remainingKm } = useRouteProgress(ride);
  const isUnreachable = useRideRule(ride, getDriverSignal) === 'unreachable';
  const { isCompact } = useLayout();
  const headline = getRideHeadline(ride);
  useAnnouncement(headline);
  const hasEstimate = status !== 'arrived' && !isUnreachable && remainingMin !== null && remainingKm !== null;

  return (
    <View className={isCompact ? 'gap-2.5' : 'gap-3.5'}>
      <View className="flex-row items-start gap-3">
        <View className="min-h-14 flex-1 justify-center">
          <Text
            role="heading"
            variant={isCompact ? 'subheading' : 'heading'}
            weight="extrabold"
            numberOfLines={2}
          >
            {headline}
          </Text>
          {status !== 'in_progress' && (
            <Text tone="muted" numberOfLines={2}>{`Meet at ${pickup.label}`}</Text>
          )}
          {status === 'in_progress' &&
            (hasEstimate ? (
              <ArrivalTime remainingMin={remainingMin} remainingKm={remainingKm} />
            ) : (
              <Text tone="muted">Arrival time unknown</Text>
            ))}
        </View>
        {hasEstimate && <EtaBadge minutes={remainingMin} />}
        {status === 'arrived' && arrivedAt !== null && <WaitingBadge arrivedAt={arrivedAt} />}
      </View>
      <SegmentedProgress
        label="Ride progress"
        segmentCount={STAGE_COUNT}
        progress={getStageProgress(status, progress)}
      />
    </View>
  );
};
