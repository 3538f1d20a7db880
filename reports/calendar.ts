import ICAL from 'ical.js';
import type { TFunction } from 'i18next';
import type { Dataset } from '@/domain/dataset';
import { plusDays, type Day, type Instant } from '@/domain/dates';
import type { Item } from '@/domain/status';
import { factsOf } from './itemFacts';
import { remembering } from './locale';
import { excerpt, printable } from './text';

const SUMMARY_LENGTH = 250;
/** An all-day event starts at midnight, so this is 09:00 on the day before. */
const ALARM = '-PT15H';
const SEQUENCE_START = Date.UTC(2025, 0);

// The library leaves the space that starts a folded line out of its count; RFC 5545 allows 75 bytes in all.
ICAL.foldLength = 74;

/** A property and a component in jCal (RFC 7265). */
type Property = [name: string, parameters: object, type: string, value: string | number];
type Component = [name: string, properties: Property[], parts: Component[]];

const text = (name: string, value: string): Property => [name, {}, 'text', value];

function eventOf(data: Dataset, item: Item, due: Day, t: TFunction, now: Instant): Component {
  const { title, client, risk, responsible, location, action } = factsOf(data, item);
  const kind = t(`kind.${item.kind}`);
  const summary = excerpt(title, SUMMARY_LENGTH) || kind;
  const labelled: [string, string][] = [
    [t('fields.client'), client],
    [t('fields.kind'), kind],
    [t('fields.risk'), risk],
    [t('fields.responsible'), responsible],
    [t('fields.action'), action],
  ];
  const details = labelled.filter(([, value]) => value).map(([label, value]) => `${label}: ${value}`);
  const alarm: Property[] = [
    text('action', 'DISPLAY'),
    text('description', summary),
    ['trigger', {}, 'duration', ALARM],
  ];
  return [
    'vevent',
    [
      text('uid', `${item.kind}-${item.record.id}@on-site-inspection-report`),
      ['dtstamp', {}, 'date-time', `${now.slice(0, 19)}Z`],
      // A calendar replaces an event that it already holds only with one of a higher sequence.
      ['sequence', {}, 'integer', Math.max(0, Math.floor((Date.parse(now) - SEQUENCE_START) / 1000))],
      ['dtstart', {}, 'date', due],
      ['dtend', {}, 'date', plusDays(due, 1)],
      text('summary', summary),
      text('description', printable(`${title}\n\n${details.join('\n')}`)),
      text('location', [client, location].filter(Boolean).join(', ')),
      text('transp', 'TRANSPARENT'),
    ],
    [['valarm', alarm, []]],
  ];
}

/** An iCalendar file with an all-day event for each item that has a date. An item always has the same UID. */
export function calendarOf(data: Dataset, items: readonly Item[], t: TFunction, now: Instant): string {
  const words = remembering(t);
  const calendar: Component = [
    'vcalendar',
    [text('version', '2.0'), text('prodid', '-//On Site Inspection Report//EN'), text('method', 'PUBLISH')],
    items.flatMap((item) => (item.due ? [eventOf(data, item, item.due, words, now)] : [])),
  ];
  return ICAL.stringify(calendar);
}
