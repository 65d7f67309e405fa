import { actionOf } from '../../../src/domain/ledger/entries';
import { editCylinder, type CylinderInput } from '../../../src/services/cylinders';
import { refusalOf } from '../../support/phone';
import { charge, officePhone, type OfficePhone } from '../../support/work';

let phone: OfficePhone;
let id: string;
beforeEach(async () => {
  phone = await officePhone();
  id = await phone.tag({ grossLb: 33_00 });
});

const edit = (edits: Partial<CylinderInput>) => editCylinder(phone.journal, { id, ...edits });
const history = async () =>
  (await phone.timeline(id))
    .filter(entry => !entry.voided)
    .map(actionOf)
    .reverse();

test('gross corrects the opening while nothing has followed it', async () => {
  await edit({ grossLb: 35_00 });
  expect(await history()).toEqual(['opening']);
  expect(await phone.balance()).toMatchObject({ received: 25_00, unaccounted: 0 });
});

test('gross is a weighing once something has followed', async () => {
  await phone.order([charge(id, 3_00)]);
  await edit({ grossLb: 29_00 });
  expect(await history()).toEqual(['opening', 'charge', 'weigh']);
  expect(await phone.balance()).toMatchObject({ received: 23_00, unaccounted: -1_00 });
});

test('a new tare keeps the readings, and is refused if the past would not fit', async () => {
  await phone.order([charge(id, 20_00)]);
  expect(await refusalOf(edit({ tareLb: 13_01 }))).toMatchObject({
    code: 'upsets_belowZero',
    values: { action: 'charge' },
  });
  expect(await refusalOf(edit({ tareLb: 34_00 }))).toMatchObject({ code: 'upsets_belowTare' });
  expect(await refusalOf(edit({ capacityLb: 20_00 }))).toMatchObject({
    code: 'upsets_readingTooHigh',
  });
  await edit({ tareLb: 8_00 });
  expect(await phone.cylinder(id)).toMatchObject({ grossLb: 13_00, netLb: 5_00 });
});

test('tare, capacity and gross are checked together', async () => {
  expect(await edit({ tareLb: 50_00, capacityLb: 100_00, grossLb: 150_00 })).toMatchObject({
    netLb: 100_00,
    status: 'full',
  });
});

test('a mislabelled cylinder takes its true gas and type, even after it was moved', async () => {
  await edit({ place: { at: 'truck', truck: 'Truck 2' } });
  await edit({ refrigerantId: 'r22', type: 'reusable' });
  expect(await history()).toEqual(['opening', 'transfer']);
  expect(await phone.balance('r22')).toMatchObject({ received: 23_00, unaccounted: 0 });
  expect(await phone.balance('r410a')).toMatchObject({ received: 0, unaccounted: 0 });
});

test('after a line the type is fixed, and the gas changes only while empty', async () => {
  await phone.order([charge(id, 3_00)]);
  expect(await refusalOf(edit({ type: 'recovery' }))).toMatchObject({
    code: 'typeIsFixed',
    field: 'type',
  });
  expect(await refusalOf(edit({ refrigerantId: 'r22' }))).toMatchObject({
    code: 'gasChangedWhileHolding',
    field: 'refrigerantId',
  });

  await phone.order([charge(id, 20_00)]);
  expect(await edit({ refrigerantId: 'r22' })).toMatchObject({ refrigerantId: 'r22' });
  expect(await phone.balance()).toMatchObject({ received: 23_00, charged: 23_00 });
});

test('saving what is already there writes nothing', async () => {
  await edit({ tag: 'JUG-1', grossLb: 33_00, refrigerantId: 'r410a', place: { at: 'shop' } });
  expect(await phone.waiting()).toBe(1);
});
