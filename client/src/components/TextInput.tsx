import { clsx } from 'clsx';
import type { ReactElement, Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps } from 'react-native';
import { useThemeColors } from '../theme/colors';
import { useMaxFontScale } from './FontScaleLimit';

export type TextInputProps = NativeTextInputProps & { ref?: Ref<NativeTextInput> };

/** An input in the theme's font and colours, without label or background. */
export const TextInput = ({ className, ...inputProps }: TextInputProps): ReactElement => {
  const colors = useThemeColors();
  const maxFontScale = useMaxFontScale();
  return (
    <NativeTextInput
      maxFontSizeMultiplier={maxFontScale}
      placeholderTextColor={colors.muted}
      selectionColor={colors.primary}
      className={clsx('min-w-0 font-medium text-input text-foreground', className)}
      {...inputProps}
    />
  );
};
