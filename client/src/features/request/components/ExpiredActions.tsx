import type { Ride } from '@sameway/contracts';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useIsOffline } from '../../connectivity/connectivityHooks';
import { getErrorMessage, isTransientError } from '../../connectivity/errorMessages';
import { useRideRequest } from '../hooks/useRideRequest';
import { repeatTrip } from '../planningActions';
import { updateDraft } from '../state/rideDraft';

export const ExpiredActions = ({ ride }: { ride: Ride }): ReactElement => {
  const isOffline = useIsOffline();
  const { submitRequest, isPending, error } = useRideRequest();
  const { pickup, dropoff, paymentMethodId } = ride;
  const pickupNote = ride.pickupNote ?? '';

  const retryRequest = (): void =>
    submitRequest(
      { class: ride.class, acceptedFareHigh: ride.fareHigh, pickup, dropoff, paymentMethodId, pickupNote },
      ride.currency,
    );

  const openOptions = (): void => {
    updateDraft({ paymentMethodId, pickupNote });
    repeatTrip(ride);
  };

  return (
    <View className="gap-2">
      {error && (
        <Banner
          tone="danger"
          message={getErrorMessage(error)}
          action={isTransientError(error) ? undefined : { label: 'Edit ride', onPress: openOptions }}
        />
      )}
      <Button
        label="Retry"
        icon={RotateCw}
        isLoading={isPending}
        isDisabled={isOffline}
        onPress={retryRequest}
      />
      <Button label="Change car type" variant="secondary" onPress={openOptions} />
    </View>
  );
};
