import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native-gesture-handler';
import { Chip } from '../../../components/Chip';
import { useSavedAddresses } from '../../addresses/api/savedAddressQueries';
import { SAVED_ADDRESS_ICONS } from '../../addresses/components/addressIcons';
import { SHORTCUT_KINDS, SHORTCUT_NAMES, type Stop } from '../../addresses/core/addresses';
import { useSetShortcut } from '../../addresses/hooks/useSetShortcut';
import { pickStopOnMap, planTripTo } from '../planningActions';

// Gesture Handler's ScrollView scrolls inside the bottom sheet on Android. It takes styles, not classes.
const ROW_STYLE = { marginHorizontal: -20 };
const CONTENT_STYLE = { gap: 8, paddingHorizontal: 20 };

export const ShortcutChips = ({ pickup }: { pickup: Stop | null }): ReactElement => {
  const { data: savedAddresses } = useSavedAddresses();
  const setShortcut = useSetShortcut();

  const pickDropoff = async (): Promise<void> => {
    const dropoff = await pickStopOnMap('dropoff', pickup);
    if (dropoff) planTripTo(dropoff);
  };

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={ROW_STYLE}
      contentContainerStyle={CONTENT_STYLE}
    >
      {SHORTCUT_KINDS.map((kind) => {
        const saved = savedAddresses?.find((candidate) => candidate.kind === kind);
        return (
          <Chip
            key={kind}
            icon={savedAddresses && !saved ? Plus : SAVED_ADDRESS_ICONS[kind]}
            label={SHORTCUT_NAMES[kind]}
            isDisabled={!savedAddresses}
            onPress={() => (saved ? planTripTo(saved.address) : void setShortcut(kind))}
          />
        );
      })}
      <Chip icon={MapPin} label="Pick on map" onPress={() => void pickDropoff()} />
      {savedAddresses
        ?.filter(({ kind }) => kind === 'other')
        .map(({ id, name, address }) => (
          <Chip key={id} icon={SAVED_ADDRESS_ICONS.other} label={name} onPress={() => planTripTo(address)} />
        ))}
    </ScrollView>
  );
};
