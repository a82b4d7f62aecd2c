import { SEARCH_RADII_KM, SEARCH_TIMEOUT_MS, type Ride } from '@sameway/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { FontScaleLimit } from '../../../components/FontScaleLimit';
import { SegmentedProgress } from '../../../components/SegmentedProgress';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { formatDuration, formatElapsedTime } from '../../../format/duration';
import { useLayout } from '../../../theme/useLayout';
import { useServerNow } from '../../connectivity/useServerNow';
import { getSearchStepProgress } from '../core/searchSteps';
import { TripSummary } from './TripSummary';

const CLOCK_INTERVAL_MS = 1_000;

export const SearchPanel = ({ ride, waitMin }: { ride: Ride; waitMin: number | null }): ReactElement => {
  const { searchRadiusKm, isReplacementSearch } = ride;
  const nowMs = useServerNow(CLOCK_INTERVAL_MS);
  const elapsedMs = Math.min(nowMs - Date.parse(ride.searchStartedAt), SEARCH_TIMEOUT_MS);
  const elapsedTime = formatElapsedTime(elapsedMs);
  const radiusLabel = `Searching within ${searchRadiusKm} km`;
  useAnnouncement(radiusLabel);
  const { isCompact } = useLayout();

  return (
    <View className={isCompact ? 'gap-3' : 'gap-4'}>
      <View className="flex-row items-start gap-3">
        <View className="flex-1">
          <Text role="heading" variant={isCompact ? 'subheading' : 'heading'} weight="extrabold">
            {isReplacementSearch ? 'Finding another driver' : 'Finding your driver'}
          </Text>
          <Text tone="muted">
            {waitMin === null ? 'Finding drivers…' : `Expected wait: about ${formatDuration(waitMin)}`}
          </Text>
        </View>
        <View
          accessible
          role="timer"
          aria-label={`Elapsed time ${elapsedTime}`}
          className="rounded-full bg-fill px-3 py-1"
        >
          <FontScaleLimit>
            <Text weight="bold" isTabular>
              {elapsedTime}
            </Text>
          </FontScaleLimit>
        </View>
      </View>
      {isReplacementSearch && (
        <Banner message="Your driver had to cancel. Your route and fare stay the same." />
      )}
      <SegmentedProgress
        label={radiusLabel}
        segmentCount={SEARCH_RADII_KM.length}
        progress={getSearchStepProgress(searchRadiusKm, elapsedMs)}
        captions={SEARCH_RADII_KM.map((radiusKm) =>
          radiusKm === searchRadiusKm ? `Within ${radiusKm} km` : `${radiusKm} km`,
        )}
      />
      <TripSummary ride={ride} />
    </View>
  );
};
