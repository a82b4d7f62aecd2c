import { OFFER_TIMEOUT_MS } from '@sameway/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '../../../../components/Text';
import { formatCount } from '../../../../format/count';
import { useThemeColors } from '../../../../theme/colors';
import { useServerNow } from '../../../connectivity/useServerNow';

const SIZE = 64;
const STROKE_WIDTH = 6;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const FRAME_INTERVAL_MS = 100;
const REDUCED_MOTION_INTERVAL_MS = 1_000;
const URGENT_SECONDS = 5;

export const CountdownRing = ({ expiresAt }: { expiresAt: string }): ReactElement => {
  const colors = useThemeColors();
  const nowMs = useServerNow(useReducedMotion() ? REDUCED_MOTION_INTERVAL_MS : FRAME_INTERVAL_MS);
  const remainingMs = Math.min(OFFER_TIMEOUT_MS, Math.max(0, Date.parse(expiresAt) - nowMs));
  const remainingSeconds = Math.ceil(remainingMs / 1000);
  const isUrgent = remainingSeconds <= URGENT_SECONDS;
  const ringProps = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

  return (
    <View
      accessible
      role="timer"
      aria-label={`${formatCount(remainingSeconds, 'second')} left`}
      className="items-center justify-center"
      style={{ width: SIZE, height: SIZE }}
    >
      <View className="absolute inset-0" style={{ transform: [{ rotate: '-90deg' }] }}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...ringProps} stroke={colors.border} />
          <Circle
            {...ringProps}
            stroke={isUrgent ? colors.danger : colors.primary}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            strokeDashoffset={CIRCUMFERENCE * (1 - remainingMs / OFFER_TIMEOUT_MS)}
          />
        </Svg>
      </View>
      <Text variant="heading" tone={isUrgent ? 'danger' : 'foreground'} maxFontSizeMultiplier={1.2} isTabular>
        {remainingSeconds}
      </Text>
    </View>
  );
};
