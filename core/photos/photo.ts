export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

/** The longer side, in pixels. */
export const PHOTO_SIDE = 1280;

/** Known before the upload, so that an entry made offline can name its photo. */
export function photoUrlOf(ownerId: string, id: string): string {
  return `/v1/photos/${ownerId}/${id}`.toLowerCase();
}

export function photoIdOf(photoUrl: string): string {
  return photoUrl.slice(photoUrl.lastIndexOf('/') + 1);
}
