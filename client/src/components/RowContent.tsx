import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

export const ROW_CLASS = 'min-h-14 flex-row items-center gap-3 px-4 py-2.5';

export type RowContentProps = {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  isDestructive?: boolean;
};

/** The icon and text that `ListRow` and `SwitchRow` share. `children` follow the text. */
export const RowContent = ({
  title,
  subtitle,
  icon,
  leading,
  isDestructive = false,
  children,
}: RowContentProps & { children?: ReactNode }): ReactElement => (
  <>
    {icon && <Icon icon={icon} color={isDestructive ? 'danger' : 'muted'} />}
    {leading}
    <View className="flex-1">
      <Text tone={isDestructive ? 'danger' : 'foreground'}>{title}</Text>
      {subtitle !== undefined && (
        <Text variant="caption" tone="muted">
          {subtitle}
        </Text>
      )}
      {children}
    </View>
  </>
);
