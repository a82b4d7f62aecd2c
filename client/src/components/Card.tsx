import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

const CARD_CLASS = 'rounded-card border border-border bg-surface p-4';

type CardProps = { children: ReactNode; onPress?: () => void; label?: string; className?: string };

export const Card = ({ children, onPress, label, className }: CardProps): ReactElement =>
  onPress ? (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => {
        onPress();
      }}
      className={clsx(CARD_CLASS, 'active:bg-fill', className)}
    >
      {children}
    </Pressable>
  ) : (
    <View className={clsx(CARD_CLASS, className)}>{children}</View>
  );
