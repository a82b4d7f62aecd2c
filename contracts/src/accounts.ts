import { z } from 'zod';
import { addressSchema } from './geometry';
import { phoneSchema } from './phone';
import { createTextSchema, idSchema, timestampSchema } from './primitives';
import { vehicleSchema } from './vehicles';

export const SIGN_IN_CODE_LENGTH = 6;
export const MAX_TRUSTED_CONTACT_COUNT = 5;
export const MAX_SAVED_ADDRESS_COUNT = 20;
export const MAX_PHOTO_BYTES = 8 * 1024 * 1024;
export const DELETED_USER_NAME = 'Deleted user';

export const roleSchema = z.enum(['rider', 'driver']);
export type Role = z.infer<typeof roleSchema>;

export const userSchema = z.object({
  id: idSchema,
  /** Null until onboarding is complete, like `displayName`. */
  role: roleSchema.nullable(),
  displayName: z.string().nullable(),
  phone: z.string(),
  photoUrl: z.string().nullable(),
  ratingAvg: z.number(),
  ratingCount: z.number(),
  isSuspended: z.boolean(),
  vehicle: vehicleSchema.nullable(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export const profileInputSchema = z.object({
  displayName: createTextSchema(60, 'Enter your name'),
  role: roleSchema,
});

export const codeRequestSchema = z.object({ phone: phoneSchema });
export const codeVerificationSchema = codeRequestSchema.extend({
  code: z
    .string()
    .trim()
    .regex(/^\d{6}$/, 'Enter the six-digit code'),
});
export const refreshTokenBodySchema = z.object({ refreshToken: z.string().min(1).max(512) });

export const tokenPairSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type TokenPair = z.infer<typeof tokenPairSchema>;

export const privacyPrefsSchema = z.object({
  firstNameOnly: z.boolean(),
  shareLocationOnlyInRide: z.boolean(),
  requirePickupPin: z.boolean(),
  pushRideUpdates: z.boolean(),
  pushChat: z.boolean(),
});
export type PrivacyPrefs = z.infer<typeof privacyPrefsSchema>;

export const trustedContactInputSchema = z.object({
  name: createTextSchema(60, 'Enter a name'),
  phone: phoneSchema,
});
export const trustedContactSchema = z.object({ id: idSchema, name: z.string(), phone: z.string() });
export type TrustedContact = z.infer<typeof trustedContactSchema>;

/** A user has at most one `home` and one `work`; saving another replaces it. */
export const savedAddressInputSchema = z.object({
  kind: z.enum(['home', 'work', 'other']),
  name: createTextSchema(40, 'Enter a name'),
  address: addressSchema,
});
export const savedAddressSchema = savedAddressInputSchema.extend({ id: idSchema });
export type SavedAddress = z.infer<typeof savedAddressSchema>;

export const operatorLinksSchema = z.object({
  supportUrl: z.string().nullable(),
  privacyPolicyUrl: z.string().nullable(),
  termsUrl: z.string().nullable(),
});
export type OperatorLinks = z.infer<typeof operatorLinksSchema>;

export const getFirstName = (displayName: string): string =>
  displayName === DELETED_USER_NAME ? displayName : (displayName.split(/\s/, 1)[0] ?? displayName);
