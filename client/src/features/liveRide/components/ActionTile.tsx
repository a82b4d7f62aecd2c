import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { CountBadge } from '../../../components/CountBadge';
import { Icon } from '../../../components/Icon';
import { Text, type TextTone } from '../../../components/Text';
import { useThemeColors } from '../../../theme/colors';

const FILL_CLASSES = { foreground: 'bg-fill', accent: 'bg-accent-fill', danger: 'bg-danger-fill' } as const;

type ActionTileProps = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** Read by screen readers after `label`. */
  detail?: string;
  tone?: TextTone & keyof typeof FILL_CLASSES;
  badgeCount?: number;
  isLoading?: boolean;
};

export const ActionTile = ({
  icon,
  label,
  onPress,
  detail,
  tone = 'foreground',
  badgeCount = 0,
  isLoading = false,
}: ActionTileProps): ReactElement => {
  const colors = useThemeColors();
  return (
    <Pressable
      role="button"
      aria-label={detail === undefined ? label : `${label}, ${detail}`}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      className={clsx(
        'min-h-16 flex-1 items-center justify-center gap-1 rounded-control px-1 pb-2 pt-3 active:opacity-70',
        FILL_CLASSES[tone],
      )}
    >
      <View className="h-[22px] justify-center">
        {isLoading ? <ActivityIndicator color={colors[tone]} /> : <Icon icon={icon} size={22} color={tone} />}
        <CountBadge count={badgeCount} />
      </View>
      <Text variant="caption" weight="bold" tone={tone} className="text-center">
        {label}
      </Text>
    </Pressable>
  );
};
