import type { Payment, Ride } from '@sameway/contracts';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button, type ButtonAction } from '../../../components/Button';
import { IconCircle } from '../../../components/IconCircle';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { formatMoney } from '../../../format/money';
import { ChargeBreakdown } from '../../payments/components/ChargeBreakdown';
import { explainPaymentStatus, PAYMENT_STATUSES } from '../../payments/core/paymentWording';
import { describeArrival, describeArrivalPayment } from '../core/arrival';

export type CompletedRideProps = { ride: Ride; payment: Payment };

type FareSummaryProps = CompletedRideProps & { dismissAction?: ButtonAction };

export const FareSummary = ({ ride, payment, dismissAction }: FareSummaryProps): ReactElement => {
  const statusText = describeArrivalPayment(ride, payment);
  useAnnouncement(statusText);
  return (
    <View className="gap-4">
      <View className="items-center pt-4">
        <IconCircle icon={Check} tone="accent" size="medium" />
        <Text tone="muted" numberOfLines={2} className="pt-3 text-center">
          {describeArrival(ride)}
        </Text>
        <Text role="heading" variant="display" className="pb-1 text-center">
          {formatMoney(payment.amount, payment.currency)}
        </Text>
        <Pill label={statusText} tone={PAYMENT_STATUSES[payment.status].tone} />
        {dismissAction && (
          <Button {...dismissAction} variant="text" size="compact" className="absolute -right-4 top-0" />
        )}
      </View>
      {payment.status === 'disputed' && (
        <Banner tone="danger" message={explainPaymentStatus(payment, ride.viewerRole)} />
      )}
      <ChargeBreakdown ride={ride} payment={payment} />
    </View>
  );
};
