import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { IconCircle } from '../../../../components/IconCircle';
import { ListRow } from '../../../../components/ListRow';

export const PhotoPromptRow = (): ReactElement => (
  <ListRow
    title="Add your photo"
    subtitle="It helps riders recognise you"
    leading={<IconCircle icon={Camera} />}
    onPress={() => router.push('/settings/profile')}
  />
);
