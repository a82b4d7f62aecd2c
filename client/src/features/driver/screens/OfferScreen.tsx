import type { Offer } from '@sameway/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { formatDuration } from '../../../format/duration';
import { getErrorMessage } from '../../connectivity/errorMessages';
import { useDevicePosition } from '../../location/hooks/useDevicePosition';
import { useRoutePoints } from '../../map/hooks/useRoutePoints';
import { CarMarker } from '../../map/layers/CarMarker';
import { MapCamera } from '../../map/layers/MapCamera';
import { MapStop } from '../../map/layers/MapStop';
import { RouteLine } from '../../map/layers/RouteLine';
import { MapScreen } from '../../map/MapScreen';
import { useAcceptOffer, useDeclineOffer } from '../api/offerMutations';
import { DriverTopRow } from '../components/DriverTopRow';
import { OfferDetails } from '../components/offer/OfferDetails';
import { useOfferAlert } from '../hooks/useOfferAlert';

const OfferLayers = ({ offer: { pickup, pickupRoute } }: { offer: Offer }): ReactElement => {
  const position = useDevicePosition();
  const route = useRoutePoints(pickupRoute?.polyline ?? null);
  return (
    <>
      <MapCamera points={[pickup, position, ...route]} />
      <MapStop
        kind="pickup"
        position={pickup}
        label={pickupRoute ? formatDuration(pickupRoute.durationMin) : 'Pickup'}
      />
      {position ? (
        <CarMarker position={position} route={route} accessibilityLabel="Your car" />
      ) : (
        <RouteLine points={route} />
      )}
    </>
  );
};

export const OfferScreen = ({ offer }: { offer: Offer }): ReactElement => {
  const acceptance = useAcceptOffer(offer.id);
  const declineOffer = useDeclineOffer(offer.id);
  useOfferAlert(offer);

  return (
    <MapScreen
      panel="card"
      top={<DriverTopRow />}
      layers={<OfferLayers offer={offer} />}
      footer={
        <View className="gap-2.5">
          {acceptance.isError && <Banner tone="danger" message={getErrorMessage(acceptance.error)} />}
          <View className="flex-row gap-2.5">
            <Button
              label="Decline"
              variant="secondary"
              size="large"
              isDisabled={acceptance.isPending}
              onPress={declineOffer}
            />
            <Button
              label="Accept"
              size="large"
              isLoading={acceptance.isPending}
              onPress={acceptance.mutate}
              className="flex-1"
            />
          </View>
        </View>
      }
    >
      <OfferDetails offer={offer} />
    </MapScreen>
  );
};
