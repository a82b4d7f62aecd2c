import { useStore } from 'zustand';
import { useSession } from '../session/sessionHooks';
import { useIsLocationPromptDue } from '../session/useLocationPrompt';

export type AppStage = 'loading' | 'signedOut' | 'onboarding' | 'locationPrompt' | 'main';

export const useAppStage = (): AppStage => {
  const { status, user } = useStore(useSession().store);
  const isLocationPromptDue = useIsLocationPromptDue();
  if (status === 'restoring' || isLocationPromptDue === null) return 'loading';
  if (!user) return 'signedOut';
  if (user.role === null || user.displayName === null) return 'onboarding';
  return isLocationPromptDue ? 'locationPrompt' : 'main';
};
