import { clsx } from 'clsx';
import { parseDigits } from 'libphonenumber-js';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { FieldError } from './FieldError';
import { getFieldOutlineClass } from './fieldOutline';
import { Text } from './Text';
import { TextInput } from './TextInput';

type CodeInputProps = {
  label: string;
  length: number;
  value: string;
  onChange: (code: string) => void;
  onComplete?: (code: string) => void;
  error?: string;
  /** Lets the system offer a code from an incoming text message. */
  hasSmsAutofill?: boolean;
  isDisabled?: boolean;
};

export const CodeInput = ({
  label,
  length,
  value,
  onChange,
  onComplete,
  error,
  hasSmsAutofill = false,
  isDisabled = false,
}: CodeInputProps): ReactElement => {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, length - 1);

  // The input has no maxLength, which would truncate a pasted "123 456" before the space is removed.
  const handleTextChange = (text: string): void => {
    const code = parseDigits(text).slice(0, length);
    if (code === value) return;
    onChange(code);
    if (code.length === length) onComplete?.(code);
  };

  return (
    <View className="gap-2.5">
      <View>
        <View aria-hidden className={clsx('flex-row justify-center gap-2', isDisabled && 'opacity-50')}>
          {Array.from({ length }, (_, index) => (
            <View
              key={index}
              className={clsx(
                'h-16 max-w-20 flex-1 items-center justify-center rounded-control border-2 bg-fill',
                getFieldOutlineClass(isFocused && index === activeIndex, Boolean(error)),
              )}
            >
              <Text variant="heading">{value[index]}</Text>
            </View>
          ))}
        </View>
        {/* One input covers the cells, so that autofill and paste deliver the whole code. iOS ignores touches below an opacity of 0.01. */}
        <TextInput
          aria-label={label}
          autoFocus
          caretHidden
          keyboardType="number-pad"
          autoComplete={hasSmsAutofill ? 'one-time-code' : 'off'}
          editable={!isDisabled}
          value={value}
          onChangeText={handleTextChange}
          onFocus={() => {
            setIsFocused(true);
          }}
          onBlur={() => {
            setIsFocused(false);
          }}
          className="absolute inset-0"
          style={{ color: 'transparent', opacity: 0.02 }}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
};
