import { getFirstName } from '@sameway/contracts';
import { useCurrentUser } from '../../session/sessionHooks';
import { usePrivacyPrefs } from '../api/privacyQueries';
import { getCounterpartRoleName } from '../components/roleNames';

/** Says which part of `displayName` the other party sees. Undefined until the preference has loaded. */
export const useVisibleNameHint = (displayName: string): string | undefined => {
  const counterpartRoleName = getCounterpartRoleName(useCurrentUser());
  const { data: prefs } = usePrivacyPrefs();
  const trimmedName = displayName.trim();
  if (!prefs || trimmedName === '') return undefined;
  return prefs.firstNameOnly
    ? `${counterpartRoleName} see you as ${getFirstName(trimmedName)}`
    : `${counterpartRoleName} see your full name`;
};
