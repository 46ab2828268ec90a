import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

import sharp from 'sharp';

/** The sample face that ships with the detector. */
export function facePhoto(): Promise<Buffer> {
  const dist = dirname(createRequire(import.meta.url).resolve('@vladmandic/human'));
  const [, base64] = /face: string = `([^`]+)`/.exec(readFileSync(join(dist, '../src/sample.ts'), 'utf8'))!;
  return sharp(Buffer.from(base64, 'base64')).resize(480, 480).jpeg().toBuffer();
}

export async function twoFacesPhoto(): Promise<Buffer> {
  const face = await facePhoto();
  return sharp([face, face], { join: { across: 2 } })
    .jpeg()
    .toBuffer();
}

export function wallPhoto(): Promise<Buffer> {
  const noise = { type: 'gaussian', mean: 190, sigma: 12 } as const;
  return sharp({ create: { width: 480, height: 480, channels: 3, background: 'white', noise } })
    .jpeg()
    .toBuffer();
}
