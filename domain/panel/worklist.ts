import type { Dataset } from '../dataset';
import { plusDays, type Day } from '../dates';
import { compareKeys } from '../order';
import { fold, matcher } from '../search';
import { COUNTS, countsAs, type ClientStatus, type Item, type ItemKind } from '../status';
import type { ClientSummary } from './summary';

export const STATUSES = [...COUNTS, 'done'] as const;
export type Status = (typeof STATUSES)[number];

export interface WorkFilter {
  /** Without one: everything behind any of the three counts, or everything due in the week. */
  status?: Status;
  kind?: ItemKind;
  /** A risk level's id. */
  risk?: string;
  person?: string;
  /** The first of seven days. */
  week?: Day;
  text?: string;
}

export const titleOf = ({ kind, record }: Item): string =>
  kind === 'finding' ? record.description : kind === 'device' ? record.name : record.title;

/** Who has to act: a finding's responsible person, or the holder of a qualification. */
export const personOf = ({ kind, record }: Item): string =>
  kind === 'finding' ? record.responsible : kind === 'qualification' ? record.staffName : '';

/** What tells the item from others of its name. */
export const detailOf = ({ kind, record }: Item): string =>
  kind === 'finding' ? (record.location ?? '') : kind === 'device' ? record.serial : '';

/** The same for every way of typing one name. */
export const personKey = (name: string): string => fold(name).trim().replace(/\s+/g, ' ');

const hasStatus = (item: Item, status: Status | undefined): boolean =>
  status === 'done'
    ? item.urgency === 'done'
    : status
      ? countsAs(item, status)
      : item.urgency !== 'done' && (item.urgency !== 'later' || item.kind === 'finding');

const searchTexts = new WeakMap<Item['record'], { clientName: string; text: string }>();

function searchText(item: Item, clientName = ''): string {
  const known = searchTexts.get(item.record);
  if (known?.clientName === clientName) return known.text;
  const text = fold(`${titleOf(item)} ${personOf(item)} ${detailOf(item)} ${clientName}`);
  searchTexts.set(item.record, { clientName, text });
  return text;
}

/** Most overdue first, then most severe; undated items last. Done findings run from the newest deadline back. */
function byLateness(data: Dataset, status: Status | undefined): (a: Item, b: Item) => number {
  const sign = status === 'done' ? -1 : 1;
  const rank = (item: Item): number =>
    (item.kind === 'finding' ? data.get('riskLevel', item.record.riskLevelId)?.rank : undefined) ?? -Infinity;
  return (a, b) => {
    if (a.due !== b.due) return !a.due ? 1 : !b.due ? -1 : sign * compareKeys(a.due, b.due);
    return rank(b) - rank(a) || compareKeys(a.record.id, b.record.id);
  };
}

/** The items of these clients that pass the filter, in working order. */
export function worklist(
  data: Dataset,
  summaries: readonly ClientSummary[],
  filter: Omit<WorkFilter, 'text'>,
): Item[] {
  const { status, kind, risk, week } = filter;
  const lastDay = week && plusDays(week, 6);
  const person = filter.person && personKey(filter.person);
  const found: Item[] = [];
  for (const { items } of summaries) {
    for (const item of items) {
      if (week && !status ? item.urgency === 'done' : !hasStatus(item, status)) continue;
      if (week && lastDay && !(item.due && item.due >= week && item.due <= lastDay)) continue;
      if (kind && item.kind !== kind) continue;
      if (risk && !(item.kind === 'finding' && item.record.riskLevelId === risk)) continue;
      if (person && personKey(personOf(item)) !== person) continue;
      found.push(item);
    }
  }
  return found.sort(byLateness(data, status));
}

/** Narrows a worklist by the items' own words and their clients' names, with no need to sort it again. */
export function searchItems(
  data: Dataset,
  items: readonly Item[],
  text: string | undefined,
): readonly Item[] {
  if (!text?.trim()) return items;
  const matches = matcher(text);
  return items.filter((item) => matches(searchText(item, data.get('client', item.record.clientId)?.name)));
}

/** Everyone who has something with this status, once each, in alphabetical order. */
export function peopleOf(summaries: readonly ClientStatus[], status?: Status): string[] {
  const names = new Set<string>();
  for (const { items } of summaries) {
    for (const item of items) if (hasStatus(item, status)) names.add(personOf(item));
  }
  const byKey = new Map([...names].map((name) => [personKey(name), name.trim()]));
  byKey.delete('');
  return [...byKey].sort(([a], [b]) => compareKeys(a, b)).map(([, name]) => name);
}
