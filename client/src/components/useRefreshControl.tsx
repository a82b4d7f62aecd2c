import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { getErrorMessage } from '../features/connectivity/errorMessages';
import { useThemeColors } from '../theme/colors';
import { showToast } from './toastStore';

type Refetch = () => Promise<{ error: Error | null }>;

/** Pull to refresh. The spinner follows the pull alone: on iOS, a background refetch would shift the content. */
export const useRefreshControl = (...refetches: Refetch[]): ReactElement<RefreshControlProps> => {
  const colors = useThemeColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refreshQueries = async (): Promise<void> => {
    setIsRefreshing(true);
    const results = await Promise.all(refetches.map((refetch) => refetch()));
    setIsRefreshing(false);
    const failure = results.find(({ error }) => error !== null);
    if (failure) showToast(getErrorMessage(failure.error), { tone: 'danger' });
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => void refreshQueries()}
      tintColor={colors.muted}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
};
