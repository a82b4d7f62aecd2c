import type { PaymentEntry } from '@sameway/contracts';
import { clsx } from 'clsx';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { IconCircle } from '../../../components/IconCircle';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { formatMoney } from '../../../format/money';
import { useLayout } from '../../../theme/useLayout';
import { formatPaymentMethod, PAYMENT_STATUSES } from '../core/paymentWording';
import { PAYMENT_ICONS } from './paymentIcons';

type PaymentRowProps = {
  payment: PaymentEntry;
  timeText: string;
  /** The rows from a first to a last one are drawn as one card. */
  isFirst: boolean;
  isLast: boolean;
};

export const PaymentRow = ({ payment, timeText, isFirst, isLast }: PaymentRowProps): ReactElement => {
  const isFee = payment.kind === 'cancellation_fee';
  const { isStacked } = useLayout();
  return (
    <Pressable
      role="button"
      onPress={() => router.navigate(`/ride/${payment.rideId}/detail`)}
      className={clsx(
        'border-x border-t border-border bg-surface px-4 py-3 active:bg-fill',
        isStacked ? 'gap-1' : 'flex-row items-center gap-3',
        isFirst && 'rounded-t-card',
        isLast && 'rounded-b-card border-b',
      )}
    >
      {!isStacked && <IconCircle icon={isFee ? Ban : PAYMENT_ICONS[payment.method]} />}
      <View className={clsx('gap-0.5', !isStacked && 'flex-1')}>
        <Text weight="bold" numberOfLines={1}>
          {isFee ? 'Cancellation fee' : payment.dropoffLabel}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={2}>
          {timeText} · {formatPaymentMethod(payment.method, payment.methodLabel)}
        </Text>
      </View>
      <View className={clsx('gap-1', isStacked ? 'flex-row items-center justify-between' : 'items-end')}>
        <Text weight="bold">{formatMoney(payment.amount, payment.currency)}</Text>
        <Pill {...PAYMENT_STATUSES[payment.status]} />
      </View>
    </Pressable>
  );
};
