import sql from 'sql-template-tag';
import { firstDayOf, lastDayOf, type Month } from '../domain/calendar';
import { HEADING_SIGNS, type Heading } from '../domain/ledger/types';
import type { Weight } from '../domain/weight';
import type { Db } from './connection';

/** What is on hand of one gas. Recovered gas is not stock. */
export interface Stock {
  refrigerantId: string;
  stockLb: Weight;
  recoveredLb: Weight;
  supplyCylinders: number;
  recoveryCylinders: number;
}

export const readStock = (db: Db) =>
  db.all<Stock>(sql`
    SELECT refrigerantId, SUM(netLb * NOT isRecovery) AS stockLb, SUM(netLb * isRecovery) AS recoveredLb,
      SUM(NOT isRecovery) AS supplyCylinders, SUM(isRecovery) AS recoveryCylinders
    FROM cylinderStates WHERE isOnHand = 1 GROUP BY refrigerantId`);

/** opening + received + recovered − charged − putBack − returned − sent − writtenOff + unaccounted = closing */
export type Balance = Record<'opening' | Heading | 'unaccounted' | 'closing', Weight>;

export const EMPTY_BALANCE: Balance = {
  opening: 0,
  received: 0,
  recovered: 0,
  charged: 0,
  putBack: 0,
  returned: 0,
  sent: 0,
  writtenOff: 0,
  unaccounted: 0,
  closing: 0,
};

interface Movement {
  refrigerantId: string;
  isLater: boolean;
  heading: Heading | null;
  movedLb: Weight;
  unaccountedLb: Weight;
}

/**
 * Each gas's balance for a month, stock and recovered gas together, by refrigerant id. It works
 * back from what is on hand, so a recent month costs the same however old the journal is.
 */
export async function readBalances(db: Db, month: Month): Promise<Record<string, Balance>> {
  const [first, last] = [firstDayOf(month), lastDayOf(month)];
  const movements = await db.all<Movement>(sql`
    SELECT refrigerantId, date > ${last} AS isLater, heading,
      SUM(movedLb) AS movedLb, SUM(unaccountedLb) AS unaccountedLb
    FROM effects WHERE date >= ${first} GROUP BY 1, 2, 3
    UNION ALL
    SELECT otherGasId, date > ${last}, NULL, 0, SUM(otherGasLb)
    FROM effects WHERE date >= ${first} AND otherGasId IS NOT NULL GROUP BY 1, 2`);

  const balances: Record<string, Balance> = {};
  for (const { refrigerantId, stockLb, recoveredLb } of await readStock(db)) {
    const onHand = stockLb + recoveredLb;
    balances[refrigerantId] = { ...EMPTY_BALANCE, opening: onHand, closing: onHand };
  }
  for (const { refrigerantId, isLater, heading, movedLb, unaccountedLb } of movements) {
    const balance = (balances[refrigerantId] ??= { ...EMPTY_BALANCE });
    const change = (heading ? HEADING_SIGNS[heading] * movedLb : 0) + unaccountedLb;
    balance.opening -= change;
    if (isLater) {
      balance.closing -= change;
    } else {
      balance.unaccounted += unaccountedLb;
      if (heading) balance[heading] += movedLb;
    }
  }
  return balances;
}
