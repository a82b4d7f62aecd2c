import type { Coordinates, NearbyDriver } from '@sameway/contracts';
import type { ReactElement } from 'react';
import { selectSpacedPoints } from '../core/spacing';
import { useMapScale } from '../hooks/useMapScale';
import { NearbyCars } from './NearbyCars';

const MIN_SPACING_POINTS = 24;

type OverviewCarsProps = { drivers: readonly NearbyDriver[]; stops: readonly Coordinates[] };

/** Small cars for a zoomed-out map, without those that would overlap one of `stops` or a nearer car. */
export const OverviewCars = ({ drivers, stops }: OverviewCarsProps): ReactElement => {
  const minDistanceKm = MIN_SPACING_POINTS * (useMapScale() ?? 0);
  return <NearbyCars drivers={selectSpacedPoints(drivers, stops, minDistanceKm)} appearance="small" />;
};
