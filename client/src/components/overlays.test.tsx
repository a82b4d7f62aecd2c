import { pressButton } from '@sameway/dev-app/src/testing/pressButton';
import { act, render, renderHook, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { DialogHost } from './DialogHost';
import { closeDialog, showDialog } from './dialogStore';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { ToastHost } from './ToastHost';
import { showToast } from './toastStore';
import { TouchGuard } from './TouchGuard';
import { useScopedDialog } from './useScopedDialog';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));

const DIALOG_OPTIONS = {
  title: 'Cancel this ride?',
  message: 'A fee applies.',
  confirmLabel: 'Cancel ride',
  cancelLabel: 'Keep ride',
};

const openDialog = () => {
  const onAnswer = jest.fn();
  act(() => void showDialog(DIALOG_OPTIONS).then(onAnswer));
  return onAnswer;
};

const buildSheet = (props: Omit<ComponentProps<typeof Sheet>, 'title' | 'children'>) => (
  <>
    <Sheet title="Note" {...props}>
      <Text>Blue door</Text>
    </Sheet>
    <DialogHost />
  </>
);

const renderSheet = ({ hasUnsavedText = false }) => {
  const onClose = jest.fn();
  render(buildSheet({ isOpen: true, hasUnsavedText, onClose }));
  return onClose;
};

beforeEach(() => {
  closeDialog(false);
});

for (const [buttonName, expectedAnswer] of [
  ['Cancel ride', true],
  ['Keep ride', false],
] as const) {
  test(`resolves a dialog to ${expectedAnswer} after "${buttonName}"`, async () => {
    render(<DialogHost />);
    const onAnswer = openDialog();

    await pressButton(buttonName);

    expect(onAnswer).toHaveBeenCalledWith(expectedAnswer);
  });
}

test('resolves a replaced dialog to false', async () => {
  render(<DialogHost />);
  const onFirstAnswer = openDialog();
  openDialog();

  await pressButton('Cancel ride');

  expect(onFirstAnswer).toHaveBeenCalledWith(false);
});

test('withdraws a scoped dialog that was opened twice', async () => {
  const { result, unmount } = renderHook(() => useScopedDialog());
  const firstAnswer = result.current(DIALOG_OPTIONS);
  const secondAnswer = result.current(DIALOG_OPTIONS);
  await firstAnswer;

  unmount();

  expect(await secondAnswer).toBe(false);
});

test('closes a sheet without unsaved text at once', async () => {
  const onClose = renderSheet({});

  await pressButton('Close');

  expect(onClose).toHaveBeenCalledTimes(1);
});

for (const [buttonName, expectedCloseCount] of [
  ['Discard', 1],
  ['Keep editing', 0],
] as const) {
  test(`follows the answer "${buttonName}" when closing a sheet with unsaved text`, async () => {
    const onClose = renderSheet({ hasUnsavedText: true });

    await pressButton('Close');
    await pressButton(buttonName);

    expect(onClose).toHaveBeenCalledTimes(expectedCloseCount);
  });
}

test('withdraws the discard question when a save closes the sheet', async () => {
  const onClose = renderSheet({ hasUnsavedText: true });
  await pressButton('Close');

  screen.rerender(buildSheet({ isOpen: false, onClose }));
  await act(() => jest.advanceTimersByTimeAsync(1_000));

  expect(screen.queryByText('Discard your changes?')).toBeNull();
});

test('absorbs touches for 300 ms after a sheet opens', () => {
  renderSheet({});

  act(() => jest.advanceTimersByTime(299));
  expect(screen.getByTestId('touch-guard')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(1));
  expect(screen.queryByTestId('touch-guard')).toBeNull();
});

test('absorbs a touch on the screen below a dialog that has just closed', async () => {
  render(
    <>
      <DialogHost />
      <TouchGuard />
    </>,
  );
  openDialog();
  act(() => jest.advanceTimersByTime(1_000));

  await pressButton('Keep ride');
  act(() => jest.advanceTimersByTime(200));

  expect(screen.getByTestId('touch-guard')).toBeOnTheScreen();
});

test('gives a replacement toast its full duration', () => {
  render(<ToastHost />);
  act(() => {
    showToast('First');
  });
  act(() => {
    jest.advanceTimersByTime(4000);
  });

  act(() => {
    showToast('Second');
  });
  act(() => {
    jest.advanceTimersByTime(4000);
  });

  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('hides a toast after its duration', () => {
  render(<ToastHost />);
  act(() => {
    showToast('Saved');
  });

  act(() => {
    jest.advanceTimersByTime(5000);
  });

  expect(screen.queryByText('Saved')).toBeNull();
});
