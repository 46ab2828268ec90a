import { createRequire } from 'node:module';

import sharp, { type Sharp } from 'sharp';

import { UPLOAD_LIMITS } from '../../../../../contract/limits';
import { invalid, Refusal } from '../../../shared/refusal';

const FULL_PIXELS = 1600;
const THUMB_PIXELS = 320;
const HEIC_SIGNATURE = /^ftyp(hei[cx]|hev[cx]|m[is]f1)/;

// sharp would otherwise render SVG and a dozen other formats that no phone takes.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['Jpeg', 'Png', 'Webp', 'Nsgif'].map((format) => `VipsForeignLoad${format}Buffer`) });
sharp.concurrency(1);
sharp.cache(false);

export interface Renditions {
  full: Buffer;
  thumb: Buffer;
}

function refuseAsNotAPhoto(): never {
  throw invalid('file', 'That file is not a photo. Use a JPEG, PNG, HEIC, WebP or GIF.', 'not_a_photo');
}

function refuseAsDamaged(): never {
  throw invalid('file', 'That photo is damaged or cut off. Try another.', 'damaged_photo');
}

function checkSize({ width, height }: { width: number; height: number }): void {
  if (width * height <= UPLOAD_LIMITS.megapixels * 1e6) return;
  throw new Refusal(413, 'too_large', `The photo has more than ${UPLOAD_LIMITS.megapixels} megapixels.`);
}

/** sharp's own builds have no decoder for an iPhone's HEIC. */
async function openHeic(upload: Buffer): Promise<Sharp> {
  const images = await createRequire(import.meta.url)('heic-decode')
    .all({ buffer: upload })
    .catch(refuseAsDamaged);
  try {
    const { width, height, decode } = images[0];
    checkSize({ width, height });
    const { data } = await decode().catch(refuseAsDamaged);
    return sharp(data, { raw: { width, height, channels: 4 } });
  } finally {
    images.dispose();
  }
}

async function openPhoto(upload: Buffer): Promise<Sharp> {
  if (upload.length === 0) refuseAsNotAPhoto();
  if (HEIC_SIGNATURE.test(upload.toString('latin1', 4, 12))) return openHeic(upload);
  checkSize(await sharp(upload, { limitInputPixels: false }).metadata().catch(refuseAsNotAPhoto));
  return sharp(upload, { autoOrient: true });
}

/** Upright JPEGs with no metadata, so a photo can't give away where it was taken. */
export async function renditionsOf(upload: Buffer): Promise<Renditions> {
  const photo = await openPhoto(upload);
  const full = await photo
    .resize(FULL_PIXELS, FULL_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch(refuseAsDamaged);
  return { full, thumb: await sharp(full).resize(THUMB_PIXELS, THUMB_PIXELS).jpeg({ quality: 78 }).toBuffer() };
}
