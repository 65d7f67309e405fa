import type { Sql } from 'sql-template-tag';
import { createSerialQueue } from '../domain/serialQueue';
import type { SqliteConnection, SqlValue } from '../platform';

/** Runs statements written with the `sql` tag, which keeps every value out of their text. */
export interface Db {
  all<Result>(statement: Sql): Promise<Result[]>;
  get<Result>(statement: Sql): Promise<Result | null>;
  /** For a statement that always has a row, such as a sum. */
  one<Result>(statement: Sql): Promise<Result>;
  run(statement: Sql): Promise<void>;
}

export interface Database {
  /** Commits if `work` resolves, and rolls back if it throws. */
  write<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
  /** No write happens between the statements of one read. */
  read<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

// SQLite has no booleans, so columns are known to hold one by their names.
const BOOLEAN_COLUMN = /^(deleted|voided|weighed|leak|disposal|(is|has)[A-Z]\w*)$/;

export const isBooleanColumn = (name: string) => BOOLEAN_COLUMN.test(name);

const toSqlValue = (value: unknown) =>
  (typeof value === 'boolean' ? Number(value) : (value ?? null)) as SqlValue;

function statementsOn(connection: SqliteConnection): Db {
  async function all<Result>(statement: Sql): Promise<Result[]> {
    const rows: Record<string, unknown>[] = await connection.execute(
      statement.sql,
      statement.values.map(toSqlValue),
    );
    for (const column of Object.keys(rows[0] ?? {})) {
      if (isBooleanColumn(column)) for (const row of rows) row[column] = Boolean(row[column]);
    }
    return rows as Result[];
  }
  const get = async <Result>(statement: Sql) => (await all<Result>(statement))[0] ?? null;
  return {
    all,
    get,
    async one<Result>(statement: Sql) {
      const row = await get<Result>(statement);
      if (row === null) throw new Error(`No row for: ${statement.sql}`);
      return row;
    },
    async run(statement) {
      await all(statement);
    },
  };
}

/** Gives one connection to one read or write at a time, so that no read sees half a save. */
export function createDatabase(connection: SqliteConnection): Database {
  const db = statementsOn(connection);
  const enqueue = createSerialQueue();

  async function transact<Result>(work: (db: Db) => Promise<Result>): Promise<Result> {
    await connection.execute('BEGIN IMMEDIATE', []);
    try {
      const result = await work(db);
      await connection.execute('COMMIT', []);
      return result;
    } catch (error) {
      // After some errors, such as a full disk, SQLite has already rolled back.
      await connection.execute('ROLLBACK', []).catch(() => undefined);
      throw error;
    }
  }

  return {
    read: work => enqueue(() => work(db)),
    write: work => enqueue(() => transact(work)),
    close: () => enqueue(() => connection.close()),
  };
}
