import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { Pressable } from 'react-native';
import { FLOATING_SHADOW } from '../theme/shadows';
import { Icon } from './Icon';
import { Text, type TextTone } from './Text';

type ChipProps = {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  leading?: ReactNode;
  tone?: TextTone;
  /** Defined only for a chip that is an option of a choice. */
  isSelected?: boolean;
  selectionRole?: 'checkbox' | 'radio';
  isFloating?: boolean;
  isDisabled?: boolean;
};

export const Chip = ({
  label,
  onPress,
  icon,
  leading,
  tone = 'foreground',
  isSelected,
  selectionRole = 'checkbox',
  isFloating = false,
  isDisabled = false,
}: ChipProps): ReactElement => {
  const contentTone = isSelected ? 'accent' : tone;
  const outlineClass = isFloating ? 'border-transparent' : 'border-border';
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : selectionRole}
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => {
        onPress();
      }}
      style={isFloating ? FLOATING_SHADOW : undefined}
      className={clsx(
        'min-h-11 flex-row items-center gap-1.5 rounded-full border px-3.5 active:bg-fill',
        isSelected ? 'border-primary bg-accent-fill' : ['bg-background', outlineClass],
        isDisabled && 'opacity-40',
      )}
    >
      {icon && <Icon icon={icon} size={17} color={contentTone} />}
      {leading}
      <Text weight="semibold" tone={contentTone} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
};
