import { colors, inkOn } from '@/config/theme';
import type { Report, ReportContent, ReportFinding, ReportRisk, ReportSignature } from '@/domain/report';
import type { Markup } from '@/reports/html/markup';
import type { ReportLocale } from '@/reports/locale';
import { excerpt, spacedFingerprint } from '@/reports/text';
import type { Picture, Pictures } from './pictures';
import { signaturePicture } from './signature';
import { hex, type Cell, type Writer } from './writer';

/** In pixels. Two photos fit side by side on A4. */
const PHOTO_BOX = { width: 316, height: 260 };
const LOGO_BOX = { width: 180, height: 56 };
const SIGNATURE_BOX = { width: 240, height: 77 };
const EXCERPT_LENGTH = 140;
/** A finding with less text than this stays on the page of its first photos. */
const SHORT_TEXT = 600;

export interface Context extends ReportLocale {
  write: Writer;
  pictures: Pictures;
  photos: ReadonlyMap<string, Picture>;
}

const pairsOf = <T>(list: T[]): T[][] => list.flatMap((_, at) => (at % 2 ? [] : [list.slice(at, at + 2)]));

const cell = ({ write }: Context, text: string, keepNext?: boolean): Cell => ({
  content: write.text(text, { keepNext }),
});

const label = ({ write }: Context, text: string, fill?: string): Cell => ({
  content: write.text(text, { style: 'Label', keepNext: true }),
  fill,
});

const riskCell = ({ write }: Context, { label, color }: ReportRisk, keepNext?: boolean): Cell => ({
  content: write.text(label, { keepNext }, { bold: true, color: inkOn(`#${hex(color)}`) }),
  fill: color,
});

const heading = ({ write }: Context, text: string): Markup[] => write.text(text, { style: 'Heading1' });

/** Labelled rows; one without a value is left out. */
const facts = (c: Context, rows: [string, string][], keepNext?: boolean): Cell[][] =>
  rows
    .filter(([, value]) => value.trim())
    .map(([name, value]) => [
      { content: c.write.text(name, { style: 'Label', keepNext }) },
      { ...cell(c, value, keepNext), wide: true },
    ]);

function opening(c: Context, { content: { company, client, inspection }, fingerprint }: Report): Markup[] {
  const { t, write } = c;
  const logo = company.logo && c.photos.get(company.logo.key);
  const title = inspection.title.trim();
  return [
    ...(logo ? [write.paragraph([c.pictures.place(logo, LOGO_BOX, t('kind.company'))])] : []),
    ...(company.name.trim() ? write.text(company.name, { style: 'Letterhead' }) : []),
    ...(title ? write.text(t('report.title'), { style: 'Label' }) : []),
    ...write.text(title || t('report.title'), { style: 'Title' }),
    ...(fingerprint
      ? []
      : write.text(`${t('report.draft')} – ${t('report.draftNote')}`, { style: 'Warning' })),
    ...write.table(
      [1, 3],
      facts(c, [
        [t('fields.client'), `${client.name}\n${client.note}`],
        [t('fields.location'), inspection.location],
        [t('fields.date'), c.day(inspection.date)],
        [t('fields.inspector'), inspection.inspector],
      ]),
    ),
  ];
}

function* actionRows(c: Context, findings: ReportFinding[]): Generator<Cell[]> {
  const { t } = c;
  const columns = [
    t('report.number'),
    t('fields.description'),
    t('fields.risk'),
    t('fields.responsible'),
    t('fields.deadline'),
    t('fields.status'),
  ];
  yield columns.map((name) => label(c, name, colors.brand.tint));
  for (const [index, finding] of findings.entries()) {
    yield [
      cell(c, c.number(index + 1)),
      cell(c, excerpt(finding.description, EXCERPT_LENGTH)),
      riskCell(c, finding.risk),
      cell(c, excerpt(finding.responsible, EXCERPT_LENGTH)),
      cell(c, finding.deadline ? c.day(finding.deadline) : ''),
      cell(c, t(`status.${finding.status}`)),
    ];
  }
}

