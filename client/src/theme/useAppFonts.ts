import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import { useFonts } from 'expo-font';
import fontFamilies from './fontFamilies.json';

/** Returns true once loading has settled. After a load error, text renders in the system font. */
export const useAppFonts = (): boolean => {
  const [isLoaded, error] = useFonts({
    [fontFamilies.medium]: PlusJakartaSans_500Medium,
    [fontFamilies.semibold]: PlusJakartaSans_600SemiBold,
    [fontFamilies.bold]: PlusJakartaSans_700Bold,
    [fontFamilies.extrabold]: PlusJakartaSans_800ExtraBold,
  });
  return isLoaded || error !== null;
};
