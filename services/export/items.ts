import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import type { Dataset } from '@/domain/dataset';
import { dayOf } from '@/domain/dates';
import type { Item } from '@/domain/status';
import { fileName } from '@/reports/fileName';
import { factsOf } from '@/reports/itemFacts';
import { deliver } from './deliver';
import type { Delivery } from './types';

const deliverText = (text: string, name: string, mimeType: string): Promise<Delivery> =>
  deliver({ bytes: new TextEncoder().encode(text), name, mimeType });

/** Hands the user one calendar file with the dates of these items. */
export async function exportCalendar(data: Dataset, items: readonly Item[]): Promise<Delivery> {
  const { calendarOf } = await import('@/reports/calendar');
  const now = new Date();
  const only = items.length === 1 ? items[0] : undefined;
  const facts = only && factsOf(data, only);
  const name = facts
    ? [facts.client, facts.title, only.due ?? '']
    : [i18next.t('calendar.fileName'), dayOf(now)];
  const calendar = calendarOf(data, items, i18next.t, now.toISOString());
  return deliverText(calendar, fileName(name, 'ics'), 'text/calendar');
}

/** Hands the user these items as a spreadsheet, in the form that this device's region expects. */
export async function exportCsv(data: Dataset, items: readonly Item[]): Promise<Delivery> {
  const { csvOf } = await import('@/reports/csv');
  const csv = csvOf(data, items, i18next.t, getLocales()[0].decimalSeparator === ',');
  return deliverText(
    csv,
    fileName([i18next.t('panel.views.worklist'), dayOf(new Date())], 'csv'),
    'text/csv',
  );
}
