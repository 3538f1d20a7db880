import type { Me } from '@/domain/account';
import { profileSchema } from '@/domain/accountRules';
import { userOf } from '../auth/sessions';
import type { Routes } from '../deps';
import { parse } from '../errors';

export const meRoutes: Routes = async (app, { db, mailer }) => {
  app.get('/me', async ({ account }): Promise<Me> => {
    const row = await db
      .selectFrom('users')
      .selectAll()
      .where('id', '=', account.id)
      .executeTakeFirstOrThrow();
    return { user: userOf(row), mailDelivered: mailer.delivers };
  });

  app.patch('/me', async ({ account, body }) => {
    const { timeZone, ...profile } = parse(profileSchema, body);
    const row = await db
      .updateTable('users')
      .set((user) => ({ ...profile, time_zone: timeZone ?? user.ref('time_zone') }))
      .where('id', '=', account.id)
      .returningAll()
      .executeTakeFirstOrThrow();
    return { user: userOf(row) };
  });
};
