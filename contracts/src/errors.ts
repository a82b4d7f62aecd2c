import { z } from 'zod';

export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_phone: 400,
  invalid_photo: 400,
  unauthenticated: 401,
  wrong_code: 401,
  invalid_refresh_token: 401,
  account_suspended: 403,
  not_found: 404,
  phone_in_use: 409,
  profile_incomplete: 409,
  wrong_role: 409,
  vehicle_required: 409,
  ride_active: 409,
  fare_changed: 409,
  cancellation_fee_changed: 409,
  offer_closed: 409,
  invalid_ride_status: 409,
  wrong_pin: 409,
  pin_locked: 409,
  chat_closed: 409,
  already_rated: 409,
  rating_closed: 409,
  limit_reached: 409,
  payload_too_large: 413,
  outside_service_area: 422,
  dropoff_too_far: 422,
  dropoff_too_close: 422,
  no_route: 422,
  class_unavailable: 422,
  payment_method_unavailable: 422,
  sign_in_locked: 429,
  rate_limited: 429,
  internal_error: 500,
  code_not_sent: 503,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

const errorDetailsSchema = z.object({
  retryAfterSeconds: z.number().optional(),
  /** The current value, with `fare_changed`. */
  fareHigh: z.number().optional(),
  /** The current value, with `cancellation_fee_changed`. */
  fee: z.number().optional(),
  remainingAttemptCount: z.number().optional(),
});
export type ErrorDetails = z.infer<typeof errorDetailsSchema>;

export const errorBodySchema = errorDetailsSchema.extend({
  code: z.enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ErrorCode[]),
  message: z.string(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

/** A refusal that the API reports as `{ error: { code, message, ...details } }`. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
    this.name = 'ApiError';
  }
}
