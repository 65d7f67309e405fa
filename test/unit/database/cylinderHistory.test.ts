import { listRecipients } from '../../../src/database/cylinderChoices';
import { listCylinderUsage } from '../../../src/database/cylinderUsage';
import { sendForReclamation } from '../../../src/services/cylinderActions';
import { deleteRecord } from '../../../src/services/deletion';
import type { LineKind } from '../../../src/services/lines';
import { addSupplier } from '../../../src/services/suppliers';
import { voidEntry, voidOrder } from '../../../src/services/voids';
import { TANK, testPhone } from '../../support/phone';

test('usage by site counts this cylinder’s unvoided lines, latest site first', async () => {
  const phone = await testPhone();
  const [tankId, jugId] = [await phone.tag(TANK), await phone.tag()];
  const [elm, harbor] = [await phone.site('Elm Dental'), await phone.site('Harbor Market')];
  const createLine = (kind: LineKind, cylinderId: string, lb: number, leak = false) => ({
    kind,
    cylinderId,
    measure: { lb },
    leak,
  });
  await phone.order(
    [
      createLine('recover', tankId, 6_00),
      createLine('charge', tankId, 2_00),
      createLine('charge', jugId, 1_50, true),
    ],
    { siteId: elm.id, date: '2027-04-10' },
  );
  await phone.order([createLine('recover', tankId, 3_00)], {
    siteId: harbor.id,
    date: '2027-04-02',
  });
  await phone.order([createLine('charge', jugId, 2_00)], { siteId: elm.id, date: '2027-04-12' });
  const voidedOrder = await phone.order([createLine('recover', tankId, 5_00)], {
    siteId: harbor.id,
  });
  phone.unlock();
  await voidOrder(phone.journal, { id: voidedOrder.id, reason: 'Entered twice' });
  await deleteRecord(phone.journal, { table: 'sites', id: harbor.id });

  const readUsage = async (id: string) => (await phone.read(db => listCylinderUsage(db, id))).items;
  expect(await readUsage(tankId)).toMatchObject([
    { id: elm.id, lastDate: '2027-04-10', recoveredLb: 6_00, putBackLb: 2_00, chargedLb: 0 },
    { name: 'Harbor Market', lastDate: '2027-04-02', recoveredLb: 3_00, putBackLb: 0 },
  ]);
  expect(await readUsage(jugId)).toMatchObject([
    { lastDate: '2027-04-12', chargedLb: 3_50, leakedLb: 1_50 },
  ]);
});

test('recipients are offered latest first, then the other suppliers, each once', async () => {
  const phone = await testPhone();
  phone.unlock();
  for (const name of ['Gulf Gas', 'ACME reclaim'])
    await addSupplier(phone.journal, { name, returnLocation: '', rentalDays: 30 });
  async function sendCylinder(recipient: string, date: string) {
    const cylinderId = await phone.tag({ ...TANK, tag: date });
    return sendForReclamation(phone.journal, { cylinderId, recipient, date, outcome: 'reclaimed' });
  }
  await sendCylinder('Tri-County', '2027-04-01');
  await sendCylinder('Tri-County', '2027-04-09');
  await sendCylinder('Acme Reclaim', '2027-04-05');
  const voidedShipment = await sendCylinder('Tri-Cuonty', '2027-04-12');
  await voidEntry(phone.journal, { id: voidedShipment.entryId, reason: 'Misspelt' });

  expect(await phone.read(listRecipients)).toEqual(['Tri-County', 'Acme Reclaim', 'Gulf Gas']);
});
