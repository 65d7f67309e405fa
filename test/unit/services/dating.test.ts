/** @jest-environment ./test/support/zoneEnvironment.ts */
import { correctEntry } from '../../../src/services/corrections';
import { returnCylinder } from '../../../src/services/cylinderActions';
import { JUG, refusalOf, TANK } from '../../support/phone';
import { inTimeZone, ZONES } from '../../support/timeZone';
import { charge, officePhone, recovery, secondPhone, type OfficePhone } from '../../support/work';

const amounts = async (phone: OfficePhone, id: string) =>
  (await phone.timeline(id)).map(entry => entry.lb).reverse();

test('a recovery dated before its tank was tagged counts in its own month, and today', async () => {
  const phone = await officePhone();
  const tank = await phone.tag(TANK);
  await phone.order([recovery(tank, 4_00)], { date: '2027-03-10' });
  expect(await phone.cylinder(tank)).toMatchObject({ netLb: 4_00 });
  expect(await phone.balance('r410a', '2027-03')).toMatchObject({
    opening: 0,
    recovered: 4_00,
    closing: 4_00,
  });
});

test('an opening counts from the cylinder’s earliest entry, so no month goes below zero', async () => {
  const phone = await officePhone();
  await phone.order([charge(await phone.tag(), 5_00)], { date: '2027-03-10' });
  expect(await phone.balance('r410a', '2027-03')).toMatchObject({
    received: 25_00,
    closing: 20_00,
  });
  expect(await phone.balance()).toMatchObject({ opening: 20_00, received: 0 });
});

test.each([
  ['tomorrow', { date: '2027-04-16' }, { code: 'futureDate', field: 'date' }],
  ['later today', { time: '10:01:00.000' }, { code: 'futureTime', field: 'time' }],
])('nothing can be dated %s', async (_name, when, expected) => {
  const phone = await officePhone('2027-04-15T10:00');
  const jug = await phone.tag();
  const { id } = await phone.latest(jug);
  const saves = [
    () => phone.order([charge(jug, 1_00)], when),
    () => phone.tag({ tag: 'NEW', ...when }),
    () => phone.receive([{ ...JUG, tag: 'NEW' }], when),
    () => phone.reclaim(jug, when),
    () => correctEntry(phone.journal, { id, reason: 'Wrong day', ...when }),
  ];
  for (const save of saves) expect(await refusalOf(save())).toMatchObject(expected);
});

test('the current minute is accepted as a work time', async () => {
  const phone = await officePhone('2027-04-15T10:00');
  const jug = await phone.tag({ time: '10:00:00.000' });
  expect(await phone.latest(jug)).toMatchObject({ date: '2027-04-15', time: '10:00:00.000' });
});

test('a line is judged by where the cylinder was on its date', async () => {
  const phone = await officePhone();
  const cylinderId = await phone.receive([JUG], {
    date: '2027-04-01',
    supplierId: await phone.supplier(),
  });
  await returnCylinder(phone.journal, { cylinderId, date: '2027-04-10' });
  for (const date of ['2027-03-31', '2027-04-11'])
    expect(await refusalOf(phone.order([charge(cylinderId, 5_00)], { date }))).toMatchObject({
      code: 'usedWhileAway',
    });

  await phone.order([charge(cylinderId, 5_00)], { date: '2027-04-01' });
  expect(await phone.balance()).toMatchObject({ charged: 5_00, returned: 20_00, unaccounted: 0 });
});

test('a back-dated line that would overdraw a later one names it', async () => {
  const phone = await officePhone();
  const jug = await phone.tag();
  await phone.order([charge(jug, 20_00)]);
  expect(await refusalOf(phone.order([charge(jug, 6_00)], { date: '2027-04-01' }))).toMatchObject({
    code: 'upsets_belowZero',
    field: 'lines.0',
    values: { entryId: (await phone.latest(jug)).id, date: '2027-04-15', excessLb: 1_00 },
  });
});

test('a past day defaults to its end, and a given time takes its place', async () => {
  const phone = await officePhone();
  const [jug, date] = [await phone.tag(), '2027-04-10'];
  await phone.order([charge(jug, 2_00), charge(jug, 3_00)], { date });
  await phone.order([charge(jug, 4_00)], { date });
  await phone.order([charge(jug, 1_00)], { date, time: '22:00:00.000' });
  expect(await amounts(phone, jug)).toEqual([25_00, 1_00, 2_00, 3_00, 4_00]);
});

describe('in Los Angeles', () => {
  inTimeZone('America/Los_Angeles');

  test('“now” goes last, even in the hour that repeats when summer time ends', async () => {
    const phone = await officePhone('2027-11-07T01:50-07:00');
    const jug = await phone.tag();
    await phone.order([charge(jug, 1_00)]);
    phone.setTime('2027-11-07T01:10-08:00');
    await phone.order([charge(jug, 2_00)]);
    expect(await amounts(phone, jug)).toEqual([25_00, 1_00, 2_00]);
  });

  describe('a recovery at 11:30 pm on March 31', () => {
    let phone: OfficePhone;
    beforeAll(async () => {
      phone = await officePhone('2027-04-01T06:30Z');
      await phone.order([recovery(await phone.tag(TANK), 4_00)]);
    });

    describe.each([...ZONES, 'UTC'])('seen in %s', zone => {
      inTimeZone(zone);
      test('is March’s', async () => {
        const other = await secondPhone(phone, '2027-04-02T12:00');
        expect(await other.balance('r410a', '2027-03')).toMatchObject({ recovered: 4_00 });
        expect(await other.balance('r410a', '2027-04')).toMatchObject({ recovered: 0 });
      });
    });
  });
});
