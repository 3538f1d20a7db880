import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';

/** A calendar date such as `2027-01-06`: the same day in every time zone. Days compare as strings. */
export type Day = string;
/** An instant as `Date.toISOString` writes it. Instants compare as strings. */
export type Instant = string;

/** The device's local day at the given moment. */
export const dayOf = (moment: Date): Day => lightFormat(moment, 'yyyy-MM-dd');

/** Local noon on the day, for formatters and pickers. */
export const dateOf = (day: Day): Date => new Date(`${day}T12:00:00`);

export const plusDays = (day: Day, days: number): Day => dayOf(addDays(dateOf(day), days));
export const plusMonths = (day: Day, months: number): Day => dayOf(addMonths(dateOf(day), months));

/** Negative when `day` is before `today`. */
export const daysUntil = (day: Day, today: Day): number =>
  differenceInCalendarDays(dateOf(day), dateOf(today));

/** Years outside 1900–2999 are typing slips. */
export const isDay = (text: string): boolean =>
  /^(19|2\d)\d\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(text) &&
  dateOf(text).getDate() === Number(text.slice(8));

export const instantAt = (milliseconds: number): Instant => new Date(milliseconds).toISOString();
export const justAfter = (instant: Instant): Instant => instantAt(Date.parse(instant) + 1);
export const laterOf = (a: Instant, b: Instant | null | undefined): Instant => (b && b > a ? b : a);
