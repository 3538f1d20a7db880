import type { Instant } from '@/domain/dates';
import { isSame, mergeRecords } from '@/domain/merge';
import { keyOf, type AnyRecord } from '@/domain/records';
import type { Change, Tombstone } from '@/domain/wire';
import type { Db } from '../database/tables';
import { isLive, Ledger, type Cell } from './ledger';
import { settle } from './revive';

export interface Outcome {
  /** Attempts to replace a seal. */
  refused: Set<Change>;
  /** The stored version of each record that did not end up as it was sent. */
  differing: Change[];
}

const unstamped = (record: AnyRecord): object => ({ ...record, updatedAt: undefined, restoredAt: undefined });

export const tombstoneOf = (deletedAt: Instant, withOwner: Instant | null): Tombstone => ({
  updatedAt: deletedAt,
  ...(withOwner && { withOwner }),
});

function applyUpsert(ledger: Ledger, cell: Cell, incoming: AnyRecord): void {
  const record = cell.record ? mergeRecords(cell.entity, cell.record, incoming) : incoming;
  if (!cell.record || !isSame(record, cell.record)) ledger.update(cell, { record });
}

function applyDelete(ledger: Ledger, cell: Cell, { updatedAt, withOwner }: Tombstone): void {
  if (updatedAt > (cell.deletedAt ?? ''))
    ledger.update(cell, { deletedAt: updatedAt, withOwner: withOwner ?? null });
  // Deleted for its own sake as well as with its owner: it does not return with the owner.
  else if (updatedAt === cell.deletedAt && cell.withOwner && !withOwner)
    ledger.update(cell, { withOwner: null });
}

function difference(change: Change, cell: Cell): Change[] {
  const { entity, entityId } = change;
  if (!isLive(cell)) {
    if (change.op === 'delete' || !cell.deletedAt) return [];
    return [{ entity, entityId, op: 'delete', payload: tombstoneOf(cell.deletedAt, cell.withOwner) }];
  }
  if (!cell.record || (change.op === 'upsert' && isSame(cell.record, change.payload))) return [];
  return [{ entity, entityId, op: 'upsert', payload: cell.record, ...(cell.deletedAt && { kept: true }) }];
}

/** Merges valid changes into a team's records. Storing the same changes again alters nothing. */
export async function storeChanges(trx: Db, teamId: string, changes: Change[], now: Date): Promise<Outcome> {
  const { cursor } = await trx
    .selectFrom('teams')
    .select('cursor')
    .where('id', '=', teamId)
    .executeTakeFirstOrThrow();
  const ledger = new Ledger(trx, teamId, cursor, now.toISOString());
  const cells = await ledger.load(changes.map(({ entity, entityId }) => keyOf(entity, entityId)));
  const refused = new Set<Change>();

  changes.forEach((change, index) => {
    const cell = cells[index]!;
    if (change.op === 'delete') applyDelete(ledger, cell, change.payload);
    else if (
      cell.entity === 'seal' &&
      cell.record &&
      !isSame(unstamped(cell.record), unstamped(change.payload))
    ) {
      refused.add(change);
    } else applyUpsert(ledger, cell, change.payload);
  });
  await settle(ledger);

  const differing = changes.flatMap((change, index) =>
    refused.has(change) ? [] : difference(change, cells[index]!),
  );
  return { refused, differing };
}
