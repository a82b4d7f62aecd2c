import { MAX_ADDRESS_QUERY_LENGTH } from '@sameway/contracts';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { TextInput, type TextInputProps } from '../../../components/TextInput';

type AddressInputProps = TextInputProps & {
  label: string;
  leading: ReactNode;
  value: string;
  onChangeText: (text: string) => void;
  /** Whether the suggestions below belong to this field. */
  isActive: boolean;
};

export const AddressInput = ({
  label,
  leading,
  isActive,
  ...inputProps
}: AddressInputProps): ReactElement => (
  <View className="flex-row items-center gap-3 pl-4 pr-1.5">
    {leading}
    <TextInput
      aria-label={label}
      autoCorrect={false}
      autoComplete="off"
      enterKeyHint="search"
      maxLength={MAX_ADDRESS_QUERY_LENGTH}
      selectTextOnFocus
      className="min-h-[52px] flex-1 px-0 py-2"
      {...inputProps}
    />
    <View className="w-11">
      {isActive && inputProps.value !== '' && (
        <IconButton icon={X} label="Clear" color="muted" onPress={() => inputProps.onChangeText('')} />
      )}
    </View>
  </View>
);
