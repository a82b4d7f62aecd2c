import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable } from 'react-native';

type OptionCardProps = {
  children: ReactNode;
  isSelected: boolean;
  onPress: () => void;
  label?: string;
  /** Leaves an unselected option without outline and fill, for dense lists. */
  isPlain?: boolean;
  className?: string;
};

/** One option of a single choice. */
export const OptionCard = ({
  children,
  isSelected,
  onPress,
  label,
  isPlain = false,
  className,
}: OptionCardProps): ReactElement => {
  const unselectedClass = isPlain ? 'border-transparent bg-transparent' : 'border-border bg-surface';
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => {
        onPress();
      }}
      className={clsx(
        'rounded-[20px] border-2 active:opacity-70',
        isSelected ? 'border-primary bg-selected-fill' : unselectedClass,
        className,
      )}
    >
      {children}
    </Pressable>
  );
};
