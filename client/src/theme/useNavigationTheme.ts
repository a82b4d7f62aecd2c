import type { Theme } from 'expo-router';
import { useThemeColors, useThemeScheme } from './colors';
import fontFamilies from './fontFamilies.json';

// Each family has one weight. Any other fontWeight makes Android fall back to the system font.
const NAVIGATION_FONTS: Theme['fonts'] = {
  regular: { fontFamily: fontFamilies.medium, fontWeight: 'normal' },
  medium: { fontFamily: fontFamilies.semibold, fontWeight: 'normal' },
  bold: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
  heavy: { fontFamily: fontFamilies.extrabold, fontWeight: 'normal' },
};

export const useNavigationTheme = (): Theme => {
  const scheme = useThemeScheme();
  const colors = useThemeColors();
  return {
    dark: scheme === 'dark',
    fonts: NAVIGATION_FONTS,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.background,
      text: colors.foreground,
      border: colors.border,
      notification: colors.primary,
    },
  };
};
