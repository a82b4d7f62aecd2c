import type { Coordinates } from '@sameway/contracts';
import type { LatLng, Region } from 'react-native-maps';
import type { MapBounds } from '../../ports/MapView';

export const toLatLng = ({ lat, lng }: Coordinates): LatLng => ({ latitude: lat, longitude: lng });

export const toCoordinates = ({ latitude, longitude }: LatLng): Coordinates => ({
  lat: latitude,
  lng: longitude,
});

export const toRegion = ({ south, west, north, east }: MapBounds): Region => ({
  latitude: (south + north) / 2,
  longitude: (west + east) / 2,
  latitudeDelta: north - south,
  longitudeDelta: east - west,
});
