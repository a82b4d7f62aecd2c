import type { NearbyDriver } from '@sameway/contracts';
import type { ReactElement } from 'react';
import { CarMarker } from './CarMarker';

type NearbyCarsProps = {
  drivers: readonly NearbyDriver[];
  appearance?: 'default' | 'small';
  selectedId?: string | null;
  onSelect?: (driver: NearbyDriver) => void;
};

export const NearbyCars = ({
  drivers,
  appearance = 'default',
  selectedId,
  onSelect,
}: NearbyCarsProps): ReactElement => (
  <>
    {drivers.map((driver) => (
      <CarMarker
        key={driver.id}
        position={driver}
        accessibilityLabel={`Nearby car: ${driver.firstName}, ${driver.colour} ${driver.make} ${driver.model}`}
        appearance={driver.id === selectedId ? 'selected' : appearance}
        onPress={
          onSelect &&
          (() => {
            onSelect(driver);
          })
        }
      />
    ))}
  </>
);