function* overview(c: Context, { totals, findings }: ReportContent): Generator<Markup> {
  const { t, write } = c;
  yield* heading(c, t('report.summary'));
  yield* write.table(
    [1, 3],
    [
      ...totals.map((total) => [riskCell(c, total), cell(c, c.number(total.count))]),
      [{ content: write.text(t('report.total'), { style: 'Label' }) }, cell(c, c.number(findings.length))],
    ],
  );
  yield* heading(c, t('report.actions'));
  yield* write.table([7, 29, 16, 17, 16, 15], actionRows(c, findings), { headed: true });
}

function findingBlocks(c: Context, finding: ReportFinding, index: number): Markup[] {
  const { t, write } = c;
  const photos = finding.photos.map(({ key }, at): Cell => {
    const picture = c.photos.get(key);
    if (!picture) return { content: write.text(t('report.photoMissing'), { style: 'Label' }) };
    const description = t('report.photo', { number: `${index + 1}.${at + 1}` });
    return { content: [write.paragraph([c.pictures.place(picture, PHOTO_BOX, description)])] };
  });
  const columns = [t('fields.risk'), t('fields.responsible'), t('fields.deadline'), t('fields.status')];
  const keepNext = photos.length > 0 && finding.description.length + finding.action.length < SHORT_TEXT;
  const texts = facts(
    c,
    [
      [t('fields.description'), finding.description],
      [t('fields.location'), finding.location],
      [t('fields.action'), finding.action],
    ],
    keepNext,
  );
  return [
    ...write.text(t('finding.numbered', { number: index + 1 }), { style: 'Heading2' }),
    ...write.table(
      [1, 1, 1, 1],
      [
        columns.map((name) => label(c, name, colors.brand.tint)),
        [
          riskCell(c, finding.risk, true),
          cell(c, finding.responsible, true),
          cell(c, finding.deadline ? c.day(finding.deadline) : '–', true),
          cell(c, t(`status.${finding.status}`), true),
        ],
        ...texts,
      ],
    ),
    // Word joins tables that touch.
    ...(photos.length > 0 ? [write.paragraph([], { style: 'Gap', keepNext }), ...grid(c, photos)] : []),
  ];
}

const grid = ({ write }: Context, cells: Cell[]): Iterable<Markup> =>
  write.table(
    [1, 1],
    pairsOf(cells).map(([first, second = { content: [] }]) => [first!, second]),
    { ruled: false, whole: true },
  );

function signatureCell(c: Context, { name, role, svgPath, signedAt, utcOffset }: ReportSignature): Cell {
  const { write } = c;
  const ink = c.pictures.place(signaturePicture(svgPath), SIGNATURE_BOX, c.t('kind.signature'));
  const together = { keepNext: true };
  return {
    content: [
      write.paragraph([ink], { style: 'Signature', ...together }),
      ...write.text(name, together, { bold: true }),
      ...(role.trim() ? write.text(role, together) : []),
      ...write.text(c.instantAt(signedAt, utcOffset), { style: 'Label', ...together }),
    ],
  };
}

function closing(c: Context, { signatures, fingerprint }: Report): Markup[] {
  const { t, write } = c;
  const signed = signatures.map((signature) => signatureCell(c, signature));
  return [
    ...(signed.length > 0 ? [...heading(c, t('signing.signatures')), ...grid(c, signed)] : []),
    ...(fingerprint
      ? [
          ...write.text(t('report.fingerprint'), {
            style: 'Label',
            keepNext: true,
            spaceBefore: 200,
          }),
          ...write.text(spacedFingerprint(fingerprint), { style: 'Fingerprint' }),
        ]
      : [write.paragraph([], { style: 'Gap' })]),
  ];
}

/** In the order of the PDF. Each piece is made when it is asked for. */
export function* bodyOf(c: Context, report: Report): Generator<Markup> {
  const { findings } = report.content;
  yield* opening(c, report);
  if (findings.length > 0) yield* overview(c, report.content);
  yield* heading(c, c.t('kinds.finding'));
  if (findings.length === 0) yield* c.write.text(c.t('report.noFindings'));
  for (const [index, finding] of findings.entries()) yield* findingBlocks(c, finding, index);
  yield* closing(c, report);
}
