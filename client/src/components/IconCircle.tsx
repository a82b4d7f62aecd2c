import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { STATUS_TONES, type StatusTone } from './statusTones';

const SIZES = {
  small: { sizeClass: 'h-10 w-10', iconSize: 20 },
  medium: { sizeClass: 'h-14 w-14', iconSize: 26 },
  large: { sizeClass: 'h-20 w-20', iconSize: 34 },
} as const;

type IconCircleProps = { icon: LucideIcon; tone?: StatusTone; size?: keyof typeof SIZES };

export const IconCircle = ({ icon, tone = 'neutral', size = 'small' }: IconCircleProps): ReactElement => (
  <View
    className={clsx(
      'items-center justify-center rounded-full',
      SIZES[size].sizeClass,
      STATUS_TONES[tone].fillClass,
    )}
  >
    <Icon icon={icon} size={SIZES[size].iconSize} color={STATUS_TONES[tone].contentTone} />
  </View>
);
