import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '../../../../components/Banner';
import { ListGroup } from '../../../../components/ListGroup';
import { SectionHeader } from '../../../../components/SectionHeader';
import { useServices } from '../../../../runtime/runtimeContext';
import { usePushPermission } from '../../../notifications/hooks/usePushPermission';
import { PreferenceRow } from './PreferenceRow';

const PermissionHint = (): ReactElement | null => {
  const { device } = useServices();
  const { permission, requestPermission } = usePushPermission();
  if (permission === null || permission === 'granted') return null;

  const action =
    permission === 'denied'
      ? { label: 'Turn on', onPress: () => void device.openSystemSettings() }
      : { label: 'Allow', onPress: () => void requestPermission() };
  return (
    <Banner
      tone="warning"
      icon={BellOff}
      title="Notifications are off"
      message="You’ll see updates only while Sameway is open."
      action={action}
      className="mb-2"
    />
  );
};

export const NotificationSection = ({ isDriver }: { isDriver: boolean }): ReactElement => (
  <View>
    <SectionHeader title="Notifications" />
    <PermissionHint />
    <ListGroup footnote={isDriver ? 'These switches never silence ride requests.' : undefined}>
      <PreferenceRow
        name="pushRideUpdates"
        icon={Bell}
        title="Ride updates"
        subtitle={isDriver ? 'When a ride is cancelled or ends' : 'Driver found, arrived and more'}
      />
      <PreferenceRow
        name="pushChat"
        icon={MessageCircle}
        title="Chat messages"
        subtitle={isDriver ? 'When your rider writes' : 'When your driver writes'}
      />
    </ListGroup>
  </View>
);
