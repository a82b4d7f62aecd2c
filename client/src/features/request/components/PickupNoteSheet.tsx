import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_PICKUP_NOTE_LENGTH, rideRequestSchema } from '@sameway/contracts';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/FormTextField';
import { Sheet } from '../../../components/Sheet';
import { updateDraft, useRideDraft } from '../state/rideDraft';

const noteSchema = rideRequestSchema.pick({ pickupNote: true });

export const PickupNoteSheet = ({
  isOpen,
  onClose,
}: {
  isOpen: boolean;
  onClose: () => void;
}): ReactElement => {
  const savedNote = useRideDraft((draft) => draft.pickupNote);
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(noteSchema),
    mode: 'onChange',
    values: { pickupNote: savedNote },
  });

  const closeWith = (pickupNote: string): void => {
    updateDraft({ pickupNote });
    reset({ pickupNote });
    onClose();
  };
  const submitForm = handleSubmit(({ pickupNote = '' }) => closeWith(pickupNote));

  return (
    <Sheet
      title="Note for driver"
      isOpen={isOpen}
      onClose={() => closeWith(savedNote)}
      hasUnsavedText={formState.isDirty}
      footer={<Button label="Save note" onPress={() => void submitForm()} />}
    >
      <FormTextField
        control={control}
        name="pickupNote"
        label="Help your driver find you"
        placeholder="I’m by the blue door, next to the bakery"
        hint="Only the driver who accepts your ride sees this."
        characterLimit={MAX_PICKUP_NOTE_LENGTH}
        multiline
        autoFocus
      />
    </Sheet>
  );
};
