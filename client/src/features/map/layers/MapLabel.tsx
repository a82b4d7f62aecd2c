import type { Coordinates } from '@sameway/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { useServices } from '../../../runtime/runtimeContext';
import { Z_INDEXES } from './zIndexes';

const MAX_FONT_SCALE = 1.3;

/** A bubble above the marker at `position`. */
export const MapLabel = ({ position, text }: { position: Coordinates; text: string }): ReactElement => {
  const { Marker } = useServices().MapView;

  return (
    <Marker position={position} anchor="bottom" zIndex={Z_INDEXES.label} accessibilityLabel={text}>
      <View className="pb-4">
        <View className="max-w-[132px] rounded-[10px] bg-foreground px-3 py-[5px]">
          <Text numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE} variant="micro" tone="background">
            {text}
          </Text>
        </View>
      </View>
    </Marker>
  );
};
