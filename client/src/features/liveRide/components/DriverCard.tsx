import type { Ride } from '@sameway/contracts';
import type { ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { PersonRow } from '../../../components/PersonRow';
import { VehiclePicture } from '../../../components/VehiclePicture';
import { useLayout } from '../../../theme/useLayout';
import { VehicleIdentity } from './VehicleIdentity';

/** Renders nothing while the ride has no driver. */
export const DriverCard = ({ ride: { driver, vehicle } }: { ride: Ride }): ReactElement | null => {
  const { isCompact } = useLayout();
  return (
    driver && (
      <Card variant={isCompact ? 'dense' : 'regular'} className={isCompact ? 'gap-2' : 'gap-3'}>
        <PersonRow person={driver} trailing={vehicle && <VehiclePicture vehicle={vehicle} />} />
        {vehicle && !isCompact && <Divider />}
        {vehicle && <VehicleIdentity vehicle={vehicle} />}
      </Card>
    )
  );
};
