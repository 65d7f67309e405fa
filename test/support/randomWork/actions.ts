import { RECLAIM_OUTCOMES, RETIRE_REASONS } from '../../../src/domain/records';
import { correctEntry } from '../../../src/services/corrections';
import * as cylinderActions from '../../../src/services/cylinderActions';
import { editCylinder, tagCylinder } from '../../../src/services/cylinders';
import { deleteRecord, restoreRecord } from '../../../src/services/deletion';
import { receiveStock } from '../../../src/services/deliveries';
import type { Journal } from '../../../src/services/journal';
import { continueOrder, editOrderNotes, saveOrder } from '../../../src/services/orders';
import { addRefrigerant, editRefrigerant } from '../../../src/services/refrigerants';
import type { Service } from '../../../src/services/service';
import { setCompanyName } from '../../../src/services/settings';
import { addEquipment, addSite, editEquipment, editSite } from '../../../src/services/sites';
import { addSupplier, editSupplier } from '../../../src/services/suppliers';
import { voidEntry, voidOrder } from '../../../src/services/voids';
import { isHere, isLive, newCylinder, someLines, someOrder } from './inputs';
import type { Scene } from './scene';

/** `share` is how often the action comes up, against the others' shares. */
const action = <Input, Result>(
  share: number,
  service: Service<Input, Result>,
  inputFor: (scene: Scene) => Input | Promise<Input>,
) => ({
  share,
  async prepare(journal: Journal, scene: Scene) {
    const input = await inputFor(scene);
    return {
      input: input as unknown,
      save: (): Promise<unknown> => service(journal, input),
      preview: (): Promise<unknown> => service.preview(journal, input),
    };
  },
});

const idOf = async (record: Promise<{ id: string }>) => (await record).id;
const on = async (s: Scene, suits = isHere) => ({
  ...s.when(),
  cylinderId: await idOf(s.cylinder(suits)),
});
const liveEntry = (s: Scene) => s.record('transactions', entry => !entry.voided);

async function deletable(s: Scene, isDeleted: boolean) {
  const table = s.pick(['cylinders', 'cylinders', 'sites', 'equipment'] as const);
  return { table, id: await idOf(s.record(table, record => record.deleted === isDeleted)) };
}

