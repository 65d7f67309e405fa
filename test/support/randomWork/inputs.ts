import type { CylinderView } from '../../../src/database/cylinders';
import { isOnHand } from '../../../src/domain/fill';
import type { NewCylinderLine } from '../../../src/services/deliveries';
import type { LineInput } from '../../../src/services/lines';
import type { OrderInput } from '../../../src/services/orders';
import type { Scene } from './scene';

export const isHere = (cylinder: CylinderView) => isOnHand(cylinder.status);
export const isLive = (record: { deleted: boolean }) => !record.deleted;

export function newCylinder(scene: Scene): NewCylinderLine {
  const type = scene.pick(['disposable', 'disposable', 'reusable', 'recovery'] as const);
  const isRecovery = type === 'recovery';
  const isRented = type !== 'disposable' && scene.chance(0.5);
  const capacityLb = type === 'reusable' ? 100_00 : 25_00;
  const tareLb = scene.between(8_00, 30_00);
  const usualLb = isRecovery ? 0 : capacityLb;
  return {
    tag: scene.name('C'),
    type,
    refrigerantId: isRecovery && scene.chance(0.2) ? 'mixed' : scene.gas(),
    capacityLb,
    tareLb,
    grossLb: tareLb + (scene.chance(0.75) ? usualLb : scene.between(0, 20_00)),
    waterCapacityLb: isRecovery && scene.chance(0.5) ? 26_20 : null,
    ownership: isRented ? 'rented' : 'owned',
    costUsd: scene.chance(0.5) ? scene.between(100_00, 900_00) : null,
    depositUsd: isRented ? scene.between(50, 250) * 100 : null,
    rentalDueDate: null,
    dotExpiry: type === 'disposable' ? null : scene.inDays(0, 400),
  };
}

export async function someLines(scene: Scene, gas?: string): Promise<LineInput[]> {
  const lines: LineInput[] = [];
  do {
    const kind = scene.chance(0.65) ? 'charge' : 'recover';
    const wantsRecovery = kind === 'recover' || scene.chance(0.15);
    const { id, grossLb, refrigerantId } = await scene.cylinder(
      cylinder =>
        isHere(cylinder) &&
        (cylinder.type === 'recovery') === wantsRecovery &&
        (kind === 'recover' || cylinder.refrigerantId === (gas ?? cylinder.refrigerantId)),
    );
    const lb = scene.between(25, 6_00);
    const beforeGrossLb = grossLb - (scene.chance(0.3) ? scene.between(-50, 2_00) : 0);
    const afterGrossLb = Math.max(beforeGrossLb + (kind === 'charge' ? -lb : lb), 0);
    lines.push({
      kind,
      cylinderId: id,
      measure: scene.chance(0.5) ? { lb } : { beforeGrossLb, afterGrossLb },
      leak: scene.chance(0.3),
      disposal: scene.chance(0.3),
      asMixed: refrigerantId === 'mixed',
      switchGas: scene.chance(0.7),
      confirmExpired: scene.chance(0.9),
    });
  } while (scene.chance(0.25));
  return lines;
}

export async function someOrder(scene: Scene): Promise<OrderInput> {
  const unit = scene.chance(0.6) ? await scene.record('equipment', isLive) : null;
  return {
    ...scene.when(),
    siteId: unit?.siteId ?? (await scene.record('sites', isLive)).id,
    equipmentId: unit?.id ?? null,
    lines: await someLines(scene, unit?.refrigerantId),
    keepOpen: scene.chance(0.1),
  };
}
