import { readFilterChoices } from '../../../src/database/cylinderChoices';
import { listTruckNames, totalCylinders } from '../../../src/database/cylinders';
import { readOrderDetail } from '../../../src/database/orders';
import { listHoldings } from '../../../src/database/refrigerantUse';
import { correctEntry } from '../../../src/services/corrections';
import { returnCylinder, transferCylinder } from '../../../src/services/cylinderActions';
import { deleteRecord, restoreRecord } from '../../../src/services/deletion';
import { continueOrder } from '../../../src/services/orders';
import { setPin, unlockManager } from '../../../src/services/pin';
import { addRefrigerant } from '../../../src/services/refrigerants';
import { voidEntry, voidOrder } from '../../../src/services/voids';
import { SyncEngine } from '../../../src/sync/engine';
import { refusalOf } from '../../support/phone';
import { memoryServer } from '../../support/sync/memoryServer';
import { syncAll } from '../../support/sync/syncedPhone';
import { charge, officePhone, RENTAL, type OfficePhone } from '../../support/work';

const REASON = 'Logged twice';

let first: OfficePhone, second: OfficePhone;
let engines: SyncEngine[];

beforeEach(async () => {
  [first, second] = [await officePhone(), await officePhone()];
  const server = memoryServer(first.journal.clock);
  const invitation = await server.createCompany('Acme Air');
  engines = [];
  for (const phone of [first, second]) {
    const engine = await SyncEngine.open(phone.journal, server.access);
    await engine.join(invitation);
    phone.unlock();
    engines.push(engine);
  }
  await syncPhones();
});

const syncPhones = () => syncAll(...engines);

function advanceClocks() {
  for (const phone of [first, second]) phone.wait(1000);
}

describe('a rental', () => {
  let supplierId: string, cylinderId: string;
  beforeEach(async () => {
    supplierId = await first.supplier('Depot', 30);
    cylinderId = await first.receive([RENTAL], { supplierId, date: '2027-03-01' });
    await syncPhones();
  });

  const returnRental = ({ journal }: OfficePhone, date = '2027-04-01') =>
    returnCylinder(journal, { cylinderId, date });

  async function receiveAgain(phone: OfficePhone, date: string, costUsd: number) {
    const line = { cylinderId, refrigerantId: 'r410a', grossLb: 150_00, costUsd };
    await phone.receive([line], { supplierId, date });
    return (await phone.latest(cylinderId)).id;
  }

  test('returned on both phones has its gas counted once', async () => {
    await returnRental(first);
    await returnRental(second, '2027-04-02');
    await syncPhones();
    expect(await first.balance()).toMatchObject({ returned: 100_00, unaccounted: 0, closing: 0 });
  });

  test('sent for reclamation on both phones has both shipments counted, with a gap', async () => {
    for (const phone of [first, second]) await phone.reclaim(cylinderId);
    await syncPhones();
    expect(await first.balance()).toMatchObject({ sent: 200_00, unaccounted: 100_00, closing: 0 });
  });

  describe('received again on both phones', () => {
    let earlierId: string, laterId: string;
    beforeEach(async () => {
      await returnRental(first);
      await syncPhones();
      earlierId = await receiveAgain(first, '2027-04-10', 900_00);
      advanceClocks();
      laterId = await receiveAgain(second, '2027-04-12', 950_00);
      await syncPhones();
    });

    test('has both receipts counted, with a gap', async () => {
      expect(await first.balance()).toMatchObject({ received: 200_00, unaccounted: -100_00 });
    });

    test('has the later receipt’s terms once the earlier one is voided', async () => {
      await voidEntry(first.journal, { id: earlierId, reason: REASON });
      expect(await first.cylinder(cylinderId)).toMatchObject({
        rentalDueDate: '2027-05-12',
        costUsd: 950_00,
      });
    });

    test('has the earlier receipt’s terms once the later one is voided', async () => {
      await voidEntry(first.journal, { id: laterId, reason: REASON });
      expect(await first.cylinder(cylinderId)).toMatchObject({
        rentalDueDate: '2027-05-10',
        costUsd: 900_00,
      });
    });
  });
});

