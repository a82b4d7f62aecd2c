import { useStore } from 'zustand';
import { useRuntime } from '../../runtime/runtimeContext';

/** Whether to explain the location permission before showing Home. Null until known. */
export const useIsLocationPromptDue = (): boolean | null =>
  useStore(useRuntime().locationPrompt.store, (state) => state.isDue);

/** Call the result after the system prompt has been answered, or when the user declines to see it. */
export const useFinishLocationPrompt = (): (() => Promise<void>) => useRuntime().locationPrompt.finish;
