import { getFirstName, type Ride } from '@sameway/contracts';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../../../components/Card';
import { IconCircle } from '../../../../components/IconCircle';
import { Text } from '../../../../components/Text';
import { formatFareRange } from '../../../../format/money';

/** Stands between the tap on Complete and the server's answer with the final fare. */
export const CompletionPanel = ({ ride }: { ride: Ride }): ReactElement => (
  <>
    <View className="flex-row items-center gap-3">
      <View className="flex-1 gap-0.5">
        <Text role="heading" variant="heading">
          Ride ended
        </Text>
        <Text tone="muted">{`The final fare for ${getFirstName(ride.rider.displayName)} is on its way`}</Text>
      </View>
      <IconCircle icon={Check} tone="accent" size="medium" />
    </View>
    <Card className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text tone="muted">Estimated fare</Text>
      <Text variant="heading">{formatFareRange(ride.fareLow, ride.fareHigh, ride.currency)}</Text>
    </Card>
  </>
);
