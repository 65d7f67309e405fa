import { divideRounded } from './decimal';
import type { Cents } from './money';
import type { Weight } from './weight';

/** An amount is null when any of the lb behind it has no price. It is never a partial sum. */
export interface Sales {
  soldLb: Weight;
  revenueUsd: Cents | null;
  costUsd: Cents | null;
}

export interface Earnings extends Sales {
  marginUsd: Cents | null;
  marginPerLb: Cents | null;
}

export function earningsOf({ soldLb, revenueUsd, costUsd }: Sales): Earnings {
  const marginUsd = revenueUsd === null || costUsd === null ? null : revenueUsd - costUsd;
  const marginPerLb =
    marginUsd === null || soldLb === 0 ? null : divideRounded(marginUsd * 100, soldLb);
  return { soldLb, revenueUsd, costUsd, marginUsd, marginPerLb };
}

const plus = (a: Cents | null, b: Cents | null) => (a === null || b === null ? null : a + b);

export const totalEarnings = (all: readonly Sales[]) =>
  earningsOf(
    all.reduce(
      (total, sales) => ({
        soldLb: total.soldLb + sales.soldLb,
        revenueUsd: plus(total.revenueUsd, sales.revenueUsd),
        costUsd: plus(total.costUsd, sales.costUsd),
      }),
      { soldLb: 0, revenueUsd: 0, costUsd: 0 },
    ),
  );
