import { getChatAccess, type Payment, type Ride } from '@sameway/contracts';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { showToast } from '../../../components/toastStore';
import { useServices } from '../../../runtime/runtimeContext';
import { useServerNow } from '../../connectivity/useServerNow';
import { formatReceipt } from '../core/receipt';

const CLOCK_INTERVAL_MS = 60_000;

export const RideActions = ({ ride }: { ride: Ride }): ReactElement | null => {
  const { device } = useServices();
  const hasChat = getChatAccess(ride, useServerNow(CLOCK_INTERVAL_MS)) === 'read_only';
  const { payment } = ride;
  if (!hasChat && !payment) return null;

  const shareReceipt = (sharedPayment: Payment): void => {
    device.shareText(formatReceipt(ride, sharedPayment)).catch(() => {
      showToast('The receipt couldn’t be shared. Please try again.', { tone: 'danger' });
    });
  };

  return (
    <View className="pt-3">
      <ListGroup>
        {ride.canRate && (
          <ListRow
            icon={Star}
            title="Rate ride"
            subtitle="Open for 7 days after the ride"
            onPress={() => router.navigate(`/ride/${ride.id}/complete`)}
          />
        )}
        {hasChat && (
          <ListRow
            icon={MessageCircle}
            title="View chat"
            subtitle="Kept for 24 hours after the ride"
            onPress={() => router.navigate(`/ride/${ride.id}/chat`)}
          />
        )}
        {payment && (
          <ListRow icon={ReceiptText} title="Share receipt" onPress={() => shareReceipt(payment)} />
        )}
      </ListGroup>
    </View>
  );
};
