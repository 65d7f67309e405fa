import { listEquipmentUsage } from '../../../src/database/equipment';
import { countSites, listSites } from '../../../src/database/sites';
import { readUsage } from '../../../src/database/usage';
import { leakShare } from '../../../src/domain/leaks';
import { deleteRecord } from '../../../src/services/deletion';
import { continueOrder } from '../../../src/services/orders';
import { addEquipment } from '../../../src/services/sites';
import { voidOrder } from '../../../src/services/voids';
import { TANK, testPhone } from '../../support/phone';

const charge = (cylinderId: string, lb: number, leak = false) =>
  ({ kind: 'charge', cylinderId, measure: { lb }, leak }) as const;

async function workedSite() {
  const phone = await testPhone();
  const [jug, tank] = [await phone.tag(), await phone.tag(TANK)];
  const { id: siteId } = await phone.site();
  const unit = { siteId, systemType: '', refrigerantId: 'r410a', fullChargeLb: 12_00 };
  const { id: equipmentId } = await addEquipment(phone.journal, { ...unit, name: 'RTU-1' });
  await addEquipment(phone.journal, { ...unit, name: 'RTU-2' });

  await phone.order([charge(jug, 1_00, true)], { siteId, equipmentId, date: '2026-03-01' });
  await phone.order(
    [
      { kind: 'recover', cylinderId: tank, measure: { lb: 6_00 } },
      charge(tank, 5_00, true),
      charge(jug, 2_00),
    ],
    { siteId, equipmentId, date: '2027-04-01' },
  );
  await phone.order([charge(jug, 25)], { siteId, date: '2027-04-02' });
  await phone.order([charge(jug, 4_00, true)], { siteId: (await phone.site('Harbor Market')).id });
  const { id } = await phone.order([charge(jug, 9_00, true)], { siteId, equipmentId });
  phone.unlock();
  await voidOrder(phone.journal, { id, reason: 'Entered twice' });
  return { ...phone, jug, siteId, equipmentId };
}

test('gas put back is not charged but can be a leak, and a void counts nowhere', async () => {
  const { read, siteId } = await workedSite();
  const usage = { chargedLb: 3_25, putBackLb: 5_00, recoveredLb: 6_00, leakedLb: 6_00 };
  expect(await read(db => readUsage(db, { siteId }))).toEqual(usage);
  expect((await read(db => listSites(db, {}))).items).toMatchObject([
    { name: 'Elm Dental', lastVisit: '2027-04-02', hasOpenOrder: false, ...usage },
    { name: 'Harbor Market', lastVisit: '2027-04-15', chargedLb: 4_00 },
  ]);
});

test('equipment has only its own lines, from a given day if asked', async () => {
  const { read, siteId, equipmentId } = await workedSite();
  expect(await read(db => listEquipmentUsage(db, siteId))).toMatchObject([
    { name: 'RTU-1', chargedLb: 3_00, leakedLb: 6_00 },
    { name: 'RTU-2', chargedLb: 0, leakedLb: 0 },
  ]);
  const leakedSince = async (since: string) =>
    (await read(db => readUsage(db, { siteId, equipmentId, since }))).leakedLb;
  expect([await leakedSince('2027-04-01'), await leakedSince('2027-04-02')]).toEqual([5_00, 0]);
});

test('a site’s last visit is its latest order, or a later line on one kept open', async () => {
  const { read, site, order, journal, jug } = await workedSite();
  const { id: siteId } = await site('Oakridge Bank');
  const listed = async () => (await read(db => listSites(db, { search: 'oak' }))).items;
  expect(await listed()).toMatchObject([{ lastVisit: null, hasOpenOrder: false }]);

  const { id: orderId } = await order([], { siteId, date: '2027-04-10', keepOpen: true });
  expect(await listed()).toMatchObject([{ lastVisit: '2027-04-10', hasOpenOrder: true }]);

  await continueOrder(journal, { orderId, lines: [charge(jug, 1_00)] });
  expect(await listed()).toMatchObject([{ lastVisit: '2027-04-15', hasOpenOrder: false }]);
});

test('a deleted site is counted apart, and keeps its figures', async () => {
  const { read, journal, siteId } = await workedSite();
  expect(await read(db => countSites(db, {}))).toEqual({ count: 2, hasDeleted: false });
  await deleteRecord(journal, { table: 'sites', id: siteId });
  expect(await read(db => countSites(db, {}))).toEqual({ count: 1, hasDeleted: true });
  expect((await read(db => listSites(db, { deleted: true }))).items).toMatchObject([
    { id: siteId, chargedLb: 3_25 },
  ]);
});

test.each([
  [3_50, 12_00, 29],
  [18_00, 12_00, 150],
  [0, 12_00, 0],
  [3_50, null, null],
])('%d leaked of %p is %p percent', (leakedLb, fullChargeLb, percent) => {
  expect(leakShare(leakedLb, fullChargeLb)).toBe(percent);
});
