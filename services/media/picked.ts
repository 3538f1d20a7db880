/** The long side of a stored photo. */
export const PHOTO_PIXELS = 2048;
/** JPEG quality of a stored photo and of its print copy. */
export const QUALITY = { photo: 0.8, print: 0.7 };

export type ImageSource = 'camera' | 'gallery';

/** A file as a picker hands it over. It may be gone after a restart. */
export interface PickedFile {
  name: string;
  mimeType?: string;
  /** In bytes. */
  size: number;
  uri: string;
  read(): Promise<Uint8Array<ArrayBuffer>>;
}

/** The finding that photos are being picked for. It need not exist yet. */
export interface PhotoTarget {
  inspectionId: string;
  findingId: string;
}

export interface Size {
  width: number;
  height: number;
}

export interface Jpeg extends Size {
  bytes: Uint8Array;
}

/** A picked image with what its header tells: `jpg`, `png`, `heic` and so on, whatever its name says. */
export interface OpenedImage {
  uri: string;
  bytes: Uint8Array<ArrayBuffer>;
  type?: string;
  pixels: number;
}

/** The size with its long side at most `side`. Never larger than it was. */
export function fitted({ width, height }: Size, side: number): Size {
  const scale = Math.min(1, side / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** Each code has its text under `media` in the locale files. */
export class MediaError extends Error {
  constructor(
    readonly code: 'notImage' | 'damaged' | 'imageTooLarge' | 'fileTooLarge' | 'fileEmpty' | 'cameraDenied',
    readonly fileName = '',
  ) {
    super(code);
    this.name = 'MediaError';
  }
}
