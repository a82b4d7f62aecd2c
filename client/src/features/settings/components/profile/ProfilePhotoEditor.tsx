import type { User } from '@sameway/contracts';
import Camera from 'lucide-react-native/icons/camera';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../../../components/Avatar';
import { Button } from '../../../../components/Button';
import { FailureBanner } from '../../../../components/FailureBanner';
import { showDialog } from '../../../../components/dialogStore';
import { Text } from '../../../../components/Text';
import { useRemoveUserPhoto, useUploadUserPhoto } from '../../api/profileQueries';
import { usePickPhoto } from '../../hooks/usePickPhoto';
import { getCounterpartRoleName } from '../roleNames';

const AVATAR_SIZE_POINTS = 112;

export const ProfilePhotoEditor = ({ user }: { user: User }): ReactElement => {
  const pickPhoto = usePickPhoto();
  const upload = useUploadUserPhoto();
  const removal = useRemoveUserPhoto();

  const choosePhoto = async (): Promise<void> => {
    const photo = await pickPhoto('square');
    if (!photo) return;
    removal.reset();
    upload.mutate(photo);
  };

  const confirmRemoval = async (): Promise<void> => {
    const isConfirmed = await showDialog({
      title: 'Remove your photo?',
      message: `${getCounterpartRoleName(user)} will see your initial instead.`,
      confirmLabel: 'Remove photo',
      isDestructive: true,
      icon: Trash2,
    });
    if (!isConfirmed) return;
    upload.reset();
    removal.mutate();
  };

  return (
    <View className="gap-3">
      <View className="items-center">
        <Avatar
          name={user.displayName ?? ''}
          photoUrl={upload.isPending ? upload.variables.uri : user.photoUrl}
          size={AVATAR_SIZE_POINTS}
        />
      </View>
      <View className="flex-row flex-wrap justify-center gap-2">
        <Button
          label={user.photoUrl ? 'Change photo' : 'Add a photo'}
          icon={Camera}
          variant="secondary"
          size="compact"
          isLoading={upload.isPending}
          isDisabled={removal.isPending}
          onPress={() => void choosePhoto()}
        />
        {user.photoUrl !== null && (
          <Button
            label="Remove"
            variant="secondary"
            size="compact"
            isLoading={removal.isPending}
            isDisabled={upload.isPending}
            onPress={() => void confirmRemoval()}
          />
        )}
      </View>
      <Text variant="caption" tone="muted" className="text-center">
        A clear photo helps {getCounterpartRoleName(user).toLowerCase()} spot you at pickup.
      </Text>
      {upload.isError && (
        <FailureBanner error={upload.error} onRetry={() => upload.mutate(upload.variables)} />
      )}
      {removal.isError && <FailureBanner error={removal.error} onRetry={() => removal.mutate()} />}
    </View>
  );
};
