import { router, useLocalSearchParams } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useRef, useState, type ReactElement } from 'react';
import { Keyboard, View, type TextInput } from 'react-native';
import { AddressRow } from '../../../components/AddressRow';
import { Divider } from '../../../components/Divider';
import { Screen } from '../../../components/Screen';
import { StopMarker, type StopKind } from '../../../components/StopMarker';
import { AddressInput } from '../../addresses/components/AddressInput';
import { AddressSuggestions } from '../../addresses/components/AddressSuggestions';
import type { Stop } from '../../addresses/core/addresses';
import { useStopAddress } from '../../addresses/hooks/useStopAddress';
import { getDevicePosition } from '../../location/state/locationStore';
import { pickStopOnMap } from '../planningActions';
import { choosePickup, updateDraft, useRideDraft } from '../state/rideDraft';

const FIELD_TEXTS = {
  pickup: { label: 'Pickup', placeholder: 'Pickup address' },
  dropoff: { label: 'Drop-off', placeholder: 'Where to?' },
};

export const RouteSearchScreen = (): ReactElement => {
  const initialKind = useLocalSearchParams<{ field?: string }>().field === 'pickup' ? 'pickup' : 'dropoff';
  const draft = useRideDraft();
  const pickupInputRef = useRef<TextInput>(null);
  const dropoffInputRef = useRef<TextInput>(null);
  const [activeKind, setActiveKind] = useState<StopKind>(initialKind);
  const [typedTexts, setTypedTexts] = useState<Partial<Record<StopKind, string>>>({});
  const [devicePosition] = useState(getDevicePosition);
  const addresses = { pickup: useStopAddress(draft.pickup), dropoff: useStopAddress(draft.dropoff) };

  const activateField = (kind: StopKind): void => {
    if (kind === activeKind) return;
    // A field that the rider leaves without choosing shows its stop again, since that is what applies.
    if (draft[activeKind]) setTypedTexts((texts) => ({ ...texts, [activeKind]: undefined }));
    setActiveKind(kind);
  };

  /** A null `stop` is the current position. */
  const selectStop = (stop: Stop | null): void => {
    if (activeKind === 'pickup') choosePickup(stop);
    else updateDraft({ dropoff: stop });
    setTypedTexts((texts) => ({ ...texts, [activeKind]: undefined }));

    const { pickup, dropoff } = useRideDraft.getState();
    if (pickup && dropoff) {
      Keyboard.dismiss();
      router.dismissTo('/options');
    } else {
      setActiveKind(pickup ? 'dropoff' : 'pickup');
      (pickup ? dropoffInputRef : pickupInputRef).current?.focus();
    }
  };

  const handlePickOnMap = async (): Promise<void> => {
    Keyboard.dismiss();
    const stop = await pickStopOnMap(activeKind, draft[activeKind] ?? draft.pickup);
    if (stop) selectStop(stop);
  };

  const getFieldProps = (kind: StopKind): Parameters<typeof AddressInput>[0] => ({
    ...FIELD_TEXTS[kind],
    leading: <StopMarker kind={kind} />,
    value: typedTexts[kind] ?? addresses[kind]?.label ?? '',
    isActive: kind === activeKind,
    autoFocus: kind === initialKind,
    onFocus: () => activateField(kind),
    onChangeText: (text) => setTypedTexts((texts) => ({ ...texts, [kind]: text })),
  });

  return (
    <Screen title="Your route" isScrollable={false}>
      <View className="mx-5 rounded-card border border-border bg-surface">
        <AddressInput ref={pickupInputRef} {...getFieldProps('pickup')} />
        <Divider className="ml-[42px] mr-3" />
        <AddressInput ref={dropoffInputRef} {...getFieldProps('dropoff')} />
      </View>
      <AddressSuggestions
        key={activeKind}
        text={typedTexts[activeKind] ?? ''}
        origin={activeKind === 'pickup' ? (devicePosition ?? draft.pickup) : (draft.pickup ?? devicePosition)}
        leadingRow={
          activeKind === 'pickup' &&
          draft.currentPosition && (
            <AddressRow
              icon={LocateFixed}
              title="Current location"
              isAccent
              onPress={() => selectStop(null)}
            />
          )
        }
        onSelect={selectStop}
        onPickOnMap={() => void handlePickOnMap()}
      />
    </Screen>
  );
};
