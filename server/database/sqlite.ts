import { SqliteDialect, type Dialect, type SqliteStatement } from 'kysely';
import Database from 'libsql';

/**
 * Every write first takes the write lock, and does so through `exec`. A transaction that asks for the lock
 * midway fails instead of waiting. And libsql leaves a prepared statement open when its wait times out,
 * after which nothing on the connection is committed, even though later writes report success.
 */
function prepare(database: Database.Database, sql: string): SqliteStatement {
  const lock = (): unknown => database.exec('begin immediate');
  const statement = database.prepare(sql);

  function locked<T>(step: () => T): T {
    if (database.inTransaction || !/^(insert|update|delete)\b/i.test(sql)) return step();
    lock();
    try {
      const result = step();
      database.exec('commit');
      return result;
    } finally {
      if (database.inTransaction) database.exec('rollback');
    }
  }

  return {
    reader: statement.reader,
    iterate: (values) => statement.iterate(values),
    all: (values) => locked(() => statement.all(values)),
    run(values) {
      if (sql !== 'begin') return locked(() => statement.run(values));
      lock();
      return { changes: 0, lastInsertRowid: 0 };
    },
  };
}

export function sqliteDialect(file: string): Dialect {
  const database = new Database(file);
  database.exec(`
    pragma busy_timeout = 10000;
    pragma journal_mode = WAL;
    pragma synchronous = FULL;
    pragma foreign_keys = ON;
  `);
  return new SqliteDialect({
    database: {
      prepare: (sql) => prepare(database, sql),
      close: () => database.close(),
      get inTransaction() {
        return database.inTransaction;
      },
    },
  });
}
