import type { EarningsTotal } from '@sameway/contracts';
import type { ReactElement } from 'react';
import { OptionCard } from '../../../components/OptionCard';
import { Text } from '../../../components/Text';
import { formatCount } from '../../../format/count';
import { formatMoney } from '../../../format/money';

type EarningsTileProps = { title: string; total: EarningsTotal; isSelected: boolean; onPress: () => void };

export const EarningsTile = ({ title, total, isSelected, onPress }: EarningsTileProps): ReactElement => (
  <OptionCard isSelected={isSelected} onPress={onPress} className="min-w-[45%] grow px-4 py-3">
    <Text variant="caption" weight="bold" tone={isSelected ? 'accent' : 'muted'}>
      {title}
    </Text>
    <Text variant="heading">{formatMoney(total.paid, total.currency)}</Text>
    <Text variant="caption" tone="muted">
      {formatCount(total.rideCount, 'ride')}
    </Text>
  </OptionCard>
);
