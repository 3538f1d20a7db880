import type { TFunction } from 'i18next';
import { isRightToLeft } from '@/config/languages';
import { paperFor, type Paper } from '@/config/print';
import { formatFor, type Format } from '@/domain/format';

/** How a document is worded and laid out. PDF and Word share it, and the texts under `report`. */
export interface ReportLocale extends Format {
  t: TFunction;
  language: string;
  rightToLeft: boolean;
  paper: Paper;
}

export const reportLocale = (t: TFunction, language: string, country: string): ReportLocale => ({
  ...formatFor(language, country),
  t,
  language,
  rightToLeft: isRightToLeft(language),
  paper: paperFor(country),
});
