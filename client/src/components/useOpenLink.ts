import { useServices } from '../runtime/runtimeContext';
import { showToast } from './toastStore';

/** The returned function shows a toast when no app handles `url`. */
export const useOpenLink = (): ((url: string) => void) => {
  const { device } = useServices();
  return (url) => {
    device.openUrl(url).catch(() => showToast('We couldn’t open that link', { tone: 'danger' }));
  };
};
