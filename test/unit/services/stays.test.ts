import { correctEntry } from '../../../src/services/corrections';
import { returnCylinder } from '../../../src/services/cylinderActions';
import { editCylinder } from '../../../src/services/cylinders';
import { voidEntry } from '../../../src/services/voids';
import { refusalOf } from '../../support/phone';
import { charge, officePhone, RENTAL, type OfficePhone } from '../../support/work';

let phone: OfficePhone;
let depot: string, coastal: string, cylinderId: string;
beforeEach(async () => {
  phone = await officePhone();
  [depot, coastal] = [await phone.supplier('Depot', 30), await phone.supplier('Coastal', 60)];
  cylinderId = await phone.receive([{ ...RENTAL, costUsd: 900_00 }], {
    supplierId: depot,
    date: '2027-03-21',
  });
});

const firstTerms = () => ({
  ownership: 'rented',
  supplierId: depot,
  depositUsd: 250_00,
  rentalDueDate: '2027-04-20',
});
const cylinder = () => phone.cylinder(cylinderId);
const giveBack = (supplierId?: string) => returnCylinder(phone.journal, { cylinderId, supplierId });
const receiveAgain = (supplierId: string | null) =>
  phone.receive([{ cylinderId, refrigerantId: 'r410a', grossLb: 150_00, depositUsd: 300_00 }], {
    supplierId,
  });
const voidLatest = async () => {
  const { id } = (await phone.timeline(cylinderId)).find(entry => !entry.voided)!;
  await voidEntry(phone.journal, { id, reason: 'Wrong cylinder' });
};

test('a rental is due after the supplier’s period, unless a date is entered', async () => {
  expect(await cylinder()).toMatchObject({ ...firstTerms(), returnLocation: 'Depot dock' });
  const other = await phone.tag({
    ...RENTAL,
    tag: 'R-2',
    supplierId: depot,
    rentalDueDate: '2027-12-01',
  });
  expect(await phone.cylinder(other)).toMatchObject({ rentalDueDate: '2027-12-01' });
});

test('a rental can be tagged overdue, but not delivered overdue', async () => {
  const late = { ...RENTAL, tag: 'R-2', supplierId: depot, rentalDueDate: '2026-05-15' };
  expect(await refusalOf(phone.receive([late], { supplierId: depot }))).toMatchObject({
    code: 'dueBeforeDelivery',
    field: 'lines.0.rentalDueDate',
  });
  expect(await phone.cylinder(await phone.tag(late))).toMatchObject({
    rentalDueDate: '2026-05-15',
  });
});

test('an edited supplier or cost corrects the stay’s receipt, once', async () => {
  const purchase = { supplierId: coastal, costUsd: 950_00 };
  await editCylinder(phone.journal, { id: cylinderId, ...purchase, grossLb: 149_00 });
  expect(await phone.timeline(cylinderId)).toMatchObject([
    { ...purchase, movedLb: 99_00 },
    { voided: true },
  ]);
  expect(await cylinder()).toMatchObject({ ...purchase, rentalDueDate: '2027-04-20' });
});

test('a 6 lb heel goes back with the cylinder, and a refill is received whole', async () => {
  await phone.order([charge(cylinderId, 94_00)]);
  expect(await giveBack()).toMatchObject({
    movedLb: 6_00,
    state: { status: 'returned', locationLabel: 'Depot' },
  });
  await receiveAgain(depot);
  expect(await phone.balance()).toMatchObject({
    returned: 6_00,
    received: 100_00,
    unaccounted: 0,
    closing: 100_00,
  });
  expect(await cylinder()).toMatchObject({ status: 'full', heldSince: '2027-04-15' });
});

test('the return keeps the old terms, wherever it was handed in, and a new stay has its own', async () => {
  const { entryId } = await giveBack(coastal);
  await receiveAgain(coastal);
  expect(await phone.record('transactions', entryId)).toMatchObject({
    ...firstTerms(),
    locationLabel: 'Coastal',
  });
  expect(await cylinder()).toMatchObject({
    supplierId: coastal,
    depositUsd: 300_00,
    rentalDueDate: '2027-06-14',
  });
});

test('voiding the new stay and then the return leaves the old stay as it was', async () => {
  const before = await cylinder();
  await giveBack();
  await receiveAgain(coastal);
  await voidLatest();
  expect(await cylinder()).toMatchObject({ ...firstTerms(), status: 'returned' });
  await voidLatest();
  expect(await cylinder()).toEqual(before);
});

test('a trip to the reclaimer does not end a rental, which can be returned from there', async () => {
  await phone.reclaim(cylinderId);
  await receiveAgain(null);
  expect(await cylinder()).toMatchObject({ ...firstTerms(), heldSince: '2027-03-21' });
  await phone.reclaim(cylinderId);
  expect(await giveBack()).toMatchObject({ movedLb: 0, state: { status: 'returned' } });
});

test('a cylinder with no supplier needs one named to go back to, and gains none if that is voided', async () => {
  cylinderId = await phone.tag();
  expect(await refusalOf(giveBack())).toMatchObject({ code: 'returnNeedsSupplier' });
  await giveBack(coastal);
  await voidLatest();
  expect(await cylinder()).toMatchObject({ supplierId: null, status: 'full' });
});

test('buying a rental out clears its due date, and renting it again counts from its arrival', async () => {
  await editCylinder(phone.journal, { id: cylinderId, ownership: 'owned' });
  expect(await cylinder()).toMatchObject({ rentalDueDate: null });
  await editCylinder(phone.journal, { id: cylinderId, ownership: 'rented' });
  expect(await cylinder()).toMatchObject(firstTerms());
});

describe('correcting a receipt', () => {
  const correctFirst = async () => {
    const { id } = (await phone.timeline(cylinderId)).at(-1)!;
    await correctEntry(phone.journal, {
      id,
      reason: 'Wrong invoice',
      date: '2027-03-01',
      supplierId: coastal,
      costUsd: 950_00,
    });
  };

  test('moves the supplier, cost and due date that came from it', async () => {
    await correctFirst();
    expect(await cylinder()).toMatchObject({
      supplierId: coastal,
      costUsd: 950_00,
      rentalDueDate: '2027-04-30',
    });
  });

  test('leaves a due date that was entered', async () => {
    await editCylinder(phone.journal, { id: cylinderId, rentalDueDate: '2027-12-01' });
    await correctFirst();
    expect(await cylinder()).toMatchObject({ rentalDueDate: '2027-12-01' });
  });

  test('leaves a later stay alone', async () => {
    await giveBack();
    await receiveAgain(depot);
    const before = await cylinder();
    await correctFirst();
    expect(await cylinder()).toEqual(before);
  });
});
