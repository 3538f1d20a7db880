import { papers } from '@/config/print';
import type { Tone } from '@/config/theme';
import type { Dataset } from '@/domain/dataset';
import type { Day } from '@/domain/dates';
import { compareKeys } from '@/domain/order';
import { letterheadOf, reportRisk } from '@/domain/report';
import { clientStatus, COUNTS, ITEM_KINDS, statusName, type Item, type ItemKind } from '@/domain/status';
import { fileName } from '../fileName';
import type { ReportLocale } from '../locale';
import { excerpt } from '../text';
import { textArea, type PrintDocument } from './document';
import { inline, markup, paragraphs, type Content, type Markup } from './markup';
import { fact, figure, framed, logoPicture, riskChip, table, toneChip, type Column } from './parts';

const DESCRIPTION_LENGTH = 400;
const NO_DATE = '9999';
/** A table up to this long is not split, so that its heading never ends a page. */
const SHORT_TABLE = 8;

const main = (text: string, detail: Content): Content => [
  paragraphs(text),
  detail && markup`<p class="soft">${detail}</p>`,
];

function columnsOf({ t }: ReportLocale, kind: ItemKind): Column[] {
  const date = (title: string) => ({ title, width: 104 });
  const details = {
    finding: [
      { title: t('fields.risk'), width: 100 },
      { title: t('fields.responsible'), width: 112 },
      date(t('fields.deadline')),
    ],
    document: [date(t('fields.expiresOn'))],
    device: [date(t('fields.lastReview')), date(t('fields.nextReview'))],
    qualification: [{ title: t('fields.personName'), width: 204 }, date(t('fields.expiresOn'))],
  };
  return [{ title: t(`kind.${kind}`) }, ...details[kind], { title: t('fields.status'), width: 108 }];
}

function detailsOf(data: Dataset, { t, day }: ReportLocale, item: Item): Content[] {
  switch (item.kind) {
    case 'finding': {
      const { description, inspectionId, riskLevelId, responsible } = item.record;
      const inspection = data.get('inspection', inspectionId);
      const source = inspection && [excerpt(inspection.title, 60), day(inspection.date)].filter(Boolean);
      return [
        main(excerpt(description, DESCRIPTION_LENGTH) || '–', source?.map(inline).join(' · ')),
        markup`<div class="row">${riskChip(reportRisk(data.get('riskLevel', riskLevelId)))}</div>`,
        paragraphs(responsible || '–'),
      ];
    }
    case 'document':
      return [paragraphs(item.record.title)];
    case 'device': {
      const { name, serial, lastReview } = item.record;
      return [main(name, serial && `${t('fields.serial')} ${inline(serial)}`), paragraphs(day(lastReview))];
    }
    case 'qualification':
      return [paragraphs(item.record.title), paragraphs(item.record.staffName)];
  }
}

const toneOf = ({ kind, urgency }: Item): Tone =>
  urgency === 'overdue' || urgency === 'upcoming' ? urgency : kind === 'finding' ? 'open' : 'valid';

function kindSection(data: Dataset, locale: ReportLocale, kind: ItemKind, all: readonly Item[]): Markup {
  const { t, day } = locale;
  const rows = all
    .filter((item) => item.kind === kind && item.urgency !== 'done')
    .sort((a, b) => compareKeys(a.due ?? NO_DATE, b.due ?? NO_DATE) || compareKeys(a.record.id, b.record.id))
    .map((item) => [
      ...detailsOf(data, locale, item),
      paragraphs(item.due ? day(item.due) : '–'),
      markup`<div class="row">${toneChip(t(`status.${statusName(item)}`), toneOf(item))}</div>`,
    ]);
  // Findings start high on the first page, which moving them whole would leave nearly blank.
  const whole = kind !== 'finding' && rows.length <= SHORT_TABLE;
  return markup`
    <section class="${whole && 'keep'}">
      <h2>${kind === 'finding' ? t('report.openFindings') : t(`kinds.${kind}`)}</h2>
      ${rows.length > 0 ? table(columnsOf(locale, kind), rows) : markup`<p class="soft">${t('common.none')}</p>`}
    </section>`;
}

/** One client's three counts and every open finding, document, device and qualification, as of `today`. */
export function complianceDocument(
  data: Dataset,
  clientId: string,
  today: Day,
  locale: ReportLocale,
): PrintDocument {
  const { t } = locale;
  const letterhead = letterheadOf(data, clientId);
  const { items, counts } = clientStatus(data, clientId, today);
  const sheet = papers[locale.paper];
  const title = t('report.compliance');
  const date = locale.day(today);
  const figures = COUNTS.map((name) =>
    figure(locale.number(counts[name]), toneChip(t(`status.${name}`), name)),
  );
  const frame = {
    ...letterhead,
    title,
    date,
    facts: fact(t('report.asOf'), date),
    footnote: `${t('report.asOf')} ${inline(date)}`,
    content: [
      markup`<div class="figures counts keep">${figures}</div><p class="soft spaced">${t('report.counts')}</p>`,
      ITEM_KINDS.map((kind) => kindSection(data, locale, kind, items)),
    ],
  };
  return {
    title,
    author: letterhead.company.name,
    fileName: fileName([letterhead.client.name, title, today], 'pdf'),
    locale,
    sheet,
    pictures: logoPicture(locale, letterhead.company.logo),
    pages: (missing) => framed({ locale, area: textArea(sheet), missing }, frame),
  };
}
