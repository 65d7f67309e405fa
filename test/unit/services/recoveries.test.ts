import { changeGas } from '../../../src/services/cylinderActions';
import { editRefrigerant } from '../../../src/services/refrigerants';
import { refusalOf, TANK } from '../../support/phone';
import { officePhone, recovery, type OfficePhone } from '../../support/work';

let phone: OfficePhone;
beforeEach(async () => void (phone = await officePhone()));

const codeOf = async (...order: Parameters<OfficePhone['order']>) =>
  (await refusalOf(phone.order(...order))).code;

test('gas is recovered only into a recovery cylinder', async () => {
  const reusable = await phone.tag({ type: 'reusable', grossLb: 10_00 });
  const tank = await phone.tag(TANK);
  expect(await codeOf([recovery(reusable, 4_00)])).toBe('notRecoveryCylinder');
  expect(await codeOf([recovery(tank, [21_00, 17_00])])).toBe('swapped_recover');

  await phone.order([recovery(tank, [17_00, 21_00], { disposal: true, leak: true })]);
  expect(await phone.latest(tank)).toMatchObject({
    heading: 'recovered',
    netLb: 4_00,
    disposal: true,
    leak: false,
  });
});

test('gas already in a tank when it is tagged was received, not recovered', async () => {
  await phone.tag({ ...TANK, grossLb: 25_00 });
  expect(await phone.balance()).toMatchObject({ received: 8_00, recovered: 0 });
});

describe('the fill limit', () => {
  const STAMPED = { ...TANK, capacityLb: 30_00, waterCapacityLb: 26_20 };

  test('is 22.19 lb of R-410A at WC 26.2, so the scale stops at 39.19', async () => {
    const tank = await phone.tag(STAMPED);
    expect(await refusalOf(phone.order([recovery(tank, [17_00, 39_20])]))).toMatchObject({
      code: 'overLimit',
      values: { allowedLb: 22_19 },
    });
    await phone.order([recovery(tank, [17_00, 39_19])]);
    expect(await phone.cylinder(tank)).toMatchObject({
      limitLb: 22_19,
      status: 'full',
      weightAlert: null,
    });
  });

  test.each([
    [{ capacityLb: 20_00 }, 20_00],
    [{ waterCapacityLb: null }, 30_00],
    [{ refrigerantId: 'r22' }, 24_96],
    [{ refrigerantId: 'mixed' }, 20_12],
    [{ refrigerantId: 'r448a' }, 20_12],
  ])('with %j is %i', async (fields, limitLb) => {
    expect(await phone.cylinder(await phone.tag({ ...STAMPED, ...fields }))).toMatchObject({
      limitLb,
    });
  });

  test('follows a corrected specific gravity, and flags a tank that is then over it', async () => {
    const tank = await phone.tag(STAMPED);
    await phone.order([recovery(tank, 22_00)]);
    await editRefrigerant(phone.journal, { id: 'r410a', specificGravity: 1000 });
    expect(await phone.cylinder(tank)).toMatchObject({ limitLb: 20_96, weightAlert: 'overfilled' });
  });
});

describe('gas that is not the tank’s', () => {
  test('goes in once an empty tank is switched to it, but not after that', async () => {
    const tank = await phone.tag(TANK);
    const [r22, r134a] = [await phone.workplace('r22'), await phone.workplace('r134a')];
    expect(await codeOf([recovery(tank, 4_00)], r22)).toBe('wrongGas');

    await phone.order([recovery(tank, 4_00, { switchGas: true })], r22);
    expect(await phone.cylinder(tank)).toMatchObject({ refrigerantCode: 'R-22', netLb: 4_00 });
    expect(await codeOf([recovery(tank, 1_00, { switchGas: true })], r134a)).toBe(
      'gasChangedWhileHolding',
    );
  });

  test('can be logged as MIXED, into a MIXED tank alone', async () => {
    const cylinderId = await phone.tag(TANK);
    const [lines, r22] = [
      [recovery(cylinderId, 4_00, { asMixed: true })],
      await phone.workplace('r22'),
    ];
    expect(await codeOf(lines, r22)).toBe('wrongGas');

    await changeGas(phone.journal, { cylinderId, refrigerantId: 'mixed' });
    await phone.order(lines, r22);
    expect(await phone.balance('mixed')).toMatchObject({ recovered: 4_00 });
  });
});

test('filling an expired tank needs a confirmation, judged on the line’s own date', async () => {
  const tank = await phone.tag({ ...TANK, dotExpiry: '2027-04-14' });
  await phone.order([recovery(tank, 1_00)], { date: '2027-04-14' });
  expect(await codeOf([recovery(tank, 2_00)])).toBe('dotExpired');
  await phone.order([recovery(tank, 2_00, { confirmExpired: true })]);
  expect(await phone.cylinder(tank)).toMatchObject({ netLb: 3_00 });
});

test('a tank reused for R-410A keeps its old recoveries as R-22', async () => {
  const cylinderId = await phone.tag({ ...TANK, refrigerantId: 'r22' });
  await phone.order([recovery(cylinderId, 15_00)]);
  await phone.reclaim(cylinderId);
  await phone.receive([{ cylinderId, refrigerantId: 'r410a', grossLb: 17_00 }]);
  await phone.order([recovery(cylinderId, 4_00)]);

  const recoveries = (await phone.timeline(cylinderId)).filter(entry => entry.kind === 'recover');
  expect(recoveries.map(entry => entry.refrigerantCode)).toEqual(['R-410A', 'R-22']);
  expect(await phone.balance('r22')).toMatchObject({
    recovered: 15_00,
    sent: 15_00,
    unaccounted: 0,
    closing: 0,
  });
});
