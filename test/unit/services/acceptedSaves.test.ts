import { CYLINDER_VIEWS, type CylinderView } from '../../../src/database/cylinders';
import { readEntryRecords } from '../../../src/database/entries';
import { refold } from '../../../src/database/refold';
import { dayOf, monthOf } from '../../../src/domain/calendar';
import { EMPTY_AT } from '../../../src/domain/fill';
import { isLine } from '../../../src/domain/ledger/entries';
import { fold } from '../../../src/domain/ledger/fold';
import { recordSchemas } from '../../../src/domain/records';
import { GRAVITIES } from '../../support/anyLedger';
import { expectBalancesToAddUp } from '../../support/balances';
import { allRows, dumpTables } from '../../support/journals';
import { randomWork } from '../../support/randomWork';
import { officePhone, type OfficePhone } from '../../support/work';

describe.each([1, 2])('months of random work, seed %i', seed => {
  let phone: OfficePhone;
  let cylinders: CylinderView[];
  beforeAll(async () => {
    phone = await officePhone();
    const saved = await randomWork(phone, seed).run(300);
    expect(saved.length).toBeGreaterThan(150);
    cylinders = await phone.read(db => db.all<CylinderView>(CYLINDER_VIEWS));
  });

  test('leave no fault in any ledger, and never turn one gas into another', async () => {
    for (const cylinder of cylinders) {
      const entries = await phone.read(db => readEntryRecords(db, { cylinderId: cylinder.id }));
      const { steps } = fold(cylinder, entries, GRAVITIES);
      expect(steps.filter(step => step.fault)).toEqual([]);
      expect(steps.filter(step => Math.abs(step.otherGas?.unaccountedLb ?? 0) > EMPTY_AT)).toEqual(
        [],
      );
    }
  });

  test('leave balances that add up', () =>
    expectBalancesToAddUp(phone, '2027-02', monthOf(dayOf(phone.journal.clock.now()))));

  test('leave every line at its order’s site and equipment, and none alive in a void order', async () => {
    const entries = await phone.read(db => readEntryRecords(db, {}));
    for (const line of entries.filter(entry => isLine(entry) && !entry.voided)) {
      const { siteId, equipmentId, status } = await phone.record(
        'serviceOrders',
        line.serviceOrderId!,
      );
      expect(line).toMatchObject({ siteId, equipmentId });
      expect(status).not.toBe('void');
    }
  });

  test('leave every rental with a supplier and a due date, and nothing else due', () => {
    for (const { ownership, supplierId, rentalDueDate } of cylinders)
      expect(rentalDueDate !== null && supplierId !== null).toBe(ownership === 'rented');
  });

  test('store only valid records', async () => {
    for (const { table, id, fields } of await allRows(phone))
      expect(recordSchemas[table].strict().safeParse({ id, ...fields }).error).toBeUndefined();
  });

  test('keep the stored balances as a fresh fold gives them', async () => {
    const kept = await dumpTables(phone);
    await phone.journal.database.write(db =>
      refold(
        db,
        cylinders.map(({ id }) => id),
      ),
    );
    expect(await dumpTables(phone)).toEqual(kept);
  });
});
