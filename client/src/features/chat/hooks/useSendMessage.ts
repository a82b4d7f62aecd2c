import { useRuntime } from '../../../runtime/runtimeContext';
import type { ChatRide } from '../core/chatRide';

export const useSendMessage = ({ id, assignmentId }: ChatRide): ((text: string) => void) => {
  const { chat, services } = useRuntime();
  return (text) => {
    chat.enqueueMessage({ rideId: id, assignmentId, clientId: services.device.createUuid(), text });
    services.device.playHaptic('selection');
  };
};
