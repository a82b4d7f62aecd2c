import type { Ride } from '@sameway/contracts';
import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useServices } from '../../../runtime/runtimeContext';
import { EmergencyLocation } from './EmergencyLocation';
import { TripFact } from './TripFact';
import { VehicleIdentity } from './VehicleIdentity';

const CallButton = ({ emergencyNumber }: { emergencyNumber: string }): ReactElement => {
  const { device } = useServices();
  const [hasCallFailed, setHasCallFailed] = useState(false);
  const startCall = (): void => {
    setHasCallFailed(false);
    device.openUrl(`tel:${emergencyNumber.replace(/[^\d+]/g, '')}`).catch(() => setHasCallFailed(true));
  };

  return (
    <>
      {hasCallFailed && (
        <Banner tone="danger" message={`The call didn’t start. Dial ${emergencyNumber} from any phone.`} />
      )}
      <Button
        label={`Call ${emergencyNumber}`}
        variant="emergency"
        size="large"
        icon={Phone}
        onPress={startCall}
      />
    </>
  );
};

type EmergencySheetProps = { ride: Ride; isOpen: boolean; onClose: () => void };

/** Everything here comes from the cached ride and the device, so it also works offline. */
export const EmergencySheet = ({ ride, isOpen, onClose }: EmergencySheetProps): ReactElement => {
  const isRider = ride.viewerRole === 'rider';
  const otherParty = isRider ? ride.driver : ride.rider;

  return (
    <Sheet
      title="Emergency"
      isOpen={isOpen}
      onClose={onClose}
      footer={<CallButton emergencyNumber={ride.emergencyNumber} />}
    >
      <Text tone="muted">Sameway doesn’t send these details for you. Read them out when you call.</Text>
      <Card className="gap-3">
        <View className="gap-0.5">
          <EmergencyLocation ride={ride} />
        </View>
        {ride.vehicle && (
          <>
            <Divider />
            <VehicleIdentity vehicle={ride.vehicle} />
          </>
        )}
        {otherParty && (
          <>
            <Divider />
            <TripFact label={isRider ? 'Driver' : 'Rider'} value={otherParty.displayName} />
          </>
        )}
      </Card>
    </Sheet>
  );
};
