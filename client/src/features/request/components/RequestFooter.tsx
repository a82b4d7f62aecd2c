import type { Address, Quote, QuoteOption } from '@sameway/contracts';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { VEHICLE_CLASS_NAMES } from '../../../format/vehicle';
import { useIsOffline } from '../../connectivity/connectivityHooks';
import { getErrorMessage } from '../../connectivity/errorMessages';
import { openRide } from '../../navigation/navigationActions';
import { usePaymentMethods } from '../../payments/api/paymentMethodQueries';
import { PaymentMethodSheet } from '../../payments/components/PaymentMethodSheet';
import { useActiveRide } from '../../ride/rideQueries';
import { getRefusalAction, REFUSAL_ACTION_LABELS, type RefusalAction } from '../core/refusals';
import { useRideRequest } from '../hooks/useRideRequest';
import { openRouteSearch } from '../planningActions';
import { updateDraft, useRideDraft } from '../state/rideDraft';
import { PickupNoteSheet } from './PickupNoteSheet';
import { RequestSettingsRow } from './RequestSettingsRow';

/** Each is null or undefined until it has loaded, and Request is disabled until then. */
type RequestFooterProps = {
  pickup: Address | null;
  dropoff: Address | null;
  quote: Quote | undefined;
  option: QuoteOption | undefined;
  hasQuoteFailed: boolean;
};

export const RequestFooter = ({
  pickup,
  dropoff,
  quote,
  option,
  hasQuoteFailed,
}: RequestFooterProps): ReactElement => {
  const isOffline = useIsOffline();
  const activeRide = useActiveRide();
  const { paymentMethodId, pickupNote } = useRideDraft();
  const { data: methods, error: methodsError, refetch: refetchMethods } = usePaymentMethods();
  const { submitRequest, isPending, error, clearError } = useRideRequest();
  const [openSheet, setOpenSheet] = useState<'payment' | 'note' | null>(null);
  const paymentMethod =
    methods?.find(({ id }) => id === paymentMethodId) ?? methods?.find(({ isDefault }) => isDefault);
  const isReady = pickup && dropoff && quote && option && paymentMethod && !isOffline;
  const refusalAction = getRefusalAction(error);

  const handleRequest = (): void => {
    if (!isReady) return;
    const fare = { class: option.class, acceptedFareHigh: option.fareHigh };
    submitRequest(
      { ...fare, pickup, dropoff, paymentMethodId: paymentMethod.id, pickupNote },
      quote.currency,
    );
  };

  const runRefusalAction = (action: RefusalAction): void => {
    clearError();
    if (action === 'changePickup') openRouteSearch('pickup');
    if (action === 'changeDropoff') openRouteSearch('dropoff');
    if (action === 'contactSupport') router.navigate('/settings/about');
    if (action === 'viewRide' && activeRide) openRide(activeRide.id);
    if (action === 'changePayment') {
      void refetchMethods();
      setOpenSheet('payment');
    }
  };

  return (
    <View className="gap-1">
      {error && !hasQuoteFailed && (
        <Banner
          tone="danger"
          message={getErrorMessage(error)}
          action={
            refusalAction
              ? {
                  label: REFUSAL_ACTION_LABELS[refusalAction],
                  onPress: () => runRefusalAction(refusalAction),
                }
              : undefined
          }
          className="mb-1"
        />
      )}
      {!methods && methodsError && !isOffline && (
        <Banner
          tone="danger"
          message="Your payment methods didn’t load."
          action={{ label: 'Retry', onPress: () => void refetchMethods() }}
          className="mb-1"
        />
      )}
      {!hasQuoteFailed && (
        <RequestSettingsRow
          paymentMethod={paymentMethod}
          onPaymentPress={() => setOpenSheet('payment')}
          onNotePress={() => setOpenSheet('note')}
        />
      )}
      <Button
        label={option ? `Request ${VEHICLE_CLASS_NAMES[option.class]}` : 'Request a ride'}
        isDisabled={!isReady}
        isLoading={isPending}
        onPress={handleRequest}
      />
      <PaymentMethodSheet
        selectedId={paymentMethod?.id ?? null}
        isOpen={openSheet === 'payment'}
        onSelect={(method) => updateDraft({ paymentMethodId: method.id })}
        onClose={() => setOpenSheet(null)}
      />
      <PickupNoteSheet isOpen={openSheet === 'note'} onClose={() => setOpenSheet(null)} />
    </View>
  );
};
