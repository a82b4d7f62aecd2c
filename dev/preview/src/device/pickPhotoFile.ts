import type { PickedPhoto } from '@sameway/client/src/ports/DeviceService';

const chooseImageFile = (): Promise<File | undefined> =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });

export const pickPhotoFile = async (): Promise<PickedPhoto | null> => {
  const file = await chooseImageFile();
  return file ? { uri: URL.createObjectURL(file), bytes: await file.arrayBuffer() } : null;
};
