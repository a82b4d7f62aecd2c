import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';

export const ChatCaption = ({ icon, text }: { icon: LucideIcon; text: string }): ReactElement => (
  <View className="flex-row items-center justify-center gap-1.5">
    <Icon icon={icon} size={14} color="muted" />
    <Text variant="caption" tone="muted" className="shrink">
      {text}
    </Text>
  </View>
);
