import { listPurchaseLines, listPurchases, totalPurchases } from '../../../src/database/purchases';
import {
  listOutstanding,
  listSupplierAccounts,
  readSupplierAccount,
} from '../../../src/database/suppliers';
import { shiftDay } from '../../../src/domain/calendar';
import type { Ownership } from '../../../src/domain/records';
import {
  retireCylinder,
  returnCylinder,
  sendForReclamation,
} from '../../../src/services/cylinderActions';
import { editCylinder } from '../../../src/services/cylinders';
import { deleteRecord } from '../../../src/services/deletion';
import {
  receiveStock,
  type Delivery,
  type NewCylinderLine,
} from '../../../src/services/deliveries';
import { addSupplier } from '../../../src/services/suppliers';
import { JUG, testPhone } from '../../support/phone';

const rental = (tag: string, rentalDueDate: string) =>
  ({ tag, type: 'reusable', ownership: 'rented', depositUsd: 100_00, rentalDueDate }) as const;

async function phoneWithSupplier() {
  const phone = await testPhone();
  phone.unlock();
  const add = async (name: string, returnLocation: string) =>
    (await addSupplier(phone.journal, { name, returnLocation, rentalDays: 30 })).id;
  const supplierId = await add('Gulf Gas', '14 Depot Rd');
  const otherId = await add('Álamo Supply', '');
  const receive = async (lines: Partial<NewCylinderLine>[], rest: Partial<Delivery> = {}) => {
    const received = await receiveStock(phone.journal, {
      supplierId,
      reference: null,
      place: { at: 'shop' },
      lines: lines.map(line => ({ ...JUG, ...line })),
      ...rest,
    });
    return (tag: string) => received.find(cylinder => cylinder.tag === tag)!.id;
  };
  return { ...phone, supplierId, otherId, receive };
}

test('rentals and deposits are outstanding until the stay ends, at the reclaimer too', async () => {
  const { journal, read, receive, supplierId, otherId } = await phoneWithSupplier();
  const idOf = await receive([
    rental('LATER', '2027-06-01'),
    rental('RECLAIM', '2027-05-01'),
    rental('RETURNED', '2027-04-20'),
    rental('LOST', '2027-04-20'),
    rental('DELETED', '2027-04-20'),
    { tag: 'OWNED', type: 'reusable', depositUsd: 40_00 },
    { tag: 'JUG' },
  ]);
  await receive([rental('ELSEWHERE', '2027-04-16')], { supplierId: otherId });
  await sendForReclamation(journal, {
    cylinderId: idOf('RECLAIM'),
    recipient: 'Tri-County',
    outcome: 'reclaimed',
  });
  await returnCylinder(journal, { cylinderId: idOf('RETURNED') });
  await retireCylinder(journal, { cylinderId: idOf('LOST'), retireReason: 'lost' });
  await deleteRecord(journal, { table: 'cylinders', id: idOf('DELETED') });

  const tagsOf = async (ownership: Ownership) =>
    (await read(db => listOutstanding(db, { supplierId, ownership }))).items.map(({ tag }) => tag);
  expect(await tagsOf('rented')).toEqual(['RECLAIM', 'LATER']);
  expect(await tagsOf('owned')).toEqual(['OWNED']);
  expect(await read(db => readSupplierAccount(db, supplierId))).toMatchObject({
    openRentals: 2,
    firstDueDate: '2027-05-01',
    depositsUsd: 240_00,
  });
});

test.each([
  ['', ['Álamo Supply', 'Gulf Gas']],
  ['alamo', ['Álamo Supply']],
  ['DEPOT gulf', ['Gulf Gas']],
  ["x' OR 1", []],
])('searching suppliers for "%s"', async (search, names) => {
  const { read } = await phoneWithSupplier();
  expect((await read(db => listSupplierAccounts(db, search))).items).toMatchObject(
    names.map(name => ({ name, openRentals: 0, depositsUsd: 0, firstDueDate: null })),
  );
});

test('purchases group by day and invoice, and count only what stands', async () => {
  const { journal, read, receive, tag, supplierId, otherId } = await phoneWithSupplier();
  const invoice = { reference: '100', date: '2027-04-01' };
  const idOf = await receive(
    [
      { tag: 'A', costUsd: 300_00 },
      { tag: 'MISTAKE', costUsd: 999_00 },
      { tag: 'B', costUsd: 310_00 },
    ],
    invoice,
  );
  await receive([{ tag: 'C' }], { ...invoice, reference: '101' });
  await receive([{ tag: 'D' }], { ...invoice, supplierId: otherId });
  await receive([{ tag: 'E' }]);
  await tag({ tag: 'F', supplierId, grossLb: 20_00 });
  await editCylinder(journal, { id: idOf('B'), grossLb: 34_00 });
  await deleteRecord(journal, { table: 'cylinders', id: idOf('MISTAKE') });
  await returnCylinder(journal, { cylinderId: idOf('A') });

  expect((await read(db => listPurchases(db, supplierId))).items).toMatchObject([
    { date: '2027-04-15', reference: null, isOpening: false, cylinders: 1, netLb: 25_00 },
    { date: '2027-04-15', reference: null, isOpening: true, cylinders: 1, netLb: 10_00 },
    { ...invoice, reference: '101', cylinders: 1, netLb: 25_00, costUsd: null },
    { ...invoice, cylinders: 2, netLb: 49_00, costUsd: 610_00 },
  ]);
  expect(
    (await read(db => listPurchaseLines(db, { ...invoice, supplierId, isOpening: false }))).items,
  ).toMatchObject([
    { tag: 'A', refrigerantCode: 'R-410A', netLb: 25_00, costUsd: 300_00 },
    { tag: 'B', refrigerantCode: 'R-410A', netLb: 24_00, costUsd: 310_00 },
  ]);
  expect(await read(db => totalPurchases(db, { supplierId, since: '2027-04-02' }))).toMatchObject({
    cylinders: 2,
    netLb: 35_00,
  });
});

test('paging purchases gives each once, newest first', async () => {
  const { read, receive, supplierId } = await phoneWithSupplier();
  const dates = Array.from({ length: 35 }, (_, daysAgo) => shiftDay('2027-04-15', -daysAgo));
  for (const date of dates) await receive([{ tag: `${date}/1` }, { tag: `${date}/2` }], { date });

  const first = await read(db => listPurchases(db, supplierId));
  const last = await read(db => listPurchases(db, supplierId, first.nextOffset!));
  expect([...first.items, ...last.items]).toMatchObject(
    dates.map(date => ({ date, cylinders: 2 })),
  );
  expect(last.nextOffset).toBeNull();
});
