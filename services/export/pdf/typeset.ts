import type { PdfRenderer } from 'takumi-pdf/no-init';
import { MARGIN, type Sheet } from '@/reports/html/document';
import { markup, type Markup } from '@/reports/html/markup';
import type { Setting } from '@/reports/html/setting';
import { hasRightToLeft, printable } from '@/reports/text';

/** A setting as plain data, which can be sent to a worker. */
export interface Manuscript {
  body: string;
  header: string;
  footer: string;
  css: string;
  families: string[];
  sheet: Sheet;
  language: string;
  title: string;
  author: string;
}

export function manuscriptOf(setting: Setting): Manuscript {
  const { document, css, families, title } = setting;
  const footer = setting.footer(
    markup`<span class="pageNumber"></span>`,
    markup`<span class="totalPages"></span>`,
  );
  // Direction marks end up in copied text, so they are kept only where two directions meet.
  const marked = hasRightToLeft(setting.body.source);
  const html = ({ source }: Markup) => (marked ? source : source.replace(/[\u2066-\u2069]/g, ''));
  return {
    body: html(setting.body),
    header: html(markup`<div class="above">${setting.header}</div>`),
    footer: html(markup`<div class="below">${footer}</div>`),
    css,
    families,
    sheet: document.sheet,
    language: document.locale.language,
    title,
    author: printable(document.author),
  };
}

/** Thai has no spaces between words, and takumi-pdf no dictionary to find them. */
const withThaiBreaks = (html: string): string =>
  html.replace(/[\u0E01-\u0E5B]+/g, (run) =>
    [...new Intl.Segmenter('th', { granularity: 'word' }).segment(run)]
      .map((word) => word.segment)
      .join('\u200B'),
  );

/** A tagged PDF with an outline. The renderer must have the manuscript's fonts. */
export const typeset = (
  renderer: PdfRenderer,
  { body, header, footer, css, families, sheet, language, title, author }: Manuscript,
  pictures: ReadonlyMap<string, Uint8Array>,
): Promise<Uint8Array> =>
  renderer.render(withThaiBreaks(body), {
    css,
    header,
    footer,
    pages: { first: { header: false } },
    size: sheet,
    margin: MARGIN,
    fontFamilies: families,
    images: [...pictures].map(([src, data]) => ({ src, data })),
    lang: language,
    metadata: { title, authors: author ? [author] : [] },
    outline: true,
    uncoveredText: 'placeholder',
  });
