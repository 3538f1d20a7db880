// Draws every icon and the splash image from config/logo.ts: npx tsx scripts/draw-icons.ts
import { mkdir, writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { logo } from '../config/logo';
import { colors } from '../config/theme';

const mark = logo.paths
  .map((path) => Object.entries(path).map(([name, value]) => `${name.replace('Width', '-width')}="${value}"`))
  .map((attributes) => `<path ${attributes.join(' ')}/>`)
  .join('');

/** The mark at a share of the picture's width, on a blue ground with the given corner radius or on none. */
function picture(share: number, radius?: number): string {
  const side = Math.round(logo.size / share);
  const margin = (side - logo.size) / 2;
  const ground =
    radius === undefined
      ? ''
      : `<rect width="${side}" height="${side}" rx="${radius}" fill="${colors.brand.DEFAULT}"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${side} ${side}">${ground}<g transform="translate(${margin} ${margin})" stroke-linecap="round" stroke-linejoin="round">${mark}</g></svg>\n`;
}

const rounded = picture(0.74, 19);
const square = picture(0.68, 0);
/** Launchers crop this one to a shape of their own. */
const padded = picture(0.56, 0);

const files: [path: string, svg: string, size: number][] = [
  ['assets/icon.png', square, 1024],
  ['assets/adaptive-icon.png', picture(0.48), 1024],
  ['assets/splash.png', picture(0.62), 1024],
  ['assets/favicon.png', rounded, 48],
  ['public/icons/apple-touch-icon.png', square, 180],
  ['public/icons/icon-192.png', rounded, 192],
  ['public/icons/icon-512.png', rounded, 512],
  ['public/icons/maskable-512.png', padded, 512],
];

async function draw(): Promise<void> {
  await Promise.all(['assets', 'public/icons'].map((folder) => mkdir(folder, { recursive: true })));
  await writeFile('public/icons/icon.svg', rounded);
  for (const [path, svg, size] of files) {
    const image = sharp(Buffer.from(svg), { density: 1200 }).resize(size);
    // The App Store refuses an icon with an alpha channel.
    await (svg === square ? image.removeAlpha() : image).png({ compressionLevel: 9 }).toFile(path);
  }
}

void draw();
