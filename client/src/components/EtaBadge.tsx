import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatCount } from '../format/count';
import { roundToWholeMinutes } from '../format/duration';
import { FontScaleLimit } from './FontScaleLimit';
import { Text } from './Text';

export const EtaBadge = ({ minutes }: { minutes: number }): ReactElement => {
  const wholeMinutes = roundToWholeMinutes(minutes);
  return (
    <View
      accessible
      aria-label={`${formatCount(wholeMinutes, 'minute')} away`}
      className="min-h-14 min-w-14 items-center justify-center rounded-control bg-foreground px-2 py-1"
    >
      <FontScaleLimit>
        <Text variant="heading" tone="background">
          {wholeMinutes}
        </Text>
        <Text variant="micro" weight="semibold" tone="background" className="-mt-1">
          min
        </Text>
      </FontScaleLimit>
    </View>
  );
};
