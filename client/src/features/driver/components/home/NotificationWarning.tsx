import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { Banner } from '../../../../components/Banner';
import { useServices } from '../../../../runtime/runtimeContext';
import { usePushPermission } from '../../../notifications/hooks/usePushPermission';

/** Renders nothing while notifications are allowed. */
export const NotificationWarning = (): ReactElement | null => {
  const { device } = useServices();
  const { permission, requestPermission } = usePushPermission();
  if (permission === null || permission === 'granted') return null;

  return (
    <Banner
      tone="warning"
      icon={BellOff}
      title="Notifications are off"
      message="You’ll miss requests while you’re in another app."
      action={
        permission === 'denied'
          ? { label: 'Settings', onPress: () => void device.openSystemSettings() }
          : { label: 'Allow', onPress: () => void requestPermission() }
      }
    />
  );
};
