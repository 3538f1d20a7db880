import UPNG from '@pdf-lib/upng';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { PRINT_COPY_PIXELS } from '@/config/print';
import { fitted, PHOTO_PIXELS, QUALITY, type Jpeg, type OpenedImage, type Size } from './picked';

/** The photo and its print copy. The manipulator loads an image upright and saves it without metadata. */
export async function encodeCopies({ uri, type }: OpenedImage): Promise<[photo: Jpeg, print: Jpeg]> {
  // Bitmaps live outside the JavaScript heap, so the garbage collector would free them too late.
  const held: { release(): void }[] = [];

  async function render(source: string | ImageRef, size?: Size): Promise<ImageRef> {
    const context = ImageManipulator.manipulate(source);
    held.push(context);
    const image = await (size ? context.resize(size) : context).renderAsync();
    held.push(image);
    return image;
  }

  /** Android writes transparent pixels into a JPEG as black, and the manipulator cannot draw a background. */
  async function onWhite(image: ImageRef): Promise<ImageRef> {
    const file = new File((await image.saveAsync({ format: SaveFormat.PNG })).uri);
    try {
      const pixels = new Uint8Array(UPNG.toRGBA8(UPNG.decode((await file.bytes()).buffer))[0]!);
      if (!whiten(pixels)) return image;
      file.write(new Uint8Array(UPNG.encode([pixels.buffer], image.width, image.height, 0)));
      return await render(file.uri);
    } finally {
      file.delete();
    }
  }

  try {
    const original = await render(uri);
    const resized = await render(original, fitted(original, PHOTO_PIXELS));
    const photo = type === 'jpg' || type === 'heic' ? resized : await onWhite(resized);
    const print = await render(photo, fitted(photo, PRINT_COPY_PIXELS));
    return [await jpegOf(photo, QUALITY.photo), await jpegOf(print, QUALITY.print)];
  } finally {
    for (const object of held) object.release();
  }
}

/** Lays RGBA pixels over white, and tells whether any of them was transparent. */
function whiten(pixels: Uint8Array): boolean {
  let transparent = false;
  for (let alpha = 3; alpha < pixels.length; alpha += 4) {
    const cover = pixels[alpha]! / 255;
    if (cover === 1) continue;
    transparent = true;
    for (let at = alpha - 3; at < alpha; at++) pixels[at] = 255 - (255 - pixels[at]!) * cover;
    pixels[alpha] = 255;
  }
  return transparent;
}

async function jpegOf(image: ImageRef, compress: number): Promise<Jpeg> {
  const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress });
  const file = new File(uri);
  const bytes = await file.bytes();
  file.delete();
  return { bytes, width, height };
}