describe('a jug', () => {
  let jug: string;
  beforeEach(async () => {
    jug = await first.tag();
    await syncPhones();
  });

  test('deleted on one phone and charged on the other is restored with that charge', async () => {
    await deleteRecord(first.journal, { table: 'cylinders', id: jug });
    advanceClocks();
    await second.order([charge(jug, 3_00)]);
    await syncPhones();
    await restoreRecord(first.journal, { table: 'cylinders', id: jug });
    expect(await first.balance()).toMatchObject({ charged: 3_00, unaccounted: 0, closing: 22_00 });
  });

  test('keeps a line added to an order that the other phone voided', async () => {
    const { id } = await first.order([charge(jug, 1_00)], { keepOpen: true });
    await syncPhones();
    await voidOrder(first.journal, { id, reason: REASON });
    advanceClocks();
    await continueOrder(second.journal, { orderId: id, lines: [charge(jug, 3_00)] });
    await syncPhones();
    expect(await first.read(db => readOrderDetail(db, id))).toMatchObject({
      status: 'void',
      chargedLb: 3_00,
    });
  });

  test('keeps the correction of a charge that the other phone voided', async () => {
    await first.order([charge(jug, 1_00)]);
    await syncPhones();
    const { id } = await first.latest(jug);
    await voidEntry(first.journal, { id, reason: REASON });
    await correctEntry(second.journal, { id, reason: 'Typed wrong', measure: { lb: 2_00 } });
    await syncPhones();
    expect(await first.balance()).toMatchObject({ charged: 2_00 });
  });

  describe('whose only charge was corrected on both phones', () => {
    let orderId: string, entryId: string;
    beforeEach(async () => {
      orderId = (await first.order([charge(jug, 12_50)])).id;
      await syncPhones();
      const correction = { id: (await first.latest(jug)).id, reason: 'Typed wrong' };
      await correctEntry(first.journal, { ...correction, measure: { lb: 1_20 } });
      advanceClocks();
      ({ entryId } = await correctEntry(second.journal, { ...correction, measure: { lb: 1_25 } }));
      await syncPhones();
    });

    test('has its order follow a corrected date', async () => {
      await correctEntry(first.journal, { id: entryId, reason: 'Wrong day', date: '2027-03-30' });
      expect(await first.record('serviceOrders', orderId)).toMatchObject({ date: '2027-03-30' });
    });
  });
});

test('a refrigerant added on both phones keeps the price that one of them set', async () => {
  const blank = { safetyClass: null, specificGravity: null, pricePerLb: null, costPerLb: null };
  await addRefrigerant(first.journal, { ...blank, code: 'R-507A', pricePerLb: 40_00 });
  advanceClocks();
  const { id } = await addRefrigerant(second.journal, { ...blank, code: '507' });
  await syncPhones();
  expect(await second.record('refrigerants', id)).toMatchObject({ pricePerLb: 40_00 });
});

test('of two PINs created offline, the later one applies on both phones', async () => {
  await setPin(first.journal, '1111');
  advanceClocks();
  await setPin(second.journal, '2222');
  await syncPhones();
  expect(await refusalOf(unlockManager(first.journal, '1111'))).toMatchObject({ code: 'wrongPin' });
  await expect(unlockManager(first.journal, '2222')).resolves.toBeUndefined();
});

describe('a truck that two offline phones spelled differently', () => {
  let secondCylinderId: string;
  beforeEach(async () => {
    await first.tag({ tag: 'A', place: { at: 'truck', truck: 'Truck 2' } });
    secondCylinderId = await second.tag({ tag: 'B', place: { at: 'truck', truck: 'truck2' } });
    await syncPhones();
  });

  test('is offered under one name', async () => {
    expect(await second.read(listTruckNames)).toEqual(['Truck 2']);
  });

  test('is one location of its refrigerant', async () => {
    expect(await second.read(db => listHoldings(db, 'r410a'))).toMatchObject([
      { locationLabel: 'Truck 2', cylinders: 2, stockLb: 50_00 },
    ]);
  });

  test('is one filter value that matches both cylinders', async () => {
    const { trucksAndSites } = await second.read(readFilterChoices);
    expect(trucksAndSites).toHaveLength(1);
    const totals = await second.read(db => totalCylinders(db, { location: trucksAndSites[0] }));
    expect(totals).toEqual({ count: 2, netLb: 50_00 });
  });

  test('refuses a transfer from one spelling to the other', async () => {
    const transfer = transferCylinder(second.journal, {
      cylinderId: secondCylinderId,
      place: { at: 'truck', truck: 'Truck 2' },
    });
    expect((await refusalOf(transfer)).code).toBe('alreadyThere');
  });
});
