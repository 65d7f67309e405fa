import { MAX_DELIVERY_LINES } from '../../../src/domain/records';
import { dumpTables } from '../../support/journals';
import { JUG, refusalOf } from '../../support/phone';
import { officePhone, type OfficePhone } from '../../support/work';

let phone: OfficePhone;
beforeEach(async () => void (phone = await officePhone()));

const pallet = (length: number) =>
  Array.from({ length }, (_, index) => ({ ...JUG, tag: `P-${index + 1}`, costUsd: 350_00 }));

test('the largest delivery is one change, and each receipt carries the invoice', async () => {
  const id = await phone.receive(pallet(MAX_DELIVERY_LINES), {
    reference: '88013',
    date: '2027-04-02',
  });
  expect(await phone.waiting()).toBe(1);
  expect(await phone.balance()).toMatchObject({ received: 5000_00, closing: 5000_00 });
  expect(await phone.latest(id)).toMatchObject({
    kind: 'acquire',
    reference: '88013',
    costUsd: 350_00,
    date: '2027-04-02',
  });
});

test.each([
  [{ tag: 'p-2' }, { code: 'tagRepeated', field: 'lines.8.tag', values: { line: 2 } }],
  [{ tag: JUG.tag }, { code: 'tagTaken', field: 'lines.8.tag' }],
  [{ grossLb: 350_00 }, { code: 'readingTooHigh', field: 'lines.8.grossLb' }],
  [{ grossLb: 3_50 }, { code: 'belowTare', field: 'lines.8.grossLb' }],
  [{ ownership: 'rented' as const }, { code: 'rentalNeedsSupplier' }],
])('%j on line 9 stops all twelve', async (slip, refusal) => {
  await phone.tag();
  const before = await dumpTables(phone);
  const lines = pallet(12).map((line, index) => (index === 8 ? { ...line, ...slip } : line));
  expect(await refusalOf(phone.receive(lines))).toMatchObject(refusal);
  expect(await dumpTables(phone)).toEqual(before);
});

test.each([
  [0, 'deliveryIsEmpty'],
  [MAX_DELIVERY_LINES + 1, 'tooManyLines'],
])('%i lines are refused', async (count, code) => {
  expect(await refusalOf(phone.receive(pallet(count)))).toMatchObject({ code });
});

test('a cylinder that is still here cannot be received again', async () => {
  const line = { cylinderId: await phone.tag(), refrigerantId: 'r410a', grossLb: 35_00 };
  expect(await refusalOf(phone.receive([line]))).toMatchObject({
    code: 'receivedWhileHere',
    field: 'date',
  });
});

test('a short-filled delivery is still full, unlike a jug tagged part-used', async () => {
  const id = await phone.receive([{ ...JUG, grossLb: 30_00 }]);
  expect(await phone.cylinder(id)).toMatchObject({ status: 'full' });
});
