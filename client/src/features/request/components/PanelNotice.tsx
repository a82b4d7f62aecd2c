import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconCircle } from '../../../components/IconCircle';
import type { StatusTone } from '../../../components/statusTones';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';

type PanelNoticeProps = {
  icon: LucideIcon;
  tone?: StatusTone;
  title: string;
  message: string;
  children?: ReactNode;
};

/** The content of the map's sheet when a ride cannot be requested, or was not found. */
export const PanelNotice = ({
  icon,
  tone = 'warning',
  title,
  message,
  children,
}: PanelNoticeProps): ReactElement => {
  useAnnouncement(title);
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3.5">
        <IconCircle icon={icon} tone={tone} size="medium" />
        <Text role="heading" variant="heading" className="flex-1">
          {title}
        </Text>
      </View>
      <Text tone="muted" className="pb-1">
        {message}
      </Text>
      {children}
    </View>
  );
};
