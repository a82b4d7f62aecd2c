import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { LegalLinks } from '../components/LegalLinks';
import { PhoneStep } from '../components/PhoneStep';

export const PhoneScreen = (): ReactElement => {
  const router = useRouter();
  return (
    <PhoneStep
      title="What’s your number?"
      message="We’ll text you a code to sign in or create your account."
      onCodeSent={(phone) => {
        router.navigate({ pathname: '/code', params: { phone } });
      }}
    >
      <LegalLinks />
    </PhoneStep>
  );
};
