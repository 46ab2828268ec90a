// Usage: node assets/draw.js. Draws the app's icons: a cup of tea, with a star for its steam.
import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

const star = (x, y, r) =>
  `<path fill="#F4C96B" d="M${x} ${y - r}Q${x} ${y} ${x + r} ${y}Q${x} ${y} ${x} ${y + r}Q${x} ${y} ${x - r} ${y}Q${x} ${y} ${x} ${y - r}Z"/>`;

const MARK = `
  <path fill="#fff" d="M25 48h46v6a23 23 0 0 1-46 0z"/>
  <path fill="none" stroke="#fff" stroke-width="4.5" d="M69 53h4a7 7 0 0 1 0 14h-9"/>
  ${star(47, 29, 14)}${star(63, 22, 6)}`;

const tile = (corner) => `<rect width="100" height="100" rx="${corner}" fill="#17728C"/>`;

const PICTURES = {
  'icon.png': { side: 1024, shapes: tile(0) + MARK },
  'splash.png': { side: 512, shapes: tile(24) + MARK },
  // Android crops this one to its middle two thirds.
  'adaptive-icon.png': { side: 1024, shapes: `<g transform="translate(16 17) scale(.68)">${MARK}</g>` },
};

for (const [name, { side, shapes }] of Object.entries(PICTURES)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}" viewBox="0 0 100 100">${shapes}</svg>`;
  await sharp(new TextEncoder().encode(svg))
    .png({ palette: true })
    .toFile(fileURLToPath(new URL(name, import.meta.url)));
}
