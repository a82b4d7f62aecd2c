import { useRouter } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Info from 'lucide-react-native/icons/info';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { Banner } from '../../../components/Banner';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { getErrorMessage } from '../../connectivity/errorMessages';
import { useCurrentUser } from '../../session/sessionHooks';
import { usePrivacyPrefs } from '../api/privacyQueries';
import { ExportRow } from '../components/ExportRow';
import { NotificationSection } from '../components/overview/NotificationSection';
import { PrivacySection } from '../components/overview/PrivacySection';
import { ProfileCard } from '../components/overview/ProfileCard';
import { RoleSwitchRow } from '../components/overview/RoleSwitchRow';
import { SignOutRow } from '../components/overview/SignOutRow';
import { VehicleCard } from '../components/overview/VehicleCard';

export const SettingsScreen = (): ReactElement => {
  const router = useRouter();
  const user = useCurrentUser();
  const { isLoadingError, error, refetch } = usePrivacyPrefs();
  const isDriver = user.role === 'driver';

  return (
    <Screen header="tab" title="Settings">
      <ProfileCard user={user} />
      {isDriver && <VehicleCard vehicle={user.vehicle} />}
      {isLoadingError && (
        <Banner
          tone="danger"
          title="Your settings didn’t load"
          message={getErrorMessage(error)}
          action={{ label: 'Retry', onPress: () => void refetch() }}
          className="mt-3"
        />
      )}
      <PrivacySection user={user} />
      <NotificationSection isDriver={isDriver} />
      <ListGroup title="Getting around">
        <ListRow
          icon={Bookmark}
          title="Saved addresses"
          subtitle="Home, work and other favourites"
          onPress={() => router.navigate('/settings/saved-addresses')}
        />
        <RoleSwitchRow user={user} />
      </ListGroup>
      <ListGroup title="Your data">
        <ExportRow />
        <ListRow
          icon={Trash2}
          title="Delete account"
          isDestructive
          onPress={() => router.navigate('/settings/delete-account')}
        />
      </ListGroup>
      <ListGroup title="App">
        <ListRow icon={Info} title="About Sameway" onPress={() => router.navigate('/settings/about')} />
        <SignOutRow />
      </ListGroup>
    </Screen>
  );
};
