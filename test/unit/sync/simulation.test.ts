import { headlineOf } from '../../../src/sync/status';
import { Crash } from '../../support/sync/simulatedPhone';
import { simulate } from '../../support/sync/simulation';
import { contentsOf } from '../../support/sync/syncedPhone';

// SYNC_SEEDS=1-1000 runs more of them, and SYNC_SEEDS=417 repeats one.
const [first, last = first] = (process.env.SYNC_SEEDS ?? '1-12').split('-').map(Number);
const SEEDS = Array.from({ length: last - first + 1 }, (_, index) => first + index);

let logged: jest.SpyInstance;
beforeEach(() => void (logged = jest.spyOn(console, 'error').mockImplementation()));
afterEach(() => {
  const errors = logged.mock.calls.flat();
  logged.mockRestore();
  expect(errors.filter(error => !(error instanceof Crash))).toEqual([]);
});

test.each(SEEDS)('seed %i ends with equal journals and nothing lost', async seed => {
  const { phones, entryIds, voidIds } = await simulate(seed);
  const [contents, ...others] = await Promise.all(phones.map(contentsOf));

  expect(phones.map(phone => headlineOf(phone.engine.status))).toEqual(Array(4).fill('synced'));
  for (const other of others) expect(other).toEqual(contents);
  const entries = Object.values(contents.rows).filter(row => row.table === 'transactions');
  expect(entries.length).toBeGreaterThan(10);
  expect(entries.map(entry => entry.id).sort()).toEqual([...entryIds].sort());
  const voids = entries.filter(entry => entry.fields.voided);
  expect(voids.map(entry => entry.id).sort()).toEqual([...voidIds].sort());
});

test('the simulation meets every fault, and has voids to lose', async () => {
  const runs = [await simulate(1), await simulate(2), await simulate(3)];
  expect([...new Set(runs.flatMap(run => [...run.faults]))].sort()).toEqual([
    'crash',
    'edit during a sync',
    'lost reply',
    'lost request',
    'request repeated at once',
    'request repeated much later',
    'restore noticed',
    'restored server',
    'stamp refused',
    'wiped storage',
    'wrong clock',
  ]);
  expect(runs.some(run => run.voidIds.size > 0)).toBe(true);
});
