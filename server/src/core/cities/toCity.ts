import type { City } from '@sameway/contracts';
import type { CityRecord } from '../../ports/CityRepository';

export const toCity = ({ id, name, currency, timeZone, emergencyNumber, center }: CityRecord): City => ({
  id,
  name,
  currency,
  timeZone,
  emergencyNumber,
  center,
});
