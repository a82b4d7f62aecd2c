import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import { useRuntime } from '../runtime/runtimeContext';
import { useConfirmDiscard } from './useConfirmDiscard';

/**
 * Asks for confirmation before the screen is removed while `hasUnsavedText` is true.
 * Returns a function that disables the guard: call it after a save, before navigating.
 */
export const useDiscardGuard = (hasUnsavedText: boolean): (() => void) => {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isDisabledRef = useRef(false);
  const { rides } = useRuntime();
  const [initialRideId] = useState(() => rides.getActiveRide()?.id);

  usePreventRemove(hasUnsavedText, ({ data }) => {
    // A ride that starts or ends replaces the screen, and no dialog may delay that.
    const hasRideChanged = rides.getActiveRide()?.id !== initialRideId;
    const confirmRemoval = async (): Promise<void> => {
      if (isDisabledRef.current || hasRideChanged || (await confirmDiscard()))
        navigation.dispatch(data.action);
    };
    void confirmRemoval();
  });

  return () => {
    isDisabledRef.current = true;
  };
};
