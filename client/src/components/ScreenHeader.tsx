import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { goBack } from '../features/navigation/navigationActions';
import { FontScaleLimit } from './FontScaleLimit';
import { IconButton } from './IconButton';
import { Text } from './Text';

type ScreenHeaderProps = {
  title?: string;
  /** Rendered after the title: actions, or a custom title. */
  children?: ReactNode;
  onBack?: () => void;
};

export const ScreenHeader = ({ title, children, onBack }: ScreenHeaderProps): ReactElement => (
  <View className="min-h-14 flex-row items-center gap-1 pl-2 pr-5">
    <IconButton icon={ArrowLeft} label="Back" onPress={onBack ?? goBack} />
    <FontScaleLimit>
      {title !== undefined && (
        <Text role="heading" variant="subheading" numberOfLines={1} className="flex-1">
          {title}
        </Text>
      )}
      {children}
    </FontScaleLimit>
  </View>
);
