import { join } from 'node:path';
import { decodePDFRawStream, PDFDocument } from '@cantoo/pdf-lib';

// pdf.js is an ES module, which only Node's own loader can require.
const load = process.getBuiltinModule('module').createRequire(join(process.cwd(), 'package.json'));
const pdfjs = () => load('pdfjs-dist/legacy/build/pdf.mjs');

/** In points from the page's top left corner. Pages count from 1. */
export interface PdfBox {
  page: number;
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface PdfImage extends PdfBox {
  pixels: { width: number; height: number };
  /** Red, green and blue at a place given in fractions of the image. */
  colorAt(x: number, y: number): number[];
}

const tidy = (text: string) =>
  text
    .replace(/[\u200B\u2066-\u2069]/g, '')
    .replace(/\s+/g, ' ')
    .trim();

async function imagesOf(page, operators): Promise<PdfImage[]> {
  const { OPS, Util } = pdfjs();
  const images: PdfImage[] = [];
  const saved = [];
  let matrix = page.getViewport({ scale: 1 }).transform;
  for (const [at, operator] of operators.fnArray.entries()) {
    const values = operators.argsArray[at];
    if (operator === OPS.save) saved.push(matrix);
    else if (operator === OPS.restore) matrix = saved.pop();
    else if (operator === OPS.transform) matrix = Util.transform(matrix, values);
    else if (operator === OPS.paintImageXObject) {
      const store = values[0].startsWith('g_') ? page.commonObjs : page.objs;
      const { width, height, data } = await new Promise<any>((resolve) => store.get(values[0], resolve));
      const [left, top, right, bottom] = Util.getAxialAlignedBoundingBox([0, 0, 1, 1], matrix);
      images.push({
        page: page.pageNumber,
        x: left,
        y: top,
        width: right - left,
        height: bottom - top,
        pixels: { width, height },
        colorAt(x, y) {
          const start =
            (Math.floor(y * height) * width + Math.floor(x * width)) * (data.length / width / height);
          return [...data.subarray(start, start + 3)];
        },
      });
    }
  }
  return images;
}

/** The colour of each stroked path, as `#rrggbb`. */
function strokesOf(operators): string[] {
  const { OPS, Util } = pdfjs();
  let color = '#000000';
  return operators.fnArray.flatMap((operator, at) => {
    if (operator === OPS.setStrokeRGBColor) color = Util.makeHexColor(...operators.argsArray[at]);
    return operator === OPS.stroke ? [color] : [];
  });
}

/** The texts that a page declares for clusters of glyphs, in order. pdf.js does not read them. */
function actualTexts(page): string[] {
  const contents = page.node.Contents();
  const streams = contents.asArray?.() ?? [contents];
  const content = Buffer.concat(
    streams.map((ref) => decodePDFRawStream(page.doc.context.lookup(ref)).decode()),
  );
  return [...content.toString('latin1').matchAll(/\/ActualText\s*(?:<FEFF(\w*)>|\((.*?)\)\s*>>)/g)].map(
    ([, hex, plain]) => plain ?? Buffer.from(hex, 'hex').swap16().toString('utf16le'),
  );
}

/** The page's pieces of text, with each declared text in place of its glyphs. */
async function piecesOf(page, declared: string[]) {
  const pieces = [];
  let cluster: { text: string } | undefined;
  for (const item of (await page.getTextContent({ includeMarkedContent: true })).items) {
    if (item.type === 'beginMarkedContentProps' && item.tag === 'Span' && !item.id && declared.length > 0)
      cluster = { text: declared.shift()! };
    else if (item.type === 'endMarkedContent') cluster = undefined;
    else if (!item.type) {
      pieces.push(cluster && item.str.trim() ? { ...item, str: cluster.text } : item);
      if (cluster && item.str.trim()) cluster.text = '';
    }
  }
  return pieces;
}

async function readPage(page, declared: string[]) {
  const { width, height } = page.getViewport({ scale: 1 });
  const items = await piecesOf(page, declared);
  const operators = await page.getOperatorList();
  return {
    width: width as number,
    height: height as number,
    text: tidy(items.map((item) => item.str + (item.hasEOL ? ' ' : '')).join('')),
    /** Pieces of text, each with its place; `y` is the baseline. */
    runs: items.map((item) => ({
      text: tidy(item.str),
      page: page.pageNumber,
      x: item.transform[4],
      y: height - item.transform[5],
      width: item.width,
      height: item.height,
    })) as (PdfBox & { text: string })[],
    images: await imagesOf(page, operators),
    strokes: strokesOf(operators),
  };
}

const titlesOf = (outline): string[] =>
  (outline ?? []).flatMap((entry) => [tidy(entry.title), ...titlesOf(entry.items)]);

/** What a reader finds in a PDF. White space in texts is reduced to single spaces. */
export async function readPdf(bytes: Uint8Array) {
  const file = await pdfjs().getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const pages: Awaited<ReturnType<typeof readPage>>[] = [];
  for (const [at, page] of (await PDFDocument.load(new Uint8Array(bytes))).getPages().entries()) {
    pages.push(await readPage(await file.getPage(at + 1), actualTexts(page)));
  }
  const read = {
    pages,
    text: pages.map((page) => page.text).join(' '),
    images: pages.flatMap((page) => page.images),
    /** Drawn signatures: the only paths stroked in the pen's colour. */
    signatures: pages.flatMap((page) => page.strokes).filter((color) => color === '#003f78').length,
    title: (await file.getMetadata()).info.Title as string,
    outline: titlesOf(await file.getOutline()),
    tagged: (await file.getMarkInfo())?.Marked === true,
  };
  await file.destroy();
  return read;
}
