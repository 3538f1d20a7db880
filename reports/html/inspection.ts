import { limits } from '@/config/limits';
import { papers } from '@/config/print';
import type { Report, ReportContent } from '@/domain/report';
import { reportFileName } from '../fileName';
import type { ReportLocale } from '../locale';
import { excerpt, spacedFingerprint } from '../text';
import { textArea, type Pages, type PrintDocument } from './document';
import { findingSection, photoName } from './finding';
import { inline, markup, paragraphs, type Markup } from './markup';
import { fact, figure, framed, logoPicture, riskChip, table, toneChip, type Context } from './parts';
import { signatureSection } from './signatures';

/** The action list gives the start of each description; the finding itself has all of it. */
const SUMMARY_LENGTH = 160;

function totals({ t, number }: ReportLocale, { totals, findings }: ReportContent): Markup {
  const shares = totals.map(
    ({ color, count }) => markup`<div style="flex:${count} 1 0;background:${color}"></div>`,
  );
  return markup`
    <section class="keep">
      <h2>${t('report.summary')}</h2>
      <div class="bar">${shares}</div>
      <div class="figures">
        ${totals.map((total) => figure(number(total.count), riskChip(total)))}
        ${figure(number(findings.length), toneChip(t('report.total'), 'neutral'))}
      </div>
    </section>`;
}

function actionList({ t, day, number }: ReportLocale, { findings }: ReportContent): Markup {
  const columns = [
    { title: t('report.number'), width: 44 },
    { title: t('kind.finding') },
    { title: t('fields.risk'), width: 106 },
    { title: t('fields.responsible'), width: 124 },
    { title: t('fields.deadline'), width: 100 },
  ];
  const rows = findings.map((finding, index) => [
    markup`<p class="strong">${number(index + 1)}</p>`,
    paragraphs(excerpt(finding.description, SUMMARY_LENGTH) || '–'),
    markup`<div class="row">${riskChip(finding.risk)}</div>`,
    paragraphs(excerpt(finding.responsible, SUMMARY_LENGTH) || '–'),
    [
      paragraphs(finding.deadline ? day(finding.deadline) : '–'),
      finding.status === 'done' && markup`<p class="soft">✓ ${t('status.done')}</p>`,
    ],
  ]);
  return markup`<section><h2>${t('report.actions')}</h2>${table(columns, rows)}</section>`;
}

function inspectionPages(context: Context, report: Report, title: string): Pages {
  const { locale } = context;
  const { t } = locale;
  const { content, fingerprint } = report;
  const { inspection, findings } = content;
  const date = locale.day(inspection.date);
  const heading = markup`<h2>${t('kinds.finding')}</h2>`;
  return framed(context, {
    ...content,
    kind: t('report.title'),
    title,
    date,
    badge: fingerprint ? toneChip(t('status.signed'), 'valid') : toneChip(t('report.draft'), 'upcoming'),
    facts: [
      fact(t('fields.location'), inspection.location),
      fact(t('fields.date'), date),
      fact(t('fields.inspector'), inspection.inspector),
    ],
    footnote: fingerprint
      ? inline(`SHA-256 ${spacedFingerprint(fingerprint)}`)
      : markup`<span class="draft">${t('report.draft')}</span> · ${t('report.draftNote')}`,
    content: [
      findings.length > 0
        ? [totals(locale, content), actionList(locale, content)]
        : markup`${heading}<p>${t('report.noFindings')}</p>`,
      findings.map((finding, index) => findingSection(context, finding, index, index === 0 && heading)),
      signatureSection(locale, report),
    ],
  });
}

export const hasTooManyPhotos = ({ content }: Report): boolean =>
  content.findings.reduce((sum, { photos }) => sum + photos.length, 0) > limits.photosPerPdf;

/** The report of one inspection, signed or draft. */
export function inspectionDocument(report: Report, locale: ReportLocale): PrintDocument {
  const { company, inspection, findings } = report.content;
  const sheet = papers[locale.paper];
  const title = inspection.title.trim() || locale.t('report.title');
  const photos = findings.flatMap((finding, index) =>
    finding.photos.map(({ key }, at) => ({ key, name: photoName(locale, index, at) })),
  );
  return {
    title,
    author: company.name || inspection.inspector,
    fileName: reportFileName(report.content, 'pdf'),
    locale,
    sheet,
    pictures: [...logoPicture(locale, company.logo), ...photos],
    pages: (missing) => inspectionPages({ locale, area: textArea(sheet), missing }, report, title),
  };
}
