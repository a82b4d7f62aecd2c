import type { PushService } from '@sameway/client/src/ports/PushService';
import type { RealtimeClient } from '@sameway/client/src/ports/RealtimeClient';
import { AppState } from 'react-native';
import type { SimulatedDevice } from './simulatedDevice';

export const createFakePushService = (
  { store, outputs, pushOpenListeners }: SimulatedDevice,
  realtime: RealtimeClient,
): PushService => {
  realtime.on('push:message', (payload) => {
    console.info(`Push (${payload.kind}): ${payload.title}: ${payload.body}`);
    outputs.pushes.push(payload);
    const isNotificationRaised =
      AppState.currentState !== 'active' && store.getState().pushPermission === 'granted';
    if (isNotificationRaised) outputs.notifications.push(payload);
  });

  return {
    getPermission: async () => store.getState().pushPermission,
    register: async () => {
      const { pushPermission, pushPromptAnswer } = store.getState();
      if (pushPermission === 'undetermined') store.setState({ pushPermission: pushPromptAnswer });
      return store.getState().pushPermission;
    },
    onMessage: (listener) => realtime.on('push:message', listener),
    onOpen: (listener) => {
      pushOpenListeners.add(listener);
      return () => pushOpenListeners.delete(listener);
    },
    dismiss: (isMatch) => {
      outputs.notifications = outputs.notifications.filter((payload) => !isMatch(payload));
    },
  };
};
