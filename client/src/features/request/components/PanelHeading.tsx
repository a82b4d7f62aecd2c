import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';

type PanelHeadingProps = { title: string; onClose: () => void; children?: ReactNode };

/** The heading of a selection on Home's map. */
export const PanelHeading = ({ title, onClose, children }: PanelHeadingProps): ReactElement => (
  <View className="-mr-2 flex-row items-center">
    <Text role="heading" variant="heading" numberOfLines={1} className="flex-1">
      {title}
    </Text>
    {children}
    <IconButton icon={X} label="Close" color="muted" onPress={onClose} />
  </View>
);
