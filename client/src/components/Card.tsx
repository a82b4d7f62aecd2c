import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

const VARIANT_CLASSES = {
  regular: 'border-border bg-surface p-4',
  dense: 'border-border bg-surface p-3',
  // For a card that opens nothing, in a list of cards that do.
  inactive: 'border-dashed border-border-strong p-4',
} as const;

type CardProps = {
  children: ReactNode;
  variant?: keyof typeof VARIANT_CLASSES;
  onPress?: () => void;
  label?: string;
  className?: string;
};

export const Card = ({
  children,
  variant = 'regular',
  onPress,
  label,
  className,
}: CardProps): ReactElement => {
  const cardClass = clsx('rounded-card border', VARIANT_CLASSES[variant], className);
  return onPress ? (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => {
        onPress();
      }}
      className={clsx(cardClass, 'active:bg-fill')}
    >
      {children}
    </Pressable>
  ) : (
    <View className={cardClass}>{children}</View>
  );
};
