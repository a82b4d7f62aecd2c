import type { Ride } from '@sameway/contracts';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { MessagePreview } from '../../chat/components/MessagePreview';
import { EmergencySheet } from '../../liveRide/components/EmergencySheet';
import { useScreenAwake } from '../../liveRide/hooks/useScreenAwake';
import { LocationBanner } from '../../location/components/LocationBanner';
import { MapScreen } from '../../map/MapScreen';
import { DelayedTransitionsBanner } from '../components/DelayedTransitionsBanner';
import { CompletionPanel } from '../components/ride/CompletionPanel';
import { PinSheet } from '../components/ride/PinSheet';
import { RideHeader } from '../components/ride/RideHeader';
import { RideLayers } from '../components/ride/RideLayers';
import { RideNotice } from '../components/ride/RideNotice';
import { RideOptionsSheet } from '../components/ride/RideOptionsSheet';
import { RiderRow } from '../components/ride/RiderRow';
import { RideTopRow } from '../components/ride/RideTopRow';
import { StepButton } from '../components/ride/StepButton';
import { TurnBanner } from '../components/ride/TurnBanner';
import { isPinLocked } from '../core/transitions';
import { useDriverCancellation } from '../hooks/useDriverCancellation';
import { useOpenDirections } from '../hooks/useOpenDirections';
import { useProjectedRide } from '../hooks/useProjectedRide';

/** Only the layers, the turn banner and the header subscribe to positions. */
export const DriverRideScreen = ({ ride: serverRide }: { ride: Ride }): ReactElement => {
  const { ride, refusal } = useProjectedRide(serverRide);
  const { confirmCancellation, isCancelling } = useDriverCancellation(ride);
  const [openSheet, setOpenSheet] = useState<'emergency' | 'options' | 'pin' | null>(null);
  const [isOverview, setIsOverview] = useState(false);
  const openDirections = useOpenDirections();
  useScreenAwake();

  const closeSheet = (): void => setOpenSheet(null);
  const hasEnded = ride.status === 'completed';
  const isDriving = ride.status === 'accepted' || ride.status === 'in_progress';
  const primaryButton =
    isPinLocked(ride) || isCancelling ? (
      <Button
        label="Cancel ride"
        variant="danger"
        size="large"
        isLoading={isCancelling}
        onPress={confirmCancellation}
      />
    ) : (
      <StepButton ride={ride} onPinRequired={() => setOpenSheet('pin')} />
    );

  return (
    <>
      <MapScreen
        cameraKey={`${ride.status}:${isOverview}`}
        top={
          <>
            {isDriving && <TurnBanner ride={ride} />}
            <RideTopRow
              isOverview={isOverview}
              onOverviewChange={setIsOverview}
              onEmergencyPress={() => setOpenSheet('emergency')}
            />
            <LocationBanner isFloating isInRide />
            <MessagePreview ride={serverRide} />
          </>
        }
        layers={<RideLayers ride={ride} isOverview={isOverview} />}
        floatingButtons={
          !hasEnded && (
            <IconButton
              icon={Navigation}
              label="Open in navigation app"
              variant="floating"
              onPress={() => openDirections(ride.status === 'accepted' ? ride.pickup : ride.dropoff)}
            />
          )
        }
        footer={!hasEnded && primaryButton}
      >
        <View className="gap-3.5">
          {hasEnded ? <CompletionPanel ride={ride} /> : <RideHeader ride={ride} />}
          <DelayedTransitionsBanner />
          <RideNotice ride={ride} refusal={openSheet === 'pin' ? null : refusal} />
          {!hasEnded && <RiderRow ride={ride} onOptionsPress={() => setOpenSheet('options')} />}
        </View>
      </MapScreen>
      <EmergencySheet ride={serverRide} isOpen={openSheet === 'emergency'} onClose={closeSheet} />
      <RideOptionsSheet
        ride={ride}
        isOpen={openSheet === 'options'}
        onClose={closeSheet}
        onCancel={confirmCancellation}
      />
      <PinSheet ride={ride} isOpen={openSheet === 'pin'} onClose={closeSheet} />
    </>
  );
};
