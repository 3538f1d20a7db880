export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** The box around a path of absolute commands. Drawing it as the `viewBox` keeps its proportions anywhere. */
export function signatureBox(svgPath: string, margin = 0): Box {
  const low = [Infinity, Infinity];
  const high = [-Infinity, -Infinity];
  (svgPath.match(/-?\d*\.?\d+/g) ?? []).forEach((digits, index) => {
    const axis = index % 2;
    low[axis] = Math.min(low[axis]!, Number(digits));
    high[axis] = Math.max(high[axis]!, Number(digits));
  });
  const [left = 0, top = 0, right = 0, bottom = 0] = [...low, ...high].map((n) =>
    Number.isFinite(n) ? n : 0,
  );
  return {
    x: left - margin,
    y: top - margin,
    width: right - left + 2 * margin,
    height: bottom - top + 2 * margin,
  };
}

const SMALLEST_MARK = 8;

/** An untouched pad or a stray tap is no signature. */
export function hasInk(svgPath: string): boolean {
  const { width, height } = signatureBox(svgPath);
  return Math.max(width, height) >= SMALLEST_MARK;
}
