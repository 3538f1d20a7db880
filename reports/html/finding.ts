import type { ReportFinding, ReportImage } from '@/domain/report';
import type { ReportLocale } from '../locale';
import { markup, paragraphs, type Content, type Markup } from './markup';
import { aspectOf, fact, fitted, picture, riskChip, toneChip, type Context } from './parts';
import { GUTTER } from './styles';

/** The box that `PRINT_COPY_PIXELS` fills at about 200 dpi. */
const PHOTO = { width: 346, height: 270 };
/** A row takes photos until their widths add up to this many heights: two wide ones, or four upright. */
const ROW_ASPECT = 3.6;
/** A photo beside its text: three such findings fill a page, also under the section's heading. */
const BESIDE = { width: 330, height: 238 };
/** More text than this is set at full width, above the photo. */
const BESIDE_LENGTH = 700;

const findingName = ({ t, number }: ReportLocale, index: number): string =>
  t('finding.numbered', { number: number(index + 1) });

export const photoName = (locale: ReportLocale, finding: number, photo: number): string =>
  `${findingName(locale, finding)} – ${locale.t('report.photo', { number: locale.number(photo + 1) })}`;

const totalAspect = (photos: readonly ReportImage[]) =>
  photos.reduce((sum, photo) => sum + aspectOf(photo), 0);

function intoRows(photos: readonly ReportImage[]): ReportImage[][] {
  const rows: ReportImage[][] = [];
  for (const photo of photos) {
    const row = rows.at(-1);
    if (row && row.length < 4 && totalAspect([...row, photo]) <= ROW_ASPECT) row.push(photo);
    else rows.push([photo]);
  }
  return rows;
}

/** Photos of one row share a height, so none is cropped and the row has no gaps. */
function photoRows(context: Context, photos: readonly ReportImage[], index: number): Markup[] {
  let shown = 0;
  return intoRows(photos).map((row) => {
    const filling = (context.area.width - GUTTER * (row.length - 1)) / totalAspect(row);
    const alone = fitted(row[0]!, { ...PHOTO, width: (context.area.width - GUTTER) / 2 }).height;
    const height = row.length === 1 ? alone : Math.min(filling, PHOTO.height * 1.1);
    const pictures = row.map((photo) => {
      const size = { width: height * aspectOf(photo), height };
      return picture(context, photo.key, size, photoName(context.locale, index, shown++));
    });
    return markup`<div class="photos keep">${pictures}</div>`;
  });
}

/** One finding. Its heading stays with its text and first photos, and `before` stays with its heading. */
export function findingSection(
  context: Context,
  finding: ReportFinding,
  index: number,
  before: Content,
): Markup {
  const { locale } = context;
  const { t } = locale;
  const { description, action, photos, deadline } = finding;
  const heading = markup`
    <div class="heading">
      <h3 class="fill">${findingName(locale, index)}</h3>
      ${finding.status === 'done' && toneChip(t('status.done'), 'valid')}
      ${riskChip(finding.risk)}
    </div>`;
  const text = markup`
    ${paragraphs(description)}
    ${action.trim() && markup`<div class="action"><p class="label">${t('fields.action')}</p>${paragraphs(action)}</div>`}
    <div class="facts">
      ${fact(t('fields.responsible'), finding.responsible)}
      ${deadline && fact(t('fields.deadline'), locale.day(deadline))}
      ${fact(t('fields.location'), finding.location)}
    </div>`;

  const [only] = photos.length === 1 && description.length + action.length <= BESIDE_LENGTH ? photos : [];
  if (only) {
    const size = fitted(only, BESIDE);
    const photo = picture(context, only.key, size, photoName(locale, index, 0));
    return markup`
      <section class="finding">
        <div class="keep">${before}${heading}<div class="beside"><div class="fill">${text}</div>${photo}</div></div>
      </section>`;
  }
  const [first, ...rest] = photoRows(context, photos, index);
  return markup`<section class="finding"><div class="keep">${before}${heading}${text}${first}</div>${rest}</section>`;
}
