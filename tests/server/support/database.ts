import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

/** Set it to run the server's tests on PostgreSQL. Its user must be allowed to create databases. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

async function administer(statement: string) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Settings for an empty data folder and database, and a function that removes both. */
export async function freshData({ embedded = false } = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'inspection-test-'));
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const env: Record<string, string> = { DATA_DIR: dataDir, PORT: '0' };
  if (postgresUrl && !embedded) {
    await administer(`create database ${name}`);
    env.DATABASE_URL = Object.assign(new URL(postgresUrl), { pathname: name }).href;
  }
  return {
    env,
    async remove() {
      if (env.DATABASE_URL) await administer(`drop database ${name} with (force)`);
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
