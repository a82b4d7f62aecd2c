import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export const Plate = ({ plate }: { plate: string }): ReactElement => (
  <View
    accessible
    aria-label={`Number plate ${plate}`}
    className="shrink rounded-lg border-[1.5px] border-foreground bg-background px-2.5 py-0.5"
  >
    <Text variant="subheading" weight="extrabold" className="text-center" style={{ letterSpacing: 0.8 }}>
      {plate}
    </Text>
  </View>
);
