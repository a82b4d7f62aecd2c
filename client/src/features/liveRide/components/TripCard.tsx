import type { Ride } from '@sameway/contracts';
import type { ReactElement, ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { StopList } from '../../../components/StopList';

/** The ride's stops, above `children`, which are TripFact rows. */
export const TripCard = ({ ride, children }: { ride: Ride; children: ReactNode }): ReactElement => (
  <Card className="gap-3">
    <StopList pickup={{ label: ride.pickup.label }} dropoff={{ label: ride.dropoff.label }} isBold />
    <Divider />
    {children}
  </Card>
);
