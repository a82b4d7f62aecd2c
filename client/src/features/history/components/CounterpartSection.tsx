import type { Ride } from '@sameway/contracts';
import type { ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { PersonRow } from '../../../components/PersonRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { DriverCard } from '../../liveRide/components/DriverCard';

export const CounterpartSection = ({ ride }: { ride: Ride }): ReactElement | null => {
  if (ride.viewerRole === 'rider') {
    return (
      ride.driver && (
        <>
          <SectionHeader title="Your driver" />
          <DriverCard ride={ride} />
        </>
      )
    );
  }
  return (
    <>
      <SectionHeader title="Your rider" />
      <Card>
        <PersonRow person={ride.rider} />
      </Card>
    </>
  );
};
