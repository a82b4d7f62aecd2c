import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type ButtonAction } from './Button';
import { IconCircle } from './IconCircle';
import { ScreenIntro } from './ScreenIntro';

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
    <ScreenIntro
      artwork={icon ? <IconCircle icon={icon} tone="accent" size="large" /> : artwork}
      title={title}
      message={message}
    />
    {action && <Button {...action} className="min-w-44" />}
    {children}
  </View>
);
