import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { useSearchCancellation } from '../hooks/useSearchCancellation';

export const CancelSearchButton = ({ rideId }: { rideId: string }): ReactElement => {
  const { cancelSearch, isPending } = useSearchCancellation(rideId);
  return (
    <Button
      label="Cancel request"
      variant="secondary"
      isLoading={isPending}
      onPress={() => void cancelSearch()}
    />
  );
};
