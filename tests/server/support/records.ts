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

/** A body for `POST /export/docx` whose logo and photo are the given file. */
export function reportWith(key: string) {
  const [image, risk] = [
    { key, width: 4, height: 3 },
    { label: 'High', color: '#DC2626' },
  ];
  const finding = {
    description: 'Loose rail',
    location: 'Hall',
    action: 'Mend',
    responsible: 'Kim',
    status: 'open',
  };
  return {
    content: {
      company: { name: 'Ours', logo: image },
      client: { name: 'Alpha', note: '' },
      inspection: { id: 'visit', title: 'Visit', date: '2027-01-06', location: '', inspector: 'Ada' },
      totals: [{ ...risk, count: 1 }],
      findings: [{ ...finding, deadline: '2027-02-01', risk, photos: [image] }],
    },
    signatures: [
      { name: 'Ada', role: '', svgPath: 'M0 0L9 9', signedAt: '2027-01-06T12:00:00.000Z', utcOffset: 60 },
    ],
    fingerprint: 'a'.repeat(64),
  };
}
