import { isUuid } from '@/domain/fields';
import type { Account } from '../auth/sessions';
import type { Db, TeamRow } from '../database/tables';
import type { Routes } from '../deps';
import { Refusal } from '../errors';
import { newInviteCode, teamFor } from './teams';

function requireOwner({ role }: Account): void {
  if (role !== 'owner') throw new Refusal(403, 'ownerOnly');
}

async function changeTeam(db: Db, account: Account, change: Partial<TeamRow>) {
  const row = await db
    .updateTable('teams')
    .set(change)
    .where('id', '=', account.teamId)
    .returningAll()
    .executeTakeFirstOrThrow();
  return { team: teamFor(account, row) };
}

export const teamRoutes: Routes = async (app, { db, clock }) => {
  app.get('/team', async ({ account }) => {
    const row = await db
      .selectFrom('teams')
      .selectAll()
      .where('id', '=', account.teamId)
      .executeTakeFirstOrThrow();
    const members = await db
      .selectFrom('users')
      .select(['id', 'email', 'name', 'role'])
      .where('team_id', '=', account.teamId)
      .where('removed_at', 'is', null)
      .orderBy('role', 'desc')
      .orderBy('created_at')
      .execute();
    return { team: teamFor(account, row), members };
  });

  app.post('/team/invite-code', async ({ account }) => {
    requireOwner(account);
    return changeTeam(db, account, { invite_code: newInviteCode(), invite_code_active: 1 });
  });

  app.delete('/team/invite-code', async ({ account }) => {
    requireOwner(account);
    return changeTeam(db, account, { invite_code_active: 0 });
  });

  app.delete<{ Params: { id: string } }>('/team/members/:id', async ({ account, params: { id } }) => {
    requireOwner(account);
    if (id === account.id) throw new Refusal(422, 'invalid', 'The owner cannot be removed from the team.');
    if (!isUuid(id)) throw new Refusal(404, 'notFound');
    return db.transaction().execute(async (trx) => {
      const { numUpdatedRows } = await trx
        .updateTable('users')
        .set({ removed_at: clock().toISOString(), signature: null })
        .where('id', '=', id)
        .where('team_id', '=', account.teamId)
        .where('removed_at', 'is', null)
        .executeTakeFirst();
      if (!numUpdatedRows) throw new Refusal(404, 'notFound');
      // They know the old code.
      return changeTeam(trx, account, { invite_code: newInviteCode() });
    });
  });
};
