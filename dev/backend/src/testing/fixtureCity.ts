import type { Coordinates } from '@sameway/contracts';
import type { SqlClient } from '@sameway/server/adapters/postgres/sqlClient';
import type { CityRecord } from '@sameway/server/ports/CityRepository';
import { movePoint } from '../simulation/routeMotion';

/** A service area of about 40 by 40 km, without road or address data. */
export const FIXTURE_CITY = {
  id: '5f0c8a52-6f0e-4c53-9d0b-2d1d1c7a0001',
  name: 'Fixture City',
  currency: 'EUR',
  timeZone: 'Europe/Berlin',
  emergencyNumber: '112',
  center: { lat: 51.34, lng: 12.37 },
  polygon: {
    type: 'Polygon',
    coordinates: [
      [
        [12.08, 51.16],
        [12.66, 51.16],
        [12.66, 51.52],
        [12.08, 51.52],
        [12.08, 51.16],
      ],
    ],
  },
  active: true,
  durationFactor: 1,
  dataVersion: '5f0c8a52-6f0e-4c53-9d0b-2d1d1c7a0002',
  fareRates: {
    economy: { base: 2, perKm: 1, perMin: 0.25, minimum: 5 },
    comfort: { base: 3, perKm: 1.5, perMin: 0.3, minimum: 8 },
    xl: { base: 4, perKm: 2, perMin: 0.4, minimum: 10 },
  },
} satisfies CityRecord;

export const offsetFromCenter = ({
  eastKm = 0,
  northKm = 0,
}: {
  eastKm?: number;
  northKm?: number;
}): Coordinates => {
  const heading = (Math.atan2(eastKm, northKm) * 180) / Math.PI;
  return movePoint(FIXTURE_CITY.center, Math.hypot(eastKm, northKm), heading);
};

export const insertFixtureCity = async (sql: SqlClient): Promise<void> => {
  const { center, fareRates, ...columns } = FIXTURE_CITY;
  await sql.insertRow('cities', { ...columns, roadCenter: `SRID=4326;POINT(${center.lng} ${center.lat})` });
  for (const [vehicleClass, rates] of Object.entries(fareRates)) {
    await sql.insertRow('fare_tables', { cityId: FIXTURE_CITY.id, class: vehicleClass, ...rates });
  }
};
