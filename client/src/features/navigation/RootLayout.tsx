import { ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { DialogHost } from '../../components/DialogHost';
import { ToastHost } from '../../components/ToastHost';
import { TouchGuard } from '../../components/TouchGuard';
import { useAppFonts } from '../../theme/useAppFonts';
import { useNavigationTheme } from '../../theme/useNavigationTheme';
import { ConnectionBannerFrame } from '../connectivity/ConnectionBannerFrame';
import { RootStack } from './RootStack';
import { SignedInOverlays } from './SignedInOverlays';
import { useAppStage } from './useAppStage';

export const RootLayout = (): ReactElement | null => {
  const navigationTheme = useNavigationTheme();
  const areFontsReady = useAppFonts();
  const stage = useAppStage();
  const isReady = areFontsReady && stage !== 'loading';

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style="auto" />
      <ConnectionBannerFrame>
        <RootStack stage={stage} />
        {stage === 'main' && <SignedInOverlays />}
        <ToastHost />
        <DialogHost />
        <TouchGuard />
      </ConnectionBannerFrame>
    </ThemeProvider>
  );
};
