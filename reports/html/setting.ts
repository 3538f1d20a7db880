import { chooseFonts, type FontChoice } from '../fonts';
import { printable } from '../text';
import { MARGIN, type Pages, type PrintDocument } from './document';
import type { Markup } from './markup';
import { styles } from './styles';

/** A document ready for an engine: its HTML, its CSS and the fonts that its text needs. */
export interface Setting extends Pages, FontChoice {
  document: PrintDocument;
  title: string;
  css: string;
}

export function settingOf(document: PrintDocument, missing: ReadonlySet<string> = new Set()): Setting {
  const pages = document.pages(missing);
  const text = pages.body.source + pages.header.source + pages.footer(0, 0).source;
  const fonts = chooseFonts(text, document.locale.language);
  return {
    ...pages,
    ...fonts,
    document,
    title: printable(document.title),
    css: styles(document, fonts.families),
  };
}

/** A complete page for a browser engine, with `body` in it. `extraCss` brings the fonts. */
export function webPage({ document, css }: Setting, body: Markup, extraCss: string): string {
  const { sheet, locale } = document;
  return `<!doctype html><html lang="${locale.language}"><head><meta charset="utf-8">
<meta name="viewport" content="width=${Math.round(sheet.width)}">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'">
<style>
@page { margin: ${MARGIN.top}px ${MARGIN.right}px ${MARGIN.bottom}px ${MARGIN.left}px; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { margin: 0; }
@media screen { body { padding: ${MARGIN.left}px; } }
${css}${extraCss}
</style></head><body>${body.source}</body></html>`;
}
