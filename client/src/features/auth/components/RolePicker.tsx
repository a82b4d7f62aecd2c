import type { Role } from '@sameway/contracts';
import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import CarFront from 'lucide-react-native/icons/car-front';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconCircle } from '../../../components/IconCircle';
import { OptionCard } from '../../../components/OptionCard';
import { Text } from '../../../components/Text';
import { useLayout } from '../../../theme/useLayout';

const ROLE_OPTIONS: { role: Role; icon: LucideIcon; title: string; description: string }[] = [
  { role: 'rider', icon: MapPin, title: 'Rider', description: 'Get a ride across the city' },
  { role: 'driver', icon: CarFront, title: 'Driver', description: 'Earn by taking riders along' },
];

export const RolePicker = ({
  value,
  onChange,
}: {
  value: Role;
  onChange: (role: Role) => void;
}): ReactElement => {
  const { isStacked } = useLayout();
  return (
    <View role="radiogroup" aria-label="Role" className={clsx('gap-3', !isStacked && 'flex-row')}>
      {ROLE_OPTIONS.map(({ role, icon, title, description }) => (
        <OptionCard
          key={role}
          isSelected={role === value}
          onPress={() => {
            onChange(role);
          }}
          className={clsx('gap-3 p-4', isStacked ? 'flex-row items-center' : 'flex-1')}
        >
          <IconCircle icon={icon} size="medium" tone={role === value ? 'accent' : 'neutral'} />
          <View className="shrink">
            <Text variant="subheading">{title}</Text>
            <Text variant="caption" tone="muted">
              {description}
            </Text>
          </View>
        </OptionCard>
      ))}
    </View>
  );
};
