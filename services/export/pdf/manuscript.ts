import type { RenderOptions } from 'takumi-pdf/no-init';
import { MARGIN } from '@/reports/html/document';
import { markup, type Markup } from '@/reports/html/markup';
import type { Setting } from '@/reports/html/setting';
import { BAND_INSET } from '@/reports/html/styles';
import { hasRightToLeft, printable } from '@/reports/text';
import type { Pictures } from './types';

/** The arguments of takumi-pdf's `render`, as plain data that can be sent to a worker. */
export interface Manuscript {
  html: string;
  options: RenderOptions;
  /** About how many bytes the engine will need. */
  memory: number;
}

/** takumi-pdf keeps a header and a footer 20 px from the sheet's edge by itself. */
const INSET = BAND_INSET - 20;

/** As measured on reports of 50 to 2,000 findings. The most is what WebAssembly hands out in one piece. */
const MEMORY = { perCharacter: 200, perPictureByte: 4, most: 2e9 };

function memoryFor({ body }: Setting, pictures: Pictures): number {
  const bytes = [...pictures.values()].reduce((sum, { length }) => sum + length, 0);
  return Math.min(MEMORY.most, body.source.length * MEMORY.perCharacter + bytes * MEMORY.perPictureByte);
}

/** Thai has no spaces between words, and takumi-pdf no dictionary to find them. */
const withThaiBreaks = (html: string): string =>
  html.replace(/[\u0E01-\u0E5B]+/g, (run) =>
    [...new Intl.Segmenter('th', { granularity: 'word' }).segment(run)]
      .map((word) => word.segment)
      .join('\u200B'),
  );

/** For a tagged PDF with an outline. */
export function manuscriptOf(setting: Setting, pictures: Pictures): Manuscript {
  const { document, css, families, title } = setting;
  const footer = setting.footer(
    markup`<span class="pageNumber"></span>`,
    markup`<span class="totalPages"></span>`,
  );
  // Direction marks end up in copied text, so they are kept only where two directions meet.
  const marked = hasRightToLeft(setting.body.source);
  const html = ({ source }: Markup) =>
    withThaiBreaks(marked ? source : source.replace(/[\u2066-\u2069]/g, ''));
  return {
    html: html(setting.body),
    memory: memoryFor(setting, pictures),
    options: {
      css,
      header: html(markup`<div style="padding:${INSET}px ${MARGIN.right}px 0">${setting.header}</div>`),
      footer: html(markup`<div style="padding:0 ${MARGIN.right}px ${INSET}px">${footer}</div>`),
      pages: { first: { header: false } },
      size: document.sheet,
      margin: MARGIN,
      fontFamilies: families,
      images: [...pictures].map(([src, data]) => ({ src, data })),
      lang: document.locale.language,
      metadata: { title, authors: [printable(document.author)].filter(Boolean) },
      outline: true,
      uncoveredText: 'placeholder',
    },
  };
}
