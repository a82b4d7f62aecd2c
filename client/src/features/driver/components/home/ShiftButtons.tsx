import Power from 'lucide-react-native/icons/power';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../../components/Button';
import type { DriverStatus } from '../../core/driverStatus';
import type { Shift } from '../../hooks/useShift';
import { useStatusAction } from '../../hooks/useStatusAction';

/** The Online/Offline toggle. While something is missing, the action that supplies it comes first. */
export const ShiftButtons = ({ status, shift }: { status: DriverStatus; shift: Shift }): ReactElement => {
  const action = useStatusAction(status);

  return (
    <View className="gap-2">
      {action && <Button {...action} size="large" />}
      {shift.isOnline && status !== 'onRide' && (
        <Button
          label="Go offline"
          icon={Power}
          variant="secondary"
          size={action ? 'compact' : 'large'}
          isLoading={shift.isSwitching}
          onPress={shift.goOffline}
        />
      )}
      {!shift.isOnline && !action && (
        <Button
          label="Go online"
          icon={Power}
          size="large"
          isLoading={shift.isSwitching}
          isDisabled={status !== 'offline'}
          onPress={shift.goOnline}
        />
      )}
    </View>
  );
};
