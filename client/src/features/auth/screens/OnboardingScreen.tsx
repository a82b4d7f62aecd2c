import { zodResolver } from '@hookform/resolvers/zod';
import { profileInputSchema } from '@sameway/contracts';
import { useRouter } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { FailureBanner } from '../../../components/FailureBanner';
import { FormTextField } from '../../../components/FormTextField';
import { Icon } from '../../../components/Icon';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Logo } from '../../../components/Logo';
import { Screen } from '../../../components/Screen';
import { formatPhone } from '../../../format/phone';
import { useIsOffline } from '../../connectivity/connectivityHooks';
import { useCurrentUser, useSession } from '../../session/sessionHooks';
import { useCompleteOnboarding } from '../api/authMutations';
import { RolePicker } from '../components/RolePicker';
import { StepHeading } from '../components/StepHeading';

export const OnboardingScreen = (): ReactElement => {
  const router = useRouter();
  const session = useSession();
  const user = useCurrentUser();
  const isOffline = useIsOffline();
  const onboarding = useCompleteOnboarding();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(profileInputSchema),
    defaultValues: { displayName: user.displayName ?? '', role: user.role ?? 'rider' },
  });
  const submitProfile = (): void =>
    void handleSubmit((profile) => {
      onboarding.mutate(profile);
    })();

  return (
    <Screen
      header="none"
      contentClassName="gap-5"
      footer={
        <>
          {onboarding.error && <FailureBanner error={onboarding.error} onRetry={submitProfile} />}
          <Button
            label="Continue"
            isLoading={onboarding.isPending}
            isDisabled={isOffline}
            onPress={submitProfile}
          />
        </>
      }
    >
      <View className="flex-row items-center justify-between">
        <Logo />
        <Button
          label="Sign out"
          variant="text"
          size="compact"
          onPress={() => void session.signOut()}
          className="-mr-4"
        />
      </View>
      <StepHeading title="How will you use Sameway?">You can switch later in Settings.</StepHeading>
      <Controller
        control={control}
        name="role"
        render={({ field }) => <RolePicker value={field.value} onChange={field.onChange} />}
      />
      <FormTextField
        control={control}
        name="displayName"
        label="Your name"
        hint="Others see only your first name, unless you change that in Settings."
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="done"
      />
      <ListGroup>
        <ListRow
          title={formatPhone(user.phone)}
          subtitle="Verified number"
          leading={<Icon icon={BadgeCheck} size={22} color="accent" />}
          trailing={
            <Button
              label="Change"
              variant="text"
              size="compact"
              onPress={() => {
                router.navigate('/settings/phone');
              }}
              className="-ml-4 -mr-3"
            />
          }
        />
      </ListGroup>
    </Screen>
  );
};
