import { showFailureToast } from '../../../components/showFailureToast';
import { showToast } from '../../../components/toastStore';
import { useCreateShareLink } from '../api/shareLinkQueries';

type DeliveryOptions = {
  rideId: string;
  contactId: string | null;
  /** Hands the link's URL to the share sheet, the clipboard or the SMS composer. */
  deliver: (url: string) => Promise<void>;
  /** Shown when `deliver` rejects. */
  failureMessage: string;
};

type LinkDelivery = { startDelivery: () => void; isCreating: boolean };

export const useLinkDelivery = ({
  rideId,
  contactId,
  deliver,
  failureMessage,
}: DeliveryOptions): LinkDelivery => {
  const { mutate: createLink, isPending } = useCreateShareLink(rideId);
  return {
    isCreating: isPending,
    startDelivery: () =>
      createLink(contactId, {
        onSuccess: ({ url }) => void deliver(url).catch(() => showToast(failureMessage, { tone: 'danger' })),
        onError: (error) => showFailureToast('Couldn’t create the link', error),
      }),
  };
};
