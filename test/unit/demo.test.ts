import { writeDemoCompany } from '../../dev/demo';
import { findByTag, totalCylinders } from '../../src/database/cylinders';
import { openJournal } from '../../src/services/journal';
import { memoryStorage } from '../support/phone';
import { memorySqlite } from '../support/sqlite';

test('the demo company passes every rule of the real services', async () => {
  const [sqlite, storage] = [await memorySqlite(), memoryStorage()];
  await writeDemoCompany(sqlite, storage);
  const { database } = await openJournal({ openSqlite: async () => sqlite, storage, clock: Date });

  expect((await database.read(db => totalCylinders(db, {}))).count).toBeGreaterThanOrEqual(40);
  expect(await database.read(db => findByTag(db, 'tb-0114'))).toMatchObject([
    { netLb: 21_50, status: 'in_use', locationLabel: 'Truck 2' },
  ]);
});
