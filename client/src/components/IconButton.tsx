import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { ColorToken } from '../theme/colors';
import { FLOATING_SHADOW } from '../theme/shadows';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';

const VARIANTS = {
  plain: { variantClass: 'h-11 w-11 active:bg-fill', color: 'foreground' },
  filled: { variantClass: 'h-12 w-12 bg-fill active:bg-border', color: 'foreground' },
  floating: { variantClass: 'h-11 w-11 bg-background active:bg-fill', color: 'foreground' },
  primary: { variantClass: 'h-12 w-12 bg-primary active:opacity-70', color: 'onPrimary' },
} as const;

type IconButtonProps = {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  color?: ColorToken;
  badgeCount?: number;
  isDisabled?: boolean;
  className?: string;
};

export const IconButton = ({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  badgeCount = 0,
  isDisabled = false,
  className,
}: IconButtonProps): ReactElement => (
  <Pressable
    role="button"
    aria-label={label}
    disabled={isDisabled}
    onPress={() => {
      onPress();
    }}
    style={variant === 'floating' ? FLOATING_SHADOW : undefined}
    className={clsx(
      'items-center justify-center rounded-full',
      VARIANTS[variant].variantClass,
      isDisabled && 'opacity-40',
      className,
    )}
  >
    <View>
      <Icon icon={icon} size={22} color={color ?? VARIANTS[variant].color} />
      <CountBadge count={badgeCount} />
    </View>
  </Pressable>
);
