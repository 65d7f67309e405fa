import { ON_HAND_STATUSES, type Cylinder, type CylinderStatus } from './records';
import type { Weight } from './weight';

export type CylinderSize = Pick<Cylinder, 'type' | 'capacityLb' | 'tareLb' | 'waterCapacityLb'>;

/** A cylinder holding this much or less is empty. */
export const EMPTY_AT: Weight = 5;
/** For MIXED and any gas with none recorded: the lightest starter gas, so the limit errs low. */
export const FALLBACK_GRAVITY = 960;

const FULL_PERCENT = 95;
const PLAUSIBLE_PERCENT = 110;
const SAFE_FILL_PERCENT = 80;

/** 80% of the cylinder's volume in liquid, rounded down. Gravity is in thousandths. */
export const safeFill = (waterCapacityLb: Weight, specificGravity: number | null): Weight =>
  Math.floor(
    (SAFE_FILL_PERCENT * waterCapacityLb * (specificGravity ?? FALLBACK_GRAVITY)) / 100_000,
  );

/** The most that a cylinder may hold of a gas. */
export const fillLimit = (cylinder: CylinderSize, specificGravity: number | null): Weight =>
  cylinder.type === 'recovery' && cylinder.waterCapacityLb !== null
    ? Math.min(cylinder.capacityLb, safeFill(cylinder.waterCapacityLb, specificGravity))
    : cylinder.capacityLb;

/** A scale reading with more than this in it is more likely a slip than a fact. */
export const mostPlausibleNet = ({ capacityLb }: CylinderSize): Weight =>
  Math.floor((capacityLb * PLAUSIBLE_PERCENT) / 100);

export const isNearlyFull = (netLb: Weight, limitLb: Weight) =>
  netLb * 100 >= limitLb * FULL_PERCENT;

export const isOnHand = (status: CylinderStatus) =>
  ON_HAND_STATUSES.some(onHand => onHand === status);

/** From 0 to 1, for drawing. */
export const fillLevel = (netLb: Weight, limitLb: Weight) =>
  netLb <= EMPTY_AT ? 0 : Math.min(1, netLb / Math.max(limitLb, 1));
