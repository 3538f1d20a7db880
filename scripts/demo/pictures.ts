import sharp from 'sharp';
import type { Scene } from './words';

export const PICTURE = { width: 800, height: 600 };

const box = (x: number, y: number, width: number, height: number, fill: string, radius = 0): string =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
const line = (path: string, stroke: string, width: number): string =>
  `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round"/>`;
const repeat = (times: number, draw: (index: number) => string): string =>
  Array.from({ length: times }, (_, index) => draw(index)).join('');
const carton = (x: number, y: number, size: number): string =>
  box(x, y, size, size * 0.8, '#C8955A', 4) + box(x + size * 0.42, y, size * 0.16, size * 0.3, '#EAD2AE');
const drum = (x: number, fill: string): string =>
  box(x, 220, 170, 300, fill, 18) +
  repeat(4, (ring) => box(x - 4, 222 + ring * 96, 178, 10, '#00000040', 5)) +
  `<path d="M${x + 85} 335l38 38-38 38-38-38z" fill="#FFF" stroke="#DC2626" stroke-width="7"/>`;

const SCENES: Record<Scene, string> = {
  extinguisher:
    box(320, 190, 160, 320, '#D62828', 60) +
    box(378, 135, 44, 65, '#374151', 6) +
    box(338, 300, 124, 120, '#F8FAFC', 8) +
    repeat(4, (row) => box(354, 320 + row * 24, 92, 8, '#64748B')) +
    line('M390 135L490 100M400 150H495', '#111827', 14) +
    line('M380 170C270 170 275 280 280 400', '#111827', 18),
  exit:
    box(255, 125, 290, 355, '#F1F5F9') +
    box(272, 142, 256, 338, '#2F6F5E') +
    box(295, 290, 210, 16, '#CBD5E1', 8) +
    box(320, 42, 160, 64, '#16A34A', 6) +
    line('M355 74H445M422 56L445 74L422 92', '#FFF', 10) +
    carton(250, 410, 150) +
    carton(406, 410, 150) +
    carton(340, 302, 132) +
    box(232, 532, 342, 22, '#8B6437'),
  cabinet:
    box(220, 80, 330, 370, '#94A3B8', 10) +
    box(242, 102, 286, 326, '#1F2937', 4) +
    `<path d="M550 80l120-36v450l-120-44z" fill="#CBD5E1"/><path d="M610 200l42 84h-84z" fill="#FACC15" stroke="#111" stroke-width="6"/>` +
    repeat(14, (n) => box(258 + (n % 7) * 37, 125 + Math.floor(n / 7) * 100, 30, 70, '#F1F5F9', 3)) +
    ['#DC2626', '#2563EB', '#FACC15', '#16A34A']
      .map((wire, n) =>
        line(`M${275 + n * 72} 298C${260 + n * 80} 400 ${340 + n * 30} 370 ${350 + n * 24} 480`, wire, 9),
      )
      .join(''),
  racking:
    repeat(6, (n) => carton(165 + (n % 3) * 160, 82 + Math.floor(n / 3) * 180, 145)) +
    repeat(2, (n) => box(130, 198 + n * 180, 540, 26, '#F97316')) +
    line('M135 40V530M665 40V420L640 462L665 530', '#1D4ED8', 26),
  drums: `<ellipse cx="430" cy="535" rx="270" ry="30" fill="#1F293790"/>${drum(120, '#1D4ED8')}${drum(315, '#B91C1C')}${drum(510, '#1D4ED8')}`,
  ladder:
    repeat(6, (n) => (n === 3 ? '' : line(`M${345 - n * 8} ${110 + n * 72}H${455 + n * 8}`, '#64748B', 16))) +
    line('M322 326L392 348M410 338L478 326', '#DC2626', 16) +
    line('M350 60L295 535M450 60L505 535', '#F59E0B', 22),
};

/** A drawing that stands in for a photo, as a JPEG. */
export function drawPicture(scene: Scene): Promise<Buffer> {
  const room = `<linearGradient id="wall" x2="1" y2="1"><stop stop-color="#E7E5E4"/><stop offset="1" stop-color="#B8B5B0"/></linearGradient>${box(0, 0, 800, 480, 'url(#wall)')}${box(0, 480, 800, 120, '#78808A')}${box(0, 470, 800, 14, '#57534E')}`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${PICTURE.width}" height="${PICTURE.height}">${room}${SCENES[scene]}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 80 }).toBuffer();
}
