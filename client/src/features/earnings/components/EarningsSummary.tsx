import type { Earnings, EarningsTotal } from '@sameway/contracts';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { Text } from '../../../components/Text';
import { formatMoney } from '../../../format/money';
import { PAYMENT_STATUSES } from '../../payments/core/paymentWording';
import { formatDayName, formatWeekName, formatWeekRange } from '../core/earningsDates';
import { getTotal } from '../core/earningsTotals';
import { AMOUNT_SERIES } from './amountSeries';
import { EarningsChart } from './EarningsChart';
import { EarningsTile } from './EarningsTile';

const AmountLegend = ({ total }: { total: EarningsTotal }): ReactElement => (
  <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-2">
    {AMOUNT_SERIES.map(({ status, fillClass }) => (
      <View key={status} accessible>
        <View className="flex-row items-center gap-1.5">
          <View className={clsx('h-2 w-2 rounded-full', fillClass)} />
          <Text variant="caption" tone="muted">
            {PAYMENT_STATUSES[status].label}
          </Text>
        </View>
        <Text weight="bold">{formatMoney(total[status], total.currency)}</Text>
      </View>
    ))}
  </View>
);

type EarningsSummaryProps = {
  earnings: Earnings;
  weekOffset: number;
  currency: string;
  /** Null selects the whole week. */
  selectedDate: string | null;
  onSelect: (date: string | null) => void;
};

export const EarningsSummary = ({ weekOffset, ...chartProps }: EarningsSummaryProps): ReactElement => {
  const { earnings, currency, selectedDate, onSelect } = chartProps;
  const today = earnings.days.find(({ date }) => date === earnings.today);
  const selectedDay = earnings.days.find(({ date }) => date === selectedDate);

  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap gap-3">
        {today && (
          <EarningsTile
            title="Today"
            total={getTotal(today.totals, currency)}
            isSelected={selectedDate === today.date}
            onPress={() => onSelect(today.date)}
          />
        )}
        <EarningsTile
          title={formatWeekName(weekOffset)}
          total={getTotal(earnings.totals, currency)}
          isSelected={selectedDate === null}
          onPress={() => onSelect(null)}
        />
      </View>
      <Card className="gap-2">
        <Text role="heading" weight="bold">
          {selectedDay ? formatDayName(selectedDay.date, earnings.today) : formatWeekRange(earnings)}
        </Text>
        <EarningsChart {...chartProps} />
        <Divider className="mb-1" />
        <AmountLegend total={getTotal((selectedDay ?? earnings).totals, currency)} />
      </Card>
    </View>
  );
};
