import { MAX_SHARE_LINK_COUNT, type ShareLink } from '@sameway/contracts';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Link from 'lucide-react-native/icons/link';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { showDialog } from '../../../components/dialogStore';
import { IconCircle } from '../../../components/IconCircle';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { showFailureToast } from '../../../components/showFailureToast';
import { formatTime } from '../../../format/time';
import { useTrustedContacts } from '../../settings/api/trustedContactQueries';
import { useRevokeAllShareLinks, useRevokeShareLink } from '../api/shareLinkQueries';

const showStopFailure = (error: Error): void => showFailureToast('Couldn’t stop sharing', error);

const ActiveLinkRow = ({ link }: { link: ShareLink }): ReactElement => {
  const contact = useTrustedContacts().data?.find(({ id }) => id === link.contactId);
  const { mutate: revokeLink, isPending } = useRevokeShareLink(link);
  const isContactLink = link.contactId !== null;
  const title = isContactLink ? (contact?.name ?? 'Trusted contact') : 'Anyone with the link';
  return (
    <ListRow
      leading={<IconCircle icon={isContactLink ? UserRound : Link} tone="accent" />}
      title={title}
      subtitle={`Active since ${formatTime(link.createdAt)}`}
      trailing={
        <Button
          label="Stop"
          accessibilityLabel={`Stop sharing: ${title}`}
          variant="danger"
          size="compact"
          isLoading={isPending}
          onPress={() => revokeLink(undefined, { onError: showStopFailure })}
        />
      }
    />
  );
};

const StopAllRow = ({ rideId }: { rideId: string }): ReactElement => {
  const { mutate: revokeAllLinks, isPending } = useRevokeAllShareLinks(rideId);
  const confirmAndStop = async (): Promise<void> => {
    const isConfirmed = await showDialog({
      title: 'Stop all sharing?',
      message: 'Every link stops working, and anyone following you will see “Trip ended”.',
      confirmLabel: 'Stop all',
      cancelLabel: 'Keep sharing',
      isDestructive: true,
      icon: CircleStop,
    });
    if (isConfirmed) revokeAllLinks(undefined, { onError: showStopFailure });
  };
  return (
    <ListRow
      leading={<IconCircle icon={CircleStop} tone="danger" />}
      title="Stop all sharing"
      isDestructive
      isLoading={isPending}
      onPress={() => void confirmAndStop()}
    />
  );
};

type ActiveLinkListProps = { rideId: string; links: ShareLink[] };

export const ActiveLinkList = ({ rideId, links }: ActiveLinkListProps): ReactElement => (
  <ListGroup title={`Active links · ${links.length} of ${MAX_SHARE_LINK_COUNT}`}>
    {links.map((link) => (
      <ActiveLinkRow key={link.token} link={link} />
    ))}
    {links.length > 1 && <StopAllRow rideId={rideId} />}
  </ListGroup>
);
