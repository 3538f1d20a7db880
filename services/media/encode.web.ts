import { PRINT_COPY_PIXELS } from '@/config/print';
import { colors } from '@/config/theme';
import { fitted, PHOTO_PIXELS, QUALITY, type Jpeg, type OpenedImage } from './picked';

async function decode({ bytes, type }: OpenedImage): Promise<ImageBitmap> {
  const blob = new Blob([bytes]);
  if (type !== 'heic') return createImageBitmap(blob);
  const { heicTo } = await import('heic-to/csp');
  return heicTo({ blob, type: 'bitmap' });
}

function drawn(source: ImageBitmap | OffscreenCanvas, side: number): OffscreenCanvas {
  const { width, height } = fitted(source, side);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d')!;
  context.fillStyle = colors.card;
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, width, height);
  return canvas;
}

async function jpegOf(canvas: OffscreenCanvas, quality: number): Promise<Jpeg> {
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return { bytes: new Uint8Array(await blob.arrayBuffer()), width: canvas.width, height: canvas.height };
}

/** The photo and its print copy. Decoding turns the image upright, and a canvas carries no metadata. */
export async function encodeCopies(image: OpenedImage): Promise<[photo: Jpeg, print: Jpeg]> {
  const bitmap = await decode(image);
  const photo = drawn(bitmap, PHOTO_PIXELS);
  bitmap.close();
  return Promise.all([jpegOf(photo, QUALITY.photo), jpegOf(drawn(photo, PRINT_COPY_PIXELS), QUALITY.print)]);
}
