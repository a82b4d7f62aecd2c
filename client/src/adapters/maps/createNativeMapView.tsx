import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Region } from 'react-native-maps';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { MapSurfaceProps, MapView } from '../../ports/MapView';
import { MapboxAttribution } from './MapboxAttribution';
import { NativeMarker } from './NativeMarker';
import { NativeCircle, NativeLine } from './NativeShapes';
import { NativeSurface } from './NativeSurface';

const MAPBOX_STYLES = { light: 'streets-v12', dark: 'dark-v11' };

export const createNativeMapView = ({ mapboxToken }: { mapboxToken: string }): MapView => {
  const Surface = (props: MapSurfaceProps): ReactElement => {
    const { colorScheme, padding } = props;
    const [lastRegion, setLastRegion] = useState<Region>();

    // The nested provider yields the map's own insets: above a tab bar, the bottom one is 0.
    return (
      <SafeAreaProvider style={StyleSheet.absoluteFill}>
        {/* A new tile URL remounts the map, because iOS reorders its overlays when UrlTile's props change. */}
        <NativeSurface
          key={colorScheme}
          {...props}
          tileUrlTemplate={`https://api.mapbox.com/styles/v1/mapbox/${MAPBOX_STYLES[colorScheme]}/tiles/256/{z}/{x}/{y}@2x?access_token=${mapboxToken}`}
          fallbackRegion={lastRegion}
          onRegionSettle={setLastRegion}
        />
        <MapboxAttribution bottom={padding.bottom} colorScheme={colorScheme} />
      </SafeAreaProvider>
    );
  };

  return { Surface, Marker: NativeMarker, Line: NativeLine, Circle: NativeCircle };
};
