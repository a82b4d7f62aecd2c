import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { formatPhone } from '../../../format/phone';
import { useCurrentUser } from '../../session/sessionHooks';
import { PhoneStep } from '../components/PhoneStep';

export const ChangePhoneScreen = (): ReactElement => {
  const router = useRouter();
  const user = useCurrentUser();
  return (
    <PhoneStep
      title="Change your number"
      message={`You sign in with ${formatPhone(user.phone)}. We’ll text a code to the new number to confirm it.`}
      currentPhone={user.phone}
      onCodeSent={(phone) => {
        router.navigate({ pathname: '/settings/phone-code', params: { phone } });
      }}
    />
  );
};
