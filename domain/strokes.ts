export interface Point {
  x: number;
  y: number;
}

/** One touch of the pen, as both signature libraries report it. */
export interface Stroke {
  points: Point[];
}

const at = ({ x, y }: Point): string => `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
const distance = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);

/** The control point beside `point` on its way to `next`. Its reach follows the step's length, so no loop forms. */
function handle(previous: Point, point: Point, next: Point): Point {
  const step = distance(point, next);
  const reach = step && step / (step + distance(previous, point)) / 3;
  return { x: point.x + (next.x - previous.x) * reach, y: point.y + (next.y - previous.y) * reach };
}

function curveThrough(points: Point[]): string {
  const [first] = points;
  if (!first) return '';
  // A line of no length, which round caps draw as a dot.
  if (points.length === 1) return `M${at(first)}L${at(first)}`;
  const curves = points.slice(1).map((to, index) => {
    const from = points[index]!;
    const [before = from, after = to] = [points[index - 1], points[index + 2]];
    return `C${at(handle(before, from, to))} ${at(handle(after, to, from))} ${at(to)}`;
  });
  return `M${at(first)}${curves.join('')}`;
}

/** A smooth path of absolute commands through every point. A pen that leaves the pad stays on its edge. */
export function svgPathOf(strokes: readonly Stroke[], pad: { width: number; height: number }): string {
  const within = (value: number, size: number): number => Math.min(Math.max(value, 0), size);
  return strokes
    .map(({ points }) =>
      curveThrough(points.map(({ x, y }) => ({ x: within(x, pad.width), y: within(y, pad.height) }))),
    )
    .join('');
}
