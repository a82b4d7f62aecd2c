import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

type ScreenIntroProps = {
  artwork?: ReactNode;
  title: string;
  titleVariant?: 'title' | 'heading';
  message?: string;
};

/** Artwork, a heading and a sentence, centred. */
export const ScreenIntro = ({
  artwork,
  title,
  titleVariant = 'heading',
  message,
}: ScreenIntroProps): ReactElement => (
  <View className="items-center gap-4 pt-2">
    {artwork}
    <View className="max-w-xs gap-1.5">
      <Text role="heading" variant={titleVariant} className="text-center">
        {title}
      </Text>
      {message !== undefined && (
        <Text tone="muted" className="text-center">
          {message}
        </Text>
      )}
    </View>
  </View>
);
