import {
  returnCylinder,
  sendForReclamation,
  transferCylinder,
  weighCylinder,
} from '../../../src/services/cylinderActions';
import { deleteRecord } from '../../../src/services/deletion';
import { editRefrigerant } from '../../../src/services/refrigerants';
import { setCompanyName } from '../../../src/services/settings';
import { voidOrder } from '../../../src/services/voids';
import { TANK } from '../../support/phone';
import { charge, officePhone, recovery, RENTAL } from '../../support/work';

/** March 2027, with work half an hour either side of both its ends, and an April that must not touch it. */
export async function paperMonth() {
  const phone = await officePhone('2027-02-20T09:00');
  const { journal, order, setTime } = phone;
  await setCompanyName(journal, 'Northside');
  await editRefrigerant(journal, { id: 'r410a', pricePerLb: 60_00, costPerLb: 14_00 });
  await editRefrigerant(journal, { id: 'r22', pricePerLb: 125_00, costPerLb: 42_00 });
  const market = await phone.workplace('r410a', 'Harbor Market');
  const dental = await phone.workplace('r22', 'Elm Dental');
  await phone.site('Idle School');
  const jug = await phone.tag();
  const oldJug = await phone.tag({ tag: 'JUG-22', refrigerantId: 'r22', grossLb: 20_00 });
  const tank = await phone.tag(TANK);
  const oldTank = await phone.tag({ ...TANK, tag: 'TANK-22', refrigerantId: 'r22' });
  const depot = await phone.supplier('Depot Gas', 30);
  const rental = await phone.receive([RENTAL], { supplierId: depot });

  setTime('2027-02-28T23:30');
  await order([charge(jug, 1_00, { leak: true })], market);

  setTime('2027-03-01T00:30');
  await order([charge(jug, 3_00, { leak: true })], market);
  setTime('2027-03-08T10:00');
  await order([recovery(tank, 6_00), charge(tank, 6_00), charge(jug, 2_00)], market);
  setTime('2027-03-10T10:00');
  await order([charge(rental, 10_50, { leak: true })], { siteId: market.siteId });
  setTime('2027-03-12T10:00');
  await order([charge(oldJug, 1_25, { leak: true })], dental);
  const slip = await order([charge(oldJug, 5_00, { leak: true }), recovery(oldTank, 2_00)], dental);
  await voidOrder(journal, { id: slip.id, reason: 'Wrong job' });
  setTime('2027-03-15T10:00');
  await order([recovery(oldTank, 14_20, { disposal: true })], { ...dental, technician: 'Lee' });
  setTime('2027-03-20T10:00');
  await weighCylinder(journal, { cylinderId: jug, grossLb: 28_50 });
  await transferCylinder(journal, { cylinderId: jug, place: { at: 'truck', truck: 'Truck 2' } });
  setTime('2027-03-22T10:00');
  await sendForReclamation(journal, {
    cylinderId: oldTank,
    recipient: 'Tri-County',
    outcome: 'destroyed',
    reference: 'BOL 7',
  });
  setTime('2027-03-25T10:00');
  await phone.receive([{ ...RENTAL, tag: 'RENT-2', depositUsd: 100_00 }], { supplierId: depot });
  setTime('2027-03-31T23:30');
  await order([recovery(tank, 4_00)], market);

  setTime('2027-04-01T00:30');
  await order([recovery(tank, 7_00), charge(jug, 9_00, { leak: true })], market);
  setTime('2027-04-05T10:00');
  await returnCylinder(journal, { cylinderId: rental });
  await phone.receive(
    [{ cylinderId: rental, refrigerantId: 'r22', grossLb: 150_00, depositUsd: 75_00 }],
    {
      supplierId: await phone.supplier('Gulf Gas', 60),
    },
  );
  await editRefrigerant(journal, { id: 'r410a', pricePerLb: 75_00 });
  await deleteRecord(journal, { table: 'sites', id: dental.siteId });
  await deleteRecord(journal, { table: 'cylinders', id: oldJug });
  setTime('2027-04-15T10:00');
  return phone;
}
