import type { PrivacyPrefs } from '@sameway/contracts';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ListRow } from '../../../../components/ListRow';
import { showFailureToast } from '../../../../components/showFailureToast';
import { Skeleton } from '../../../../components/Skeleton';
import { SwitchRow } from '../../../../components/SwitchRow';
import { usePrivacyPrefs, useUpdatePrivacyPrefs } from '../../api/privacyQueries';

type PreferenceRowProps = {
  name: keyof PrivacyPrefs;
  icon: LucideIcon;
  title: string;
  subtitle: string | undefined;
};

/** Shows no switch until the stored value is known, because a guess would misstate the user's privacy. */
export const PreferenceRow = ({ name, ...contentProps }: PreferenceRowProps): ReactElement => {
  const { data: prefs, isFetching } = usePrivacyPrefs();
  const update = useUpdatePrivacyPrefs();

  if (!prefs) {
    const placeholder = isFetching && <Skeleton width={50} height={30} radius={15} className="mr-1" />;
    return <ListRow {...contentProps} trailing={placeholder} />;
  }

  // `mutate` would report only the last of several quick changes.
  const saveValue = (value: boolean): void =>
    void update
      .mutateAsync({ [name]: value })
      .catch((error: unknown) => showFailureToast('That setting wasn’t saved', error));

  return <SwitchRow {...contentProps} value={prefs[name]} onValueChange={saveValue} />;
};
