import sql, { raw, type Sql } from 'sql-template-tag';
import type { Day } from '../domain/calendar';
import type { Weight } from '../domain/weight';
import type { Db } from './connection';
import { allOf, sumOf, valuesOf } from './fragments';

/** What service work moved. Gas put back is not part of what was charged; a leak can be either. */
export interface Usage {
  chargedLb: Weight;
  putBackLb: Weight;
  recoveredLb: Weight;
  leakedLb: Weight;
}

/** The columns of a `Usage`, summed over rows of `ledger`. */
export const USAGE_SUMS = sql`
  ${sumOf('charged')} AS chargedLb, ${sumOf('putBack')} AS putBackLb,
  ${sumOf('recovered')} AS recoveredLb,
  ${sumOf('charged', sql`leak`)} + ${sumOf('putBack', sql`leak`)} AS leakedLb`;

const NO_USAGE: Usage = { chargedLb: 0, putBackLb: 0, recoveredLb: 0, leakedLb: 0 };

/** Gives each record the usage of all the lines that name it in `column`. */
export async function withUsage<Item extends { id: string }>(
  db: Db,
  items: Item[],
  column: 'siteId' | 'equipmentId' | 'serviceOrderId',
  within?: Sql,
): Promise<(Item & Usage)[]> {
  const named = sql`${raw(column)} IN ${valuesOf(items.map(item => item.id))}`;
  const sums = await db.all<Usage & { id: string }>(
    sql`SELECT ${raw(column)} AS id, ${USAGE_SUMS} FROM ledger WHERE ${allOf(named, within)} GROUP BY 1`,
  );
  const usageById = new Map(sums.map(usage => [usage.id, usage]));
  return items.map(item => ({ ...item, ...(usageById.get(item.id) ?? NO_USAGE) }));
}

export interface UsageScope {
  siteId: string;
  equipmentId?: string;
  since?: Day;
}

export const readUsage = (db: Db, { siteId, equipmentId, since }: UsageScope) =>
  db.one<Usage>(
    sql`SELECT ${USAGE_SUMS} FROM ledger WHERE ${allOf(
      sql`siteId = ${siteId}`,
      equipmentId && sql`equipmentId = ${equipmentId}`,
      since && sql`date >= ${since}`,
    )}`,
  );
