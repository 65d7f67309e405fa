import { divideRounded } from './decimal';
import type { Weight } from './weight';

/** Leak loss as a whole percentage of full charge, which it can exceed. Null if that isn't known. */
export const leakShare = (leakedLb: Weight, fullChargeLb: Weight | null) =>
  fullChargeLb ? divideRounded(leakedLb * 100, fullChargeLb) : null;
