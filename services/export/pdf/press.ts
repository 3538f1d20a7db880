import { fromByteArray } from 'base64-js';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import type { Family } from '@/reports/fonts';
import { MARGIN, type Sheet } from '@/reports/html/document';
import { Markup } from '@/reports/html/markup';
import { webPage, type Setting } from '@/reports/html/setting';
import { fontFiles } from './fontFiles';
import { PAGE_RULE } from './pageRule';
import { bandPages, points, stamp } from './stamp';
import type { OpenPress, Pictures, Printed, WarmPress } from './types';

/** expo-print never answers when its web view is ended for want of memory. */
const PATIENCE = { base: 60_000, perMegabyte: 5_000 };

async function fontFace(family: Family, weight: string, module: number): Promise<string> {
  const { localUri } = await Asset.fromModule(module).downloadAsync();
  const source = `data:application/octet-stream;base64,${await new File(localUri!).base64()}`;
  return `@font-face { font-family: "${family}"; font-weight: ${weight}; font-display: swap; src: url(${source}); }`;
}

async function fontFaces(families: readonly Family[]): Promise<string> {
  const faces = families.flatMap((family) =>
    Object.entries(fontFiles[family]).map(([weight, module]) => fontFace(family, weight, module)),
  );
  return (await Promise.all(faces)).join('\n');
}

/** The print web view cannot read the app's files. Quotes in users' text are escaped, so only images match. */
const withPictures = ({ source }: Markup, pictures: Pictures): Markup =>
  new Markup(
    source.replace(
      / src="([^"]+)"/g,
      (_, key: string) => ` src="data:image/jpeg;base64,${fromByteArray(pictures.get(key)!)}"`,
    ),
  );

async function printHtml(html: string, { width, height }: Sheet): Promise<Uint8Array> {
  const { top, right, bottom, left } = MARGIN;
  const printing = printToFileAsync({
    html,
    width: Math.round(points(width)),
    height: Math.round(points(height)),
    // iOS reads these, Android the page's own `@page` rule.
    margins: { top: points(top), right: points(right), bottom: points(bottom), left: points(left) },
    // Android would otherwise apply the system's text size.
    textZoom: 100,
  });
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeOut = new Promise<never>((_, reject) => {
    const patience = PATIENCE.base + (html.length / 1e6) * PATIENCE.perMegabyte;
    timer = setTimeout(() => reject(new Error('Printing timed out')), patience);
  });
  const file = new File((await Promise.race([printing, timeOut]).finally(() => clearTimeout(timer))).uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}

async function print(setting: Setting, pictures: Pictures, signal: AbortSignal): Promise<Printed> {
  const css = PAGE_RULE + (await fontFaces(setting.families));
  const printPage = (html: string) => {
    if (signal.aborted) throw new Error('Cancelled');
    return printHtml(html, setting.document.sheet);
  };
  const html = webPage(setting, withPictures(setting.body, pictures), css);
  const bytes = await stamp(setting, await printPage(html), (pages) =>
    printPage(webPage(setting, bandPages(setting, pages), css)),
  );
  return { bytes, html };
}

/** A job cannot be stopped, and a second one at the same time corrupts both. */
let queue: Promise<unknown> = Promise.resolve();

/** The system's own print engine, through expo-print. */
export const openPress: OpenPress = (_families, signal) => (setting, pictures) => {
  const printed = queue.then(() => print(setting, pictures, signal));
  queue = printed.then(
    () => undefined,
    () => undefined,
  );
  return printed;
};

/** It starts afresh for every job. */
export const warmPress: WarmPress = () => undefined;
