import { safeFill } from '../../src/domain/fill';
import { STARTER_REFRIGERANTS } from '../../src/domain/refrigerants';
import { tagCylinder } from '../../src/services/cylinders';
import type { NewCylinderLine } from '../../src/services/deliveries';
import type { Place } from '../../src/services/places';
import { GASES, type Gas } from './cast';
import { hundredths, jug, SHOP, type Office } from './office';

export function recoveryTank(
  tag: string,
  refrigerantId: string,
  size: 30 | 50,
  dotExpiry: string,
): NewCylinderLine {
  const [waterCapacityLb, tareLb] = size === 30 ? [26_20, 17_00] : [47_70, 28_00];
  const gravity =
    STARTER_REFRIGERANTS.find(gas => gas.id === refrigerantId)?.specificGravity ?? null;
  return {
    ...jug(tag, 'r410a'),
    type: 'recovery',
    refrigerantId,
    capacityLb: safeFill(waterCapacityLb, gravity),
    waterCapacityLb,
    tareLb,
    grossLb: tareLb,
    costUsd: size === 30 ? 119_00 : 174_00,
    dotExpiry,
  };
}

export const rentedTank = (tag: string, gas: Gas, dotExpiry: string): NewCylinderLine => ({
  ...jug(tag, gas),
  type: 'reusable',
  capacityLb: 100_00,
  tareLb: 52_00,
  grossLb: 152_00,
  ownership: 'rented',
  costUsd: hundredths(GASES[gas].cost * 100),
  depositUsd: 250_00,
  dotExpiry,
});

const onTruck = (truck: string): Place => ({ at: 'truck', truck });

/** What the company already had on the day that it started its journal. */
export async function tagFleet({ journal, inDays }: Office): Promise<void> {
  const fleet: [NewCylinderLine, Place][] = [
    [recoveryTank('RC-0203', 'r22', 50, inDays(910)), SHOP],
    [recoveryTank('RC-0204', 'r410a', 50, inDays(1240)), onTruck('Truck 1')],
    [recoveryTank('RC-0205', 'r404a', 30, inDays(480)), onTruck('Truck 3')],
    [recoveryTank('RC-0206', 'r134a', 50, inDays(1530)), SHOP],
    [recoveryTank('RC-0207', 'r22', 30, inDays(-1)), onTruck('Truck 2')],
    [recoveryTank('RC-0209', 'mixed', 30, inDays(700)), SHOP],
    [recoveryTank('RC-0212', 'r410a', 30, inDays(24)), SHOP],
    [{ ...jug('TB-0071', 'r410a'), grossLb: 26_40 }, onTruck('Truck 1')],
    [{ ...jug('TB-0072', 'r22'), grossLb: 21_15 }, onTruck('Truck 5')],
  ];
  for (const [line, place] of fleet)
    await tagCylinder(journal, { ...line, place, supplierId: null });
}
