import { Appearance, TextInput } from 'react-native';

/** Closes the gaps between react-native-web and a phone that no port covers. */
export const adaptBrowser = (): void => {
  // BottomSheetTextInput calls currentlyFocusedInput, which react-native-web has only under its older name.
  const currentlyFocusedInput: unknown = Reflect.get(TextInput.State, 'currentlyFocusedField');
  Object.assign(TextInput.State, { currentlyFocusedInput });

  // Chromium skips a media query's change event if `matches` is read first, which useColorScheme does on every render.
  // Reading a new query each time leaves the one that has the listeners unread.
  Object.assign(Appearance, {
    getColorScheme: () => (matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light'),
  });

  // On a desktop the body is narrower than the window, and useWindowDimensions must report the body.
  if (!window.visualViewport) return;
  Object.defineProperty(window.visualViewport, 'width', { get: () => document.body.clientWidth });
  window.visualViewport.dispatchEvent(new Event('resize'));
};
