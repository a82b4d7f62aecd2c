import { Redirect, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { showToast } from '../../../components/toastStore';
import { goBack } from '../../navigation/navigationActions';
import { useChangePhone } from '../api/authMutations';
import { CodeStep } from '../components/CodeStep';
import { usePhoneParameter } from '../hooks/usePhoneParameter';

// The phone screen and this one.
const FLOW_SCREEN_COUNT = 2;

export const ChangePhoneCodeScreen = (): ReactElement => {
  const router = useRouter();
  const phone = usePhoneParameter();
  const phoneChange = useChangePhone();

  const finishFlow = (): void => {
    showToast('Your number has been changed', { tone: 'success' });
    if (router.canDismiss()) router.dismiss(FLOW_SCREEN_COUNT);
    else goBack();
  };

  if (phone === null) return <Redirect href="/settings/phone" />;
  return <CodeStep phone={phone} verification={phoneChange} onVerified={finishFlow} />;
};
