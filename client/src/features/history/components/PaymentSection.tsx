import type { Payment, Ride } from '@sameway/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { IconCircle } from '../../../components/IconCircle';
import { Pill } from '../../../components/Pill';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { ChargeBreakdown } from '../../payments/components/ChargeBreakdown';
import { PaymentConfirmation } from '../../payments/components/PaymentConfirmation';
import { PAYMENT_ICONS } from '../../payments/components/paymentIcons';
import {
  explainPaymentStatus,
  formatPaymentMethod,
  PAYMENT_STATUSES,
} from '../../payments/core/paymentWording';

export const PaymentSection = ({ ride, payment }: { ride: Ride; payment: Payment }): ReactElement => {
  const canConfirm = ride.viewerRole === 'driver' && payment.kind === 'fare' && payment.status !== 'paid';
  return (
    <>
      <SectionHeader title="Payment" />
      <View className="gap-3">
        <Card className="gap-2">
          <View className="flex-row items-center gap-3">
            <IconCircle icon={PAYMENT_ICONS[payment.method]} />
            <Text weight="bold" className="flex-1">
              {formatPaymentMethod(payment.method, ride.paymentMethod.label)}
            </Text>
            <Pill {...PAYMENT_STATUSES[payment.status]} />
          </View>
          <Text variant="caption" tone="muted">
            {explainPaymentStatus(payment, ride.viewerRole)}
          </Text>
        </Card>
        {canConfirm && <PaymentConfirmation payment={payment} />}
        <ChargeBreakdown ride={ride} payment={payment} />
      </View>
    </>
  );
};
