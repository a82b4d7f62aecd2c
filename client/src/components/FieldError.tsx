import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLayout } from '../theme/useLayout';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const LINE_HEIGHT = 18;

export const FieldError = ({ message }: { message: string | undefined }): ReactElement | null => {
  const { fontScale } = useLayout();
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" className="shrink flex-row gap-1.5 px-1">
      <View className="justify-center" style={{ height: LINE_HEIGHT * fontScale }}>
        <Icon icon={CircleAlert} size={16} color="danger" />
      </View>
      <Text variant="caption" tone="danger" className="shrink">
        {message}
      </Text>
    </View>
  );
};
