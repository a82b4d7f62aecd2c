import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';

type ScreenIntroProps = { artwork: ReactNode; title: string; message: string };

export const ScreenIntro = ({ artwork, title, message }: ScreenIntroProps): ReactElement => (
  <View className="items-center gap-3 pt-2">
    {artwork}
    <View className="max-w-xs gap-1">
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      <Text tone="muted" className="text-center">
        {message}
      </Text>
    </View>
  </View>
);
