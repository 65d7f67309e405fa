import { listCylinders, type CylinderView } from '../../../src/database/cylinders';
import { obstacleTo, type OfferedAction } from '../../../src/domain/obstacles';
import { cylinders } from '../../../src/i18n/en/cylinders';
import * as actions from '../../../src/services/cylinderActions';
import { deleteRecord } from '../../../src/services/deletion';
import type { LineKind } from '../../../src/services/lines';
import { saveOrder } from '../../../src/services/orders';
import { addSupplier } from '../../../src/services/suppliers';
import { refusalOf, TANK, testPhone } from '../../support/phone';

test('an action is unavailable exactly when its service would refuse it, or it would do nothing', async () => {
  const phone = await testPhone();
  const { journal } = phone;
  phone.unlock();
  const { id: siteId } = await phone.site();
  const { id: supplierId } = await addSupplier(journal, {
    name: 'Gulf Gas',
    returnLocation: '',
    rentalDays: 30,
  });
  const shipment = { recipient: 'Tri-County', outcome: 'reclaimed' } as const;
  const addTank = (tag: string, overrides = {}) => phone.tag({ ...TANK, tag, ...overrides });

  await phone.tag({ tag: 'full jug' });
  await phone.tag({ tag: 'empty jug', grossLb: 10_00 });
  await addTank('empty tank');
  await addTank('full tank', { grossLb: 39_00 });
  await addTank('mixed tank', { grossLb: 20_00, refrigerantId: 'mixed' });
  await actions.returnCylinder(journal, { cylinderId: await addTank('returned'), supplierId });
  await actions.sendForReclamation(journal, { cylinderId: await addTank('sent'), ...shipment });
  await actions.retireCylinder(journal, {
    cylinderId: await addTank('lost'),
    retireReason: 'lost',
  });
  const deletedId = await addTank('deleted');
  await deleteRecord(journal, { table: 'cylinders', id: deletedId });

  function createPreviews({
    id: cylinderId,
  }: CylinderView): Record<OfferedAction, () => Promise<unknown>> {
    const createLinePreview = (kind: LineKind) => () =>
      saveOrder.preview(journal, {
        siteId,
        equipmentId: null,
        lines: [{ kind, cylinderId, measure: { lb: 10 } }],
      });
    return {
      charge: createLinePreview('charge'),
      recover: createLinePreview('recover'),
      weigh: () => actions.weighCylinder.preview(journal, { cylinderId, grossLb: 18_00 }),
      transfer: () =>
        actions.transferCylinder.preview(journal, { cylinderId, place: { at: 'site', siteId } }),
      return: () => actions.returnCylinder.preview(journal, { cylinderId, supplierId }),
      reclaim: () => actions.sendForReclamation.preview(journal, { cylinderId, ...shipment }),
      empty: () => actions.markEmpty.preview(journal, { cylinderId }),
      retire: () => actions.retireCylinder.preview(journal, { cylinderId, retireReason: 'lost' }),
      gas: () => actions.changeGas.preview(journal, { cylinderId, refrigerantId: 'r22' }),
    };
  }

  const seenObstacles = new Set();
  const { items } = await phone.read(db => listCylinders(db, {}));
  for (const cylinder of [...items, await phone.cylinder(deletedId)]) {
    for (const [action, preview] of Object.entries(createPreviews(cylinder))) {
      const obstacle = obstacleTo(action as OfferedAction, cylinder);
      if (obstacle) seenObstacles.add(obstacle);
      await (obstacle && obstacle !== 'alreadyEmpty' ? refusalOf(preview()) : preview());
    }
  }
  expect([...seenObstacles].sort()).toEqual(Object.keys(cylinders.obstacles).sort());
});

test('an overdrawn cylinder can be marked empty', async () => {
  const phone = await testPhone();
  const jug = await phone.cylinder(await phone.tag({ grossLb: 10_05 }));
  expect(obstacleTo('empty', jug)).toBe('alreadyEmpty');
  expect(obstacleTo('empty', { ...jug, netLb: -2_00 })).toBeNull();
});
