import type { Address } from '@sameway/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { StopMarker, type StopKind } from '../../../components/StopMarker';
import { Text } from '../../../components/Text';

type AddressSummaryProps = {
  kind: StopKind;
  /** Null while it is being looked up. */
  address: Address | null;
};

/** Always two lines high: a sheet that changed height would move the map under its pin. */
export const AddressSummary = ({ kind, address }: AddressSummaryProps): ReactElement => (
  <Card className="flex-row items-center gap-3.5">
    <StopMarker kind={kind} />
    <View accessible aria-live="polite" className="flex-1">
      <Text variant="subheading" tone={address ? 'foreground' : 'muted'} numberOfLines={1}>
        {address?.label ?? 'Finding the address…'}
      </Text>
      <Text variant="caption" tone="muted" numberOfLines={1}>
        {address?.secondaryLabel ?? 'Point on the map'}
      </Text>
    </View>
  </Card>
);
