import { join } from 'node:path';
import { Kysely, PostgresDialect, type Dialect } from 'kysely';
import pg from 'pg';
import { SetupError } from '../errors';
import type { Settings } from '../settings';
import { migrate } from './migrations';
import { sqliteDialect } from './sqlite';
import type { Db, Tables } from './tables';

export const sqliteFileIn = (folder: string): string => join(folder, 'database.sqlite');

function postgresDialect(connectionString: string): Dialect {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 30_000 });
  // A lost connection fails its query and is replaced. Without listeners it would also end the process.
  pool.on('error', () => {}).on('connect', (client) => client.on('error', () => {}));
  return new PostgresDialect({ pool });
}

/** The database, migrated to this release. */
export async function openDatabase({
  databaseUrl,
  dataDir,
}: Pick<Settings, 'databaseUrl' | 'dataDir'>): Promise<Db> {
  let db: Db | undefined;
  try {
    const dialect = databaseUrl ? postgresDialect(databaseUrl) : sqliteDialect(sqliteFileIn(dataDir));
    db = new Kysely<Tables>({ dialect });
    await migrate(db);
    return db;
  } catch (error) {
    await db?.destroy();
    if (error instanceof SetupError) throw error;
    const { message, code } = error as NodeJS.ErrnoException;
    const place = databaseUrl ? 'at DATABASE_URL' : sqliteFileIn(dataDir);
    throw new SetupError(`Cannot open the database ${place}: ${message || code}`);
  }
}
