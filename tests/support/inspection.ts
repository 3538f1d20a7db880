import type { Client } from '../server/support/client';
import { pullAll, pushAll, upsert } from './push';

/** A client with one draft inspection and these findings, on the server. */
export async function seedInspection(account: Client, findings: object[] = []) {
  const [level] = await pullAll(account, 'riskLevel');
  const client = upsert('client', { name: 'Alpha Foods' });
  const clientId = client.entityId;
  const inspection = upsert('inspection', { clientId, title: 'Fire safety walk', date: '2027-01-06' });
  const inspectionId = inspection.entityId;
  const records = findings.map((fields, index) =>
    upsert('finding', { clientId, inspectionId, riskLevelId: level.id, order: index + 1, ...fields }),
  );
  await pushAll(account, [client, inspection, ...records]);
  return {
    clientId,
    inspectionId,
    path: `/inspections/${inspectionId}` as const,
    findings: records.map(({ payload }) => payload),
  };
}

/** Quick up-and-down strokes that fit any signature pad: 200 wide and 100 high, plus `shift`. */
export const zigzag = (shift = 0): [number, number][] =>
  Array.from({ length: 11 }, (_, step) => [30 + shift + step * 20, step % 2 ? 140 : 40]);
