import { zodResolver } from '@hookform/resolvers/zod';
import { profileInputSchema } from '@sameway/contracts';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { FailureBanner } from '../../../components/FailureBanner';
import { FormTextField } from '../../../components/FormTextField';
import { Screen } from '../../../components/Screen';
import { showToast } from '../../../components/toastStore';
import { useDiscardGuard } from '../../../components/useDiscardGuard';
import { goBack } from '../../navigation/navigationActions';
import { useCurrentUser } from '../../session/sessionHooks';
import { useSaveDisplayName } from '../api/profileQueries';
import { ProfileFacts } from '../components/profile/ProfileFacts';
import { ProfilePhotoEditor } from '../components/profile/ProfilePhotoEditor';
import { useVisibleNameHint } from '../hooks/useVisibleNameHint';

const nameInputSchema = profileInputSchema.pick({ displayName: true });

export const ProfileScreen = (): ReactElement => {
  const user = useCurrentUser();
  const saving = useSaveDisplayName();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(nameInputSchema),
    defaultValues: { displayName: user.displayName ?? '' },
  });
  const visibleNameHint = useVisibleNameHint(useWatch({ control, name: 'displayName' }));
  const disableGuard = useDiscardGuard(formState.isDirty);

  const closeForm = (): void => {
    showToast('Name saved', { tone: 'success' });
    disableGuard();
    goBack();
  };
  const submitName = (): void =>
    void handleSubmit(({ displayName }) => saving.mutate(displayName, { onSuccess: closeForm }))();

  return (
    <Screen
      title="Profile"
      footer={
        formState.isDirty && (
          <>
            {saving.error && <FailureBanner error={saving.error} onRetry={submitName} />}
            <Button label="Save name" isLoading={saving.isPending} onPress={submitName} />
          </>
        )
      }
    >
      <ProfilePhotoEditor user={user} />
      <FormTextField
        control={control}
        name="displayName"
        label="Your name"
        hint={visibleNameHint}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={formState.isDirty ? submitName : undefined}
        className="mt-5"
      />
      <ProfileFacts user={user} />
    </Screen>
  );
};
