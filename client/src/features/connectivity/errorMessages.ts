import {
  ApiError,
  HTTP_STATUS_BY_ERROR_CODE,
  MAX_TRIP_DISTANCE_KM,
  type ErrorCode,
  type ErrorDetails,
} from '@sameway/contracts';
import { formatCount } from '../../format/count';
import { ConnectionError } from '../../ports/Transport';

const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Please try again.';
const SIGNED_OUT_MESSAGE = 'You’ve been signed out. Sign in again to continue.';

const describeRetryDelay = ({ retryAfterSeconds }: ErrorDetails): string => {
  if (retryAfterSeconds === undefined) return 'Try again in a moment.';
  const delay =
    retryAfterSeconds < 60
      ? formatCount(Math.max(1, Math.ceil(retryAfterSeconds)), 'second')
      : formatCount(Math.ceil(retryAfterSeconds / 60), 'minute');
  return `Try again in ${delay}.`;
};

const describeRemainingAttempts = ({ remainingAttemptCount }: ErrorDetails): string =>
  remainingAttemptCount === undefined
    ? 'Check it and try again.'
    : `${formatCount(remainingAttemptCount, 'try', 'tries')} left.`;

const MESSAGE_BY_ERROR_CODE: Record<ErrorCode, string | ((details: ErrorDetails) => string)> = {
  invalid_request: 'Something in that doesn’t look right. Check it and try again.',
  invalid_phone: 'Enter a valid phone number.',
  invalid_photo: 'We couldn’t read that photo. Choose another one.',
  unauthenticated: SIGNED_OUT_MESSAGE,
  wrong_code: (details) => `That code is wrong or has expired. ${describeRemainingAttempts(details)}`,
  invalid_refresh_token: SIGNED_OUT_MESSAGE,
  account_suspended: 'Your account is suspended, so you can’t request rides or go online. Contact support.',
  not_found: 'This is no longer available.',
  phone_in_use: 'That number belongs to another account.',
  profile_incomplete: 'Add your name to your profile first.',
  wrong_role: 'That isn’t available in your current role. You can switch role in Settings.',
  vehicle_required: 'Add your vehicle before you go online.',
  ride_active: 'You can’t do that during a ride. Finish or cancel the ride first.',
  fare_changed: 'The fare has changed. Check the new price and request again.',
  cancellation_fee_changed: 'A cancellation fee now applies. Check it before you cancel.',
  offer_closed: 'This request is no longer available.',
  invalid_ride_status: 'The ride has moved on, so that’s no longer possible.',
  wrong_pin: (details) => `That PIN is wrong. ${describeRemainingAttempts(details)}`,
  pin_locked: 'Too many wrong PINs. This ride can only be cancelled.',
  chat_closed: 'This chat is closed.',
  already_rated: 'You’ve already rated this ride.',
  rating_closed: 'This ride can no longer be rated.',
  limit_reached: 'You’ve reached the limit. Remove one to add another.',
  payload_too_large: 'That’s too large to send. Choose something smaller.',
  outside_service_area: 'Service not available in this area',
  dropoff_too_far: `That’s too far. Choose a drop-off within ${MAX_TRIP_DISTANCE_KM} km of the pickup.`,
  dropoff_too_close: 'That’s too close to the pickup. Choose a drop-off further away.',
  no_route: 'We can’t find a road between these points. Move the pickup or the drop-off.',
  class_unavailable: 'That type of car isn’t offered here. Choose another one.',
  payment_method_unavailable: 'That payment method was removed. Choose another one.',
  sign_in_locked: (details) => `Too many wrong codes. ${describeRetryDelay(details)}`,
  rate_limited: (details) => `Too many attempts. ${describeRetryDelay(details)}`,
  internal_error: 'Something went wrong on our side. Please try again.',
  code_not_sent: 'We couldn’t send your code. Please try again.',
  service_unavailable: 'Sameway is busy right now. Try again in a moment.',
};

const MESSAGE_BY_CONNECTION_FAILURE: Record<ConnectionError['reason'], string> = {
  timeout: 'This is taking too long. Please try again.',
  unreachable: 'Can’t reach Sameway. Check your connection and try again.',
};

export const getErrorMessage = (error: unknown): string => {
  if (error instanceof ConnectionError) return MESSAGE_BY_CONNECTION_FAILURE[error.reason];
  if (!(error instanceof ApiError)) return UNEXPECTED_ERROR_MESSAGE;
  const message = MESSAGE_BY_ERROR_CODE[error.code];
  return typeof message === 'string' ? message : message(error.details);
};

export const hasErrorCode = (error: unknown, code: ErrorCode): error is ApiError =>
  error instanceof ApiError && error.code === code;

export const isServerFault = (error: unknown): boolean =>
  error instanceof ApiError && HTTP_STATUS_BY_ERROR_CODE[error.code] >= 500;

/** Whether the same request may succeed later. */
export const isTransientError = (error: unknown): boolean =>
  error instanceof ConnectionError || isServerFault(error) || hasErrorCode(error, 'rate_limited');
