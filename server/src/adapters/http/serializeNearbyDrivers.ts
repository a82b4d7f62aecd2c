import type { NearbyDriver, RouteResponse } from '@sameway/contracts';
import { memoizeByObject } from '../../core/dispatch/memoizeByObject';

const serializeDriver = memoizeByObject((driver: NearbyDriver) => JSON.stringify(driver));

/** Equals `JSON.stringify`. A driver appears in many polls between two positions, and is serialised once. */
export const serializeNearbyDrivers = ({ city, drivers }: RouteResponse<'listNearbyDrivers'>): string =>
  `{"city":${JSON.stringify(city)},"drivers":[${drivers.map(serializeDriver).join()}]}`;
