import sql from 'sql-template-tag';
import type { Weight } from '../../domain/weight';
import type { Db } from '../connection';
import { USAGE_SUMS } from '../usage';
import { gasColumns, SITE_COLUMNS, WITH_WORKPLACE, type NamedGas, type NamedSite } from './columns';
import { entriesIn, totalsOf, type ReportPeriod } from './month';

export interface SiteLeak extends NamedSite {
  leakedLb: Weight;
  /** How many charges were marked as a leak. */
  charges: number;
}

/** A site's lines with no equipment make one of these for each gas. */
export interface EquipmentLeak extends SiteLeak, NamedGas {
  equipmentId: string | null;
  equipmentName: string | null;
  fullChargeLb: Weight | null;
}

/** Worst first. */
export async function readLeaks(db: Db, { month }: ReportPeriod) {
  const leaks = sql`(
    SELECT siteId, equipmentId, refrigerantId, COUNT(*) AS charges, ${USAGE_SUMS}
    FROM ${entriesIn(month)} WHERE leak GROUP BY 1, 2, 3) l ${WITH_WORKPLACE}`;
  const sites = await db.all<SiteLeak>(sql`
    SELECT ${SITE_COLUMNS}, SUM(leakedLb) AS leakedLb, SUM(charges) AS charges
    FROM ${leaks} GROUP BY l.siteId ORDER BY SUM(leakedLb) DESC, sites.searchKey, l.siteId`);
  const equipment = await db.all<EquipmentLeak>(sql`
    SELECT ${SITE_COLUMNS}, ${gasColumns()}, l.equipmentId, q.name AS equipmentName, q.fullChargeLb,
      leakedLb, charges
    FROM ${leaks} ORDER BY leakedLb DESC, sites.searchKey, q.searchKey, refrigerantCode`);
  return { sites, equipment, totals: totalsOf(sites, ['leakedLb', 'charges']) };
}

export type LeakReport = Awaited<ReturnType<typeof readLeaks>>;
