import { weighCylinder } from '../../../src/services/cylinderActions';
import { voidEntry } from '../../../src/services/voids';
import { carryRows } from '../../support/journals';
import { refusalOf } from '../../support/phone';
import { charge, officePhone, secondPhone, type OfficePhone } from '../../support/work';

let phone: OfficePhone;
let jug: string;
beforeEach(async () => {
  phone = await officePhone('2027-04-15T08:00');
  jug = await phone.tag();
  await phone.order([charge(jug, 3_50)]);
  phone.setTime('2027-04-15T14:00');
});

const weigh = (grossLb: number, confirmHigh?: boolean) =>
  weighCylinder(phone.journal, { cylinderId: jug, grossLb, confirmHigh });
const book = async () => ({
  grossLb: (await phone.cylinder(jug)).grossLb,
  unaccounted: (await phone.balance()).unaccounted,
});

describe('with the book at 31.50 and a line typed 29.00 → 27.00', () => {
  const logLine = () => phone.order([charge(jug, [29_00, 27_00])]);

  test('the scale wins, and the gap is not part of the charge', async () => {
    await logLine();
    expect(await phone.latest(jug)).toMatchObject({ weighed: true, movedLb: 2_00 });
    expect(await book()).toEqual({ grossLb: 27_00, unaccounted: -2_50 });
  });

  test('an earlier charge that syncs in fills the gap', async () => {
    const other = await secondPhone(phone, '2027-04-15T11:00');
    await other.order([charge(jug, 2_50)]);
    await logLine();
    await carryRows(other, phone);
    expect(await book()).toEqual({ grossLb: 27_00, unaccounted: 0 });
  });

  test('voiding the line takes its reading with it', async () => {
    await logLine();
    await voidEntry(phone.journal, { id: (await phone.latest(jug)).id, reason: 'Wrong jug' });
    expect(await book()).toEqual({ grossLb: 31_50, unaccounted: 0 });
  });
});

test('a line placed before a weighing closes its gap, and takes its order to that day', async () => {
  const { entryId, unaccountedLb } = await weigh(29_00);
  expect(unaccountedLb).toBe(-2_50);

  phone.setTime('2027-04-17T09:00');
  const order = await phone.order([charge(jug, 2_50, { beforeEntryId: entryId })]);
  expect(await book()).toEqual({ grossLb: 29_00, unaccounted: 0 });
  expect(await phone.record('serviceOrders', order.id)).toMatchObject({ date: '2027-04-15' });
});

test('a reading must lie between tare and tare plus 110% of capacity', async () => {
  expect(await refusalOf(weigh(9_99, true))).toMatchObject({ code: 'belowTare', field: 'grossLb' });
  expect(await refusalOf(weigh(37_51))).toMatchObject({ code: 'readingTooHigh', field: 'grossLb' });
  await weigh(10_00);
  await weigh(37_50);
  expect(await phone.cylinder(jug)).toMatchObject({ netLb: 27_50, weightAlert: null });
});

test('a confirmed high reading raises an alert until the gas is used', async () => {
  await weigh(40_00, true);
  expect(await phone.cylinder(jug)).toMatchObject({ netLb: 30_00, weightAlert: 'overfilled' });
  await phone.order([charge(jug, [40_00, 35_00])]);
  expect(await phone.cylinder(jug)).toMatchObject({ weightAlert: null });
});
