import { zodResolver } from '@hookform/resolvers/zod';
import { savedAddressInputSchema } from '@sameway/contracts';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { showDialog } from '../../../components/dialogStore';
import { FormTextField } from '../../../components/FormTextField';
import { IconCircle } from '../../../components/IconCircle';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { getErrorMessage } from '../../connectivity/errorMessages';
import { useRemoveSavedAddress, useSaveAddress, type SavedAddressDraft } from '../api/savedAddressQueries';
import { pickAddress } from '../state/addressPickers';
import { SAVED_ADDRESS_ICONS } from './addressIcons';

/** Opens on mount. The caller changes its `key` to open it again. */
export const SavedAddressSheet = ({ draft }: { draft: SavedAddressDraft }): ReactElement => {
  const { id, ...defaultValues } = draft;
  const [isOpen, setIsOpen] = useState(true);
  const saving = useSaveAddress();
  const removal = useRemoveSavedAddress();
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(savedAddressInputSchema),
    defaultValues,
  });
  const address = useWatch({ control, name: 'address' });
  const error = saving.error ?? removal.error;

  const closeSheet = (): void => setIsOpen(false);
  const submitForm = handleSubmit((values) => {
    removal.reset();
    saving.mutate({ id, ...values }, { onSuccess: closeSheet });
  });

  const changeAddress = async (): Promise<void> => {
    const newAddress = await pickAddress({ title: 'Change address' });
    if (newAddress) setValue('address', newAddress, { shouldDirty: true });
  };

  const removeAddress = async (savedId: string): Promise<void> => {
    const isConfirmed = await showDialog({
      title: `Remove ${draft.name}?`,
      message: 'It will no longer appear in your shortcuts. Past rides aren’t affected.',
      confirmLabel: 'Remove',
      isDestructive: true,
      icon: Trash2,
    });
    if (!isConfirmed) return;
    saving.reset();
    removal.mutate(savedId, { onSuccess: closeSheet });
  };

  return (
    <Sheet
      title={
        id === undefined ? 'Name this address' : `Edit ${draft.kind === 'other' ? 'address' : draft.name}`
      }
      isOpen={isOpen}
      onClose={closeSheet}
      hasUnsavedText={formState.isDirty}
      footer={<Button label="Save" isLoading={saving.isPending} onPress={() => void submitForm()} />}
    >
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      {draft.kind === 'other' && (
        <FormTextField
          control={control}
          name="name"
          label="Name"
          placeholder="Gym, Mum’s, Studio"
          hint="Only you see this name. Drivers see the address."
          enterKeyHint="done"
          onSubmitEditing={() => void submitForm()}
        />
      )}
      <ListGroup>
        <ListRow
          leading={<IconCircle icon={SAVED_ADDRESS_ICONS[draft.kind]} tone="accent" />}
          title={address.label}
          subtitle={address.secondaryLabel ?? undefined}
          value="Change"
          onPress={() => void changeAddress()}
        />
        {id !== undefined && (
          <ListRow
            icon={Trash2}
            title="Remove address"
            isDestructive
            isLoading={removal.isPending}
            onPress={() => void removeAddress(id)}
          />
        )}
      </ListGroup>
    </Sheet>
  );
};
