import type { Dataset } from './dataset';
import type { Day } from './dates';
import { compareKeys } from './order';
import type { Inspection, Plan } from './records';
import { fold } from './search';
import { clientStatus, type Item } from './status';

/** What a client file holds, in the order of its tabs. */
export const FILE_KINDS = ['inspection', 'document', 'device', 'qualification', 'plan'] as const;
export type FileKind = (typeof FILE_KINDS)[number];

export type FileEntry =
  | Exclude<Item, { kind: 'finding' }>
  | { kind: 'inspection'; record: Inspection }
  | { kind: 'plan'; record: Plan };

const NEVER = '9999';

/** One tab's rows: inspections newest first, plans by title, and the rest by what falls due first. */
export function fileEntries(data: Dataset, clientId: string, kind: FileKind, today: Day): FileEntry[] {
  if (kind === 'inspection') {
    return [...data.where(kind, 'clientId', clientId)]
      .sort((a, b) => compareKeys(b.date, a.date) || compareKeys(b.updatedAt, a.updatedAt))
      .map((record) => ({ kind, record }));
  }
  if (kind === 'plan') {
    return [...data.where(kind, 'clientId', clientId)]
      .sort((a, b) => compareKeys(fold(a.title), fold(b.title)) || compareKeys(a.id, b.id))
      .map((record) => ({ kind, record }));
  }
  return clientStatus(data, clientId, today)
    .items.flatMap((item) => (item.kind === kind ? item : []))
    .sort((a, b) => compareKeys(a.due ?? NEVER, b.due ?? NEVER) || compareKeys(a.record.id, b.record.id));
}
