import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

type ArtworkScreenProps = { artwork: ReactNode; children: ReactNode; footer: ReactNode };

/** Artwork that extends under the status bar, then text, then pinned actions. */
export const ArtworkScreen = ({ artwork, children, footer }: ArtworkScreenProps): ReactElement => {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingBottom: insets.bottom }}>
      <ScrollView bounces={false} contentContainerClassName="grow">
        {artwork}
        <View className="gap-3 px-6 pb-3">{children}</View>
      </ScrollView>
      <View className="gap-1 px-6 py-3">{footer}</View>
    </View>
  );
};
