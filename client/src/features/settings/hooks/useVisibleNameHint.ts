import { getFirstName } from '@sameway/contracts';
import { useCurrentUser } from '../../session/sessionHooks';
import { usePrivacyPrefs } from '../api/privacyQueries';
import { getCounterpartName } from '../components/roleNames';

/** Says which part of `displayName` the other party sees. Undefined until the preference has loaded. */
export const useVisibleNameHint = (displayName: string): string | undefined => {
  const counterpartName = getCounterpartName(useCurrentUser());
  const { data: prefs } = usePrivacyPrefs();
  const trimmedName = displayName.trim();
  if (!prefs || trimmedName === '') return undefined;
  return prefs.firstNameOnly
    ? `${counterpartName} see you as ${getFirstName(trimmedName)}`
    : `${counterpartName} see your full name`;
};
