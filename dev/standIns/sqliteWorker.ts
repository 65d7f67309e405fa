import initSqlite, { type Database, type SAHPoolUtil } from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import type { SqlRow, SqlValue } from '../../src/platform';
import { requireOneStatement } from './oneStatement';

const FILE = '/journal.sqlite';

const loading = initSqlite();
let pool: SAHPoolUtil;
let database: Database;

const worker = {
  /** Gives whether the phone already has a journal. */
  async mount(home: string): Promise<boolean> {
    pool = await (await loading).installOpfsSAHPoolVfs({ name: 'journal', directory: home });
    return pool.getFileNames().includes(FILE);
  },

  openFile() {
    database = new pool.OpfsSAHPoolDb(FILE);
    // As on a phone. Without shared memory, a write-ahead log needs the exclusive lock.
    database.exec(
      'PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL',
    );
  },

  async openInMemory() {
    database = new (await loading).oo1.DB();
  },

  async saveMemoryAsFile() {
    await pool.importDb(FILE, (await loading).capi.sqlite3_js_db_export(database));
    database.close();
  },

  execute(statement: string, params: readonly SqlValue[]): SqlRow[] {
    requireOneStatement(statement);
    return database.selectObjects(statement, params.length > 0 ? params : undefined) as SqlRow[];
  },

  close() {
    database.close();
  },
};

export type SqliteWorker = typeof worker;

expose(worker);
