import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { showToast } from '../../../components/toastStore';
import { useServices } from '../../../runtime/runtimeContext';
import { buildShareMessage } from '../core/shareMessage';
import { useLinkDelivery } from '../hooks/useLinkDelivery';

export const ShareButtons = ({
  rideId,
  isDisabled,
}: {
  rideId: string;
  isDisabled: boolean;
}): ReactElement => {
  const { device } = useServices();
  const sharing = useLinkDelivery({
    rideId,
    contactId: null,
    deliver: (url) => device.shareText(buildShareMessage(url)),
    failureMessage: 'Sharing didn’t open. Copy the link instead.',
  });
  const copying = useLinkDelivery({
    rideId,
    contactId: null,
    deliver: async (url) => {
      await device.copyText(url);
      showToast('Link copied', { tone: 'success' });
    },
    failureMessage: 'The link wasn’t copied. Try Share link instead.',
  });

  return (
    <View className="flex-row flex-wrap gap-2.5">
      <Button
        label="Copy"
        icon={Copy}
        variant="secondary"
        className="grow"
        isLoading={copying.isCreating}
        isDisabled={isDisabled}
        onPress={copying.startDelivery}
      />
      <Button
        label="Share link"
        icon={Share2}
        className="grow-[4]"
        isLoading={sharing.isCreating}
        isDisabled={isDisabled}
        onPress={sharing.startDelivery}
      />
    </View>
  );
};
