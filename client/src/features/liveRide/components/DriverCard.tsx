import type { Ride, RideVehicle } from '@sameway/contracts';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { RatingLabel } from '../../../components/RatingLabel';
import { Text } from '../../../components/Text';
import { VehicleArtwork } from '../../../components/VehicleArtwork';
import { formatVehicle } from '../../../format/vehicle';
import { VehicleIdentity } from './VehicleIdentity';

const PHOTO_STYLE = { width: 80, height: 52, borderRadius: 12 };

const VehiclePicture = ({ vehicle }: { vehicle: RideVehicle }): ReactElement => {
  const [failedPhotoUrl, setFailedPhotoUrl] = useState<string | null>(null);
  const { photoUrl } = vehicle;
  return photoUrl === null || photoUrl === failedPhotoUrl ? (
    <VehicleArtwork vehicleClass={vehicle.class} colour={vehicle.colour} />
  ) : (
    <Image
      source={photoUrl}
      accessible
      accessibilityLabel={`Photo of the ${formatVehicle(vehicle)}`}
      style={PHOTO_STYLE}
      onError={() => setFailedPhotoUrl(photoUrl)}
    />
  );
};

/** Renders nothing while the ride has no driver. */
export const DriverCard = ({ ride: { driver, vehicle } }: { ride: Ride }): ReactElement | null =>
  driver && (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={driver.displayName} photoUrl={driver.photoUrl} />
        <View className="flex-1">
          <Text variant="subheading" numberOfLines={2}>
            {driver.displayName}
          </Text>
          <RatingLabel ratingAvg={driver.ratingAvg} ratingCount={driver.ratingCount} hasCount />
        </View>
        {vehicle && <VehiclePicture vehicle={vehicle} />}
      </View>
      {vehicle && (
        <>
          <Divider />
          <VehicleIdentity vehicle={vehicle} />
        </>
      )}
    </Card>
  );
