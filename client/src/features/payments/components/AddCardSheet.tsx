import { zodResolver } from '@hookform/resolvers/zod';
import { cardLabelInputSchema, type PaymentMethod } from '@sameway/contracts';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/FormTextField';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { getErrorMessage } from '../../connectivity/errorMessages';
import { useAddCardLabel } from '../api/paymentMethodQueries';

type AddCardSheetProps = { isOpen: boolean; onClose: () => void; onAdd: (card: PaymentMethod) => void };

export const AddCardSheet = ({ isOpen, onClose, onAdd }: AddCardSheetProps): ReactElement => {
  const addition = useAddCardLabel();
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(cardLabelInputSchema),
    defaultValues: { label: '' },
  });

  const closeSheet = (): void => {
    reset();
    addition.reset();
    onClose();
  };
  const submitLabel = (): void =>
    void handleSubmit((input) => {
      addition.mutate(input, {
        onSuccess: (card) => {
          closeSheet();
          onAdd(card);
        },
      });
    })();

  return (
    <Sheet
      title="Add a card"
      isOpen={isOpen}
      onClose={closeSheet}
      hasUnsavedText={formState.isDirty}
      footer={
        <>
          {addition.error && <Banner tone="danger" message={getErrorMessage(addition.error)} />}
          <Button label="Save card" isLoading={addition.isPending} onPress={submitLabel} />
        </>
      }
    >
      <Text tone="muted">You pay your driver in the car. Sameway keeps only a name for the card.</Text>
      <FormTextField
        control={control}
        name="label"
        label="Card label"
        placeholder="Visa 4242"
        hint="A name you’ll recognise, never the full card number."
        autoFocus
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submitLabel}
      />
    </Sheet>
  );
};
