export type PhotoEncoder = {
  /** Returns a JPEG without metadata, or rejects with the `invalid_photo` ApiError. */
  encodeJpeg: (imageBytes: Uint8Array, maxSidePx: number) => Promise<Uint8Array>;
};
