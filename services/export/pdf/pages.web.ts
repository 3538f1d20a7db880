/* eslint-disable @typescript-eslint/no-require-imports -- Metro bundles an asset when it is required. */
import { Asset } from 'expo-asset';
import type * as PdfJs from 'pdfjs-dist';

export interface PdfPages {
  count: number;
  /** Width over height. */
  aspect: number;
  /** Draws a page, counted from 1. The function returned stops that and frees the bitmap. */
  draw(number: number, canvas: HTMLCanvasElement): () => void;
  close(): Promise<void>;
}

/** Pages are drawn finer than the screen, to stay readable when zoomed on a phone. */
const FINENESS = 2;
const MOST_PIXELS_WIDE = 1800;

/** pdf.js is shipped as it comes, in two files that the bundler treats as assets. */
async function loadPdfJs(): Promise<typeof PdfJs> {
  const library = Asset.fromModule(require('pdfjs-dist/legacy/build/pdf.min.mjs')).uri;
  const pdfJs = (await import(/* @metro-ignore */ library)) as typeof PdfJs;
  pdfJs.GlobalWorkerOptions.workerSrc = Asset.fromModule(
    require('pdfjs-dist/legacy/build/pdf.worker.min.mjs'),
  ).uri;
  return pdfJs;
}

export async function openPages(bytes: Uint8Array): Promise<PdfPages> {
  // pdf.js takes the buffer for itself.
  const file = await (await loadPdfJs()).getDocument({ data: bytes.slice(), isEvalSupported: false }).promise;
  const { width, height } = (await file.getPage(1)).getViewport({ scale: 1 });
  return {
    count: file.numPages,
    aspect: width / height,
    draw(number, canvas) {
      let erased = false;
      let task: PdfJs.RenderTask | undefined;
      file
        .getPage(number)
        .then(async (page) => {
          if (erased) return;
          const pixels = Math.min(canvas.clientWidth * devicePixelRatio * FINENESS, MOST_PIXELS_WIDE);
          const viewport = page.getViewport({ scale: pixels / width });
          canvas.width = viewport.width;
          canvas.height = viewport.height;
          task = page.render({ canvasContext: canvas.getContext('2d')!, viewport });
          await task.promise.finally(() => page.cleanup());
        })
        .catch((error) => erased || console.error(error));
      return () => {
        erased = true;
        task?.cancel();
        canvas.width = canvas.height = 0;
      };
    },
    close: () => file.destroy(),
  };
}
