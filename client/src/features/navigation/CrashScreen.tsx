import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';

export const CrashScreen = ({ retry }: ErrorBoundaryProps): ReactElement => (
  <Screen header="none">
    <ErrorState
      title="Something went wrong"
      message="Sameway couldn’t show this screen. A ride in progress isn’t affected."
      onRetry={() => void retry()}
    />
  </Screen>
);
