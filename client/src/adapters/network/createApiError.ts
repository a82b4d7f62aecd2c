import { ApiError, type ErrorBody } from '@sameway/contracts';

export const createApiError = ({ code, message, ...details }: ErrorBody): ApiError =>
  new ApiError(code, message, details);
