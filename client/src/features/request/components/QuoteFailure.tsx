import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import RouteOff from 'lucide-react-native/icons/route-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { useIsOffline } from '../../connectivity/connectivityHooks';
import { getErrorMessage } from '../../connectivity/errorMessages';
import { getRefusalAction, REFUSAL_ACTION_LABELS } from '../core/refusals';
import { openRouteSearch } from '../planningActions';
import { PanelNotice } from './PanelNotice';
import { UnservedNotice } from './UnservedNotice';

type QuoteFailureProps = { error: Error; onRetry: () => void };

export const QuoteFailure = ({ error, onRetry }: QuoteFailureProps): ReactElement => {
  const isOffline = useIsOffline();
  const action = getRefusalAction(error);

  if (action === 'changePickup') return <UnservedNotice onChangePickup={() => openRouteSearch('pickup')} />;
  if (action === 'changeDropoff') {
    return (
      <PanelNotice icon={RouteOff} title="We can’t take this route" message={getErrorMessage(error)}>
        <Button label={REFUSAL_ACTION_LABELS.changeDropoff} onPress={() => openRouteSearch('dropoff')} />
      </PanelNotice>
    );
  }
  if (isOffline) {
    return (
      <PanelNotice
        icon={WifiOff}
        tone="neutral"
        title="Fares need a connection"
        message="Your route is kept. Fares will appear as soon as you’re back online."
      />
    );
  }
  return (
    <PanelNotice icon={CloudAlert} tone="danger" title="Fares didn’t load" message={getErrorMessage(error)}>
      <Button label="Retry" variant="secondary" icon={RotateCw} onPress={onRetry} />
    </PanelNotice>
  );
};
