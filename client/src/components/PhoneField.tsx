import { normalizePhone } from '@sameway/contracts';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Keyboard, Pressable } from 'react-native';
import { getCountry } from './countries';
import { CountryList } from './CountryList';
import { FontScaleLimit } from './FontScaleLimit';
import type { FormFieldProps } from './FormTextField';
import { Icon } from './Icon';
import {
  changePhoneCountry,
  createPhoneEntry,
  editPhoneEntry,
  hasInternationalPrefix,
  type PhoneEntry,
} from './phoneEntry';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';

type PhoneFieldProps<Values extends FieldValues, Output> = FormFieldProps<Values, Output> &
  Pick<TextFieldProps, 'label' | 'hint' | 'autoFocus' | 'autoComplete' | 'onSubmitEditing'> & {
    /** The ISO 3166 code that the country picker starts on when the field is empty. */
    regionCode: string | null;
  };

/** The form value is E.164 when the number is complete, and the typed text otherwise. It is read on mount only. */
export const PhoneField = <Values extends FieldValues, Output>({
  control,
  name,
  regionCode,
  ...fieldProps
}: PhoneFieldProps<Values, Output>): ReactElement => {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [entry, setEntry] = useState(() => createPhoneEntry(value, regionCode));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const country = getCountry(entry.country);

  const updateEntry = (nextEntry: PhoneEntry): void => {
    setEntry(nextEntry);
    onChange(normalizePhone(nextEntry.text, nextEntry.country) ?? nextEntry.text);
  };

  return (
    <>
      {/* A whole number must fit beside its country. */}
      <FontScaleLimit>
        <TextField
          autoComplete="off"
          {...fieldProps}
          ref={ref}
          keyboardType="phone-pad"
          value={entry.text}
          onChangeText={(text) => {
            updateEntry(editPhoneEntry(entry, text));
          }}
          onBlur={onBlur}
          error={fieldState.error?.message}
          leading={
            <Pressable
              role="button"
              aria-label={`Country: ${country.name}, ${country.callingCode}`}
              onPress={() => {
                Keyboard.dismiss();
                setIsPickerOpen(true);
              }}
              className="min-h-11 flex-row items-center gap-1.5 border-r border-border-strong pr-2.5 active:opacity-60"
            >
              <Text variant="subheading">{country.flag}</Text>
              {!hasInternationalPrefix(entry.text) && <Text weight="bold">{country.callingCode}</Text>}
              <Icon icon={ChevronDown} size={16} color="muted" />
            </Pressable>
          }
        />
      </FontScaleLimit>
      <Sheet
        title="Choose a country"
        isFullHeight
        isOpen={isPickerOpen}
        onClose={() => {
          setIsPickerOpen(false);
        }}
      >
        <CountryList
          selectedCode={entry.country}
          onSelect={(code) => {
            updateEntry(changePhoneCountry(entry, code));
            setIsPickerOpen(false);
          }}
        />
      </Sheet>
    </>
  );
};
