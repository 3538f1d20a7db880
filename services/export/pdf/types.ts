import type { Family } from '@/reports/fonts';
import type { Setting } from '@/reports/html/setting';

/** Bytes by media key. */
export type Pictures = ReadonlyMap<string, Uint8Array>;

export interface Printed {
  bytes: Uint8Array;
  /** What phones show as the preview. */
  html?: string;
}

/** An engine that gets ready while the pictures are being collected. It makes one PDF. */
export type Press = (setting: Setting, pictures: Pictures) => Promise<Printed>;

/** The press is given up when `signal` aborts. */
export type OpenPress = (families: readonly Family[], signal: AbortSignal) => Press;

/** Lets the engine practise on a sample, so that the next press starts at full speed. */
export type WarmPress = (sample: Setting) => void;
