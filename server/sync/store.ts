import { justAfter, laterOf } from '@/domain/dates';
import { keyOf } from '@/domain/records';
import type { Change } from '@/domain/wire';
import type { Db } from '../database/tables';

export async function storeChanges(trx: Db, teamId: string, changes: Change[], now: Date): Promise<void> {
  let { cursor } = await trx
    .selectFrom('teams')
    .select('cursor')
    .where('id', '=', teamId)
    .executeTakeFirstOrThrow();
  for (const { entity, entityId, payload } of changes) {
    cursor = laterOf(justAfter(cursor), now.toISOString());
    await trx
      .insertInto('records')
      .values({
        team_id: teamId,
        key: keyOf(entity, entityId),
        entity,
        payload: JSON.stringify(payload),
        live: 1,
        cursor,
      })
      .execute();
  }
  await trx.updateTable('teams').set({ cursor }).where('id', '=', teamId).execute();
}
