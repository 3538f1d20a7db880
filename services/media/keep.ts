import { imageMeta, type ImageMeta } from 'image-meta';
import { limits, MEGABYTE } from '@/config/limits';
import type { StoredFile } from '@/domain/commands/records';
import { encodeCopies } from './encode';
import { storeFile } from './files';
import { MediaError, type PickedFile, type Size } from './picked';

export type StoredImage = StoredFile & Size & { remoteKey: string; printKey: string };

/** What both browsers and phones can decode. */
const READABLE = ['jpg', 'png', 'heic', 'webp', 'avif', 'gif', 'bmp'];

/** image-meta slices off the rest of a JPEG at every marker. With this, it gets a view instead of a copy. */
const uncopied = (bytes: Uint8Array, start?: number, end?: number): Uint8Array => {
  const view = bytes.subarray(start, end);
  return Object.assign(view, { slice: (from?: number, to?: number) => uncopied(view, from, to) });
};

/** An image's type and size without decoding it, or undefined if the bytes are no image. */
export function headerOf(bytes: Uint8Array): ImageMeta | undefined {
  try {
    return imageMeta(uncopied(bytes));
  } catch {
    return undefined;
  }
}

/** Stores any picked image as an upright JPEG with its print copy. The limits are checked before decoding. */
export async function keepImage(file: PickedFile): Promise<StoredImage> {
  if (file.size > limits.imageMegabytes * MEGABYTE) throw new MediaError('imageTooLarge', file.name);
  const bytes = await file.read();
  const { type = '', width = 0, height = 0 } = headerOf(bytes) ?? {};
  if (!READABLE.includes(type)) throw new MediaError('notImage', file.name);
  const pixels = width * height;
  if (pixels > limits.imageMegapixels * 1e6) throw new MediaError('imageTooLarge', file.name);
  const [photo, print] = await encodeCopies({ uri: file.uri, bytes, type, pixels }).catch(() => {
    throw new MediaError('damaged', file.name);
  });
  return {
    remoteKey: await storeFile(photo.bytes),
    printKey: await storeFile(print.bytes),
    width: photo.width,
    height: photo.height,
    mimeType: 'image/jpeg',
  };
}

/** Stores a file of any type as it is. */
export async function keepAttachment({ name, size, mimeType, read }: PickedFile): Promise<StoredFile> {
  if (size > limits.attachmentMegabytes * MEGABYTE) throw new MediaError('fileTooLarge', name);
  if (size === 0) throw new MediaError('fileEmpty', name);
  return { remoteKey: await storeFile(await read()), fileName: name, mimeType };
}
