import { showToast } from '../../../components/toastStore';
import { getErrorMessage } from '../../connectivity/errorMessages';
import { useSaveAddress, type SavedAddressDraft } from '../api/savedAddressQueries';
import { SHORTCUT_NAMES, type ShortcutKind } from '../core/addresses';
import { pickAddress } from '../state/addressPickers';

/** Returns a function that asks for the Home or Work address and saves it. */
export const useSetShortcut = (): ((kind: ShortcutKind) => Promise<void>) => {
  const { mutate } = useSaveAddress();

  const saveShortcut = (draft: SavedAddressDraft): void =>
    mutate(draft, {
      onSuccess: () => showToast(`${draft.name} saved`, { tone: 'success' }),
      onError: (error) =>
        showToast(getErrorMessage(error), {
          tone: 'danger',
          title: `${draft.name} wasn’t saved`,
          action: { label: 'Retry', onPress: () => saveShortcut(draft) },
        }),
    });

  return async (kind) => {
    const name = SHORTCUT_NAMES[kind];
    const address = await pickAddress({ title: `Set ${name}`, placeholder: `Your ${kind} address` });
    if (address) saveShortcut({ kind, name, address });
  };
};
