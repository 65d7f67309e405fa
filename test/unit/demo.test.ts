/** @jest-environment ./test/support/zoneEnvironment.ts */
import { writeDemoCompany } from '../../dev/demo';
import { CYLINDER_VIEWS, findByTag, type CylinderView } from '../../src/database/cylinders';
import { alertsOf } from '../../src/domain/alerts';
import { dayOf } from '../../src/domain/calendar';
import { openJournal } from '../../src/services/journal';
import { memoryStorage } from '../support/phone';
import { memorySqlite } from '../support/sqlite';
import { inTimeZone } from '../support/timeZone';

afterEach(() => jest.useRealTimers());

describe.each([
  ['at the stroke of a new year', 'Pacific/Auckland', '2028-01-01T00:00:00.000'],
  ['at the end of a leap day', 'Pacific/Honolulu', '2028-02-29T23:59:59.999'],
  ['as summer time begins', 'America/Los_Angeles', '2027-03-14T03:00'],
  ['in the hour that repeats as it ends', 'America/Los_Angeles', '2027-11-07T01:30-08:00'],
])('%s', (_, zone, time) => {
  inTimeZone(zone);

  test('the demo company passes every rule of the real services, and has alerts to show', async () => {
    const [sqlite, storage] = [await memorySqlite(), memoryStorage()];
    jest.useFakeTimers({
      now: new Date(time),
      doNotFake: ['nextTick', 'setImmediate', 'setTimeout'],
    });
    await writeDemoCompany(sqlite, storage);
    const { database } = await openJournal({
      openSqlite: async () => sqlite,
      storage,
      clock: Date,
    });

    const cylinders = await database.read(db => db.all<CylinderView>(CYLINDER_VIEWS));
    const alerts = cylinders.flatMap(cylinder => alertsOf(cylinder, dayOf(Date.now())));
    expect(cylinders.length).toBeGreaterThanOrEqual(40);
    expect(Object.fromEntries(alerts.map(({ kind, daysLeft }) => [kind, daysLeft]))).toEqual({
      dotExpired: -1,
      dotExpiring: 24,
      rentalOverdue: -3,
      rentalDue: 5,
    });
    expect(await database.read(db => findByTag(db, 'tb-0114'))).toMatchObject([
      { netLb: 21_50, status: 'in_use', locationLabel: 'Truck 2' },
    ]);
  });
});
