import canonical from 'fast-json-stable-stringify';
import { laterOf, type Instant } from './dates';
import type { AnyRecord } from './records';

/** Fields that change without an edit, and so are merged apart from the content. */
export interface Bookkeeping {
  restoredAt?: Instant;
  movedAt?: Instant;
  order?: number;
  rank?: number;
  useCount?: number;
  photoIds?: string[];
}

const BOOKKEEPING = ['restoredAt', 'movedAt', 'order', 'rank', 'useCount', 'photoIds'];

export const isSame = (a: unknown, b: unknown): boolean => a === b || canonical(a) === canonical(b);

const contentOf = (record: AnyRecord): string =>
  canonical(Object.fromEntries(Object.entries(record).filter(([field]) => !BOOKKEEPING.includes(field))));

/** A delete with a later stamp than this removes the record. */
export const aliveUntil = (record: AnyRecord): Instant => laterOf(record.updatedAt, record.restoredAt);

/** The latest edit's content, a fixed winner on a tie, and the bookkeeping of both. */
export function mergeRecords<R extends AnyRecord>(entity: string, held: R, incoming: R): R {
  const wins =
    incoming.updatedAt === held.updatedAt
      ? contentOf(incoming) > contentOf(held)
      : incoming.updatedAt > held.updatedAt;
  const merged: R & Bookkeeping = { ...(wins ? incoming : held) };
  const other: Bookkeeping = wins ? held : incoming;
  const [first, second]: Bookkeeping[] = [held, incoming];

  if (other.restoredAt) merged.restoredAt = laterOf(other.restoredAt, merged.restoredAt);
  if (entity === 'findingTemplate') merged.useCount = Math.max(merged.useCount ?? 0, other.useCount ?? 0);
  if (entity === 'finding')
    merged.photoIds = [...new Set([...(first?.photoIds ?? []), ...(second?.photoIds ?? [])])];
  if (
    (entity === 'finding' || entity === 'riskLevel') &&
    other.movedAt &&
    other.movedAt > (merged.movedAt ?? '')
  ) {
    const place = entity === 'finding' ? 'order' : 'rank';
    Object.assign(merged, { movedAt: other.movedAt, [place]: other[place] });
  }
  return merged;
}
