import type { Role } from '@sameway/contracts';
import { useMutation } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import CarFront from 'lucide-react-native/icons/car-front';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconCircle } from '../../../components/IconCircle';
import { Text } from '../../../components/Text';
import { useLocationPermission } from '../../location/hooks/useLocationPermission';
import { useCurrentUser } from '../../session/sessionHooks';
import { useFinishLocationPrompt } from '../../session/useLocationPrompt';
import { ArtworkScreen } from '../components/ArtworkScreen';
import { LocationArtwork } from '../components/LocationArtwork';

const EXPLANATIONS: Record<Role, { title: string; reasons: { icon: LucideIcon; text: string }[] }> = {
  rider: {
    title: 'Get picked up where you are',
    reasons: [
      { icon: MapPin, text: 'Your location sets the pickup, with no typing.' },
      { icon: CarFront, text: 'See the cars around you and how soon one can come.' },
      { icon: ShieldCheck, text: 'Your driver sees where you are only until pickup.' },
    ],
  },
  driver: {
    title: 'Get requests near you',
    reasons: [
      { icon: MapPin, text: 'You need location to go online and get requests.' },
      { icon: Navigation, text: 'It guides you, and shows riders your car on its way.' },
      { icon: ShieldCheck, text: 'It’s shared while you’re online, even with the screen locked.' },
    ],
  },
};

export const LocationPermissionScreen = (): ReactElement => {
  const { role } = useCurrentUser();
  const { requestPermission } = useLocationPermission();
  const finishPrompt = useFinishLocationPrompt();
  // Any outcome leads on: Home shows a banner while the permission is missing.
  const permissionRequest = useMutation({ mutationFn: requestPermission, onSettled: finishPrompt });
  const { title, reasons } = EXPLANATIONS[role ?? 'rider'];

  return (
    <ArtworkScreen
      artwork={<LocationArtwork />}
      footer={
        <>
          <Button
            label="Allow location"
            isLoading={permissionRequest.isPending}
            onPress={() => {
              permissionRequest.mutate();
            }}
          />
          <Button label="Not now" variant="text" size="compact" onPress={() => void finishPrompt()} />
        </>
      }
    >
      <Text role="heading" variant="title">
        {title}
      </Text>
      {reasons.map(({ icon, text }) => (
        <View key={text} className="flex-row items-center gap-3">
          <IconCircle icon={icon} tone="accent" />
          <Text className="flex-1">{text}</Text>
        </View>
      ))}
    </ArtworkScreen>
  );
};
