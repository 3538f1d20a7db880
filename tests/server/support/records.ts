import type { upsert } from '@/tests/support/push';
import type { Client } from './client';

export { pushAll, upsert } from '@/tests/support/push';

export type Op = ReturnType<typeof upsert>;

/** The op that deletes what the given one stored. */
export const deletionOf = (op: Op) => ({
  ...op,
  op: 'delete',
  payload: { updatedAt: new Date(Date.parse(op.payload.updatedAt) + 1).toISOString() },
});

/** Pulls page by page until nothing is left. */
export async function pullChanges(client: Client, since = '') {
  const changes = [];
  for (;;) {
    const { status, body } = await client.get(`/sync/pull?since=${since}`);
    if (status !== 200) throw new Error(`Pull answered ${status}: ${body?.message}`);
    changes.push(...body.changes);
    since = body.since;
    if (!body.more) return { changes, since, epoch: body.epoch as string };
  }
}
