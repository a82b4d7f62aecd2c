import sharp, { type Sharp } from 'sharp';

export const createBlankImage = (width = 64, height = 48): Sharp =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

export const toArrayBuffer = (bytes: Uint8Array): ArrayBuffer => Uint8Array.from(bytes).buffer;

export const createJpegBody = async (): Promise<ArrayBuffer> =>
  toArrayBuffer(await createBlankImage().jpeg().toBuffer());
