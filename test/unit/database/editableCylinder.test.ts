import { readEditableCylinder } from '../../../src/database/editableCylinder';
import { transferCylinder } from '../../../src/services/cylinderActions';
import { editCylinder } from '../../../src/services/cylinders';
import { voidEntry } from '../../../src/services/voids';
import { testPhone, type TestPhone } from '../../support/phone';

const charge = (phone: TestPhone, cylinderId: string) =>
  phone.order([{ cylinderId, kind: 'charge', measure: { lb: 1_00 } }]);

const PASTS: Record<string, (phone: TestPhone, cylinderId: string) => unknown> = {
  nothing: () => undefined,
  'a transfer': ({ journal }, cylinderId) =>
    transferCylinder(journal, { cylinderId, place: { at: 'truck', truck: 'Truck 1' } }),
  'a charge': charge,
  'a voided charge': async (phone, cylinderId) => {
    await charge(phone, cylinderId);
    const [entry] = await phone.timeline(cylinderId);
    await voidEntry(phone.journal, { id: entry!.id, reason: 'Wrong jug' });
  },
};

test.each([
  { past: 'nothing', hasLines: false, isAsReceived: true },
  { past: 'a transfer', hasLines: false, isAsReceived: false },
  { past: 'a charge', hasLines: true, isAsReceived: false },
  { past: 'a voided charge', hasLines: false, isAsReceived: true },
])('after $past, an edit does what the form says it will', async ({ past, ...history }) => {
  const phone = await testPhone();
  phone.unlock();
  const id = await phone.tag();
  await PASTS[past]!(phone, id);
  expect(await phone.read(db => readEditableCylinder(db, id))).toMatchObject(history);

  const [retyped] = await Promise.allSettled([
    editCylinder(phone.journal, { id, type: 'reusable' }),
  ]);
  expect(retyped.status).toBe(history.hasLines ? 'rejected' : 'fulfilled');
  await editCylinder(phone.journal, { id, grossLb: 30_00 });
  const latest = (await phone.timeline(id)).find(entry => !entry.voided);
  expect(latest?.subkind).toBe(history.isAsReceived ? 'opening' : 'weigh');
});
