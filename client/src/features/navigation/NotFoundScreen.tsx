import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useAppStage, type AppStage } from './useAppStage';

const START_PATH_BY_STAGE: Record<AppStage, string> = {
  loading: '/',
  signedOut: '/welcome',
  onboarding: '/onboarding',
  locationPrompt: '/location-permission',
  main: '/',
};

export const NotFoundScreen = (): ReactElement => {
  const stage = useAppStage();
  return (
    <Screen header="none">
      <EmptyState
        icon={Signpost}
        title="We can’t find that page"
        message="The link may be mistyped or out of date."
        action={{ label: 'Back to Sameway', onPress: () => router.dismissTo(START_PATH_BY_STAGE[stage]) }}
      />
    </Screen>
  );
};
