import type { Instant } from '@/domain/dates';
import { isSame, mergeRecords } from '@/domain/merge';
import { keyOf, type AnyRecord, type Photo } from '@/domain/records';
import type { Change, Tombstone } from '@/domain/wire';
import type { Db } from '../database/tables';
import { isLive, Ledger, type Cell } from './ledger';
import { settle } from './revive';

export interface Outcome {
  /** Attempts to change what is write-once, each with its reason. */
  refused: Map<Change, string>;
  /** The stored version of each record that did not end up as it was sent. */
  differing: Change[];
}

const unstamped = (record: AnyRecord): object => ({ ...record, updatedAt: undefined, restoredAt: undefined });

export const tombstoneOf = (deletedAt: Instant, withOwner: Instant | null): Tombstone => ({
  updatedAt: deletedAt,
  ...(withOwner && { withOwner }),
});

/** A seal never changes, and neither do the files of a photo, which a seal may print. */
function writeOnceFault({ entity, record }: Cell, incoming: AnyRecord): string | undefined {
  if (entity === 'seal' && record && !isSame(unstamped(record), unstamped(incoming))) return 'sealImmutable';
  if (entity !== 'photo' || !record) return undefined;
  const [held, sent] = [record, incoming] as [Photo, Photo];
  const field = (['printKey', 'remoteKey'] as const).find((key) => held[key] && held[key] !== sent[key]);
  return field && incoming.updatedAt >= record.updatedAt ? `invalid: ${field}` : undefined;
}

function applyUpsert(ledger: Ledger, cell: Cell, sent: AnyRecord): void {
  // A repeated seal keeps its first stamp, so that it cannot undo a Reopen.
  const incoming =
    cell.entity === 'seal' && cell.record ? { ...sent, updatedAt: cell.record.updatedAt } : sent;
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
  const refused = new Map<Change, string>();

  changes.forEach((change, index) => {
    const cell = cells[index]!;
    if (change.op === 'delete') return applyDelete(ledger, cell, change.payload);
    const fault = writeOnceFault(cell, change.payload);
    if (fault) refused.set(change, fault);
    else applyUpsert(ledger, cell, change.payload);
  });
  await settle(ledger);

  const differing = changes.flatMap((change, index) =>
    refused.has(change) ? [] : difference(change, cells[index]!),
  );
  return { refused, differing };
}
