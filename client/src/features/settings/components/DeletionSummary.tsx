import { DELETED_USER_NAME } from '@sameway/contracts';
import Bookmark from 'lucide-react-native/icons/bookmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Receipt from 'lucide-react-native/icons/receipt';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';

export const DeletionSummary = (): ReactElement => (
  <>
    <ListGroup title="What’s removed">
      <ListRow icon={UserRound} title="Your profile" subtitle="Name, phone number, photos and vehicle" />
      <ListRow icon={Bookmark} title="What you saved" subtitle="Contacts, addresses and card labels" />
      <ListRow icon={MessageCircle} title="What you wrote" subtitle="Messages, comments and pickup notes" />
      <ListRow icon={MapPin} title="Your location data" subtitle="Every position that your phone sent" />
    </ListGroup>
    <ListGroup title="What’s kept">
      <ListRow
        icon={Receipt}
        title="Ride and payment records"
        subtitle={`Addresses, fares and stars stay, without your name. Others see “${DELETED_USER_NAME}”.`}
      />
    </ListGroup>
  </>
);
