import { EMPTY_BALANCE } from '../../../src/database/balances';
import { correctEntry } from '../../../src/services/corrections';
import { deleteRecord, restoreRecord, type Deletable } from '../../../src/services/deletion';
import { continueOrder } from '../../../src/services/orders';
import { voidEntry } from '../../../src/services/voids';
import { refusalOf, TANK } from '../../support/phone';
import { charge, officePhone, recovery, type OfficePhone } from '../../support/work';

let phone: OfficePhone;
let jug: string;
beforeEach(async () => {
  phone = await officePhone();
  jug = await phone.tag();
});

const remove = (id: string, table: Deletable['table'] = 'cylinders') =>
  deleteRecord(phone.journal, { table, id });

test('a cylinder deleted with only its opening was a mistake, and counts nowhere', async () => {
  const tank = await phone.tag({ ...TANK, grossLb: 27_00 });
  expect([await remove(jug), await remove(tank)]).toEqual([
    { writtenOffLb: 0 },
    { writtenOffLb: 0 },
  ]);
  expect(await phone.balance()).toEqual(EMPTY_BALANCE);
});

test('a used cylinder’s gas is written off, and comes back with it', async () => {
  await phone.order([charge(jug, 5_00)]);
  const before = await phone.cylinder(jug);
  expect(await remove(jug)).toEqual({ writtenOffLb: 20_00 });
  expect(await phone.balance()).toMatchObject({
    received: 25_00,
    charged: 5_00,
    writtenOff: 20_00,
    closing: 0,
  });

  await restoreRecord(phone.journal, { table: 'cylinders', id: jug });
  expect(await phone.cylinder(jug)).toEqual(before);
  expect(await phone.balance()).toMatchObject({ writtenOff: 0, closing: 20_00 });
});

test('deleting is no way to lose recovered gas', async () => {
  const tank = await phone.tag(TANK);
  await phone.order([recovery(tank, 4_00)]);
  expect(await refusalOf(remove(tank))).toMatchObject({ code: 'recoveredGasDiscarded' });
});

test('a deleted cylinder’s lines can be corrected, but its deletion cannot be voided', async () => {
  await phone.order([charge(jug, 5_00)]);
  const { id } = await phone.latest(jug);
  await remove(jug);
  await correctEntry(phone.journal, { id, reason: 'Typed wrong', measure: { lb: 6_00 } });
  expect(await phone.balance()).toMatchObject({ charged: 6_00, writtenOff: 19_00 });

  const deletion = { id: (await phone.latest(jug)).id, reason: 'Found it' };
  expect(await refusalOf(voidEntry(phone.journal, deletion))).toMatchObject({
    code: 'recordDeleted',
  });
});

test.each(['cylinders', 'sites', 'equipment'] as const)(
  'one of the %s waits for its open order, keeps its name in history, and takes no work until restored',
  async table => {
    const workplace = await phone.workplace();
    const id = { cylinders: jug, sites: workplace.siteId, equipment: workplace.equipmentId }[table];
    const logCharge = () => phone.order([charge(jug, 1_00)], { ...workplace, keepOpen: true });
    const { id: orderId } = await logCharge();
    expect(await refusalOf(remove(id, table))).toMatchObject({
      code: 'orderIsOpen',
      values: { orderId },
    });

    await continueOrder(phone.journal, { orderId, lines: [] });
    await remove(id, table);
    expect((await phone.timeline(jug)).at(-2)).toMatchObject({
      tag: 'JUG-1',
      siteName: 'Elm Dental',
      equipmentName: 'RTU-1',
      heading: 'charged',
    });
    expect(await refusalOf(logCharge())).toMatchObject({ code: 'recordDeleted' });

    await restoreRecord(phone.journal, { table, id });
    await logCharge();
    expect(await phone.cylinder(jug)).toMatchObject({ netLb: 23_00 });
  },
);
