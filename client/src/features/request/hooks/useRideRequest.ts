import type { RideRequest } from '@sameway/contracts';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState } from 'react';
import { showDialog } from '../../../components/dialogStore';
import { formatMoney } from '../../../format/money';
import { VEHICLE_CLASS_NAMES } from '../../../format/vehicle';
import { useServices } from '../../../runtime/runtimeContext';
import { hasErrorCode } from '../../connectivity/errorMessages';
import { openRide } from '../../navigation/navigationActions';
import { usePushPermission } from '../../notifications/hooks/usePushPermission';
import { useRequestRide } from '../api/requestQueries';

type RequestDetails = Omit<RideRequest, 'clientId'>;

type RideRequestControls = {
  submitRequest: (details: RequestDetails, currency: string) => void;
  isPending: boolean;
  /** The last failure, except `fare_changed`, which opens a dialog. */
  error: Error | null;
  clearError: () => void;
};

const confirmFare = (details: RequestDetails, fareHigh: number, currency: string): Promise<boolean> =>
  showDialog({
    title: 'The fare has changed',
    message:
      `${VEHICLE_CLASS_NAMES[details.class]} is now estimated at up to ${formatMoney(fareHigh, currency)} ` +
      `instead of ${formatMoney(details.acceptedFareHigh, currency)}. Nothing has been requested yet.`,
    confirmLabel: 'Request at new fare',
    cancelLabel: 'Not now',
    icon: TrendingUp,
  });

/** Requests at most one ride per mount: every attempt carries the same `clientId`. */
export const useRideRequest = (): RideRequestControls => {
  const { device } = useServices();
  const { requestPermission } = usePushPermission();
  const { mutate, isPending, error, reset } = useRequestRide();
  const [clientId] = useState(() => device.createUuid());

  const sendRequest = (details: RequestDetails, currency: string): void => {
    const askAgain = async (fareHigh: number): Promise<void> => {
      if (await confirmFare(details, fareHigh, currency)) {
        sendRequest({ ...details, acceptedFareHigh: fareHigh }, currency);
      }
    };
    mutate(
      { ...details, clientId },
      {
        // A retry can return a ride that has already ended, which does not open by itself.
        onSuccess: (ride) => {
          if (ride.endedAt !== null) openRide(ride.id);
        },
        onError: (failure) => {
          const fareHigh = hasErrorCode(failure, 'fare_changed') ? failure.details.fareHigh : undefined;
          if (fareHigh !== undefined) void askAgain(fareHigh);
        },
      },
    );
  };

  return {
    submitRequest: (details, currency) => {
      device.playHaptic('impact');
      sendRequest(details, currency);
      void requestPermission();
    },
    isPending,
    error: hasErrorCode(error, 'fare_changed') ? null : error,
    clearError: reset,
  };
};
