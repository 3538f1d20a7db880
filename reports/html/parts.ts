import { inkOn, tones, type Tone } from '@/config/theme';
import type { Letterhead, ReportImage, ReportRisk } from '@/domain/report';
import type { ReportLocale } from '../locale';
import { excerpt } from '../text';
import type { Pages, Picture, Sheet } from './document';
import { inline, markup, paragraphs, type Content, type Markup } from './markup';

/** What every part of a document needs to know. */
export interface Context {
  locale: ReportLocale;
  /** The page within its margins. */
  area: Sheet;
  missing: ReadonlySet<string>;
}

const LOGO = { width: 190, height: 52 };
const CHIP_LENGTH = 60;

/** An image whose size was not recorded is given the box of a usual photo. */
export const aspectOf = ({ width, height }: Sheet): number => (width && height ? width / height : 4 / 3);

/** The largest size of the image's proportions within the box. */
export function fitted(image: Sheet, box: Sheet): Sheet {
  const width = Math.min(box.width, box.height * aspectOf(image));
  return { width, height: width / aspectOf(image) };
}

export function picture({ locale, missing }: Context, key: string, size: Sheet, name: string): Markup {
  const box = markup`width:${size.width}px;height:${size.height}px`;
  return missing.has(key)
    ? markup`<div class="absent" style="${box}">${locale.t('report.photoMissing')}</div>`
    : markup`<img src="${key}" alt="${name}" style="${box};object-fit:contain">`;
}

/** The label always accompanies the colour, so that a greyscale copy loses nothing. */
export const riskChip = ({ label, color }: ReportRisk): Markup => {
  const paint = markup`background:${color};border-color:rgba(0,0,0,0.2);color:${inkOn(color)}`;
  return markup`<div class="chip" style="${paint}">${inline(excerpt(label, CHIP_LENGTH))}</div>`;
};

export const toneChip = (label: string, tone: Tone): Markup => {
  const { text, fill, border } = tones[tone];
  return markup`<div class="chip" style="background:${fill};border-color:${border};color:${text}">${label}</div>`;
};

/** A labelled value; nothing where there is no value. */
export const fact = (label: string, text: string): Content =>
  text.trim() !== '' && markup`<div class="fill"><p class="label">${label}</p>${paragraphs(text)}</div>`;

export const figure = (count: string, caption: Markup): Markup =>
  markup`<div class="figure"><p class="count">${count}</p><div class="row">${caption}</div></div>`;

export interface Column {
  title: string;
  /** In pixels; the column without one takes the rest. */
  width?: number;
}

export function table(columns: readonly Column[], rows: readonly Content[][]): Markup {
  const last = (at: number) => at === columns.length - 1 && markup` class="last"`;
  const heads = columns.map(
    ({ title, width }, at) =>
      markup`<th${last(at)}${!!width && markup` style="width:${width}px"`}>${title}</th>`,
  );
  const lines = rows.map(
    (cells) => markup`<tr>${cells.map((cell, at) => markup`<td${last(at)}>${cell}</td>`)}</tr>`,
  );
  return markup`<table><thead><tr>${heads}</tr></thead><tbody>${lines}</tbody></table>`;
}

export const logoPicture = (locale: ReportLocale, logo: ReportImage | null): Picture[] =>
  logo ? [{ key: logo.key, name: locale.t('report.logo') }] : [];

interface Frame extends Letterhead {
  /** What sort of document it is, where the title does not say. */
  kind?: string;
  title: string;
  date: string;
  /** Beside the kind, in the letterhead. */
  badge?: Markup;
  /** Beside the client, under the title. */
  facts: Content;
  /** At the start of every footer. */
  footnote: Content;
  content: Content;
}

/** What all documents have in common: letterhead, title, client, running header and footer. */
export function framed(context: Context, frame: Frame): Pages {
  const { t, rightToLeft } = context.locale;
  const { company, client, kind = '', title, date } = frame;
  const direction = rightToLeft ? 'rtl' : 'ltr';
  const logo =
    company.logo && picture(context, company.logo.key, fitted(company.logo, LOGO), t('report.logo'));
  const running = [client.name, title].map((text) => inline(excerpt(text, 60))).join(' · ');
  return {
    body: markup`
      <div class="document" dir="${direction}">
        <div class="letterhead">
          ${logo}
          <div class="fill company">${paragraphs(company.name || kind)}</div>
          ${company.name && kind && markup`<p class="fixed kind">${kind}</p>`}
          ${frame.badge}
        </div>
        <h1>${inline(title)}</h1>
        <div class="facts">
          <div class="fill wide">
            <p class="label">${t('fields.client')}</p>
            <div class="strong">${paragraphs(client.name)}</div>
            ${client.note && markup`<div class="soft">${paragraphs(client.note)}</div>`}
          </div>
          ${frame.facts}
        </div>
        ${frame.content}
      </div>`,
    header: markup`
      <div class="band header" dir="${direction}">
        <p class="fill">${running}</p>
        <p class="fixed">${company.name && `${inline(excerpt(company.name, 36))} · `}${inline(date)}</p>
      </div>`,
    footer: (page, pages) => {
      const counters: Record<string, Content> = { '{page}': page, '{pages}': pages };
      const numbering = t('report.page', { page: '{page}', pages: '{pages}' })
        .split(/(\{pages?\})/)
        .map((piece) => counters[piece] ?? piece);
      return markup`
        <div class="band footer" dir="${direction}">
          <p class="fill">${frame.footnote}</p>
          <p class="fixed">${numbering}</p>
        </div>`;
    },
  };
}
