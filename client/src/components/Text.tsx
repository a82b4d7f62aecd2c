import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useMaxFontScale } from './FontScaleLimit';

const WEIGHT_CLASSES = {
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
  extrabold: 'font-extrabold',
} as const;

// Large variants scale less with the system text size, so that a word still fits on a line.
const VARIANTS = {
  display: { sizeClass: 'text-display', weight: 'extrabold', maxScale: 1.2 },
  title: { sizeClass: 'text-title', weight: 'extrabold', maxScale: 1.4 },
  heading: { sizeClass: 'text-heading', weight: 'extrabold', maxScale: 1.6 },
  subheading: { sizeClass: 'text-subheading', weight: 'bold', maxScale: 2 },
  body: { sizeClass: 'text-body', weight: 'medium', maxScale: 2 },
  caption: { sizeClass: 'text-caption', weight: 'medium', maxScale: 2 },
  micro: { sizeClass: 'text-micro', weight: 'bold', maxScale: 2 },
} as const;

const TONE_CLASSES = {
  foreground: 'text-foreground',
  muted: 'text-muted',
  accent: 'text-accent',
  danger: 'text-danger',
  warning: 'text-warning',
  onPrimary: 'text-on-primary',
  background: 'text-background',
  white: 'text-white',
} as const;

/** Every tone is also a colour token, so an icon can share the tone of its label. */
export type TextTone = keyof typeof TONE_CLASSES;

type TextProps = NativeTextProps & {
  variant?: keyof typeof VARIANTS;
  tone?: TextTone;
  weight?: keyof typeof WEIGHT_CLASSES;
  /** Gives all digits the same width, for values that count up or down. */
  isTabular?: boolean;
};

export const Text = ({
  variant = 'body',
  tone = 'foreground',
  weight,
  isTabular = false,
  className,
  style,
  ...textProps
}: TextProps): ReactElement => {
  const { sizeClass, weight: defaultWeight, maxScale } = VARIANTS[variant];
  const maxFontScale = Math.min(maxScale, useMaxFontScale());
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      className={clsx(sizeClass, WEIGHT_CLASSES[weight ?? defaultWeight], TONE_CLASSES[tone], className)}
      // NativeWind appends to a style array in place, so a memoized one would keep an earlier `tone`.
      style={isTabular ? { fontVariant: ['tabular-nums'], ...StyleSheet.flatten(style) } : style}
      {...textProps}
    />
  );
};
