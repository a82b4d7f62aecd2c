import { countCodePoints } from '@sameway/contracts';
import { clsx } from 'clsx';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { FieldError } from './FieldError';
import { FieldLabel } from './FieldLabel';
import { getFieldOutlineClass } from './fieldOutline';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

export type TextFieldProps = TextInputProps & {
  label: string;
  /** Leaves `label` to screen readers, for a field whose placeholder or heading names it. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** Shows a counter of code points. Longer text is kept, for the schema to refuse. */
  characterLimit?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
};

export const TextField = ({
  label,
  isLabelHidden = false,
  hint,
  error,
  characterLimit,
  leading,
  trailing,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement => {
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCodePoints(inputProps.value?.trim() ?? '');
  return (
    <View className={clsx('gap-1.5', className)}>
      {!isLabelHidden && <FieldLabel label={label} />}
      <View
        className={clsx(
          'flex-row items-center gap-2.5 rounded-control border-2 bg-fill px-3.5',
          getFieldOutlineClass(isFocused, Boolean(error)),
        )}
      >
        {leading}
        <TextInput
          aria-label={label}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={clsx(
            'flex-1 px-0',
            inputProps.multiline ? 'max-h-40 min-h-20 py-3.5' : 'min-h-[52px] py-2',
          )}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {characterLimit !== undefined && (
          <Text
            variant="caption"
            tone={characterCount > characterLimit ? 'danger' : 'muted'}
            className="self-end pb-4"
          >
            {characterCount}/{characterLimit}
          </Text>
        )}
        {trailing}
      </View>
      <FieldError message={error} />
      {!error && hint !== undefined && (
        <Text variant="caption" tone="muted" className="px-1">
          {hint}
        </Text>
      )}
    </View>
  );
};
