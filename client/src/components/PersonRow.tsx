import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useLayout } from '../theme/useLayout';
import { Avatar } from './Avatar';
import { RatingLabel } from './RatingLabel';
import { Text } from './Text';

type PersonRowProps = {
  person: { displayName: string; photoUrl: string | null; ratingAvg: number; ratingCount: number };
  trailing?: ReactNode;
};

/** A rider or a driver, with their photo and rating. */
export const PersonRow = ({ person, trailing }: PersonRowProps): ReactElement => {
  const { isCompact } = useLayout();
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={person.displayName} photoUrl={person.photoUrl} size={isCompact ? 42 : 52} />
      <View className="flex-1">
        <Text variant="subheading" numberOfLines={1}>
          {person.displayName}
        </Text>
        <RatingLabel ratingAvg={person.ratingAvg} ratingCount={person.ratingCount} hasCount />
      </View>
      {trailing}
    </View>
  );
};
