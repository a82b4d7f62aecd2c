import { getErrorMessage } from '@sameway/client/src/features/connectivity/errorMessages';
import type { AppRuntime } from '@sameway/client/src/runtime/AppRuntime';
import { useRuntime } from '@sameway/client/src/runtime/runtimeContext';
import type { Role } from '@sameway/contracts';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { DevApi } from '../devApi';
import { dismissNotice, showNotice } from './noticeStore';
import { OverlayButton } from './OverlayButton';
import { overlayStyles } from './overlayStyles';

const styles = StyleSheet.create({
  pill: { alignItems: 'center', flexDirection: 'row', borderRadius: 24, paddingLeft: 14, paddingRight: 4 },
});

const signInAsTestUser = async ({ api, session }: AppRuntime, devApi: DevApi, role: Role): Promise<void> => {
  const { testLogins } = await devApi.getConfig();
  const phone = testLogins.find((login) => login.role === role)?.phone;
  if (!phone) throw new Error(`The development backend has no test login with role ${role}`);
  await api('requestCode', { body: { phone } });
  const message = await devApi.getLatestSms(phone);
  if (!message) throw new Error(`The SMTP sink received no message for ${phone}`);
  await session.signIn(await api('verifyCode', { body: { phone, code: message.code } }));
};

export const TestLogins = ({ devApi }: { devApi: DevApi }): ReactElement => {
  const runtime = useRuntime();
  const signIn = useMutation({
    mutationFn: (role: Role) => signInAsTestUser(runtime, devApi, role),
    onSuccess: dismissNotice,
    onError: (error) => showNotice({ source: 'Test login failed', text: getErrorMessage(error) }),
  });

  return (
    <View style={[overlayStyles.surface, styles.pill]}>
      <Text style={overlayStyles.caption}>DEV</Text>
      <OverlayButton
        label="Test rider"
        isDisabled={signIn.isPending}
        onPress={() => signIn.mutate('rider')}
      />
      <OverlayButton
        label="Test driver"
        isDisabled={signIn.isPending}
        onPress={() => signIn.mutate('driver')}
      />
    </View>
  );
};
