import type { Renditions } from '../photos/worker/re-encode';

const SIDE = 480;

const GROUNDS = ['#F6C9A8', '#BFE0D6', '#F4DE9B', '#C9D3F2', '#F2C4CE', '#B9DDEB', '#D9E6B1', '#DCCBEB'];
const FIGURES = ['#B4552D', '#1F6F5C', '#9A6A00', '#3A4A9F', '#A83A55', '#17728C', '#56701B', '#6B4596'];

function disc(x: number, y: number, radius: number): (column: number, row: number) => number {
  // Coverage falls off over one pixel, which smooths the edge.
  return (column, row) => Math.min(1, Math.max(0, radius * SIDE - Math.hypot(column - x * SIDE, row - y * SIDE)));
}

/** A head and shoulders in two colours. */
export async function drawAvatar(index: number): Promise<Renditions> {
  const [head, shoulders] = [disc(0.5, 0.4, 0.18), disc(0.5, 1, 0.37)];
  const figure = Buffer.from(FIGURES[index % FIGURES.length].slice(1), 'hex');
  const pixels = Buffer.alloc(SIDE * SIDE * 4).fill(Buffer.concat([figure, Buffer.alloc(1)]));
  for (let pixel = 0; pixel < SIDE * SIDE; pixel++) {
    const [column, row] = [pixel % SIDE, Math.floor(pixel / SIDE)];
    pixels[pixel * 4 + 3] = 255 * Math.max(head(column, row), shoulders(column, row));
  }
  const { default: sharp } = await import('sharp');
  const jpeg = await sharp(pixels, { raw: { width: SIDE, height: SIDE, channels: 4 } })
    .flatten({ background: GROUNDS[index % GROUNDS.length] })
    .jpeg({ quality: 90 })
    .toBuffer();
  return { full: jpeg, thumb: jpeg };
}
