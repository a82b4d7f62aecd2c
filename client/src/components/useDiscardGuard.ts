import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { confirmDiscard } from './dialogStore';

/**
 * Asks for confirmation before the screen is removed while `hasUnsavedText` is true.
 * Returns a function that disables the guard: call it after a save, before navigating.
 */
export const useDiscardGuard = (hasUnsavedText: boolean): (() => void) => {
  const navigation = useNavigation();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedText, ({ data }) => {
    const confirmRemoval = async (): Promise<void> => {
      if (isDisabledRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
    };
    void confirmRemoval();
  });

  return () => {
    isDisabledRef.current = true;
  };
};
