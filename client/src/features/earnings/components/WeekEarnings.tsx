import type { Earnings } from '@sameway/contracts';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import { useState, type ReactElement } from 'react';
import { View, type RefreshControlProps } from 'react-native';
import { Chip } from '../../../components/Chip';
import { EmptyState } from '../../../components/EmptyState';
import { RecordList } from '../../../components/RecordList';
import { SectionHeader } from '../../../components/SectionHeader';
import { formatMoney } from '../../../format/money';
import { formatTime } from '../../../format/time';
import { goHome } from '../../navigation/navigationActions';
import { PaymentRow } from '../../payments/components/PaymentRow';
import { formatDayName } from '../core/earningsDates';
import { buildEarningsRows } from '../core/earningsRows';
import { listCurrencies } from '../core/earningsTotals';
import { EarningsSummary } from './EarningsSummary';

const NoEarnings = ({ includesToday }: { includesToday: boolean }): ReactElement =>
  includesToday ? (
    <EmptyState
      title="Nothing earned yet"
      message="Fares add up here as you confirm them."
      action={{ label: 'Start driving', onPress: goHome }}
    />
  ) : (
    <EmptyState icon={CalendarSearch} title="No rides in this period" message="Choose another day or week." />
  );

type WeekEarningsProps = {
  earnings: Earnings;
  weekOffset: number;
  refreshControl: ReactElement<RefreshControlProps>;
};

/** One week in one currency at a time, so that no figure mixes currencies. */
export const WeekEarnings = ({ earnings, weekOffset, refreshControl }: WeekEarningsProps): ReactElement => {
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const [selectedCurrency, setSelectedCurrency] = useState<string | null>(null);
  const currencies = listCurrencies(earnings);
  const currency = selectedCurrency ?? currencies[0];
  const emptyState = (
    <NoEarnings includesToday={selectedDate === null ? weekOffset === 0 : selectedDate === earnings.today} />
  );
  if (currency === undefined) return emptyState;

  const selectedDays = earnings.days.filter(({ date }) => selectedDate === null || date === selectedDate);
  return (
    <RecordList
      data={buildEarningsRows(selectedDays, currency)}
      refreshControl={refreshControl}
      ListHeaderComponent={
        <View className="gap-3 pt-2">
          {currencies.length > 1 && (
            <View role="radiogroup" aria-label="Currency" className="flex-row flex-wrap gap-2">
              {currencies.map((option) => (
                <Chip
                  key={option}
                  label={option}
                  selectionRole="radio"
                  isSelected={option === currency}
                  onPress={() => setSelectedCurrency(option)}
                />
              ))}
            </View>
          )}
          <EarningsSummary
            earnings={earnings}
            weekOffset={weekOffset}
            currency={currency}
            selectedDate={selectedDate}
            onSelect={setSelectedDate}
          />
        </View>
      }
      ListEmptyComponent={emptyState}
      renderItem={({ item: { payment, date, dayPaidAmount, isFirstOfDay, isLastOfDay } }) => (
        <View>
          {isFirstOfDay && (
            <SectionHeader
              title={`${formatDayName(date, earnings.today)} · ${formatMoney(dayPaidAmount, currency)}`}
            />
          )}
          <PaymentRow
            payment={payment}
            timeText={formatTime(payment.createdAt)}
            isFirst={isFirstOfDay}
            isLast={isLastOfDay}
          />
        </View>
      )}
    />
  );
};
