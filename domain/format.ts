import type { Day, Instant } from './dates';

export interface Format {
  /** The language and country, for other `Intl` formats. */
  locale: string;
  day(day: Day): string;
  /** On this device's clock. */
  instant(instant: Instant): string;
  /** On the clock of the place where it happened, `utcOffset` minutes east of UTC, which is named. */
  instantAt(instant: Instant, utcOffset: number): string;
  number(value: number): string;
}

function offsetName(minutes: number): string {
  const digits = (value: number) => String(value).padStart(2, '0');
  const size = Math.abs(minutes);
  return `UTC${minutes < 0 ? '−' : '+'}${digits(Math.floor(size / 60))}:${digits(size % 60)}`;
}

function createFormat(locale: string): Format {
  const date = { day: 'numeric', month: 'short', year: 'numeric' } as const;
  const time = { ...date, hour: 'numeric', minute: '2-digit' } as const;
  const days = new Intl.DateTimeFormat(locale, { ...date, timeZone: 'UTC' });
  const here = new Intl.DateTimeFormat(locale, time);
  const utc = new Intl.DateTimeFormat(locale, { ...time, timeZone: 'UTC' });
  const numbers = new Intl.NumberFormat(locale);
  return {
    locale,
    day: (day) => days.format(new Date(`${day}T12:00:00Z`)),
    instant: (instant) => here.format(new Date(instant)),
    instantAt: (instant, utcOffset) =>
      `${utc.format(new Date(Date.parse(instant) + utcOffset * 60_000))} ${offsetName(utcOffset)}`,
    number: (value) => numbers.format(value),
  };
}

/** Formatters are slow to build, and every row of a list asks for them. */
const formats = new Map<string, Format>();

/** Days, instants and numbers in a language, as written in a country. */
export function formatFor(language: string, country?: string | null): Format {
  const locale = `${language}${country ? `-${country}` : ''}-u-ca-gregory-nu-latn`;
  if (!formats.has(locale)) formats.set(locale, createFormat(locale));
  return formats.get(locale)!;
}
