import { activateTouchGuard } from '../../../components/touchGuardStore';
import { useRuntime } from '../../../runtime/runtimeContext';
import type { ChatRide } from '../core/chatRide';

export const useSendMessage = ({ id, assignmentId }: ChatRide): ((text: string) => void) => {
  const { chat, services } = useRuntime();
  return (text) => {
    // A double tap on a quick reply would send it twice.
    activateTouchGuard();
    chat.enqueueMessage({ rideId: id, assignmentId, clientId: services.device.createUuid(), text });
    services.device.playHaptic('selection');
  };
};
