import { readFileSync } from 'node:fs';
import { initSync, PdfRenderer } from 'takumi-pdf/no-init';
import type { PrintDocument } from '@/reports/html/document';
import { settingOf } from '@/reports/html/setting';
import { reportLocale } from '@/reports/locale';
import { fontPaths } from '@/scripts/glyphs/files';
import { translator } from '@/server/translator';
import { manuscriptOf } from '@/services/export/pdf/manuscript';

initSync({ module: readFileSync('node_modules/takumi-pdf/pkg/takumi_pdf_wasm_bg.wasm') });

export const localeOf = (language = 'en', country = 'GB') =>
  reportLocale(translator(language), language, country);

/** The PDF as the web app's worker makes it. Pictures that are not given count as missing. */
export async function print(document: PrintDocument, pictures = new Map<string, Uint8Array>()) {
  const missing = document.pictures.map(({ key }) => key).filter((key) => !pictures.has(key));
  const setting = settingOf(document, new Set(missing));
  const renderer = new PdfRenderer();
  for (const { family, weight, path } of fontPaths()) {
    if (setting.families.includes(family)) {
      await renderer.registerFont({ name: family, weight, data: readFileSync(path) });
    }
  }
  const { html, options } = manuscriptOf(setting, pictures);
  const bytes = await renderer.render(html, options);
  renderer.free();
  return bytes;
}
