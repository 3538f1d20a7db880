import { randomUUID } from 'node:crypto';
import type { Client } from './client';

/** An op that stores a record. Without an `id` in the fields it is a new one. */
export function upsert(entity: string, fields: object) {
  const payload = { id: randomUUID() as string, updatedAt: new Date().toISOString(), ...fields };
  return {
    id: randomUUID(),
    entity,
    entityId: payload.id,
    op: 'upsert',
    payload,
    createdAt: payload.updatedAt,
  };
}

export type Op = ReturnType<typeof upsert>;

/** The op that deletes what the given one stored. */
export const deletionOf = (op: Op) => ({
  ...op,
  id: randomUUID(),
  op: 'delete',
  payload: { updatedAt: new Date(Date.parse(op.payload.updatedAt) + 1).toISOString() },
});

/** Fails unless every op is accepted. */
export async function pushAll(client: Client, ops: object[]) {
  const { status, body } = await client.post('/sync/push', { ops });
  if (status !== 200 || body.rejected.length > 0)
    throw new Error(`Push answered ${status}: ${JSON.stringify(body)}`);
}

/** Pulls page by page until nothing is left. */
export async function pullAll(client: Client, since?: string) {
  const changes = [];
  for (;;) {
    const { status, body } = await client.get(since ? `/sync/pull?since=${since}` : '/sync/pull');
    if (status !== 200) throw new Error(`Pull answered ${status}: ${body?.message}`);
    changes.push(...body.changes);
    since = body.since;
    if (!body.more) return { changes, since: body.since as string, epoch: body.epoch as string };
  }
}
