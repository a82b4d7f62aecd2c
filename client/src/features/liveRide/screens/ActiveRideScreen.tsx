import { isAwaitingPickup, type Ride } from '@sameway/contracts';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Siren from 'lucide-react-native/icons/siren';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { useLayout } from '../../../theme/useLayout';
import { MessagePreview } from '../../chat/components/MessagePreview';
import { LocationBanner } from '../../location/components/LocationBanner';
import { MapScreen } from '../../map/MapScreen';
import { MapTopRow } from '../../map/MapTopRow';
import { goHome } from '../../navigation/navigationActions';
import { ActiveRideLayers } from '../components/ActiveRideLayers';
import { DriverCard } from '../components/DriverCard';
import { EmergencySheet } from '../components/EmergencySheet';
import { PickupPin } from '../components/PickupPin';
import { RideActions } from '../components/RideActions';
import { RideNotice } from '../components/RideNotice';
import { RideStatusHeader } from '../components/RideStatusHeader';
import { TripDetailsSheet } from '../components/TripDetailsSheet';
import { useScreenAwake } from '../hooks/useScreenAwake';

/** The rider's screen from `accepted` to `in_progress`. Only its leaf components subscribe to positions. */
export const ActiveRideScreen = ({ ride }: { ride: Ride }): ReactElement => {
  const [openSheet, setOpenSheet] = useState<'emergency' | 'details' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { isCompact } = useLayout();
  useScreenAwake();

  return (
    <>
      <MapScreen
        cameraKey={`${ride.assignmentId}:${ride.status}`}
        layers={<ActiveRideLayers ride={ride} />}
        top={
          <>
            <MapTopRow
              start={<IconButton icon={ArrowLeft} label="Back" variant="floating" onPress={goHome} />}
              end={
                <View className="flex-row gap-2">
                  <IconButton
                    icon={ReceiptText}
                    label="Trip details"
                    variant="floating"
                    onPress={() => setOpenSheet('details')}
                  />
                  <Chip
                    label="Emergency"
                    icon={Siren}
                    tone="danger"
                    isFloating
                    onPress={() => setOpenSheet('emergency')}
                  />
                </View>
              }
            />
            <LocationBanner isInRide isFloating />
            <MessagePreview ride={ride} />
          </>
        }
        footer={<RideActions ride={ride} />}
      >
        <View className={isCompact ? 'gap-2' : 'gap-3.5'}>
          <RideStatusHeader ride={ride} />
          <RideNotice ride={ride} />
          <DriverCard ride={ride} />
          {isAwaitingPickup(ride.status) && <PickupPin ride={ride} />}
        </View>
      </MapScreen>
      <EmergencySheet ride={ride} isOpen={openSheet === 'emergency'} onClose={closeSheet} />
      <TripDetailsSheet ride={ride} isOpen={openSheet === 'details'} onClose={closeSheet} />
    </>
  );
};
