import sharp from 'sharp';
import { PHOTO_SIDE } from '@/core/photos/photo';
import { Refusal } from '@/server/http/refusal';

/** Above a phone camera's 50 megapixels. A small file can claim far more. */
const MAX_PIXELS = 64_000_000;

// sharp also reads SVG, TIFF and others, whose decoders we have no reason to expose.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});

/** A new, upright JPEG of the same picture. sharp copies no metadata, so no GPS tag survives. */
export async function cleanPhoto(upload: Buffer): Promise<Buffer> {
  try {
    return await sharp(upload, { limitInputPixels: MAX_PIXELS, autoOrient: true })
      .resize(PHOTO_SIDE, PHOTO_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer();
  } catch {
    throw new Refusal(
      415,
      'not_an_image',
      'That is not a photo we can read. Use a JPEG, PNG or WebP of up to 64 megapixels.',
    );
  }
}
