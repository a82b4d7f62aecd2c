import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { useThemeColors } from '../theme/colors';
import { Icon } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { fillClass: 'bg-primary', disabledFillClass: 'bg-fill', tone: 'onPrimary' },
  secondary: { fillClass: 'bg-fill', disabledFillClass: 'bg-fill', tone: 'foreground' },
  danger: { fillClass: 'bg-danger-fill', disabledFillClass: 'bg-fill', tone: 'danger' },
  emergency: { fillClass: 'bg-danger', disabledFillClass: 'bg-fill', tone: 'background' },
  text: { fillClass: 'bg-transparent', disabledFillClass: 'bg-transparent', tone: 'accent' },
} as const;

const SIZES = {
  compact: { sizeClass: 'min-h-11 px-4', textVariant: 'body' },
  regular: { sizeClass: 'min-h-14 px-5', textVariant: 'subheading' },
  large: { sizeClass: 'min-h-16 px-5', textVariant: 'subheading' },
} as const;

export type ButtonAction = { label: string; onPress: () => void };

type ButtonProps = ButtonAction & {
  /** Replaces `label` for screen readers, where several buttons have the same one. */
  accessibilityLabel?: string;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
};

export const Button = ({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  className,
}: ButtonProps): ReactElement => {
  const colors = useThemeColors();
  const tone = isDisabled ? 'muted' : VARIANTS[variant].tone;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => {
        onPress();
      }}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-control py-2 active:opacity-70',
        isDisabled ? VARIANTS[variant].disabledFillClass : VARIANTS[variant].fillClass,
        SIZES[size].sizeClass,
        className,
      )}
    >
      {isLoading ? <ActivityIndicator color={colors[tone]} /> : icon && <Icon icon={icon} color={tone} />}
      <Text variant={SIZES[size].textVariant} weight="bold" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
};
