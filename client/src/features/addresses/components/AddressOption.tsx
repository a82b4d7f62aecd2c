import { measureDistanceKm, type Address, type Coordinates } from '@sameway/contracts';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { AddressRow } from '../../../components/AddressRow';
import { formatDistance } from '../../../format/distance';
import { toAddress } from '../core/addresses';

export type AddressChoiceProps = {
  /** Distances are measured from here, and nearer search results rank higher. */
  origin: Coordinates | null;
  onSelect: (address: Address) => void;
};

type AddressOptionProps = AddressChoiceProps & {
  address: Address;
  icon: LucideIcon;
  /** A saved address's private name. It is shown here only, and never passed to `onSelect`. */
  name?: string;
};

export const AddressOption = ({
  address,
  icon,
  name,
  origin,
  onSelect,
}: AddressOptionProps): ReactElement => (
  <AddressRow
    icon={icon}
    title={name ?? address.label}
    subtitle={name === undefined || name === address.label ? address.secondaryLabel : address.label}
    detail={origin ? formatDistance(measureDistanceKm(origin, address)) : undefined}
    onPress={() => onSelect(toAddress(address))}
  />
);
