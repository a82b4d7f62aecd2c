import { TextInput } from 'react-native';

/** Closes the gaps between react-native-web and a phone that no port covers. */
export const adaptBrowser = (): void => {
  // BottomSheetTextInput calls currentlyFocusedInput, which react-native-web has only under its older name.
  const currentlyFocusedInput: unknown = Reflect.get(TextInput.State, 'currentlyFocusedField');
  Object.assign(TextInput.State, { currentlyFocusedInput });

  // On a desktop the body is narrower than the window, and useWindowDimensions must report the body.
  if (!window.visualViewport) return;
  Object.defineProperty(window.visualViewport, 'width', { get: () => document.body.clientWidth });
  window.visualViewport.dispatchEvent(new Event('resize'));
};
