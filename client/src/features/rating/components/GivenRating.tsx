import type { Rating } from '@sameway/contracts';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { formatCount } from '../../../format/count';
import { STAR_VALUES } from '../core/stars';

export const GivenRating = ({ rating }: { rating: Rating }): ReactElement => (
  <Card className="gap-3">
    <View
      accessible
      role="img"
      aria-label={`You gave ${formatCount(rating.stars, 'star')}`}
      className="flex-row gap-1"
    >
      {STAR_VALUES.map((stars) => (
        <Icon
          key={stars}
          icon={Star}
          size={24}
          color={stars <= rating.stars ? 'star' : 'borderStrong'}
          isFilled={stars <= rating.stars}
        />
      ))}
    </View>
    {rating.tags.length > 0 && (
      <View className="flex-row flex-wrap gap-2">
        {rating.tags.map((tag) => (
          <Pill key={tag} label={tag} tone="neutral" className="border border-border" />
        ))}
      </View>
    )}
    {rating.comment !== null && <Text>“{rating.comment}”</Text>}
  </Card>
);
