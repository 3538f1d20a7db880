import { crc32, deflateSync } from 'node:zlib';
import type { Point } from '@/domain/strokes';
import type { Picture } from './pictures';

/** About 300 dpi of the box that a signature is printed in. */
const WIDTH = 750;
const HEIGHT = 240;
const PEN_RADIUS = 2.4;
const MARGIN = 5;
const CURVE_STEPS = 8;
/** Many times the ink of any signature; it bounds the work for a path of endless scribble. */
const MOST_DOTS = 500_000;
const POINTS_PER_COMMAND: Record<string, number> = { M: 1, L: 1, Q: 2, C: 3 };

type Line = [from: Point, to: Point];

const between = (a: Point, b: Point, t: number): Point => ({
  x: a.x + (b.x - a.x) * t,
  y: a.y + (b.y - a.y) * t,
});

/** De Casteljau's construction, for a Bézier curve of any degree. */
const along = (points: Point[], t: number): Point =>
  points.length === 1
    ? points[0]!
    : along(
        points.slice(1).map((point, index) => between(points[index]!, point, t)),
        t,
      );

function linesOf(svgPath: string): Line[] {
  const lines: Line[] = [];
  let pen = { x: 0, y: 0 };
  let start = pen;
  for (const [, letter = '', digits = ''] of svgPath.matchAll(/([a-z])([^a-z]*)/gi)) {
    const command = letter.toUpperCase();
    const count = POINTS_PER_COMMAND[command];
    if (!count) {
      lines.push([pen, (pen = start)]);
      continue;
    }
    const numbers = (digits.match(/-?(\d+\.?\d*|\.\d+)/g) ?? []).map(Number).filter((n) => Math.abs(n) < 1e9);
    for (let at = 0; at + 2 * count <= numbers.length; at += 2 * count) {
      const origin = letter === command ? { x: 0, y: 0 } : pen;
      const points = Array.from({ length: count }, (_, index) => ({
        x: origin.x + numbers[at + 2 * index]!,
        y: origin.y + numbers[at + 2 * index + 1]!,
      }));
      if (command === 'M' && at === 0) {
        start = pen = points[0]!;
        continue;
      }
      const curve = [pen, ...points];
      const steps = count === 1 ? 1 : CURVE_STEPS;
      for (let step = 1; step <= steps; step++) lines.push([pen, (pen = along(curve, step / steps))]);
    }
  }
  return lines;
}

/** Eight-bit grey. Each row of `rows` starts with its filter byte. */
function png(rows: Uint8Array, width: number, height: number): Buffer {
  const word = (value: number) => Buffer.from(value.toString(16).padStart(8, '0'), 'hex');
  const chunk = (type: string, ...parts: Uint8Array[]) => {
    const body = Buffer.concat([Buffer.from(type), ...parts]);
    return Buffer.concat([word(body.length - type.length), body, word(crc32(body))]);
  };
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    chunk('IHDR', word(width), word(height), Uint8Array.of(8, 0, 0, 0, 0)),
    chunk('IDAT', deflateSync(rows)),
    chunk('IEND'),
  ]);
}

/** Black on white, in its own proportions. A bitmap, since only newer word processors show SVG. */
export function signaturePicture(svgPath: string): Picture<Buffer> {
  const lines = linesOf(svgPath);
  const points = lines.flat();
  const span = (axis: keyof Point) => {
    const low = points.reduce((least, point) => Math.min(least, point[axis]), points[0]?.[axis] ?? 0);
    return { low, size: points.reduce((most, point) => Math.max(most, point[axis] - low), 1) };
  };
  const [across, down] = [span('x'), span('y')];
  const scale = Math.min((WIDTH - 2 * MARGIN) / across.size, (HEIGHT - 2 * MARGIN) / down.size);
  const width = Math.round(across.size * scale) + 2 * MARGIN;
  const height = Math.round(down.size * scale) + 2 * MARGIN;
  const rows = new Uint8Array((width + 1) * height).fill(255);
  for (let y = 0; y < height; y++) rows[y * (width + 1)] = 0;

  const lengthOf = ([from, to]: Line) => Math.hypot(to.x - from.x, to.y - from.y) * scale;
  const spacing = Math.max(1, lines.reduce((sum, line) => sum + lengthOf(line), 0) / MOST_DOTS);
  for (const line of lines) {
    const steps = Math.ceil(lengthOf(line) / spacing) || 1;
    for (let step = 0; step <= steps; step++) {
      const dot = between(...line, step / steps);
      const [cx, cy] = [(dot.x - across.low) * scale + MARGIN, (dot.y - down.low) * scale + MARGIN];
      for (let y = Math.floor(cy - PEN_RADIUS); y <= cy + PEN_RADIUS + 1; y++) {
        for (let x = Math.floor(cx - PEN_RADIUS); x <= cx + PEN_RADIUS + 1; x++) {
          const outside = Math.sqrt((x - cx) ** 2 + (y - cy) ** 2) - PEN_RADIUS + 0.5;
          const at = y * (width + 1) + x + 1;
          rows[at] = Math.min(rows[at]!, Math.max(0, outside) * 255);
        }
      }
    }
  }
  return { bytes: png(rows, width, height), type: 'png', width, height };
}
