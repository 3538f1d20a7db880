import { getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { dateOf, type Day, type Instant } from '@/domain/dates';

export interface Format {
  /** The language and country, for other `Intl` formats. */
  locale: string;
  day(day: Day): string;
  instant(instant: Instant): string;
  number(value: number): string;
}

function createFormat(locale: string): Format {
  const date = { day: 'numeric', month: 'short', year: 'numeric' } as const;
  const days = new Intl.DateTimeFormat(locale, date);
  const instants = new Intl.DateTimeFormat(locale, { ...date, hour: 'numeric', minute: '2-digit' });
  const numbers = new Intl.NumberFormat(locale);
  return {
    locale,
    day: (day) => days.format(dateOf(day)),
    instant: (instant) => instants.format(new Date(instant)),
    number: (value) => numbers.format(value),
  };
}

/** Formatters are slow to build, and every row of a list asks for them. */
const formats = new Map<string, Format>();

/** Days, instants and numbers in the app's language and the user's country. */
export function useFormat(): Format {
  const { language } = useTranslation().i18n;
  const country = getLocales()[0].regionCode;
  const locale = `${language}${country ? `-${country}` : ''}-u-ca-gregory-nu-latn`;
  if (!formats.has(locale)) formats.set(locale, createFormat(locale));
  return formats.get(locale)!;
}
