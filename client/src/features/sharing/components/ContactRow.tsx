import type { ShareLink, TrustedContact } from '@sameway/contracts';
import type { ReactElement } from 'react';
import { Avatar } from '../../../components/Avatar';
import { ListRow } from '../../../components/ListRow';
import { formatPhone } from '../../../format/phone';
import { useServices } from '../../../runtime/runtimeContext';
import { canShareWith, hasLinkFor } from '../core/shareLinks';
import { buildShareMessage, buildSmsUrl } from '../core/shareMessage';
import { useLinkDelivery } from '../hooks/useLinkDelivery';

type ContactRowProps = { rideId: string; contact: TrustedContact; links: ShareLink[] };

export const ContactRow = ({ rideId, contact, links }: ContactRowProps): ReactElement => {
  const { device } = useServices();
  const { startDelivery, isCreating } = useLinkDelivery({
    rideId,
    contactId: contact.id,
    deliver: (url) => device.openUrl(buildSmsUrl(device.platform, contact.phone, buildShareMessage(url))),
    failureMessage: 'Your messages app didn’t open. Try Share link instead.',
  });

  return (
    <ListRow
      leading={<Avatar name={contact.name} size={40} />}
      title={contact.name}
      subtitle={formatPhone(contact.phone)}
      value={hasLinkFor(links, contact.id) ? 'Text again' : 'Text'}
      isLoading={isCreating}
      isDisabled={!canShareWith(links, contact.id)}
      onPress={startDelivery}
    />
  );
};
