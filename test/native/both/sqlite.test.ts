import sql from 'sql-template-tag';
import { createDatabase } from '../../../src/database/connection';
import type { SqliteConnection, SqlValue } from '../../../src/platform';
import { memorySqlite } from '../../support/sqlite';

let file: SqliteConnection;
let isOpen: boolean;
let executed: string[];

// The library's C++ half, which outlives the JavaScript. Its own JavaScript runs for real.
const mockNative = {
  init() {},
  open(name: string) {
    if (isOpen) throw new Error(`Database ${name} is already open.`);
    isOpen = true;
  },
  close(name: string) {
    if (!isOpen) throw new Error(`${name} is not open`);
    isOpen = false;
  },
  async executeAsync(_name: string, statement: string, params: SqlValue[] = []) {
    executed.push(statement);
    return { results: await file.execute(statement, params) };
  },
};

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => mockNative },
}));

function startJavaScript(): () => Promise<SqliteConnection> {
  jest.resetModules();
  return jest.requireActual('../../../src/native/sqlite').openSqlite;
}

beforeEach(async () => {
  file = await memorySqlite();
  isOpen = false;
  executed = [];
});

test('a save is on the disk before it is confirmed', async () => {
  const connection = await startJavaScript()();
  expect(executed).toContain('PRAGMA journal_mode = WAL');
  expect(executed).toContain('PRAGMA synchronous = FULL');
  expect(await connection.execute('PRAGMA fullfsync', [])).toEqual([{ fullfsync: 1 }]);
});

test('values come back by column name as they were bound', async () => {
  const connection = await startJavaScript()();
  const row = { stamp: Number.MAX_SAFE_INTEGER, lat: -33.87, note: 'Café ❄️', missing: null };
  expect(
    await connection.execute('SELECT ? stamp, ? lat, ? note, ? missing LIMIT ? OFFSET ?', [
      ...Object.values(row),
      1,
      0,
    ]),
  ).toEqual([row]);
});

test('a failed save rolls back with its own error, and the next goes through', async () => {
  const database = createDatabase(await startJavaScript()());
  await database.write(db => db.run(sql`CREATE TABLE weights (lb)`));
  const refusal = new RangeError('Too heavy');

  const [failed] = await Promise.allSettled([
    database.write(async db => {
      await db.run(sql`INSERT INTO weights VALUES (${900})`);
      throw refusal;
    }),
    database.write(db => db.run(sql`INSERT INTO weights VALUES (${35})`)),
  ]);

  expect(failed.status === 'rejected' && failed.reason).toBe(refusal);
  expect(await database.read(db => db.all(sql`SELECT lb FROM weights`))).toEqual([{ lb: 35 }]);
  await database.close();
  expect(isOpen).toBe(false);
});

test('a file that could not be read can be tried again', async () => {
  const openSqlite = startJavaScript();
  jest.spyOn(file, 'execute').mockRejectedValueOnce(new Error('disk I/O error'));
  await expect(openSqlite()).rejects.toThrow('disk I/O error');
  expect(await (await openSqlite()).execute('SELECT 1 one', [])).toEqual([{ one: 1 }]);
});

test('the journal opens again after the JavaScript is reloaded', async () => {
  await startJavaScript()();
  const connection = await startJavaScript()();
  expect(await connection.execute('SELECT 1 one', [])).toEqual([{ one: 1 }]);
});
