import { Piscina } from 'piscina';
import sharp, { type Sharp } from 'sharp';

import { distPath } from '../../../config/paths';
import type { DecodedHeic, Square } from './images.worker';

const FACE_SIDE = 512;
const CLASSIFIER_SIDE = 224;
const CLOSE_UP_BORDER = 96;

const threads: Partial<Record<'waiting' | 'background', Piscina>> = {};

/** One thread for what a member is waiting on and one for screening, so that a selfie never queues behind photos. */
function run<Result>(lane: keyof typeof threads, name: string, task: unknown): Promise<Result> {
  const filename = distPath('server', 'images.worker.js');
  threads[lane] ??= new Piscina({
    filename,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: Infinity,
    niceIncrement: lane === 'waiting' ? 5 : 19,
    execArgv: [],
  });
  return threads[lane].run(task, { name });
}

async function squareOf(image: Sharp): Promise<Square> {
  const { data, info } = await image.toColourspace('srgb').raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, side: info.width };
}

export async function facesIn(jpeg: Buffer): Promise<number> {
  async function countWithin(border: number): Promise<number> {
    const inner = FACE_SIDE - 2 * border;
    const framed = sharp(jpeg)
      .resize(inner, inner, { fit: 'contain' })
      .extend({ top: border, bottom: border, left: border, right: border });
    return run('waiting', 'countFaces', await squareOf(framed));
  }
  // The detector misses faces that fill the frame, darker-skinned ones most of all. A border finds them.
  return (await countWithin(0)) || countWithin(CLOSE_UP_BORDER);
}

export async function explicitnessOf(jpeg: Buffer): Promise<number> {
  return run(
    'background',
    'explicitness',
    await squareOf(sharp(jpeg).resize(CLASSIFIER_SIDE, CLASSIFIER_SIDE, { fit: 'fill' })),
  );
}

export function readHeic(file: Buffer): Promise<DecodedHeic> {
  return run('waiting', 'decodeHeic', file);
}
