import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Banner } from '../../../components/Banner';
import { useRuntime } from '../../../runtime/runtimeContext';
import { listSendableTransitions } from '../core/transitions';

const MESSAGES = {
  arrived: 'Your arrival is saved and will be sent automatically.',
  in_progress: 'The ride’s start is saved and will be sent automatically.',
  completed: 'The ride’s end is saved. The delay won’t change the fare.',
};
const PIN_MESSAGE = 'The ride’s start is saved. We’ll check the PIN once you’re connected.';

/** Renders nothing unless a tap is waiting for a connection. */
export const DelayedTransitionsBanner = (): ReactElement | null => {
  const transitions = useStore(useRuntime().transitionQueue.store, (state) => state.transitions);
  const latestTransition = listSendableTransitions(transitions).at(-1);
  if (!latestTransition?.isDelayed) return null;
  const message = latestTransition.pin === undefined ? MESSAGES[latestTransition.status] : PIN_MESSAGE;
  return <Banner icon={CloudUpload} title="Waiting for signal" message={message} />;
};
