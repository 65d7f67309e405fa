import sql from 'sql-template-tag';
import type { Day, Month } from '../../domain/calendar';
import type { Location } from '../../domain/ledger/types';
import { ON_HAND_STATUSES, type CylinderStatus, type Entry } from '../../domain/records';
import type { Weight } from '../../domain/weight';
import { EMPTY_BALANCE, readBalances, type Balance, type Stock } from '../balances';
import type { Db } from '../connection';
import { valuesOf } from '../fragments';
import { readRefrigerantsById } from '../refrigerants';
import { gasColumns, type NamedGas } from './columns';
import { HELD_CYLINDER, heldAtEndOf, type HeldCylinder } from './heldCylinders';
import { closingDay, entriesIn, totalsOf, type ReportPeriod } from './month';

export interface CylinderOnHand extends HeldCylinder, Omit<Location, 'locationSiteId'> {
  status: CylinderStatus;
}

/** An entry that found the book to be off. */
export interface Gap extends NamedGas, Pick<Entry, 'kind' | 'subkind' | 'technician'> {
  entryId: string;
  date: Day;
  tag: string;
  unaccountedLb: Weight;
}

const BALANCE_LINES = Object.keys(EMPTY_BALANCE) as (keyof Balance)[];

const onHandAtEndOf = (month: Month) => sql`
  ${heldAtEndOf(month)} LEFT JOIN sites ON sites.id = l.locationSiteId
  WHERE l.status IN ${valuesOf(ON_HAND_STATUSES)}`;

export const readClosingStock = (db: Db, { month }: ReportPeriod) =>
  db.all<Stock & NamedGas>(sql`
    SELECT ${gasColumns(sql`l.heldGasId`)},
      SUM(netLb * (type <> 'recovery')) AS stockLb, SUM(netLb * (type = 'recovery')) AS recoveredLb,
      SUM(type <> 'recovery') AS supplyCylinders, SUM(type = 'recovery') AS recoveryCylinders
    FROM ${onHandAtEndOf(month)} GROUP BY l.heldGasId`);

/** Largest first. An entry that mixes two gases leaves a gap in each. */
const listGaps = (db: Db, month: Month) =>
  db.all<Gap>(sql`
    SELECT t.id AS entryId, gap.date, c.tag, t.kind, t.subkind, t.technician,
      ${gasColumns(sql`gap.gasId`)}, gap.lb AS unaccountedLb
    FROM (
      SELECT entryKey, date, refrigerantId AS gasId, unaccountedLb AS lb FROM ${entriesIn(month)}
      UNION ALL SELECT entryKey, date, otherGasId, otherGasLb FROM ${entriesIn(month)}
    ) gap JOIN transactions t USING (entryKey) JOIN cylinders c ON c.id = t.cylinderId
    WHERE gap.lb <> 0 ORDER BY abs(gap.lb) DESC, gap.date DESC, t.id, gap.gasId`);

export async function readInventory(db: Db, period: ReportPeriod) {
  const { month } = period;
  const refrigerants = await readRefrigerantsById(db);
  const gases = await readClosingStock(db, period);
  const cylinders = await db.all<CylinderOnHand>(sql`
    SELECT ${HELD_CYLINDER}, l.status, l.locationType, COALESCE(sites.name, l.locationLabel) AS locationLabel
    FROM ${onHandAtEndOf(month)} ORDER BY refrigerantCode, c.tagKey, c.id`);
  const balances = Object.entries(await readBalances(db, month))
    .filter(([, balance]) => BALANCE_LINES.some(line => balance[line] !== 0))
    .map(([refrigerantId, balance]) => ({
      ...balance,
      refrigerantId,
      refrigerantCode: refrigerants.get(refrigerantId)?.code ?? '',
    }))
    .sort((a, b) => b.closing - a.closing);
  return {
    asOf: closingDay(period),
    gases,
    cylinders,
    gaps: await listGaps(db, month),
    balances,
    balance: totalsOf(balances, BALANCE_LINES),
    totals: totalsOf(gases, ['stockLb', 'recoveredLb']),
  };
}

export type InventoryReport = Awaited<ReturnType<typeof readInventory>>;
