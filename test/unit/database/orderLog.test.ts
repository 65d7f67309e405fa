import { readEntryDetail } from '../../../src/database/entries';
import {
  countOrders,
  listOrders,
  readOrderDetail,
  type OrderFilter,
  type OrderView,
} from '../../../src/database/orders';
import { readUsage, type Usage } from '../../../src/database/usage';
import { correctEntry } from '../../../src/services/corrections';
import { deleteRecord } from '../../../src/services/deletion';
import { addEquipment, editSite } from '../../../src/services/sites';
import { voidOrder } from '../../../src/services/voids';
import { refusalOf, TANK, testPhone, type TestPhone } from '../../support/phone';
import { randomWork } from '../../support/randomWork';

/** Every page, checked against the count that the log shows. */
async function wholeLog({ read }: TestPhone, filter: OrderFilter) {
  const orders: OrderView[] = [];
  for (let hasMore = true; hasMore;) {
    const page = await read(db => listOrders(db, filter, orders.length));
    orders.push(...page.items);
    hasMore = page.nextOffset !== null;
  }
  expect(await read(db => countOrders(db, filter))).toEqual({ count: orders.length });
  return orders;
}

async function threeOrders() {
  const phone = await testPhone();
  const line = { kind: 'charge', cylinderId: await phone.tag(), measure: { lb: 1_00 } } as const;
  const { id: siteId } = await phone.site('Café Montréal');
  const { id: equipmentId } = await addEquipment(phone.journal, {
    siteId,
    name: 'RTU-7',
    systemType: '',
    refrigerantId: 'r410a',
    fullChargeLb: null,
  });
  const closed = await phone.order([line, { ...line, measure: { lb: 2_00 } }], {
    siteId,
    equipmentId,
    date: '2027-04-10',
    notes: 'valve',
  });
  await phone.order([], { keepOpen: true, technician: 'José O’Neil', notes: 'quote' });
  const { id } = await phone.order([line], { date: '2027-03-01', notes: 'twice' });
  phone.unlock();
  await voidOrder(phone.journal, { id, reason: 'Entered twice' });
  return { phone, closed, siteId, equipmentId };
}

test.each<[OrderFilter, string[]]>([
  [{}, ['quote', 'valve', 'twice']],
  [{ search: '  ' }, ['quote', 'valve', 'twice']],
  [{ search: 'CAFE' }, ['valve']],
  [{ search: 'rtu7' }, ['valve']],
  [{ search: "jose o'neil" }, ['quote']],
  [{ search: 'dana montreal rtu-7 valve' }, ['valve']],
  [{ search: 'cafe quote' }, []],
  [{ status: 'open' }, ['quote']],
  [{ status: 'void', search: 'dental' }, ['twice']],
])('the log, newest first, for %j', async (filter, notes) => {
  const { phone } = await threeOrders();
  expect((await wholeLog(phone, filter)).map(order => order.notes)).toEqual(notes);
});

test('an order goes by its site’s and equipment’s latest names, even once they are deleted', async () => {
  const { phone, siteId, equipmentId } = await threeOrders();
  await editSite(phone.journal, { id: siteId, name: 'Bistro' });
  await deleteRecord(phone.journal, { table: 'equipment', id: equipmentId });
  await deleteRecord(phone.journal, { table: 'sites', id: siteId });
  expect(await wholeLog(phone, { search: 'bistro rtu' })).toMatchObject([
    { siteName: 'Bistro', equipmentName: 'RTU-7' },
  ]);
});

test('a correction sits beside its original on the order, and each leads to the other', async () => {
  const { phone, closed } = await threeOrders();
  const order = async () => (await phone.read(db => readOrderDetail(db, closed.id)))!;
  const { id } = (await order()).lines[0]!;
  const { entryId } = await correctEntry(phone.journal, {
    id,
    measure: { lb: 1_50 },
    reason: 'Misread',
  });

  expect(await order()).toMatchObject({
    lineCount: 2,
    chargedLb: 3_50,
    lines: [{ id, voided: true }, { id: entryId }, { lb: 2_00 }],
  });
  expect(await phone.read(db => readEntryDetail(db, id))).toMatchObject({
    original: null,
    replacementId: entryId,
  });
  expect(await phone.read(db => readEntryDetail(db, entryId))).toMatchObject({
    original: { id, voidedBy: 'Dana', voidReason: 'Misread' },
    replacementId: null,
  });
});

test('an order takes a corrected technician once all of its lines have that name', async () => {
  const { phone, closed } = await threeOrders();
  const order = async () => (await phone.read(db => readOrderDetail(db, closed.id)))!;
  const names = [];
  for (const { id } of (await order()).lines) {
    await correctEntry(phone.journal, { id, technician: 'Priya', reason: 'Borrowed phone' });
    names.push((await order()).technician);
  }
  expect(names).toEqual(['Dana', 'Priya']);
  expect(await wholeLog(phone, { search: 'priya' })).toMatchObject([{ id: closed.id }]);
});

test('a wrong price is corrected on a charge, but gas put back stays free', async () => {
  const phone = await testPhone();
  const [jug, tank] = [await phone.tag(), await phone.tag(TANK)];
  const measure = { lb: 2_00 };
  await phone.order([
    { kind: 'recover', cylinderId: tank, measure },
    { kind: 'charge', cylinderId: tank, measure },
    { kind: 'charge', cylinderId: jug, measure },
  ]);
  phone.unlock();
  const reprice = async (cylinderId: string) =>
    correctEntry(phone.journal, {
      id: (await phone.timeline(cylinderId))[0]!.id,
      pricePerLb: 60_00,
      reason: 'Wrong price',
    });
  await reprice(jug);
  expect((await phone.timeline(jug))[0]).toMatchObject({ pricePerLb: 60_00, netLb: 23_00 });
  expect(await refusalOf(reprice(tank))).toMatchObject({ code: 'nothingChanged' });
});

test('an order or an entry that has yet to sync is null', async () => {
  const { read } = await testPhone();
  expect(await read(db => readOrderDetail(db, 'unknown'))).toBeNull();
  expect(await read(db => readEntryDetail(db, 'unknown'))).toBeNull();
});

test('after random work, the pages hold each order once and add up to each site', async () => {
  const phone = await testPhone();
  await randomWork(phone, 11).run(400);
  const orders = await wholeLog(phone, {});
  expect(orders.length).toBeGreaterThan(30);
  expect(new Set(orders.map(order => order.id)).size).toBe(orders.length);

  for (const siteId of new Set(orders.map(order => order.siteId))) {
    const here = await wholeLog(phone, { siteId });
    for (const [name, lb] of Object.entries(await phone.read(db => readUsage(db, { siteId }))))
      expect(here.reduce((sum, order) => sum + order[name as keyof Usage], 0)).toBe(lb);
  }
});
