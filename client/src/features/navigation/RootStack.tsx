import { Stack, type NativeStackNavigationOptions } from 'expo-router';
import type { ReactElement } from 'react';
import { closeDialog } from '../../components/dialogStore';
import { activateTouchGuard } from '../../components/touchGuardStore';
import { recordStackState } from './navigationActions';
import { ACCOUNT_ROUTES, MAIN_ROUTES, MODAL_ROUTES, SIGNED_OUT_ROUTES } from './routeNames';
import type { AppStage } from './useAppStage';

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // From iOS 26 the back swipe starts anywhere by default, where it competes with panning a map.
  fullScreenGestureEnabled: false,
};

// A native modal would cover the connection banner, toasts and the driver's offer.
const MODAL_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 250,
};

const handleScreenFocus = (): void => {
  // A dialog asks about the screen that opened it.
  closeDialog(false);
  activateTouchGuard();
};

const renderScreens = (names: string[], options?: NativeStackNavigationOptions): ReactElement[] =>
  names.map((name) => <Stack.Screen key={name} name={name} options={options} />);

export const RootStack = ({ stage }: { stage: AppStage }): ReactElement => (
  <Stack
    screenOptions={SCREEN_OPTIONS}
    screenListeners={{ state: (event) => recordStackState(event.data.state), focus: handleScreenFocus }}
  >
    <Stack.Protected guard={stage === 'main'}>
      {renderScreens(MAIN_ROUTES)}
      {renderScreens(MODAL_ROUTES, MODAL_OPTIONS)}
    </Stack.Protected>
    <Stack.Protected guard={stage === 'signedOut'}>{renderScreens(SIGNED_OUT_ROUTES)}</Stack.Protected>
    <Stack.Protected guard={stage === 'onboarding'}>{renderScreens(['onboarding'])}</Stack.Protected>
    <Stack.Protected guard={stage === 'locationPrompt'}>
      {renderScreens(['location-permission'])}
    </Stack.Protected>
    <Stack.Protected guard={stage === 'onboarding' || stage === 'main'}>
      {renderScreens(ACCOUNT_ROUTES)}
    </Stack.Protected>
  </Stack>
);
