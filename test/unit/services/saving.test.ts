import sql from 'sql-template-tag';
import { readRows } from '../../../src/database/rows';
import { stampOf } from '../../../src/domain/rows';
import { editSite } from '../../../src/services/sites';
import { failEachStatement } from '../../support/failingSqlite';
import { dumpTables } from '../../support/journals';
import { refusalOf } from '../../support/phone';
import { randomWork } from '../../support/randomWork';
import { ACTIONS } from '../../support/randomWork/actions';
import { charge, officePhone, type OfficePhone } from '../../support/work';

let phone: OfficePhone;
let announced: string[];
beforeEach(async () => {
  phone = await officePhone();
  announced = [];
  phone.journal.saveListeners.add(changeId => announced.push(changeId));
});

test('every kind of save, failing at any statement, leaves every table as it was', async () => {
  const work = randomWork(phone, 1);
  const untried = new Set(Object.keys(ACTIONS));
  for (let count = 0; count < 2000 && untried.size > 0; count++) {
    const { name, preview, save } = await work.next();
    if (
      await preview().then(
        () => false,
        () => true,
      )
    )
      continue;
    if (!untried.delete(name)) {
      await save();
      continue;
    }
    const snapshot = async () => JSON.stringify([await dumpTables(phone), announced]);
    const before = await snapshot();
    const failures = await failEachStatement(phone.sqlite, save, async () =>
      expect(await snapshot()).toBe(before),
    );
    expect(failures).toBeGreaterThan(2);
  }
  expect([...untried]).toEqual([]);
});

test('one save is one change waiting, which names every row that it wrote', async () => {
  const jug = await phone.tag();
  const order = await phone.order([charge(jug, 1_00), charge(jug, 2_00)]);
  const [second, first] = await phone.timeline(jug);
  const marks = await phone.read(db =>
    db.all<{ id: string; rowKeys: string }>(sql`SELECT * FROM pendingChanges ORDER BY position`),
  );

  expect(marks.map(mark => mark.id)).toEqual(announced);
  expect(marks).toHaveLength(3);
  expect(JSON.parse(marks[2]!.rowKeys)).toEqual([
    ['serviceOrders', order.id],
    ['transactions', first!.id],
    ['transactions', second!.id],
  ]);
});

test.each([
  ['an order', { id: 'order-1' }, {}],
  ['a line', {}, { entryId: 'line-1' }],
])('%s with an id that is already stored overwrites nothing', async (_name, order, line) => {
  const jug = await phone.tag();
  await phone.order([charge(jug, 1_00, line)], order);
  const expected = await dumpTables(phone);

  const refusal = await refusalOf(phone.order([charge(jug, 2_00, line)], order));

  expect(refusal).toMatchObject({ code: 'alreadySaved' });
  expect(await dumpTables(phone)).toEqual(expected);
});

describe('an edit', () => {
  async function stampsAfter(meanwhile: () => void) {
    const created = phone.journal.clock.now();
    const { id, name } = await phone.site();
    meanwhile();
    await editSite(phone.journal, { id, name, notes: 'Key at the desk' });
    const [row] = await phone.read(db => readRows(db, 'sites', [id]));
    return { name: stampOf(row!, 'name') - created, notes: stampOf(row!, 'notes') - created };
  }

  test('stamps only the fields that changed', async () => {
    expect(await stampsAfter(() => phone.wait(500))).toEqual({ name: 0, notes: 500 });
  });

  test('is stamped by the server’s clock', async () => {
    expect(await stampsAfter(() => (phone.journal.clockOffset = 9000))).toEqual({
      name: 0,
      notes: 9000,
    });
  });

  test('outranks what it was made on, even after the clock is set back', async () => {
    expect(await stampsAfter(() => phone.setTime('2026-01-01T00:00'))).toEqual({
      name: 0,
      notes: 1,
    });
  });
});
