import { correctEntry, type Correction } from '../../../src/services/corrections';
import {
  retireCylinder,
  returnCylinder,
  weighCylinder,
} from '../../../src/services/cylinderActions';
import { JUG, refusalOf, TANK } from '../../support/phone';
import { charge, officePhone, recovery, type OfficePhone } from '../../support/work';

let phone: OfficePhone;
let jug: string, tank: string;
beforeEach(async () => {
  phone = await officePhone();
  [jug, tank] = [await phone.tag(), await phone.tag(TANK)];
});

const correct = ({ id }: { id: string }, mends: Partial<Correction>) =>
  correctEntry(phone.journal, { id, reason: 'Typed wrong', ...mends });
const live = async (cylinderId: string) =>
  (await phone.timeline(cylinderId)).filter(entry => !entry.voided);

test('an opening of gross 33 corrected to 35 is 25 received, with nothing unaccounted', async () => {
  const id = await phone.tag({ tag: 'J-2', refrigerantId: 'r22', grossLb: 33_00 });
  await correct(await phone.latest(id), { grossLb: 35_00 });
  expect(await phone.balance('r22')).toMatchObject({ received: 25_00, unaccounted: 0 });
  expect(await phone.cylinder(id)).toMatchObject({ status: 'full' });
});

test('an amount is corrected after the cylinder has gone, and keeps its technician and time', async () => {
  await phone.order([charge(jug, 12_50)], { technician: 'Marcus' });
  const wrong = await phone.latest(jug);
  await returnCylinder(phone.journal, { cylinderId: jug, supplierId: await phone.supplier() });
  phone.setTime('2027-04-20T10:00');

  const { entryId } = await correct(wrong, { measure: { lb: 1_25 } });
  expect(await phone.record('transactions', entryId)).toMatchObject({
    correctsId: wrong.id,
    technician: 'Marcus',
    date: wrong.date,
    time: wrong.time,
  });
  expect(await phone.balance()).toMatchObject({ charged: 1_25, returned: 23_75, unaccounted: 0 });
});

test('the void and its replacement are checked together, and the line keeps its place', async () => {
  await phone.order([recovery(tank, 6_00), charge(tank, 6_00)]);
  const recovered = (await live(tank))[1]!;
  expect(await refusalOf(correct(recovered, { measure: { lb: 5_00 } }))).toMatchObject({
    code: 'upsets_belowZero',
  });
  expect(await correct(recovered, { measure: { lb: 7_00 } })).toMatchObject({
    after: { netLb: 1_00 },
  });
});

test('a corrected receipt stays ahead of a line that was placed before the next weighing', async () => {
  const date = '2027-04-10';
  const cylinderId = await phone.receive([{ ...JUG, tag: 'J-2' }], { date });
  const receipt = await phone.latest(cylinderId);
  const { entryId } = await weighCylinder(phone.journal, { cylinderId, date, grossLb: 33_00 });
  await phone.order([charge(cylinderId, 2_00, { beforeEntryId: entryId })]);
  expect(await correct(receipt, { reference: '88013' })).toMatchObject({ unaccountedChangeLb: 0 });
});

test('a “before” that came from the book does not become a scale reading', async () => {
  await phone.order([charge(jug, [35_00, 32_00])]);
  const line = await phone.latest(jug);
  await phone.order([charge(jug, 4_00)], { date: '2027-04-01' });
  const measure = { beforeGrossLb: 35_00, afterGrossLb: 33_00 };
  expect(await correct(line, { measure })).toMatchObject({
    after: { netLb: 19_00 },
    unaccountedChangeLb: 0,
  });
});

test('an order follows its only line to another site and month', async () => {
  const order = await phone.order([recovery(tank, 4_00)]);
  const workplace = await phone.workplace('r410a', 'Harbor Market');
  await correct(await phone.latest(tank), { workplace, date: '2027-03-31' });
  expect(await phone.record('serviceOrders', order.id)).toMatchObject({
    ...workplace,
    date: '2027-03-31',
  });
  expect((await live(tank))[0]).toMatchObject({
    siteName: 'Harbor Market',
    serviceOrderId: order.id,
  });
  expect(await phone.balance('r410a', '2027-03')).toMatchObject({ recovered: 4_00 });
});

test('one line of several goes to another site in an order of its own', async () => {
  const order = await phone.order([recovery(tank, 4_00), charge(jug, 5_00)]);
  const workplace = await phone.workplace();
  await correct(await phone.latest(jug), { workplace });
  expect(await phone.record('serviceOrders', order.id)).toEqual(order);
  expect(await phone.record('serviceOrders', (await live(jug))[0]!.serviceOrderId!)).toMatchObject({
    ...workplace,
    status: 'closed',
  });
});

test('an order takes a new date once all of its lines have it', async () => {
  const { id } = await phone.order([recovery(tank, 4_00), charge(jug, 5_00)]);
  await correct(await phone.latest(jug), { date: '2027-04-12' });
  expect(await phone.record('serviceOrders', id)).toMatchObject({ date: '2027-04-15' });
  await correct(await phone.latest(tank), { date: '2027-04-12' });
  expect(await phone.record('serviceOrders', id)).toMatchObject({ date: '2027-04-12' });
});

test('a correction is refused if it changes nothing, or breaks a rule that the line kept', async () => {
  await phone.order([charge(jug, 5_00)]);
  const line = await phone.latest(jug);
  const codeOf = async (mends: Partial<Correction>) => (await refusalOf(correct(line, mends))).code;
  expect(await codeOf({ measure: { lb: 5_00 }, leak: false, date: line.date })).toBe(
    'nothingChanged',
  );
  expect(await codeOf({ date: '2027-04-16' })).toBe('futureDate');
  expect(await codeOf({ measure: { lb: 25_01 } })).toBe('belowZero');
  expect(await codeOf({ workplace: await phone.workplace('r22') })).toBe('equipmentTakesOtherGas');
});

test('a shipment takes the reclaimer’s figure and outcome', async () => {
  await phone.order([recovery(tank, 15_00)]);
  await phone.reclaim(tank);
  await correct(await phone.latest(tank), { lb: 14_20, outcome: 'destroyed', recipient: 'A-Gas' });
  expect((await live(tank))[0]).toMatchObject({
    movedLb: 14_20,
    unaccountedLb: -80,
    outcome: 'destroyed',
  });
  expect(await phone.cylinder(tank)).toMatchObject({ locationLabel: 'A-Gas' });
});

test('a tank cannot be relabelled from under the shipment of its gas', async () => {
  const id = await phone.tag({ ...TANK, tag: 'T-2', grossLb: 27_00 });
  const opening = await phone.latest(id);
  await phone.reclaim(id);
  expect(await refusalOf(correct(opening, { refrigerantId: 'r22' }))).toMatchObject({
    code: 'upsets_wrongGas',
  });
});

test('stolen recovered gas cannot be turned into scrapped', async () => {
  await phone.order([recovery(tank, 15_00)]);
  await retireCylinder(phone.journal, { cylinderId: tank, retireReason: 'stolen' });
  expect(
    await refusalOf(correct(await phone.latest(tank), { retireReason: 'scrapped' })),
  ).toMatchObject({ code: 'recoveredGasDiscarded' });
});
