import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { STATUS_TONES, type StatusTone } from './statusTones';
import { Text } from './Text';

type PillProps = { label: string; tone?: StatusTone; icon?: LucideIcon; className?: string };

export const Pill = ({ label, tone = 'accent', icon, className }: PillProps): ReactElement => {
  const { fillClass, contentTone } = STATUS_TONES[tone];
  return (
    <View className={clsx('flex-row items-center gap-1 rounded-full px-2.5 py-1', fillClass, className)}>
      {icon && <Icon icon={icon} size={13} color={contentTone} />}
      <Text variant="micro" tone={contentTone} className="shrink">
        {label}
      </Text>
    </View>
  );
};
