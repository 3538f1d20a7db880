import { Document, Footer, Header, Packer, Paragraph, type IStylesOptions } from 'docx';
import JSZip from 'jszip';
import { papers } from '@/config/print';
import { colors, tones } from '@/config/theme';
import type { Report } from '@/domain/report';
import type { Markup } from '@/reports/html/markup';
import type { ReportLocale } from '@/reports/locale';
import { excerpt } from '@/reports/text';
import { inSlices } from '../slices';
import { bodyOf, type Context } from './body';
import { Pictures, type Picture } from './pictures';
import { field, hex, Writer } from './writer';

const TWIPS_PER_PIXEL = 15;
const MARGIN = 1020;
/** The library makes the package with an empty paragraph wherever our own XML goes. */
const EMPTY = '<w:p/>';

/** Sizes are in half-points. Fonts that every word processor has, or has a twin of. */
function stylesFor({ language }: ReportLocale): IStylesOptions {
  const [brand, ink, soft] = [hex(colors.brand.DEFAULT), hex(colors.ink.DEFAULT), hex(colors.ink.soft)];
  const heading = (outlineLevel: number, size: number, color: string) => ({
    run: { size, color, bold: true },
    paragraph: { outlineLevel, keepNext: true, spacing: { before: 320, after: 100 } },
  });
  const rule = (color: string, size: number) => ({
    bottom: { style: 'single', color, size, space: 4 } as const,
  });
  const styles = [
    { id: 'Label', run: { size: 17, color: soft } },
    {
      id: 'Letterhead',
      run: { size: 24, bold: true, color: brand },
      paragraph: { border: rule(brand, 12), spacing: { before: 60, after: 280 } },
    },
    {
      id: 'Warning',
      run: { bold: true, color: hex(tones.upcoming.text) },
      paragraph: {
        shading: { type: 'clear', fill: hex(tones.upcoming.fill) } as const,
        spacing: { after: 200 },
      },
    },
    { id: 'Signature', paragraph: { border: rule(soft, 4), spacing: { before: 120, after: 60 } } },
    { id: 'Fingerprint', run: { font: 'Courier New', size: 17 } },
    { id: 'Gap', run: { size: 8 } },
  ];
  return {
    default: {
      document: {
        run: {
          font: { ascii: 'Arial', hAnsi: 'Arial', cs: 'Arial' },
          size: 20,
          color: ink,
          language: { value: language, eastAsia: language, bidirectional: language },
        },
      },
      title: {
        run: { size: 40, bold: true, color: ink },
        paragraph: { spacing: { before: 40, after: 200 } },
      },
      heading1: heading(0, 28, brand),
      heading2: heading(1, 23, ink),
    },
    paragraphStyles: [
      { id: 'Normal', name: 'Normal', quickFormat: true },
      ...styles.map((style) => ({ ...style, name: style.id, basedOn: 'Normal' })),
    ],
  };
}

/** The numbers are fields, so they stay right when the file is edited. */
function pageNumbers({ t, write }: Context): Markup {
  const fields: Record<string, Markup> = { '\0': field('PAGE'), '\x01': field('NUMPAGES') };
  const pieces = t('report.page', { page: '\0', pages: '\x01' }).split(/(\p{Cc})/u);
  const runs = pieces.map((piece) => fields[piece] ?? write.runs(piece));
  return write.paragraph(runs, { style: 'Label', alignEnd: true });
}

/** Puts `content` in the `place` within a part of the package. */
async function fill(
  zip: JSZip,
  part: string,
  place: string | RegExp,
  content: Iterable<Markup>,
): Promise<void> {
  const [before, after] = (await zip.file(part)!.async('string')).split(place);
  const pieces = [Buffer.from(before!)];
  await inSlices(content, ({ source }) => pieces.push(Buffer.from(source)));
  zip.file(part, Buffer.concat([...pieces, Buffer.from(after!)]));
}

/** The report as an editable Word file. `photos` holds its images by media key. */
export async function wordFile(
  report: Report,
  photos: ReadonlyMap<string, Picture>,
  locale: ReportLocale,
): Promise<NodeJS.ReadableStream> {
  const { t, paper, rightToLeft } = locale;
  const { client, company, inspection } = report.content;
  const width = Math.round(papers[paper].width * TWIPS_PER_PIXEL);
  const height = Math.round(papers[paper].height * TWIPS_PER_PIXEL);
  const write = new Writer(rightToLeft, width - 2 * MARGIN);
  const context = { ...locale, write, photos, pictures: new Pictures() };

  const title = excerpt(inspection.title, 60) || t('report.title');
  const author = excerpt(inspection.inspector || company.name, 100) || t('app.name');
  const running = [report.fingerprint ? '' : t('report.draft'), excerpt(client.name, 50), title];
  const header = write.text(running.filter(Boolean).join(' · '), { style: 'Label' });
  const document = new Document({
    title,
    creator: author,
    lastModifiedBy: author,
    styles: stylesFor(locale),
    sections: [
      {
        properties: {
          page: {
            size: { width, height },
            margin: { top: 1300, bottom: 1200, left: MARGIN, right: MARGIN, header: 620, footer: 560 },
          },
        },
        headers: { default: new Header({ children: [new Paragraph({})] }) },
        footers: { default: new Footer({ children: [new Paragraph({})] }) },
        children: [new Paragraph({})],
      },
    ],
  });
  const zip = await JSZip.loadAsync(await Packer.toBuffer(document));
  await fill(zip, 'word/header1.xml', EMPTY, header);
  await fill(zip, 'word/footer1.xml', EMPTY, [pageNumbers(context)]);
  await fill(zip, 'word/document.xml', EMPTY, bodyOf(context, report));
  await fill(zip, 'word/_rels/document.xml.rels', /(?=<\/Relationships>)/, context.pictures.relations());
  for (const [{ bytes }, name] of context.pictures.fileNames) {
    zip.file(`word/media/${name}`, bytes, { compression: 'STORE' });
  }
  return zip.generateNodeStream({ compression: 'DEFLATE' });
}
