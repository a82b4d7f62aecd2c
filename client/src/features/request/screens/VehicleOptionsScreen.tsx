import type { VehicleClass } from '@sameway/contracts';
import { Redirect } from 'expo-router';
import CarFront from 'lucide-react-native/icons/car-front';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { useServices } from '../../../runtime/runtimeContext';
import type { Stop } from '../../addresses/core/addresses';
import { useStopAddress } from '../../addresses/hooks/useStopAddress';
import { MapScreen } from '../../map/MapScreen';
import { useQuote } from '../api/requestQueries';
import { PanelNotice } from '../components/PanelNotice';
import { QuoteFailure } from '../components/QuoteFailure';
import { RequestFooter } from '../components/RequestFooter';
import { RouteBar } from '../components/RouteBar';
import { TripLayers } from '../components/TripLayers';
import { VehicleOptionList } from '../components/VehicleOptionList';
import { getRefusalAction, REFUSAL_ACTION_LABELS } from '../core/refusals';
import { openRouteSearch } from '../planningActions';
import { updateDraft, useRideDraft } from '../state/rideDraft';

const VehicleOptions = ({ pickup, dropoff }: { pickup: Stop; dropoff: Stop }): ReactElement => {
  const { device } = useServices();
  const preferredClass = useRideDraft((draft) => draft.vehicleClass);
  const addresses = { pickup: useStopAddress(pickup), dropoff: useStopAddress(dropoff) };
  const { data, error, refetch } = useQuote(pickup, dropoff);
  // A failed refresh keeps the last quote, unless the server now refuses the route.
  const quote = getRefusalAction(error) ? undefined : data;
  const failure = quote ? null : error;
  const option = quote?.options.find((candidate) => candidate.class === preferredClass) ?? quote?.options[0];

  const selectClass = (vehicleClass: VehicleClass): void => {
    device.playHaptic('selection');
    updateDraft({ vehicleClass });
  };

  const renderContent = (): ReactElement => {
    if (failure) return <QuoteFailure error={failure} onRetry={() => void refetch()} />;
    if (quote && !option) {
      return (
        <PanelNotice icon={CarFront} title="No rides here yet" message="Fares aren’t set for this city yet.">
          <Button label={REFUSAL_ACTION_LABELS.changePickup} onPress={() => openRouteSearch('pickup')} />
        </PanelNotice>
      );
    }
    return <VehicleOptionList quote={quote} selectedClass={option?.class} onSelect={selectClass} />;
  };

  return (
    <MapScreen
      cameraKey={JSON.stringify([pickup, dropoff])}
      top={<RouteBar {...addresses} />}
      layers={<TripLayers pickup={pickup} dropoff={dropoff} quote={quote} option={option} />}
      footer={
        <RequestFooter {...addresses} quote={quote} option={option} hasQuoteFailed={failure !== null} />
      }
    >
      {renderContent()}
    </MapScreen>
  );
};

export const VehicleOptionsScreen = (): ReactElement => {
  const pickup = useRideDraft((draft) => draft.pickup);
  const dropoff = useRideDraft((draft) => draft.dropoff);
  return pickup && dropoff ? <VehicleOptions pickup={pickup} dropoff={dropoff} /> : <Redirect href="/" />;
};
