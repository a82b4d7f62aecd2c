import { ApiError, type ErrorCode } from '@sameway/contracts';

export type RefusalAction =
  'changePickup' | 'changeDropoff' | 'changePayment' | 'viewRide' | 'contactSupport';

const ACTION_BY_ERROR_CODE: Partial<Record<ErrorCode, RefusalAction>> = {
  outside_service_area: 'changePickup',
  dropoff_too_far: 'changeDropoff',
  dropoff_too_close: 'changeDropoff',
  no_route: 'changeDropoff',
  payment_method_unavailable: 'changePayment',
  ride_active: 'viewRide',
  account_suspended: 'contactSupport',
};

export const REFUSAL_ACTION_LABELS: Record<RefusalAction, string> = {
  changePickup: 'Change pickup',
  changeDropoff: 'Change drop-off',
  changePayment: 'Choose',
  viewRide: 'View ride',
  contactSupport: 'Support',
};

/** What the rider must do before the request can succeed. Null when Request itself is the next step. */
export const getRefusalAction = (error: unknown): RefusalAction | null =>
  error instanceof ApiError ? (ACTION_BY_ERROR_CODE[error.code] ?? null) : null;
