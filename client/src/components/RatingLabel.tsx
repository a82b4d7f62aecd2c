import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatCount } from '../format/count';
import { useLayout } from '../theme/useLayout';
import { Icon } from './Icon';
import { Text } from './Text';

type RatingLabelProps = {
  ratingAvg: number;
  ratingCount: number;
  hasCount?: boolean;
  variant?: 'caption' | 'body';
};

export const RatingLabel = ({
  ratingAvg,
  ratingCount,
  hasCount = false,
  variant = 'caption',
}: RatingLabelProps): ReactElement => {
  const { isCompact } = useLayout();
  const isRated = ratingCount > 0;
  const ratingText = hasCount
    ? `${ratingAvg.toFixed(1)} · ${formatCount(ratingCount, 'rating')}`
    : ratingAvg.toFixed(1);
  const visibleText = hasCount && isCompact ? `${ratingAvg.toFixed(1)} (${ratingCount})` : ratingText;
  return (
    <View
      accessible
      aria-label={isRated ? `Rated ${ratingText}` : 'New, no ratings yet'}
      className="shrink flex-row items-center gap-1"
    >
      <Icon icon={Star} size={14} color="star" isFilled={isRated} />
      <Text variant={variant} tone="muted" numberOfLines={1} className="shrink">
        {isRated ? visibleText : 'New'}
      </Text>
    </View>
  );
};
