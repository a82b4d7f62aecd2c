import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconCircle } from '../../../../components/IconCircle';
import { Skeleton } from '../../../../components/Skeleton';
import { Text } from '../../../../components/Text';
import { useAnnouncement } from '../../../../components/useAnnouncement';
import { VehicleArtwork } from '../../../../components/VehicleArtwork';
import { useLayout } from '../../../../theme/useLayout';
import { useCurrentUser } from '../../../session/sessionHooks';
import type { DriverStatus } from '../../core/driverStatus';
import { STATUS_TEXTS } from '../statusTexts';
import { ListeningBar } from './ListeningBar';

export const StatusHeader = ({ status }: { status: DriverStatus }): ReactElement => {
  const { vehicle } = useCurrentUser();
  const { title, message, icon } = STATUS_TEXTS[status];
  const { isStacked } = useLayout();
  useAnnouncement(title);
  const artwork = icon ? (
    <IconCircle icon={icon} size="medium" tone={status === 'suspended' ? 'danger' : 'warning'} />
  ) : (
    <VehicleArtwork
      vehicleClass={vehicle?.class ?? 'economy'}
      colour={vehicle?.colour}
      isGreyed={vehicle === null}
      width={88}
    />
  );

  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        {status === 'loading' ? (
          <View accessible aria-label={message} className="flex-1 gap-2 py-1">
            <Skeleton width={160} height={24} />
            <Skeleton width={190} />
          </View>
        ) : (
          <View className="flex-1 gap-0.5">
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Text tone="muted">{message}</Text>
          </View>
        )}
        {!isStacked && artwork}
      </View>
      {status === 'online' && <ListeningBar />}
    </View>
  );
};
