import type { Edit } from '@/domain/commands/edits';
import { justAfter, type Instant } from '@/domain/dates';
import { keyOf, type Entity, type Entry } from '@/domain/records';
import { mediaOf } from '@/domain/references';
import type { Batch } from './batch';
import type { Replica } from './replica';
import type { PendingOp } from './types';

/** A record lies deeper than every record that it depends on. */
const DEPTHS: Partial<Record<Entity, number>> = {
  findingTemplate: 1,
  inspection: 1,
  document: 1,
  device: 1,
  qualification: 1,
  plan: 1,
  finding: 2,
  followUp: 3,
  signature: 3,
  seal: 4,
};

const depthOf = ({ entity, record }: Entry): number =>
  entity === 'photo' && record.ownerType === 'finding' ? 3 : (DEPTHS[entity] ?? 0);

export interface Stamper {
  now: Instant;
  lastContact?: Instant;
  newId: () => string;
}

function pendingOp(entry: Entry, { now, newId }: Stamper): PendingOp {
  const { entity, record } = entry;
  return {
    id: keyOf(entity, record.id),
    opId: newId(),
    entity,
    entityId: record.id,
    createdAt: now,
    depth: depthOf(entry),
  };
}

export function resendFiles(batch: Batch, entry: Entry): void {
  for (const id of mediaOf(entry)) batch.put('upload', { id, failures: 0 });
}

/** Queues a record and its files as they are, for a server that may have lost them. */
export function resend(batch: Batch, entry: Entry, stamper: Stamper): void {
  batch.put('op', pendingOp(entry, stamper));
  resendFiles(batch, entry);
}

/** Adds a user's edits to the batch, each with its outbox entry and uploads. */
export function enqueue(replica: Replica, batch: Batch, edits: readonly Edit[], stamper: Stamper): void {
  for (const edit of edits) {
    const { entity, entityId } = edit;
    const held = replica.data.get(entity, entityId);
    const before = held && ({ entity, record: held } as Entry);
    if (edit.op === 'delete') {
      batch.remove(entity, entityId);
      if (before) batch.put('op', { ...pendingOp(before, stamper), tombstone: edit.payload });
      continue;
    }
    const entry = { entity, record: edit.payload } as Entry;
    const op = pendingOp(entry, stamper);
    const unsent = replica.tables.op.get(op.id)?.edit;
    // An unsent edit's own stamp is no floor: it came from the same, possibly wrong, clock.
    const after = unsent && unsent.stamp === edit.after ? justAfter(unsent.after) : edit.after;
    batch.put(entity, edit.payload);
    const timing = { at: stamper.now, notBefore: stamper.lastContact, stamp: edit.payload.updatedAt };
    batch.put('op', { ...op, edit: after ? { ...timing, after } : unsent });
    const known = before ? mediaOf(before) : [];
    for (const id of mediaOf(entry)) if (!known.includes(id)) batch.put('upload', { id, failures: 0 });
  }
}
