import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export const FieldError = ({ message }: { message: string | undefined }): ReactElement | null => {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" className="shrink flex-row gap-1.5 px-1">
      <View className="pt-px">
        <Icon icon={CircleAlert} size={16} color="danger" />
      </View>
      <Text variant="caption" tone="danger" className="shrink">
        {message}
      </Text>
    </View>
  );
};
