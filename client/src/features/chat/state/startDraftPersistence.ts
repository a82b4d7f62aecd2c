import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../../../ports/Storage';
import { readJson, writeJson } from '../../../storage/jsonStorage';

const draftSchema = z.object({ assignmentId: z.string(), text: z.string() });

/** The composer's text. A user can write in one conversation at a time, so there is at most one. */
export type Draft = z.infer<typeof draftSchema>;

type Dependencies = { draft: StoreApi<Draft | null>; storage: KeyValueStorage; storageKey: string };

/** Restores one user's draft and persists its changes. Returns the stop function. */
export const startDraftPersistence = ({ draft, storage, storageKey }: Dependencies): (() => void) => {
  let isStopped = false;
  const unsubscribe = draft.subscribe((value) => writeJson(storage, storageKey, value?.text ? value : null));

  void readJson(storage, storageKey, draftSchema).then((storedDraft) => {
    if (!isStopped && draft.getState() === null) draft.setState(storedDraft);
  });

  return () => {
    isStopped = true;
    unsubscribe();
  };
};
