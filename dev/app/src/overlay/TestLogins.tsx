import { getErrorMessage } from '@sameway/client/src/features/connectivity/errorMessages';
import type { AppRuntime } from '@sameway/client/src/runtime/AppRuntime';
import { useRuntime } from '@sameway/client/src/runtime/runtimeContext';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { createDevApi } from '@sameway/dev-backend/devServer/devApi';
import { TEST_ACCOUNTS } from '@sameway/dev-backend/testAccounts/testAccounts';
import { dismissNotice, showNotice } from './noticeStore';
import { OverlayButton } from './OverlayButton';
import { overlayStyles } from './overlayStyles';

const styles = StyleSheet.create({
  pill: { alignItems: 'center', flexDirection: 'row', borderRadius: 24, paddingLeft: 14, paddingRight: 4 },
});

const signInByPhone = async ({ api, services, session }: AppRuntime, phone: string): Promise<void> => {
  await api('requestCode', { body: { phone } });
  const message = await createDevApi(services.apiUrl).getLatestSms(phone);
  if (!message) throw new Error(`The SMTP sink received no message for ${phone}`);
  await session.signIn(await api('verifyCode', { body: { phone, code: message.code } }));
};

export const TestLogins = (): ReactElement => {
  const runtime = useRuntime();
  const signIn = useMutation({
    mutationFn: (phone: string) => signInByPhone(runtime, phone),
    onSuccess: dismissNotice,
    onError: (error) => showNotice({ source: 'Test login failed', text: getErrorMessage(error) }),
  });

  return (
    <View style={[overlayStyles.surface, styles.pill]}>
      <Text style={overlayStyles.caption}>DEV</Text>
      {TEST_ACCOUNTS.map(({ role, phone }) => (
        <OverlayButton
          key={role}
          label={`Test ${role}`}
          isDisabled={signIn.isPending}
          onPress={() => signIn.mutate(phone)}
        />
      ))}
    </View>
  );
};
