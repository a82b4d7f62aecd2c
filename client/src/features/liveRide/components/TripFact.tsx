import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';

export const TripFact = ({ label, value }: { label: string; value: string }): ReactElement => (
  <View accessible className="flex-row justify-between gap-3">
    <Text tone="muted" className="shrink">
      {label}
    </Text>
    <Text weight="bold" className="max-w-[60%] text-right">
      {value}
    </Text>
  </View>
);
