import { isRideActive, MAX_SHARE_LINK_COUNT, type Ride } from '@sameway/contracts';
import { useLocalSearchParams } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type ReactElement } from 'react';
import { Banner } from '../../../components/Banner';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { useIsOffline } from '../../connectivity/connectivityHooks';
import { getErrorMessage } from '../../connectivity/errorMessages';
import { RideLoadFailure } from '../../liveRide/components/RideLoadFailure';
import { goBack } from '../../navigation/navigationActions';
import { useRide } from '../../ride/rideQueries';
import { TrustedContactSheet } from '../../settings/components/TrustedContactSheet';
import { useShareLinks } from '../api/shareLinkQueries';
import { ActiveLinkList } from '../components/ActiveLinkList';
import { ContactList } from '../components/ContactList';
import { ShareButtons } from '../components/ShareButtons';
import { SharePreview } from '../components/SharePreview';
import { canShareWith } from '../core/shareLinks';

const TITLE = 'Share trip';

const ActiveTripSharing = ({ ride }: { ride: Ride }): ReactElement => {
  const { data: links = [], error, refetch } = useShareLinks(ride.id);
  const [isAddingContact, setIsAddingContact] = useState(false);
  const isOffline = useIsOffline();
  const limitMessage = `You’re sharing ${MAX_SHARE_LINK_COUNT} links, the most for one ride. Stop one to share another.`;
  const restrictionMessage = isOffline ? 'You need a connection to share or stop a link.' : limitMessage;

  return (
    <>
      <Screen
        title={TITLE}
        footer={
          <>
            {(isOffline || links.length >= MAX_SHARE_LINK_COUNT) && (
              <Text variant="caption" tone="muted" className="text-center">
                {restrictionMessage}
              </Text>
            )}
            <ShareButtons rideId={ride.id} isDisabled={isOffline || !canShareWith(links, null)} />
          </>
        }
      >
        <SharePreview ride={ride} isShared={links.length > 0} />
        {error && !isOffline && (
          <Banner
            tone="danger"
            title="Your active links didn’t load"
            message={getErrorMessage(error)}
            action={{ label: 'Retry', onPress: () => void refetch() }}
            className="mt-3"
          />
        )}
        {links.length > 0 && <ActiveLinkList rideId={ride.id} links={links} />}
        <ContactList rideId={ride.id} links={links} onAddPress={() => setIsAddingContact(true)} />
      </Screen>
      <TrustedContactSheet isOpen={isAddingContact} onClose={() => setIsAddingContact(false)} />
    </>
  );
};

const SharingUnavailable = ({ ride }: { ride: Ride }): ReactElement => (
  <EmptyState
    icon={Unlink}
    title={ride.viewerRole === 'rider' ? 'Trip ended' : 'Only the rider can share this trip'}
    message={ride.viewerRole === 'rider' ? 'Any links that you shared have stopped working.' : undefined}
    action={{ label: 'Done', onPress: goBack }}
  />
);

export const ShareTripScreen = (): ReactElement => {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: ride, error, refetch } = useRide(id);

  if (ride?.viewerRole === 'rider' && isRideActive(ride.status)) return <ActiveTripSharing ride={ride} />;
  return (
    <Screen title={TITLE} contentClassName="gap-6">
      {ride && <SharingUnavailable ride={ride} />}
      {!ride && error && <RideLoadFailure error={error} onRetry={() => void refetch()} />}
      {!ride && !error && (
        <>
          <Skeleton height={260} radius={24} />
          <Skeleton height={120} radius={24} />
        </>
      )}
    </Screen>
  );
};
