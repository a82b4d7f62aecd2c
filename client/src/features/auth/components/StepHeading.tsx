import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';

export const StepHeading = ({ title, children }: { title: string; children: ReactNode }): ReactElement => (
  <View className="gap-1.5">
    <Text role="heading" variant="title">
      {title}
    </Text>
    <Text tone="muted">{children}</Text>
  </View>
);
