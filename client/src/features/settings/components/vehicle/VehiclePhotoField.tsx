import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { FieldLabel } from '../../../../components/FieldLabel';
import { IconCircle } from '../../../../components/IconCircle';
import { Text } from '../../../../components/Text';
import type { PickedPhoto } from '../../../../ports/DeviceService';
import { usePickPhoto } from '../../hooks/usePickPhoto';

const PHOTO_ASPECT_RATIO = 16 / 9;

type VehiclePhotoFieldProps = { uri: string | null; onChange: (photo: PickedPhoto | null) => void };

export const VehiclePhotoField = ({ uri, onChange }: VehiclePhotoFieldProps): ReactElement => {
  const pickPhoto = usePickPhoto();
  const choosePhoto = async (): Promise<void> => {
    const photo = await pickPhoto('landscape');
    if (photo) onChange(photo);
  };

  return (
    <View className="gap-1.5">
      <FieldLabel label="Photo (optional)" />
      {uri === null ? (
        <Card onPress={() => void choosePhoto()} className="flex-row items-center gap-3">
          <IconCircle icon={ImagePlus} tone="accent" size="medium" />
          <View className="flex-1">
            <Text weight="bold">Add a photo</Text>
            <Text variant="caption" tone="muted">
              Riders see it once you accept their request.
            </Text>
          </View>
        </Card>
      ) : (
        <View className="gap-2">
          <View className="overflow-hidden rounded-card bg-fill" style={{ aspectRatio: PHOTO_ASPECT_RATIO }}>
            <Image
              source={uri}
              accessible
              accessibilityLabel="Your vehicle"
              style={StyleSheet.absoluteFill}
            />
          </View>
          <View className="flex-row gap-2">
            <Button
              label="Change photo"
              icon={Camera}
              variant="secondary"
              size="compact"
              onPress={() => void choosePhoto()}
              className="flex-1"
            />
            <Button label="Remove" variant="secondary" size="compact" onPress={() => onChange(null)} />
          </View>
        </View>
      )}
    </View>
  );
};
