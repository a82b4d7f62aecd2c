import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useLayout } from '../theme/useLayout';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

type AddressRowProps = {
  icon: LucideIcon;
  title: string;
  subtitle?: string | null;
  /** Trailing text, such as a distance. */
  detail?: string;
  isAccent?: boolean;
  onPress: () => void;
  className?: string;
};

export const AddressRow = ({
  icon,
  title,
  subtitle,
  detail,
  isAccent = false,
  onPress,
  className,
}: AddressRowProps): ReactElement => {
  const { isStacked } = useLayout();
  return (
    <Pressable
      role="button"
      onPress={() => {
        onPress();
      }}
      className={clsx('min-h-[60px] flex-row items-center gap-3 py-2 active:opacity-60', className)}
    >
      <IconCircle icon={icon} tone={isAccent ? 'accent' : 'neutral'} />
      <View className="flex-1">
        <Text weight="bold" tone={isAccent ? 'accent' : 'foreground'} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {detail !== undefined && !isStacked && (
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      )}
    </Pressable>
  );
};
