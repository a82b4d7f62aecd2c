import fontFamilies from '@sameway/client/src/theme/fontFamilies.json';
import { StyleSheet } from 'react-native';

// The overlay has one look in both themes, so that it reads as separate from the app.
export const overlayStyles = StyleSheet.create({
  surface: {
    backgroundColor: '#020617',
    borderColor: '#334155',
    borderWidth: 1,
    boxShadow: '0 4px 16px rgba(2, 6, 23, 0.3)',
  },
  caption: { color: '#9fadc2', fontFamily: fontFamilies.semibold, fontSize: 12 },
  text: { color: '#f8fafc', fontFamily: fontFamilies.medium, fontSize: 15 },
  button: { minHeight: 44, justifyContent: 'center', paddingHorizontal: 12 },
  buttonLabel: { color: '#4ade80', fontFamily: fontFamilies.bold, fontSize: 13 },
});
