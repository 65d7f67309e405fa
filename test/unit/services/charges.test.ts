import { editRefrigerant } from '../../../src/services/refrigerants';
import { refusalOf, TANK } from '../../support/phone';
import { charge, officePhone, recovery, type OfficePhone } from '../../support/work';

let phone: OfficePhone;
let jug: string;
beforeEach(async () => {
  phone = await officePhone();
  jug = await phone.tag();
});

test('a charge by the scale takes the difference out of the cylinder, and leaves it where it is', async () => {
  await phone.order([charge(jug, [35_00, 31_50], { leak: true, disposal: true })]);
  expect(await phone.cylinder(jug)).toMatchObject({
    netLb: 21_50,
    status: 'in_use',
    locationType: 'shop',
  });
  expect(await phone.latest(jug)).toMatchObject({
    heading: 'charged',
    movedLb: 3_50,
    weighed: false,
    leak: true,
    disposal: false,
    technician: 'Dana',
  });
});

test('an over-charge is refused with what is left, which can all be used', async () => {
  await phone.order([charge(jug, 23_00)]);
  expect(await refusalOf(phone.order([charge(jug, 2_01)]))).toMatchObject({
    code: 'belowZero',
    field: 'lines.0',
    values: { allowedLb: 2_00 },
  });
  await phone.order([charge(jug, 2_00)]);
  expect(await phone.cylinder(jug)).toMatchObject({ netLb: 0, status: 'empty' });
});

test('two 15 lb charges from one 25 lb jug are refused together', async () => {
  const refusal = await refusalOf(phone.order([charge(jug, 15_00), charge(jug, 15_00)]));
  expect(refusal).toMatchObject({
    code: 'belowZero',
    field: 'lines.1',
    values: { allowedLb: 10_00 },
  });
  expect(await phone.timeline(jug)).toHaveLength(1);
});

test.each<[Parameters<typeof charge>[1], string]>([
  [[350_00, 31_50], 'readingTooHigh'],
  [[37_51, 31_50], 'readingTooHigh'],
  [[9_99, 8_00], 'belowTare'],
  [[35_00, 9_99], 'belowZero'],
  [[31_50, 35_00], 'swapped_charge'],
  [[35_00, 35_00], 'sameWeights'],
  [0, 'nothingMoved'],
  [-1_00, 'invalid'],
  [3.5, 'invalid'],
])('a charge of %j is refused as %s', async (measure, code) => {
  expect(await refusalOf(phone.order([charge(jug, measure)]))).toMatchObject({ code });
});

test('a line’s gas is the equipment’s, and a mismatch names both', async () => {
  const refusal = await refusalOf(phone.order([charge(jug, 1_00)], await phone.workplace('r22')));
  expect(refusal).toMatchObject({ code: 'wrongGas', values: { gas: 'R-22', heldGas: 'R-410A' } });
});

test('an expired cylinder may be used up', async () => {
  const old = await phone.tag({ tag: 'OLD', type: 'reusable', dotExpiry: '2026-01-31' });
  await phone.order([charge(old, 25_00)]);
  expect(await phone.cylinder(old)).toMatchObject({ status: 'empty' });
});

test('a charge keeps the price and cost of its day, or none if none was set', async () => {
  await phone.order([charge(jug, 1_00)]);
  await editRefrigerant(phone.journal, { id: 'r410a', pricePerLb: 60_00, costPerLb: 14_00 });
  await phone.order([charge(jug, 10_00)]);
  await editRefrigerant(phone.journal, { id: 'r410a', pricePerLb: 75_00 });
  expect((await phone.timeline(jug)).slice(0, 2)).toMatchObject([
    { lb: 10_00, pricePerLb: 60_00, costPerLb: 14_00 },
    { lb: 1_00, pricePerLb: null, costPerLb: null },
  ]);
});

test('gas that is put back earns nothing, and only the top-up is sold', async () => {
  const tank = await phone.tag(TANK);
  await editRefrigerant(phone.journal, { id: 'r410a', pricePerLb: 60_00, costPerLb: 14_00 });
  await phone.order([recovery(tank, 6_00), charge(tank, 6_00), charge(jug, 2_00)]);
  expect(await phone.latest(tank)).toMatchObject({
    heading: 'putBack',
    pricePerLb: null,
    costPerLb: null,
  });
  expect(await phone.latest(jug)).toMatchObject({
    heading: 'charged',
    lb: 2_00,
    pricePerLb: 60_00,
  });
  expect(await phone.balance()).toMatchObject({ recovered: 6_00, putBack: 6_00, charged: 2_00 });
});

test('mixed gas is never put back', async () => {
  const cylinderId = await phone.tag({ ...TANK, refrigerantId: 'mixed', grossLb: 22_00 });
  expect(await refusalOf(phone.order([charge(cylinderId, 1_00)]))).toMatchObject({
    code: 'mixedPutBack',
  });
});
