export const buildPhotoUrl = (publicUrl: string, photoId: string | null): string | null =>
  photoId === null ? null : `${publicUrl}/photos/${photoId}`;
