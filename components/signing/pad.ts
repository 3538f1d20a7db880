import type { Stroke } from '@/domain/strokes';

export interface InkProps {
  width: number;
  height: number;
  /** Every stroke so far, after each one. */
  onStrokes: (strokes: Stroke[]) => void;
}

/** Half the line's width, in pixels. */
export const PEN = { minWidth: 1, maxWidth: 1.6, minDistance: 2 };
