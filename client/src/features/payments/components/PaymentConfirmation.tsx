import type { Payment } from '@sameway/contracts';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { showDialog } from '../../../components/dialogStore';
import { formatMoney } from '../../../format/money';
import { useServices } from '../../../runtime/runtimeContext';
import { getErrorMessage } from '../../connectivity/errorMessages';
import { useConfirmPayment } from '../api/paymentQueries';
import { PAYMENT_ICONS } from './paymentIcons';

/** The driver's buttons for a fare that is pending or disputed. */
export const PaymentConfirmation = ({ payment }: { payment: Payment }): ReactElement => {
  const { device } = useServices();
  const confirmation = useConfirmPayment(payment.rideId);
  const isConfirming = confirmation.isPending && confirmation.variables;
  const isDisputing = confirmation.isPending && !confirmation.variables;

  const confirmReceipt = (): void => {
    device.playHaptic('impact');
    confirmation.mutate(true);
  };
  const disputePayment = async (): Promise<void> => {
    const isConfirmed = await showDialog({
      title: 'Report as not paid?',
      message: `${formatMoney(payment.amount, payment.currency)} will show as disputed for you and the rider. You can still confirm it from History.`,
      confirmLabel: 'Report not paid',
      isDestructive: true,
      icon: CircleAlert,
    });
    if (isConfirmed) confirmation.mutate(false);
  };

  return (
    <View className="gap-2">
      {confirmation.error && <Banner tone="danger" message={getErrorMessage(confirmation.error)} />}
      <Button
        label={payment.method === 'cash' ? 'Cash received' : 'Card payment received'}
        icon={PAYMENT_ICONS[payment.method]}
        size="large"
        isLoading={isConfirming}
        isDisabled={isDisputing}
        onPress={confirmReceipt}
      />
      {payment.status === 'pending' && (
        <Button
          label="Not received"
          variant="secondary"
          isLoading={isDisputing}
          isDisabled={isConfirming}
          onPress={() => void disputePayment()}
        />
      )}
    </View>
  );
};
