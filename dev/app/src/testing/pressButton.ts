import { fireEvent, screen } from '@testing-library/react-native';

/** Waits until the button is on the screen and enabled, then presses it. */
export const pressButton = async (name: string | RegExp): Promise<void> => {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
};
