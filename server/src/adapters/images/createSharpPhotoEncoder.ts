import { ApiError } from '@sameway/contracts';
import PQueue from 'p-queue';
import sharp from 'sharp';
import type { PhotoEncoder } from '../../ports/PhotoEncoder';

const MAX_MEGAPIXELS = 64;
const MAX_QUEUED_PHOTO_COUNT = 32;
const JPEG_QUALITY = 82;

// Every other decoder, including the one that would render an uploaded SVG, stays disabled.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});
sharp.cache(false);

const encodeJpeg = async (imageBytes: Uint8Array, maxSidePx: number): Promise<Uint8Array> => {
  try {
    // The default, failOn: 'warning', rejects the slightly malformed JPEGs that some phones write.
    return await sharp(imageBytes, {
      autoOrient: true,
      failOn: 'error',
      limitInputPixels: MAX_MEGAPIXELS * 1e6,
    })
      .resize(maxSidePx, maxSidePx, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer();
  } catch {
    throw new ApiError(
      'invalid_photo',
      `The body must be a complete JPEG, PNG or WebP image of at most ${MAX_MEGAPIXELS} megapixels`,
    );
  }
};

/** Encodes one photo at a time, because routing and token verification share sharp's thread pool. */
export const createSharpPhotoEncoder = (): PhotoEncoder => {
  const queue = new PQueue({ concurrency: 1 });
  return {
    encodeJpeg: async (imageBytes, maxSidePx) => {
      if (queue.size >= MAX_QUEUED_PHOTO_COUNT) {
        throw new ApiError('service_unavailable', `${MAX_QUEUED_PHOTO_COUNT} photos are already queued`);
      }
      return queue.add(() => encodeJpeg(imageBytes, maxSidePx));
    },
  };
};
