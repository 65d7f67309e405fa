import sql from 'sql-template-tag';
import { firstDayOf, shiftMonth, type Month } from '../domain/calendar';
import type { Location } from '../domain/ledger/types';
import type { Weight } from '../domain/weight';
import { EMPTY_BALANCE, readBalances } from './balances';
import type { Db } from './connection';
import { sumOf } from './fragments';

const MONTHS_OF_USE = 6;

export interface Holding extends Location {
  cylinders: number;
  stockLb: Weight;
  recoveredLb: Weight;
}

/** Where a gas is: the shop, then each truck, then each site. */
export const listHoldings = (db: Db, refrigerantId: string) =>
  db.all<Holding>(sql`
    SELECT locationType, COALESCE(sites.name, MIN(s.locationLabel)) AS locationLabel, locationSiteId,
      COUNT(*) AS cylinders, SUM(netLb * NOT isRecovery) AS stockLb, SUM(netLb * isRecovery) AS recoveredLb
    FROM cylinderStates s LEFT JOIN sites ON sites.id = locationSiteId
    WHERE isOnHand = 1 AND refrigerantId = ${refrigerantId}
    GROUP BY locationType, COALESCE(locationSiteId, s.locationNameKey)
    ORDER BY locationType <> 'shop', sites.searchKey, length(s.locationLabel), s.locationLabel`);

type GasMonth = { refrigerantId: string; month: Month };

export const readGasBalance = async (db: Db, { refrigerantId, month }: GasMonth) =>
  (await readBalances(db, month))[refrigerantId] ?? EMPTY_BALANCE;

export interface MonthOfUse {
  month: Month;
  chargedLb: Weight;
}

/** The six months up to `month`, oldest first, idle ones included. */
export async function listMonthsOfUse(
  db: Db,
  { refrigerantId, month }: GasMonth,
): Promise<MonthOfUse[]> {
  const first = shiftMonth(month, 1 - MONTHS_OF_USE);
  const used = await db.all<MonthOfUse>(sql`
    SELECT substr(date, 1, 7) AS month, ${sumOf('charged')} AS chargedLb FROM effects
    WHERE date >= ${firstDayOf(first)} AND refrigerantId = ${refrigerantId} GROUP BY 1`);
  return Array.from({ length: MONTHS_OF_USE }, (_, index) => shiftMonth(first, index)).map(
    each => used.find(use => use.month === each) ?? { month: each, chargedLb: 0 },
  );
}
