import initSqlJs from 'sql.js';
import { requireOneStatement } from '../../dev/standIns/oneStatement';
import type { SqliteConnection, SqlRow } from '../../src/platform';

const loading = initSqlJs();

/** Real SQLite in memory. Closing leaves the data, so that a test can open it again as after a restart. */
export async function memorySqlite(): Promise<SqliteConnection> {
  const database = new (await loading).Database();
  return {
    async execute(statement, params) {
      requireOneStatement(statement);
      const prepared = database.prepare(statement, [...params]);
      try {
        const rows: SqlRow[] = [];
        while (prepared.step()) rows.push(prepared.getAsObject() as SqlRow);
        return rows;
      } finally {
        prepared.free();
      }
    },
    async close() {},
  };
}
