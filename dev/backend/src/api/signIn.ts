import { normalizePhone, type Role, type User, type VehicleInput } from '@sameway/contracts';
import { createApiClient, type ApiClient } from './apiClient';

type CodeMessage = { code: string } | null;

export type SignInOptions = {
  baseUrl: string;
  smtpSink: { getLatestMessage: (phone: string) => CodeMessage | Promise<CodeMessage> };
  phone: string;
  /** Applied only to an account that has not completed onboarding. */
  profile?: { displayName: string; role: Role };
  /** Applied only to an account without a vehicle. */
  vehicle?: VehicleInput;
};

export type SignedInClient = ApiClient & { user: User };

/** Signs in as the app does, reading the code from the SMTP sink. */
export const signIn = async ({
  baseUrl,
  smtpSink,
  phone,
  profile,
  vehicle,
}: SignInOptions): Promise<SignedInClient> => {
  const anonymousClient = createApiClient(baseUrl);
  await anonymousClient.call('requestCode', { body: { phone } });
  const message = await smtpSink.getLatestMessage(normalizePhone(phone) ?? phone);
  if (message === null) throw new Error(`the SMTP sink has no message for ${phone}`);

  const { user: verifiedUser, ...tokens } = await anonymousClient.call('verifyCode', {
    body: { phone, code: message.code },
  });
  const client = createApiClient(baseUrl, tokens);
  let user = verifiedUser;
  if (profile && user.role === null) user = await client.call('updateProfile', { body: profile });
  if (vehicle && user.vehicle === null)
    user = { ...user, vehicle: await client.call('saveVehicle', { body: vehicle }) };
  return { ...client, user };
};
