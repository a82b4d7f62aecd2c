import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useSignIn } from '../api/authMutations';
import { CodeStep } from '../components/CodeStep';
import { usePhoneParameter } from '../hooks/usePhoneParameter';

export const CodeScreen = (): ReactElement => {
  const phone = usePhoneParameter();
  const signIn = useSignIn();
  return phone === null ? <Redirect href="/phone" /> : <CodeStep phone={phone} verification={signIn} />;
};
