import type { Db } from '../connection';
import { readClosingStock } from './inventory';
import { totalsOf, type ReportPeriod } from './month';
import { listRentedStays } from './rentals';
import { readRevenue } from './revenue';
import { readMonthUsage } from './siteUsage';

/** The leading figure of each report, for the list of them. */
export async function readHeadlines(db: Db, period: ReportPeriod) {
  return {
    ...(await readMonthUsage(db, period)),
    ...totalsOf(await readClosingStock(db, period), ['stockLb']),
    marginPerLb: (await readRevenue(db, period)).totals.marginPerLb,
    openRentals: (await listRentedStays(db, period)).length,
  };
}

export type Headlines = Awaited<ReturnType<typeof readHeadlines>>;
