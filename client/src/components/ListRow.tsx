import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { useThemeColors } from '../theme/colors';
import { useLayout } from '../theme/useLayout';
import { Icon } from './Icon';
import { ROW_CLASS, RowContent, type RowContentProps } from './RowContent';
import { Text } from './Text';

type ListRowProps = RowContentProps & {
  value?: string;
  /** Rendered beside the pressable area, so that a screen reader reaches a control in it separately. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defined only for a row that is an option of a single choice. */
  isSelected?: boolean;
  hasChevron?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
};

export const ListRow = ({
  value,
  trailing,
  onPress,
  isSelected,
  hasChevron,
  isLoading = false,
  isDisabled = false,
  ...contentProps
}: ListRowProps): ReactElement => {
  const colors = useThemeColors();
  const { isStacked } = useLayout();
  const isNavigationRow =
    Boolean(onPress) && !trailing && isSelected === undefined && !contentProps.isDestructive;
  const valueText = value !== undefined && (
    <Text tone="muted" className={isStacked ? 'text-left' : 'max-w-[50%] text-right'}>
      {value}
    </Text>
  );
  const content = (
    <>
      <RowContent {...contentProps}>{isStacked && valueText}</RowContent>
      {!isStacked && valueText}
      {isLoading && <ActivityIndicator color={colors.muted} />}
      {isSelected && <Icon icon={Check} color="accent" />}
      {!isLoading && (hasChevron ?? isNavigationRow) && <Icon icon={ChevronRight} size={18} color="muted" />}
    </>
  );
  return (
    <View className="flex-row items-center">
      {onPress ? (
        <Pressable
          role={isSelected === undefined ? 'button' : 'radio'}
          aria-checked={isSelected}
          aria-busy={isLoading}
          disabled={isDisabled || isLoading}
          onPress={() => {
            onPress();
          }}
          className={clsx(ROW_CLASS, 'flex-1 active:bg-fill', isDisabled && 'opacity-50')}
        >
          {content}
        </Pressable>
      ) : (
        <View accessible className={clsx(ROW_CLASS, 'flex-1')}>
          {content}
        </View>
      )}
      {trailing ? <View className="flex-row items-center pr-3">{trailing}</View> : null}
    </View>
  );
};
