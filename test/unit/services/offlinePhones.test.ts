import { findByTag } from '../../../src/database/cylinders';
import { correctEntry } from '../../../src/services/corrections';
import { weighCylinder } from '../../../src/services/cylinderActions';
import { editCylinder } from '../../../src/services/cylinders';
import { deleteRecord, restoreRecord } from '../../../src/services/deletion';
import { voidEntry } from '../../../src/services/voids';
import { carryRows } from '../../support/journals';
import { refusalOf, TANK } from '../../support/phone';
import { charge, officePhone, recovery, secondPhone, type OfficePhone } from '../../support/work';

let early: OfficePhone, late: OfficePhone;
let jug: string, tank: string;
beforeEach(async () => {
  early = await officePhone('2027-04-15T09:00');
  [jug, tank] = [await early.tag(), await early.tag(TANK)];
  late = await secondPhone(early, '2027-04-15T15:00');
});

async function meet() {
  await carryRows(early, late);
  await carryRows(late, early);
}

test('charges of 3 and 4 lb, both typed from gross 35, leave 28 on both phones', async () => {
  await early.order([charge(jug, [35_00, 32_00])]);
  await late.order([charge(jug, [35_00, 31_00])]);
  await meet();
  for (const phone of [early, late])
    expect(await phone.cylinder(jug)).toMatchObject({ grossLb: 28_00 });
});

test('a shipment stays as recorded when an earlier recovery arrives', async () => {
  await early.order([recovery(tank, 4_00)]);
  await late.order([recovery(tank, 15_00)]);
  await late.reclaim(tank);
  await meet();
  expect(await late.cylinder(tank)).toMatchObject({ netLb: 0, status: 'at_reclaim' });
  expect(await late.balance()).toMatchObject({ recovered: 19_00, sent: 15_00, unaccounted: -4_00 });
});

test('a recovery dated after the tank left still counts, and does not bring it back', async () => {
  await early.reclaim(tank);
  await late.order([recovery(tank, 4_00)]);
  await meet();
  expect(await late.cylinder(tank)).toMatchObject({ netLb: 0, status: 'at_reclaim' });
  expect(await late.balance()).toMatchObject({ recovered: 4_00, unaccounted: -4_00 });
});

describe('lines that together overdraw or overfill', () => {
  beforeEach(async () => {
    for (const phone of [early, late])
      await phone.order([charge(jug, 1_00), charge(jug, 14_00), recovery(tank, 12_00)]);
    await meet();
  });

  test('are kept, with an alert that a weighing clears', async () => {
    expect(await late.cylinder(jug)).toMatchObject({ netLb: -5_00, weightAlert: 'overdrawn' });
    expect(await late.cylinder(tank)).toMatchObject({ netLb: 24_00, weightAlert: 'overfilled' });
    await weighCylinder(late.journal, { cylinderId: jug, grossLb: 12_00 });
    await late.order([charge(jug, 1_00)]);
    expect(await late.cylinder(jug)).toMatchObject({ netLb: 1_00, weightAlert: null });
  });

  test('may be made less wrong, but not more', async () => {
    const refusal = await refusalOf(late.order([charge(jug, 1_00)], { date: '2027-04-14' }));
    expect(refusal).toMatchObject({ code: 'upsets_belowZero' });
    await voidEntry(late.journal, { id: (await late.timeline(jug))[1]!.id, reason: 'Twice' });
    expect(await late.cylinder(jug)).toMatchObject({ netLb: -4_00 });
  });
});

test('one tag made on both phones leaves two flagged cylinders, until one is retagged', async () => {
  const id = await early.tag({ tag: 'TB-7' });
  await late.tag({ tag: 'tb-7' });
  await meet();
  const holders = () => late.read(db => findByTag(db, 'TB-7'));
  expect(await holders()).toMatchObject([{ hasSharedTag: true }, { hasSharedTag: true }]);
  await editCylinder(late.journal, { id, tag: 'TB-8' });
  expect(await holders()).toMatchObject([{ hasSharedTag: false }]);
});

test('a restored cylinder keeps its gas when another phone’s deletion arrives', async () => {
  const cylinder = { table: 'cylinders', id: jug } as const;
  await deleteRecord(early.journal, cylinder);
  await deleteRecord(late.journal, cylinder);
  await restoreRecord(late.journal, cylinder);
  await meet();
  expect(await early.cylinder(jug)).toMatchObject({ deleted: false, netLb: 25_00, status: 'full' });
});

test('a charge corrected on both phones counts once, as last corrected', async () => {
  await early.order([charge(jug, 12_50)]);
  await meet();
  const { id } = await early.latest(jug);
  const correct = async ({ journal }: OfficePhone, id: string, lb: number) =>
    (await correctEntry(journal, { id, reason: 'Typed wrong', measure: { lb } })).entryId;

  await correct(early, await correct(early, id, 2_50), 1_20);
  const last = await correct(late, id, 1_25);
  await meet();
  for (const phone of [early, late]) expect(await phone.balance()).toMatchObject({ charged: 1_25 });

  await voidEntry(late.journal, { id: last, reason: 'Corrected twice' });
  expect(await late.balance()).toMatchObject({ charged: 1_20 });
});
