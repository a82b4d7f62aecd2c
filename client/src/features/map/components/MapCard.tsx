import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { FLOATING_SHADOW } from '../../../theme/shadows';

type MapCardProps = {
  children: ReactNode;
  footer: ReactNode;
  maxHeight: number;
  bottomInset: number;
  onHeightChange: (height: number) => void;
};

/** A highlighted card that floats over the bottom of the map, for content that demands an answer. */
export const MapCard = ({
  children,
  footer,
  maxHeight,
  bottomInset,
  onHeightChange,
}: MapCardProps): ReactElement => (
  <View
    pointerEvents="box-none"
    className="absolute bottom-0 left-0 right-0 px-3"
    style={{ maxHeight, paddingBottom: Math.max(bottomInset, 12) }}
    onLayout={({ nativeEvent: { layout } }) => {
      if (layout.height > 0) onHeightChange(layout.height);
    }}
  >
    <View
      className="shrink gap-4 rounded-sheet border-2 border-primary bg-background py-5"
      style={FLOATING_SHADOW}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="px-5">
        {children}
      </ScrollView>
      {footer ? <View className="px-5">{footer}</View> : null}
    </View>
  </View>
);
