import type { RideVehicle } from '@sameway/contracts';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { formatVehicle } from '../format/vehicle';
import { useLayout } from '../theme/useLayout';
import { VehicleArtwork } from './VehicleArtwork';

const PHOTO_ASPECT_RATIO = 1.5;

/** The vehicle's photo, or its artwork when it has no photo or the photo fails to load. */
export const VehiclePicture = ({ vehicle }: { vehicle: Omit<RideVehicle, 'plate'> }): ReactElement => {
  const [failedPhotoUrl, setFailedPhotoUrl] = useState<string | null>(null);
  const width = useLayout().isCompact ? 60 : 80;
  const { photoUrl } = vehicle;
  return photoUrl === null || photoUrl === failedPhotoUrl ? (
    <VehicleArtwork vehicleClass={vehicle.class} colour={vehicle.colour} width={width} />
  ) : (
    <Image
      source={photoUrl}
      accessible
      accessibilityLabel={`Photo of the ${formatVehicle(vehicle)}`}
      style={{ width, aspectRatio: PHOTO_ASPECT_RATIO, borderRadius: 12 }}
      onError={() => setFailedPhotoUrl(photoUrl)}
    />
  );
};
