import type { Db, TeamRow } from './tables';

/**
 * A transaction that holds the team's lock, so that a team's writes happen one after another, also across
 * processes. Inside it, query through `trx` only: SQLite has a single connection.
 */
export const withTeam = <T>(
  db: Db,
  teamId: string,
  work: (trx: Db, team: TeamRow) => Promise<T>,
): Promise<T> =>
  db.transaction().execute(async (trx) => {
    const team = await trx
      .updateTable('teams')
      .set((row) => ({ epoch: row.ref('epoch') }))
      .where('id', '=', teamId)
      .returningAll()
      .executeTakeFirstOrThrow();
    return work(trx, team);
  });
