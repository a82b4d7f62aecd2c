import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FontScaleLimit } from '../../../components/FontScaleLimit';
import { Text } from '../../../components/Text';
import { formatElapsedTime } from '../../../format/duration';
import { useServerNow } from '../../connectivity/useServerNow';

const TICK_INTERVAL_MS = 1_000;

/** How long the driver has waited at the pickup. It has the shape of the ETA badge that it replaces. */
export const WaitingBadge = ({ arrivedAt }: { arrivedAt: string }): ReactElement => {
  const elapsedText = formatElapsedTime(useServerNow(TICK_INTERVAL_MS) - Date.parse(arrivedAt));
  return (
    <View
      accessible
      role="timer"
      aria-label={`Waiting for ${elapsedText}`}
      className="min-h-14 items-center justify-center rounded-control bg-accent-fill px-3 py-1"
    >
      <FontScaleLimit>
        <Text variant="heading" tone="accent" isTabular>
          {elapsedText}
        </Text>
        <Text variant="micro" weight="semibold" tone="accent" className="-mt-1">
          waiting
        </Text>
      </FontScaleLimit>
    </View>
  );
};
