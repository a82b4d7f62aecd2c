import { useColorScheme } from 'react-native';
import colorsByScheme from './colors.json';

export type ColorScheme = keyof typeof colorsByScheme;
export type ThemeColors = (typeof colorsByScheme)[ColorScheme];
export type ColorToken = keyof ThemeColors;

export const useThemeScheme = (): ColorScheme => (useColorScheme() === 'dark' ? 'dark' : 'light');

/** The colour tokens of the system's current scheme, for props that take no class name. */
export const useThemeColors = (): ThemeColors => colorsByScheme[useThemeScheme()];
