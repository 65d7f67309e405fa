import sql, { type Sql } from 'sql-template-tag';
import { earningsOf, totalEarnings, type Earnings, type Sales } from '../../domain/earnings';
import type { Weight } from '../../domain/weight';
import type { Db } from '../connection';
import { sumOf } from '../fragments';
import { gasColumns, type NamedGas } from './columns';
import { entriesIn, totalsOf, type ReportPeriod } from './month';

type GasSales = NamedGas & Sales & { putBackLb: Weight };
export type GasRevenue = GasSales & Earnings;

/** Each charge is rounded to the cent, as on an invoice. Null if any charge has no rate. */
const valueAt = (rate: Sql) => sql`
  CASE WHEN MAX(heading = 'charged' AND ${rate} IS NULL) THEN NULL
  ELSE COALESCE(SUM((movedLb * ${rate} + 50) / 100) FILTER (WHERE heading = 'charged'), 0) END`;

/** Most sold first. */
export async function readRevenue(db: Db, { month }: ReportPeriod) {
  const sales = await db.all<GasSales>(sql`
    SELECT ${gasColumns()}, ${sumOf('charged')} AS soldLb, ${sumOf('putBack')} AS putBackLb,
      ${valueAt(sql`COALESCE(l.pricePerLb, r.pricePerLb)`)} AS revenueUsd,
      ${valueAt(sql`COALESCE(l.costPerLb, r.costPerLb)`)} AS costUsd
    FROM ${entriesIn(month)} LEFT JOIN refrigerants r ON r.id = l.refrigerantId
    WHERE kind = 'charge' GROUP BY l.refrigerantId ORDER BY soldLb DESC, refrigerantCode`);
  return {
    gases: sales.map((gas): GasRevenue => ({ ...gas, ...earningsOf(gas) })),
    totals: { ...totalEarnings(sales), ...totalsOf(sales, ['putBackLb']) },
  };
}

export type RevenueReport = Awaited<ReturnType<typeof readRevenue>>;
