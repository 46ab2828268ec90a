import { Semaphore } from 'async-mutex';
import sharp, { type Sharp } from 'sharp';

import { UPLOAD_LIMITS } from '../../../../contract/limits';
import { invalid, Refusal } from '../../shared/refusal';
import { readHeic } from './vision';

const FULL_PIXELS = 1600;
const THUMB_PIXELS = 320;
const MOST_WAITING = 30;
const HEIC_SIGNATURE = /^ftyp(hei[cx]|hev[cx]|m[is]f1)/;

// sharp would otherwise render SVG and a dozen other formats that no phone takes.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['Jpeg', 'Png', 'Webp', 'Nsgif'].map((format) => `VipsForeignLoad${format}Buffer`) });
sharp.concurrency(1);
sharp.cache(false);

// One photo at a time bounds the memory, and leaves the other cores to chat.
const turn = new Semaphore(1);
let waiting = 0;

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

async function openPhoto(upload: Buffer): Promise<Sharp> {
  if (upload.length === 0) refuseAsNotAPhoto();
  // sharp's own builds have no decoder for an iPhone's HEIC.
  if (HEIC_SIGNATURE.test(upload.toString('latin1', 4, 12))) {
    const { pixels, ...size } = await readHeic(upload).catch(refuseAsDamaged);
    checkSize(size);
    return sharp(pixels, { raw: { ...size, channels: 4 } });
  }
  checkSize(await sharp(upload, { limitInputPixels: false }).metadata().catch(refuseAsNotAPhoto));
  return sharp(upload, { autoOrient: true });
}

async function renditionsOf(upload: Buffer): Promise<Renditions> {
  const full = await (
    await openPhoto(upload)
  )
    .resize(FULL_PIXELS, FULL_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch(refuseAsDamaged);
  return { full, thumb: await sharp(full).resize(THUMB_PIXELS, THUMB_PIXELS).jpeg({ quality: 78 }).toBuffer() };
}

/** Upright JPEGs with no metadata, so a photo can't give away where it was taken. */
export async function reEncode(upload: Buffer, { urgent = false } = {}): Promise<Renditions> {
  if (waiting >= MOST_WAITING) throw new Refusal(429, 'busy', 'A lot of photos are coming in. Try again in a moment.');
  waiting++;
  return turn.runExclusive(() => renditionsOf(upload), 1, Number(urgent)).finally(() => waiting--);
}
