import type { Role } from '@sameway/contracts';
import type { LucideIcon } from 'lucide-react-native';
import CarFront from 'lucide-react-native/icons/car-front';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconCircle } from '../../../components/IconCircle';
import { OptionCard } from '../../../components/OptionCard';
import { Text } from '../../../components/Text';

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
}): ReactElement => (
  <View role="radiogroup" aria-label="Role" className="flex-row gap-3">
    {ROLE_OPTIONS.map(({ role, icon, title, description }) => (
      <OptionCard
        key={role}
        isSelected={role === value}
        onPress={() => {
          onChange(role);
        }}
        className="flex-1 gap-3 p-4"
      >
        <IconCircle icon={icon} size="medium" tone={role === value ? 'accent' : 'neutral'} />
        <View>
          <Text variant="subheading">{title}</Text>
          <Text variant="caption" tone="muted">
            {description}
          </Text>
        </View>
      </OptionCard>
    ))}
  </View>
);
