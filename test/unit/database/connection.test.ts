import sql from 'sql-template-tag';
import { createDatabase } from '../../../src/database/connection';
import { memorySqlite } from '../../support/sqlite';

test('a read that starts during a write sees all of it', async () => {
  const database = createDatabase(await memorySqlite());
  const [, rows] = await Promise.all([
    database.write(async db => {
      await db.run(sql`CREATE TABLE halves AS SELECT 1 AS half`);
      await new Promise(resolve => setImmediate(resolve));
      await db.run(sql`INSERT INTO halves VALUES (2)`);
    }),
    database.read(db => db.all(sql`SELECT half FROM halves`)),
  ]);
  expect(rows).toHaveLength(2);
});

test('only columns named as flags come back as booleans', async () => {
  const { read } = createDatabase(await memorySqlite());
  const row = await read(db =>
    db.one(sql`SELECT ${true} AS isOpen, 0 AS deleted, 1 AS issued, 1 AS leakedLb`),
  );
  expect(row).toEqual({ isOpen: true, deleted: false, issued: 1, leakedLb: 1 });
});
