import { showToast } from '../../../components/toastStore';
import { getErrorMessage } from '../../connectivity/errorMessages';

export const showFailureToast = (title: string, error: unknown): void =>
  showToast(getErrorMessage(error), { tone: 'danger', title });
