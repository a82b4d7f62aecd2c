import { decodePolyline, measureDistanceKm, type Coordinates } from '@sameway/contracts';
import seedrandom from 'seedrandom';
import type { Car } from './car';
import { getDemoSpeedKmPerSecond, movePoint } from './routeMotion';
import type { Session } from './session';
import type { CruisingArea } from './simulatedAccounts';
import { findQuote } from './trips';

const CRUISING_ROUTE_ID = 'cruising';
const CRUISING_SPEED_KM_PER_SECOND = 0.008;
const AREA_DISTANCE_DECAY = 0.8;
const MAX_ROUTE_FAILURE_COUNT = 5;

type CruisingOptions = { session: Session; car: Car; center: Coordinates; area: CruisingArea };

/** Returns the step function of a car that drives between random points of `area`. */
export const createCruising = ({ session, car, center, area }: CruisingOptions): (() => Promise<void>) => {
  const random = seedrandom(session.user.phone);
  let failureCount = 0;

  const startRoute = async (): Promise<void> => {
    // On a real extract the area may lie in water, so it nears the centre with each failure.
    const areaCenter = movePoint(center, area.distanceKm * AREA_DISTANCE_DECAY ** failureCount, area.heading);
    const pickPoint = (): Coordinates =>
      movePoint(areaCenter, area.radiusKm * Math.sqrt(random()), 360 * random());
    // A ride may end outside the service area, where no quote starts. The car then reappears in its area.
    const origin = (failureCount < MAX_ROUTE_FAILURE_COUNT ? car.getLocation() : null) ?? pickPoint();
    const quote = await findQuote(session, origin, pickPoint());
    failureCount = quote ? 0 : failureCount + 1;
    if (!quote) return;

    const isReturning = measureDistanceKm(origin, areaCenter) > 3 * area.radiusKm;
    car.setRoute({
      id: CRUISING_ROUTE_ID,
      points: decodePolyline(quote.route),
      speedKmPerSecond: isReturning
        ? getDemoSpeedKmPerSecond('trip', quote.distanceKm)
        : CRUISING_SPEED_KM_PER_SECOND,
    });
  };

  return async () => {
    if (car.getRouteId() === CRUISING_ROUTE_ID && !car.getLocation()?.isAtEnd) car.advance();
    else await startRoute();
  };
};
