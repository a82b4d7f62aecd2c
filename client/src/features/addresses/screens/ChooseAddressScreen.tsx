import { Redirect } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Screen } from '../../../components/Screen';
import { getDevicePosition } from '../../location/state/locationStore';
import { AddressInput } from '../components/AddressInput';
import { AddressSuggestions } from '../components/AddressSuggestions';
import { addressPicker, pickOnMap, usePickerRequest } from '../state/addressPickers';

/** The screen of `pickAddress`. */
export const ChooseAddressScreen = (): ReactElement => {
  const { options, finish } = usePickerRequest(addressPicker);
  const [text, setText] = useState('');
  const [origin] = useState(getDevicePosition);
  if (!options) return <Redirect href="/" />;

  const handlePickOnMap = async (): Promise<void> => {
    Keyboard.dismiss();
    const address = await pickOnMap({ kind: 'dropoff', title: options.title, confirmLabel: 'Use this spot' });
    if (address) finish(address);
  };

  return (
    <Screen title={options.title} isScrollable={false}>
      <View className="mx-5 rounded-control border border-border bg-surface">
        <AddressInput
          label="Address"
          placeholder={options.placeholder ?? 'Address or place'}
          leading={<Icon icon={Search} color="muted" />}
          value={text}
          onChangeText={setText}
          isActive
          autoFocus
        />
      </View>
      <AddressSuggestions
        text={text}
        origin={origin}
        onSelect={finish}
        onPickOnMap={() => void handlePickOnMap()}
      />
    </Screen>
  );
};
