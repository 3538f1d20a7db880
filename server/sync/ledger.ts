import { justAfter, laterOf, type Instant } from '@/domain/dates';
import { aliveUntil } from '@/domain/merge';
import { keyOf, type AnyRecord, type Entity, type Entry, type FollowUp } from '@/domain/records';
import { mediaOf, referencesOf } from '@/domain/references';
import type { Db } from '../database/tables';

/** A record's latest content and its latest delete. Deleted content stays until it is purged. */
export interface Cell {
  key: string;
  entity: Entity;
  record?: AnyRecord;
  deletedAt: Instant | null;
  withOwner: Instant | null;
}

export const isLive = ({ record, deletedAt }: Cell): boolean =>
  record !== undefined && aliveUntil(record) >= (deletedAt ?? '');

export const entryOf = ({ entity, record }: Cell): Entry | undefined =>
  record && ({ entity, record } as Entry);

/** Keeps a statement within both databases' limits on bound values. */
export function* inChunks<T>(items: readonly T[], size = 1000): Generator<T[]> {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}

/** A team's records within one transaction that holds the team's lock. */
export class Ledger {
  private readonly cells = new Map<string, Cell>();
  private readonly changed = new Set<Cell>();

  constructor(
    readonly trx: Db,
    readonly teamId: string,
    private cursor: Instant,
    private readonly now: Instant,
  ) {}

  async load(keys: readonly string[]): Promise<Cell[]> {
    for (const chunk of inChunks(keys.filter((key) => !this.cells.has(key)))) {
      for (const key of chunk) {
        this.cells.set(key, { key, entity: key.split('/')[0] as Entity, deletedAt: null, withOwner: null });
      }
      const rows = await this.trx
        .selectFrom('records')
        .select(['key', 'entity', 'payload', 'deleted_at', 'with_owner'])
        .where('team_id', '=', this.teamId)
        .where('key', 'in', chunk)
        .execute();
      for (const { key, entity, payload, deleted_at: deletedAt, with_owner: withOwner } of rows) {
        const record = payload === null ? undefined : (JSON.parse(payload) as AnyRecord);
        this.cells.set(key, { key, entity, record, deletedAt, withOwner });
      }
    }
    return keys.map((key) => this.cells.get(key)!);
  }

  update(cell: Cell, news: Partial<Cell>): void {
    this.changed.add(Object.assign(cell, news));
  }

  /** Writes the changed cells, each under a new cursor. Gives the cells whose references may have changed. */
  async flush(): Promise<Cell[]> {
    const changed = [...this.changed];
    this.changed.clear();
    if (changed.length === 0) return [];
    for (const chunk of inChunks(changed)) await this.writeRows(chunk);
    await this.trx.updateTable('teams').set({ cursor: this.cursor }).where('id', '=', this.teamId).execute();

    // A finding's risk level depends on its follow-ups, which are found through their references.
    await this.writeReferences(changed.filter(({ entity }) => entity !== 'finding'));
    const followed = changed.flatMap(({ entity, record }) =>
      entity === 'followUp' && record ? keyOf('finding', (record as FollowUp).findingId) : [],
    );
    const touched = [...new Set([...changed, ...(await this.load(followed))])];
    const findings = touched.filter(({ entity }) => entity === 'finding');
    await this.writeReferences(findings, await this.followUpsOf(findings));
    return touched;
  }

  private async writeRows(cells: Cell[]): Promise<void> {
    const rows = cells.map((cell) => ({
      team_id: this.teamId,
      key: cell.key,
      entity: cell.entity,
      payload: cell.record ? JSON.stringify(cell.record) : null,
      live: isLive(cell) ? (1 as const) : (0 as const),
      deleted_at: cell.deletedAt,
      with_owner: cell.withOwner,
      cursor: (this.cursor = laterOf(justAfter(this.cursor), this.now)),
    }));
    await this.trx
      .insertInto('records')
      .values(rows)
      .onConflict((conflict) =>
        conflict.columns(['team_id', 'key']).doUpdateSet(({ ref }) => ({
          payload: ref('excluded.payload'),
          live: ref('excluded.live'),
          deleted_at: ref('excluded.deleted_at'),
          with_owner: ref('excluded.with_owner'),
          cursor: ref('excluded.cursor'),
        })),
      )
      .execute();
  }

  /** Includes those being deleted with their finding, whose own delete may come in the next push. */
  private async followUpsOf(findings: Cell[]): Promise<Map<string, FollowUp[]>> {
    const followUps = new Map<string, FollowUp[]>();
    for (const chunk of inChunks(findings.map(({ key }) => key))) {
      const refs = await this.trx
        .selectFrom('refs')
        .select(['source', 'target'])
        .where('team_id', '=', this.teamId)
        .where('target', 'in', chunk)
        .execute();
      const parts = refs.filter(({ source }) => source.startsWith('followUp/'));
      const cells = await this.load(parts.map(({ source }) => source));
      cells.forEach((cell, index) => {
        const { target } = parts[index]!;
        if (!cell.record || !(isLive(cell) || cell.withOwner)) return;
        followUps.set(target, [...(followUps.get(target) ?? []), cell.record as FollowUp]);
      });
    }
    return followUps;
  }

  private async writeReferences(cells: Cell[], followUps?: Map<string, FollowUp[]>): Promise<void> {
    const { trx, teamId } = this;
    for (const chunk of inChunks(cells.map(({ key }) => key))) {
      await trx.deleteFrom('refs').where('team_id', '=', teamId).where('source', 'in', chunk).execute();
    }
    const rows = cells.flatMap((cell) => {
      const entry = entryOf(cell);
      if (!entry) return [];
      const targets = new Set([
        ...referencesOf(entry, followUps?.get(cell.key) ?? []).map(({ entity, id }) => keyOf(entity, id)),
        ...mediaOf(entry).map((key) => `media/${key}`),
      ]);
      return [...targets].map((target) => ({ team_id: teamId, source: cell.key, target }));
    });
    for (const chunk of inChunks(rows)) await trx.insertInto('refs').values(chunk).execute();
  }
}
