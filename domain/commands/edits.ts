import type { Dataset } from '../dataset';
import { justAfter, laterOf, type Instant } from '../dates';
import { aliveUntil, isSame, type Bookkeeping } from '../merge';
import type { AnyRecord, Entity, Records } from '../records';
import { parseRecord } from '../validate';
import type { Change } from '../wire';

export interface Context {
  /** The device's clock, corrected by the server's. */
  now: Instant;
  utcOffset: number;
  userName: string;
  newId: () => string;
}

export type Edit = Change & {
  /** Set when the edit was stamped from the clock: the stamp that it has to stay later than. */
  after?: Instant;
  /** A file to store before the record. */
  file?: { key: string; text: string };
};

/** A user's action as a rule: the edits that it makes to the records as they are, or a `RuleError`. */
export type Command = (data: Dataset, context: Context) => Edit[];

export type Fields<E extends Entity> = Partial<Omit<Records[E], 'id' | 'updatedAt' | 'restoredAt'>>;

const LONG_AGO = '1970-01-01T00:00:00.000Z';

/** Several commands stored as one. Each sees the records as they were before any of them. */
export const together =
  (...commands: Command[]): Command =>
  (data, context) =>
    commands.flatMap((command) => command(data, context));

/** Those of `fields` that differ from `record`. */
export function changedFields<F extends object>(record: object, fields: F): Partial<F> {
  const held = record as Record<string, unknown>;
  const changed = Object.entries(fields).filter(
    ([field, value]) => value !== undefined && !isSame(value, held[field] ?? (value === '' ? '' : null)),
  );
  return Object.fromEntries(changed) as Partial<F>;
}

function stamped(entity: Entity, record: object, after: Instant, { now }: Context): Edit {
  const payload = parseRecord(entity, { ...record, updatedAt: laterOf(now, justAfter(after)) });
  return { entity, entityId: payload.id, op: 'upsert', payload, after };
}

export const insert = <E extends Entity>(
  entity: E,
  id: string,
  fields: Fields<E>,
  context: Context,
  after: Instant = LONG_AGO,
): Edit => stamped(entity, { ...fields, id }, after, context);

/** No edit when nothing differs, so an untouched form never overwrites a teammate's work. */
export function patch<E extends Entity>(
  entity: E,
  record: Records[E],
  fields: Fields<E>,
  context: Context,
): Edit[] {
  const changed = changedFields(record, fields);
  if (Object.keys(changed).length === 0) return [];
  return [stamped(entity, { ...record, ...changed }, aliveUntil(record), context)];
}

/** Changes a record without a new stamp, so that it beats nobody's text. */
export const keepBooks = (entity: Entity, record: AnyRecord, books: Bookkeeping): Edit => ({
  entity,
  entityId: record.id,
  op: 'upsert',
  payload: parseRecord(entity, { ...record, ...books }),
});

/** Numbers the records from 1 in the given order. */
export function renumber<E extends 'finding' | 'riskLevel'>(
  entity: E,
  records: readonly Records[E][],
  { now }: Context,
): Edit[] {
  const place = entity === 'finding' ? 'order' : 'rank';
  return records.flatMap((record, index) => {
    const books: Bookkeeping = record;
    if (books[place] === index + 1) return [];
    const movedAt = laterOf(now, books.movedAt && justAfter(books.movedAt));
    return keepBooks(entity, record, { [place]: index + 1, movedAt });
  });
}

export const erase = (entity: Entity, record: AnyRecord, owner?: AnyRecord): Edit => ({
  entity,
  entityId: record.id,
  op: 'delete',
  payload: {
    updatedAt: justAfter(aliveUntil(record)),
    ...(owner && { withOwner: justAfter(aliveUntil(owner)) }),
  },
});

/** Takes back the records that `edits` add and the fields that they change, and nothing done since. */
export function undoOf(before: Dataset, edits: readonly Edit[]): Command {
  const steps = edits.flatMap((edit): Command | [] => {
    if (edit.op === 'delete') return [];
    const { entity, entityId } = edit;
    const previous: Record<string, unknown> | undefined = before.get(entity, entityId);
    return (data, context) => {
      const record = data.get(entity, entityId);
      if (!record) return [];
      if (!previous) return [erase(entity, record)];
      const fields = Object.keys(changedFields(previous, edit.payload)).filter(
        (field) => field !== 'updatedAt',
      );
      return patch(
        entity,
        record,
        Object.fromEntries(fields.map((field) => [field, previous[field] ?? null])),
        context,
      );
    };
  });
  return together(...steps);
}
