import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';

export const TripFact = ({ label, value }: { label: string; value: string }): ReactElement => (
  <View accessible className="flex-row flex-wrap justify-between gap-x-3">
    <Text tone="muted">{label}</Text>
    <Text weight="bold" className="shrink">
      {value}
    </Text>
  </View>
);
