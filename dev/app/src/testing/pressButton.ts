import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits until the button is on the screen and enabled, presses it, and renders the resulting updates. */
export const pressButton = async (name: string | RegExp): Promise<void> => {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
};
