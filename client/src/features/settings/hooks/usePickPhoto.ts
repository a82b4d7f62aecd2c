import { showToast } from '../../../components/toastStore';
import type { DeviceService } from '../../../ports/DeviceService';
import { useServices } from '../../../runtime/runtimeContext';

/** The returned function never rejects: for an unreadable image it shows a toast and resolves to null. */
export const usePickPhoto = (): DeviceService['pickPhoto'] => {
  const { device } = useServices();
  return (shape) =>
    device.pickPhoto(shape).catch(() => {
      showToast('We couldn’t open that photo. Choose another one.', { tone: 'danger' });
      return null;
    });
};
