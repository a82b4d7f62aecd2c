import type { User } from '@sameway/contracts';
import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../../../components/Avatar';
import { Card } from '../../../../components/Card';
import { Icon } from '../../../../components/Icon';
import { RatingLabel } from '../../../../components/RatingLabel';
import { Text } from '../../../../components/Text';
import { getRoleName } from '../roleNames';

export const ProfileCard = ({ user }: { user: User }): ReactElement => {
  const router = useRouter();
  const displayName = user.displayName ?? '';
  return (
    <Card
      label={`Profile: ${displayName}, ${getRoleName(user)}`}
      onPress={() => router.navigate('/settings/profile')}
      className="flex-row items-center gap-3"
    >
      <Avatar name={displayName} photoUrl={user.photoUrl} />
      <View className="flex-1">
        <Text variant="subheading" numberOfLines={2}>
          {displayName}
        </Text>
        <View className="flex-row flex-wrap items-center gap-1">
          <Text variant="caption" tone="muted">
            {getRoleName(user)} ·
          </Text>
          <RatingLabel ratingAvg={user.ratingAvg} ratingCount={user.ratingCount} />
        </View>
      </View>
      <Icon icon={ChevronRight} size={18} color="muted" />
    </Card>
  );
};
