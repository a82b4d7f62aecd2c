import { MAX_TRUSTED_CONTACT_COUNT, type ShareLink } from '@sameway/contracts';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { IconCircle } from '../../../components/IconCircle';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { Skeleton } from '../../../components/Skeleton';
import { getErrorMessage } from '../../connectivity/errorMessages';
import { useTrustedContacts } from '../../settings/api/trustedContactQueries';
import { ContactRow } from './ContactRow';

const TITLE = 'Text a trusted contact';

type ContactListProps = { rideId: string; links: ShareLink[]; onAddPress: () => void };

export const ContactList = ({ rideId, links, onAddPress }: ContactListProps): ReactElement => {
  const { data: contacts, error, refetch } = useTrustedContacts();

  if (contacts === undefined) {
    return (
      <View>
        <SectionHeader title={TITLE} />
        {error ? (
          <Banner
            tone="danger"
            title="Your contacts didn’t load"
            message={getErrorMessage(error)}
            action={{ label: 'Retry', onPress: () => void refetch() }}
          />
        ) : (
          <Skeleton height={120} radius={24} />
        )}
      </View>
    );
  }

  return (
    <ListGroup title={TITLE} footnote="Each contact gets a link of their own, which you can stop separately.">
      {contacts.map((contact) => (
        <ContactRow key={contact.id} rideId={rideId} contact={contact} links={links} />
      ))}
      {contacts.length < MAX_TRUSTED_CONTACT_COUNT && (
        <ListRow
          leading={<IconCircle icon={UserPlus} tone="accent" />}
          title="Add a contact"
          subtitle={contacts.length === 0 ? 'Share your rides with them in one tap' : undefined}
          onPress={onAddPress}
        />
      )}
    </ListGroup>
  );
};
