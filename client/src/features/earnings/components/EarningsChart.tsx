import type { Earnings, EarningsTotal } from '@sameway/contracts';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from '../../../components/Text';
import { formatMoney } from '../../../format/money';
import { formatDayName, formatWeekday } from '../core/earningsDates';
import { getTotal } from '../core/earningsTotals';
import { AMOUNT_SERIES } from './amountSeries';

const CHART_HEIGHT_POINTS = 112;
const MIN_SEGMENT_HEIGHT_POINTS = 3;
const WEEKDAY_MAX_FONT_SCALE = 1.2;

const sumAmounts = ({ paid, pending, disputed }: EarningsTotal): number => paid + pending + disputed;

const Bar = ({ total, maxAmount }: { total: EarningsTotal; maxAmount: number }): ReactElement =>
  sumAmounts(total) === 0 ? (
    <View className="h-1 w-6 rounded-full bg-border" />
  ) : (
    <View className="w-6 flex-col-reverse gap-px overflow-hidden rounded-lg">
      {AMOUNT_SERIES.filter(({ status }) => total[status] > 0).map(({ status, fillClass }) => (
        <View
          key={status}
          className={fillClass}
          style={{
            height: Math.max(MIN_SEGMENT_HEIGHT_POINTS, (total[status] / maxAmount) * CHART_HEIGHT_POINTS),
          }}
        />
      ))}
    </View>
  );

type EarningsChartProps = {
  earnings: Earnings;
  currency: string;
  /** Null selects the whole week. */
  selectedDate: string | null;
  onSelect: (date: string | null) => void;
};

export const EarningsChart = ({
  earnings,
  currency,
  selectedDate,
  onSelect,
}: EarningsChartProps): ReactElement => {
  const days = earnings.days.map(({ date, totals }) => ({ date, total: getTotal(totals, currency) }));
  const maxAmount = Math.max(...days.map(({ total }) => sumAmounts(total)));

  return (
    <View className="-mx-3 flex-row">
      {days.map(({ date, total }) => {
        const isSelected = date === selectedDate;
        const isToday = date === earnings.today;
        return (
          <Pressable
            key={date}
            role="radio"
            aria-label={`${formatDayName(date, earnings.today)}: ${formatMoney(total.paid, currency)}`}
            aria-checked={isSelected}
            disabled={date > earnings.today}
            onPress={() => onSelect(isSelected ? null : date)}
            className={clsx(
              'flex-1 items-center gap-2 rounded-xl py-2 active:bg-fill',
              isSelected ? 'bg-accent-fill' : 'bg-transparent',
            )}
          >
            <View
              className="justify-end"
              style={{ height: CHART_HEIGHT_POINTS, opacity: selectedDate === null || isSelected ? 1 : 0.35 }}
            >
              <Bar total={total} maxAmount={maxAmount} />
            </View>
            <Text
              variant="micro"
              tone={isSelected || isToday ? 'accent' : 'muted'}
              maxFontSizeMultiplier={WEEKDAY_MAX_FONT_SCALE}
            >
              {formatWeekday(date)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
};
