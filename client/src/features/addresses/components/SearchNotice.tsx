import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconCircle } from '../../../components/IconCircle';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';

type SearchNoticeProps = { icon: LucideIcon; title: string; message: string };

/** A compact empty state, which fits between the search field and the keyboard. */
export const SearchNotice = ({ icon, title, message }: SearchNoticeProps): ReactElement => {
  useAnnouncement(title);
  return (
    <View className="items-center gap-1 px-4 py-5">
      <IconCircle icon={icon} size="medium" />
      <Text variant="subheading" numberOfLines={2} className="pt-2 text-center">
        {title}
      </Text>
      <Text tone="muted" className="text-center">
        {message}
      </Text>
    </View>
  );
};
