import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type ButtonAction } from './Button';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

type EmptyStateProps = {
  title: string;
  message?: string;
  icon?: LucideIcon;
  artwork?: ReactNode;
  action?: ButtonAction;
  children?: ReactNode;
};

export const EmptyState = ({
  title,
  message,
  icon,
  artwork,
  action,
  children,
}: EmptyStateProps): ReactElement => (
  <View className="grow items-center justify-center gap-5 px-6 py-8">
    {icon && <IconCircle icon={icon} tone="accent" size="large" />}
    {artwork}
    <View className="max-w-xs gap-1.5">
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      {message !== undefined && (
        <Text tone="muted" className="text-center">
          {message}
        </Text>
      )}
    </View>
    {action && <Button {...action} className="min-w-44" />}
    {children}
  </View>
);
