import { MAX_TRUSTED_CONTACT_COUNT, type User } from '@sameway/contracts';
import { useRouter } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { ListGroup } from '../../../../components/ListGroup';
import { ListRow } from '../../../../components/ListRow';
import { usePrivacyPrefs } from '../../api/privacyQueries';
import { useTrustedContacts } from '../../api/trustedContactQueries';
import { useVisibleNameHint } from '../../hooks/useVisibleNameHint';
import { PreferenceRow } from './PreferenceRow';

const TrustedContactsRow = (): ReactElement => {
  const router = useRouter();
  const { data: contacts } = useTrustedContacts();
  return (
    <ListRow
      icon={UsersRound}
      title="Trusted contacts"
      value={contacts && `${contacts.length} of ${MAX_TRUSTED_CONTACT_COUNT}`}
      onPress={() => router.navigate('/settings/trusted-contacts')}
    />
  );
};

export const PrivacySection = ({ user }: { user: User }): ReactElement => {
  const { data: prefs } = usePrivacyPrefs();
  const visibleNameHint = useVisibleNameHint(user.displayName ?? '');
  const isRider = user.role === 'rider';
  const locationHint = prefs?.shareLocationOnlyInRide
    ? 'Sent once a driver accepts'
    : 'Also sent while you search';

  return (
    <ListGroup title="Safety and privacy">
      {isRider && <TrustedContactsRow />}
      {isRider && (
        <PreferenceRow
          name="shareLocationOnlyInRide"
          icon={MapPin}
          title="Share my location only during rides"
          subtitle={prefs && locationHint}
        />
      )}
      <PreferenceRow
        name="firstNameOnly"
        icon={EyeOff}
        title="Show my first name only"
        subtitle={visibleNameHint}
      />
      {isRider && (
        <PreferenceRow
          name="requirePickupPin"
          icon={KeyRound}
          title="Pickup PIN"
          subtitle="Rides start only with your PIN"
        />
      )}
    </ListGroup>
  );
};
