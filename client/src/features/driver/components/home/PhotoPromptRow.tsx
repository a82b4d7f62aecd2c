import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { IconCircle } from '../../../../components/IconCircle';
import { ListRow } from '../../../../components/ListRow';
import { getErrorMessage } from '../../../connectivity/errorMessages';
import { useUploadUserPhoto } from '../../../settings/api/profileQueries';
import { usePickPhoto } from '../../../settings/hooks/usePickPhoto';

export const PhotoPromptRow = (): ReactElement => {
  const pickPhoto = usePickPhoto();
  const upload = useUploadUserPhoto();

  const addPhoto = async (): Promise<void> => {
    const photo = await pickPhoto('square');
    if (photo) upload.mutate(photo);
  };

  return (
    <ListRow
      title="Add your photo"
      subtitle={upload.isError ? getErrorMessage(upload.error) : 'So riders recognise you'}
      leading={<IconCircle icon={Camera} tone={upload.isError ? 'danger' : 'neutral'} />}
      isLoading={upload.isPending}
      onPress={() => void addPhoto()}
    />
  );
};