export const ACTIONS = {
  addSite: action(3, addSite, s => ({
    name: s.name('Site'),
    address: '',
    lat: null,
    lng: null,
    notes: '',
  })),
  editSite: action(1, editSite, async s => ({
    id: await idOf(s.record('sites')),
    ...s.pick([{ name: s.name('Site') }, { address: s.name('Street') }, { notes: s.name('Note') }]),
  })),
  addEquipment: action(3, addEquipment, async s => ({
    siteId: await idOf(s.record('sites', isLive)),
    name: s.name('Unit'),
    systemType: 'Rooftop unit',
    refrigerantId: s.gas(),
    fullChargeLb: s.chance(0.8) ? s.between(5_00, 80_00) : null,
  })),
  editEquipment: action(1, editEquipment, async s => ({
    id: await idOf(s.record('equipment')),
    name: s.name('Unit'),
  })),
  addSupplier: action(1, addSupplier, s => ({
    name: s.name('Supplier'),
    returnLocation: 'Dock B',
    rentalDays: s.between(10, 90),
  })),
  editSupplier: action(1, editSupplier, async s => ({
    id: await idOf(s.record('suppliers')),
    rentalDays: s.between(10, 90),
  })),
  addRefrigerant: action(1, addRefrigerant, s => ({
    code: s.pick(['R-507A', 'R-290', 'R-1234yf']),
    safetyClass: null,
    specificGravity: null,
    pricePerLb: null,
    costPerLb: null,
  })),
  editRefrigerant: action(3, editRefrigerant, s => ({
    id: s.gas(),
    ...s.pick([{ pricePerLb: s.between(40_00, 130_00) }, { costPerLb: s.between(8_00, 39_00) }]),
  })),
  setCompanyName: action(1, setCompanyName, s => s.name('Company')),

  tagCylinder: action(6, tagCylinder, async s => ({
    ...newCylinder(s),
    ...s.when(),
    supplierId: await idOf(s.record('suppliers')),
    place: await s.place(),
  })),
  receiveStock: action(3, receiveStock, async s => ({
    ...s.when(),
    supplierId: await idOf(s.record('suppliers')),
    reference: s.name('Invoice'),
    place: await s.place(),
    lines: Array.from({ length: s.between(1, 3) }, () => newCylinder(s)),
  })),
  receiveAgain: action(5, receiveStock, async s => {
    const { id, type, tareLb, capacityLb } = await s.cylinder(
      ({ status }) => status === 'returned' || status === 'at_reclaim',
    );
    const grossLb = tareLb + (type === 'recovery' ? 0 : capacityLb);
    return {
      ...s.when(),
      supplierId: s.chance(0.7) ? await idOf(s.record('suppliers')) : null,
      reference: null,
      place: await s.place(),
      lines: [{ cylinderId: id, refrigerantId: s.gas(), grossLb }],
    };
  }),
  editCylinder: action(4, editCylinder, async s => {
    const { id, tareLb, grossLb } = await s.cylinder(isLive);
    const edits = [
      { tareLb: tareLb + s.between(-100, 100) },
      { grossLb: Math.max(grossLb + s.between(-200, 100), 0) },
      { refrigerantId: s.gas() },
      { type: newCylinder(s).type },
      { tag: s.name('C') },
      { dotExpiry: s.inDays(-10, 100) },
      { depositUsd: s.between(0, 300_00), costUsd: s.between(100_00, 900_00) },
      { supplierId: await idOf(s.record('suppliers')) },
      { place: await s.place() },
    ];
    return { id, ...s.pick(edits), ...s.pick(edits) };
  }),

  saveOrder: action(45, saveOrder, someOrder),
  continueOrder: action(4, continueOrder, async s => ({
    orderId: await idOf(s.record('serviceOrders', order => order.status === 'open')),
    lines: s.chance(0.6) ? await someLines(s) : [],
    keepOpen: s.chance(0.2),
  })),
  editOrderNotes: action(1, editOrderNotes, async s => ({
    id: await idOf(s.record('serviceOrders')),
    notes: s.name('Note'),
  })),

  weighCylinder: action(5, cylinderActions.weighCylinder, async s => {
    const { id, grossLb } = await s.cylinder(isHere);
    return { ...s.when(), cylinderId: id, grossLb: Math.max(grossLb + s.between(-200, 50), 0) };
  }),
  transferCylinder: action(5, cylinderActions.transferCylinder, async s => ({
    ...(await on(s)),
    place: await s.place(),
  })),
  changeGas: action(2, cylinderActions.changeGas, async s => ({
    ...(await on(s, ({ status }) => status === 'empty')),
    refrigerantId: s.gas(),
  })),
  markEmpty: action(2, cylinderActions.markEmpty, s => on(s)),
  retireCylinder: action(2, cylinderActions.retireCylinder, async s => ({
    ...(await on(s)),
    retireReason: s.pick(RETIRE_REASONS),
  })),
  returnCylinder: action(4, cylinderActions.returnCylinder, s =>
    on(s, ({ ownership, status }) => ownership === 'rented' && status !== 'returned'),
  ),
  sendForReclamation: action(3, cylinderActions.sendForReclamation, async s => ({
    ...(await on(s, ({ type, netLb }) => type === 'recovery' && netLb > 0)),
    recipient: 'Tri-County Reclaim',
    outcome: s.pick(RECLAIM_OUTCOMES),
    lb: s.chance(0.2) ? s.between(1_00, 20_00) : null,
  })),

  voidEntry: action(5, voidEntry, async s => ({
    id: await idOf(liveEntry(s)),
    reason: 'Entered twice',
  })),
  voidOrder: action(2, voidOrder, async s => ({
    id: await idOf(s.record('serviceOrders')),
    reason: 'Wrong job',
  })),
  correctEntry: action(7, correctEntry, async s => {
    const { id, afterGrossLb } = await liveEntry(s);
    const lb = s.between(25, 6_00);
    const mends = [
      { date: s.inDays(-30, 0) },
      { measure: { lb }, lb, grossLb: Math.max((afterGrossLb ?? 0) + s.between(-100, 100), 0) },
      {
        workplace: { siteId: await idOf(s.record('sites')), equipmentId: null },
        place: await s.place(),
      },
      { leak: s.chance(0.5), disposal: s.chance(0.5), refrigerantId: s.gas() },
    ];
    return { id, reason: 'Typed wrong', ...s.pick(mends) };
  }),
  deleteRecord: action(2, deleteRecord, s => deletable(s, false)),
  restoreRecord: action(2, restoreRecord, s => deletable(s, true)),
};

export type ActionName = keyof typeof ACTIONS;
