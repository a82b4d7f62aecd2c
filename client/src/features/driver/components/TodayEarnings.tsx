import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { FLOATING_SHADOW } from '../../../theme/shadows';
import { useEarnings } from '../../earnings/api/earningsQueries';
import { formatTodayEarnings } from '../../earnings/core/earningsTotals';

export const TodayEarnings = ({ onPress }: { onPress?: () => void }): ReactElement => {
  const { data: earnings, isPending } = useEarnings();
  const amount = earnings && formatTodayEarnings(earnings);

  return (
    <Pressable
      role="button"
      aria-label={amount ? `Today’s earnings: ${amount}` : 'Today’s earnings'}
      disabled={!onPress}
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-1.5 rounded-full bg-background px-4 active:bg-fill"
      style={FLOATING_SHADOW}
    >
      <Text variant="caption" tone="muted">
        Today
      </Text>
      {isPending ? (
        <Skeleton width={48} />
      ) : (
        <Text weight="extrabold" numberOfLines={1} className="shrink">
          {amount ?? '–'}
        </Text>
      )}
    </Pressable>
  );
};
