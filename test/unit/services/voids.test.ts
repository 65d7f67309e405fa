import { weighCylinder } from '../../../src/services/cylinderActions';
import { voidEntry, voidOrder } from '../../../src/services/voids';
import { refusalOf, TANK } from '../../support/phone';
import { charge, officePhone, recovery, type OfficePhone } from '../../support/work';

let phone: OfficePhone;
let jug: string, tank: string;
beforeEach(async () => {
  phone = await officePhone();
  [jug, tank] = [await phone.tag(), await phone.tag(TANK)];
});

const reason = 'Entered twice';
const strike = (id: string) => voidEntry(phone.journal, { id, reason });

test('a void restores the balance, and stays in the timeline with who, when and why', async () => {
  await phone.order([charge(jug, 3_50)], { technician: 'Marcus' });
  const { id } = await phone.latest(jug);
  expect(await strike(id)).toMatchObject({
    before: { netLb: 21_50 },
    after: { netLb: 25_00, status: 'full' },
  });
  expect(await phone.latest(jug)).toMatchObject({
    technician: 'Marcus',
    voided: true,
    voidedBy: 'Dana',
    voidedAt: new Date(phone.journal.clock.now()).toISOString(),
    voidReason: reason,
    heading: null,
  });
  expect(await phone.balance()).toMatchObject({ charged: 0, closing: 25_00 });
  expect(await refusalOf(strike(id))).toMatchObject({ code: 'alreadyVoided' });
});

test('after a later reading the balance stays, and the gap changes', async () => {
  await phone.order([charge(jug, 3_50)]);
  const { id } = await phone.latest(jug);
  await weighCylinder(phone.journal, { cylinderId: jug, grossLb: 31_50 });
  expect(await strike(id)).toMatchObject({ after: { netLb: 21_50 }, unaccountedChangeLb: -3_50 });
});

test('a cylinder’s first entry cannot be voided', async () => {
  expect(await refusalOf(strike((await phone.latest(jug)).id))).toMatchObject({
    code: 'firstEntry',
  });
});

test('a shipment cannot be voided from under the receipt that followed it', async () => {
  const { entryId } = await phone.reclaim(tank);
  await phone.receive([{ cylinderId: tank, refrigerantId: 'r22', grossLb: 17_00 }]);
  expect(await refusalOf(strike(entryId))).toMatchObject({ code: 'upsets_receivedWhileHere' });
});

test('a recovery that was put back cannot be voided alone, but its whole order can', async () => {
  const { id } = await phone.order([recovery(tank, 6_00), charge(tank, 6_00), charge(jug, 2_00)]);
  expect(await refusalOf(strike((await phone.timeline(tank))[1]!.id))).toMatchObject({
    code: 'upsets_belowZero',
  });

  expect(await voidOrder(phone.journal, { id, reason })).toHaveLength(2);
  expect(await phone.record('serviceOrders', id)).toMatchObject({
    status: 'void',
    voidedBy: 'Dana',
    voidReason: reason,
  });
  expect(await phone.balance()).toMatchObject({
    recovered: 0,
    putBack: 0,
    charged: 0,
    closing: 25_00,
  });
  expect(await refusalOf(voidOrder(phone.journal, { id, reason }))).toMatchObject({
    code: 'alreadyVoided',
  });
});

test('voiding an order leaves the reason on a line that was voided before', async () => {
  const { id } = await phone.order([charge(jug, 1_00), charge(jug, 2_00)]);
  await strike((await phone.latest(jug)).id);
  await voidOrder(phone.journal, { id, reason: 'Wrong job' });
  expect((await phone.timeline(jug)).map(entry => entry.voidReason)).toEqual([
    reason,
    'Wrong job',
    null,
  ]);
});
