import { NitroSQLite, open } from 'react-native-nitro-sqlite';
import type { SqliteConnection, SqlRow } from '../platform';

const FILE = 'journal.sqlite';

const PRAGMAS = [
  'journal_mode = WAL',
  // A save survives a dead battery. iOS flushes the disk's own cache only with fullfsync.
  'synchronous = FULL',
  'fullfsync = ON',
  // Android gives SQLite no folder for the temporary files of a large sort.
  'temp_store = MEMORY',
];

try {
  // A native connection outlives a reload of the JavaScript, and would refuse the next one.
  NitroSQLite.native.close(FILE);
} catch {
  // None was left open.
}

export async function openSqlite(): Promise<SqliteConnection> {
  const database = open({ name: FILE });
  try {
    for (const pragma of PRAGMAS) await database.executeAsync(`PRAGMA ${pragma}`);
  } catch (error) {
    database.close();
    throw error;
  }
  return {
    execute: async (statement, params) =>
      (await database.executeAsync<SqlRow>(statement, [...params])).rows._array,
    close: () => Promise.resolve(database.close()),
  };
}
