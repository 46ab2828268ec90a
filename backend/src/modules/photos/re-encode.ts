import sharp from 'sharp';

import { UPLOAD_LIMITS } from '../../../../contract/limits';
import { invalid, Refusal } from '../../shared/refusal';

const FULL_PIXELS = 1600;
const THUMB_PIXELS = 320;

// sharp would otherwise render SVG and a dozen other formats that no phone takes.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['Jpeg', 'Png', 'Webp', 'Nsgif'].map((format) => `VipsForeignLoad${format}Buffer`) });

export interface Renditions {
  full: Buffer;
  thumb: Buffer;
}

/** Upright JPEGs with no metadata, so a photo can't give away where it was taken. */
export async function reEncode(upload: Buffer): Promise<Renditions> {
  const { width, height } = await Promise.resolve()
    .then(() => sharp(upload, { limitInputPixels: false }).metadata())
    .catch(() => {
      throw invalid('file', 'That file is not a photo. Use a JPEG, PNG, WebP or GIF.', 'not_a_photo');
    });
  if (width * height > UPLOAD_LIMITS.megapixels * 1e6) {
    throw new Refusal(413, 'too_large', `The photo has more than ${UPLOAD_LIMITS.megapixels} megapixels.`);
  }

  const full = await sharp(upload, { autoOrient: true })
    .resize(FULL_PIXELS, FULL_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch(() => {
      throw invalid('file', 'That photo is damaged or cut off. Try another.', 'damaged_photo');
    });
  return { full, thumb: await sharp(full).resize(THUMB_PIXELS, THUMB_PIXELS).jpeg({ quality: 78 }).toBuffer() };
}
