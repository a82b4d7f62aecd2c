import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { FLOATING_SHADOW } from '../theme/shadows';
import { useLayout } from '../theme/useLayout';
import type { ButtonAction } from './Button';
import { Icon } from './Icon';
import { STATUS_TONES } from './statusTones';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const TONES = {
  info: { ...STATUS_TONES.neutral, defaultIcon: Info },
  success: { ...STATUS_TONES.accent, defaultIcon: CircleCheck },
  warning: { ...STATUS_TONES.warning, defaultIcon: TriangleAlert },
  danger: { ...STATUS_TONES.danger, defaultIcon: CircleAlert },
} as const;

type BannerProps = {
  message: string;
  title?: string;
  tone?: keyof typeof TONES;
  icon?: LucideIcon;
  action?: ButtonAction;
  isFloating?: boolean;
  className?: string;
};

export const Banner = ({
  message,
  title,
  tone = 'info',
  icon,
  action,
  isFloating = false,
  className,
}: BannerProps): ReactElement => {
  const { fillClass, contentTone, defaultIcon } = TONES[tone];
  useAnnouncement(title === undefined ? message : `${title}. ${message}`);
  const { isStacked } = useLayout();
  const actionButton = action && (
    <Pressable
      role="button"
      onPress={() => {
        action.onPress();
      }}
      className={clsx(
        'min-h-11 min-w-11 justify-center active:opacity-60',
        isStacked ? 'self-start' : 'max-w-[40%] items-center',
      )}
    >
      <Text weight="bold" tone={contentTone} className="underline">
        {action.label}
      </Text>
    </Pressable>
  );
  return (
    <View
      role="alert"
      style={isFloating ? FLOATING_SHADOW : undefined}
      className={clsx('min-h-12 flex-row items-center gap-2.5 rounded-control px-3.5', fillClass, className)}
    >
      <Icon icon={icon ?? defaultIcon} color={contentTone} />
      <View className="flex-1 py-2.5">
        {title !== undefined && (
          <Text weight="bold" tone={contentTone}>
            {title}
          </Text>
        )}
        <Text variant="caption" weight={title === undefined ? 'semibold' : 'medium'} tone={contentTone}>
          {message}
        </Text>
        {isStacked && actionButton}
      </View>
      {!isStacked && actionButton}
    </View>
  );
};
