import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { useCities } from '../../addresses/api/geocodingQueries';
import { REFUSAL_ACTION_LABELS } from '../core/refusals';
import { PanelNotice } from './PanelNotice';

const MAX_NAMED_CITY_COUNT = 3;

const describeCities = (cityNames: string[]): string => {
  if (cityNames.length === 0) return 'Sameway doesn’t pick up here yet.';
  const remainder = cityNames.length > MAX_NAMED_CITY_COUNT ? ' and more' : '';
  const cityList = cityNames.slice(0, MAX_NAMED_CITY_COUNT).join(', ');
  return `Sameway picks up in ${cityList}${remainder}. Choose a pickup there to get a ride.`;
};

export const UnservedNotice = ({ onChangePickup }: { onChangePickup: () => void }): ReactElement => {
  const { data: cities = [] } = useCities();
  return (
    <PanelNotice
      icon={MapPinOff}
      title="Service not available in this area"
      message={describeCities(cities.map(({ name }) => name))}
    >
      <Button label={REFUSAL_ACTION_LABELS.changePickup} onPress={onChangePickup} />
    </PanelNotice>
  );
};
