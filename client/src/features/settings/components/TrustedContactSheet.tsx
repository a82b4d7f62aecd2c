import { zodResolver } from '@hookform/resolvers/zod';
import { trustedContactInputSchema, type TrustedContact } from '@sameway/contracts';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/FormTextField';
import { PhoneField } from '../../../components/PhoneField';
import { Sheet } from '../../../components/Sheet';
import { useServices } from '../../../runtime/runtimeContext';
import { getErrorMessage } from '../../connectivity/errorMessages';
import { useSaveTrustedContact } from '../api/trustedContactQueries';

type TrustedContactSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  /** The contact to edit. It is read on mount only, so another contact needs another `key`. */
  contact?: TrustedContact;
};

export const TrustedContactSheet = ({ isOpen, onClose, contact }: TrustedContactSheetProps): ReactElement => {
  const { device } = useServices();
  const saving = useSaveTrustedContact();
  const { control, handleSubmit, reset, setFocus, formState } = useForm({
    resolver: zodResolver(trustedContactInputSchema),
    defaultValues: { name: contact?.name ?? '', phone: contact?.phone ?? '' },
  });

  const closeSheet = (): void => {
    reset();
    saving.reset();
    onClose();
  };
  const submitContact = (): void =>
    void handleSubmit((input) => {
      saving.mutate({ ...input, id: contact?.id }, { onSuccess: closeSheet });
    })();

  return (
    <Sheet
      title={contact ? 'Edit contact' : 'Add a trusted contact'}
      isOpen={isOpen}
      onClose={closeSheet}
      hasUnsavedText={formState.isDirty}
      footer={
        <>
          {saving.error && <Banner tone="danger" message={getErrorMessage(saving.error)} />}
          <Button label="Save contact" isLoading={saving.isPending} onPress={submitContact} />
        </>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoFocus={!contact}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('phone')}
      />
      <PhoneField
        control={control}
        name="phone"
        label="Phone number"
        hint="They hear from you only when you share a trip."
        regionCode={device.regionCode}
        onSubmitEditing={submitContact}
      />
    </Sheet>
  );
};
