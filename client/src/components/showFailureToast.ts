import { getErrorMessage } from '../features/connectivity/errorMessages';
import { showToast } from './toastStore';

export const showFailureToast = (title: string, error: unknown): void =>
  showToast(getErrorMessage(error), { tone: 'danger', title });
