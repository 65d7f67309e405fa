import sql from 'sql-template-tag';
import type { Db } from '../connection';
import { valuesOf } from '../fragments';
import { USAGE_SUMS, type Usage } from '../usage';
import { SITE_COLUMNS, type NamedSite } from './columns';
import { entriesIn, type ReportPeriod } from './month';

export type SiteUsage = NamedSite & Usage;

export const readMonthUsage = (db: Db, { month }: ReportPeriod) =>
  db.one<Usage>(sql`SELECT ${USAGE_SUMS} FROM ${entriesIn(month)}`);

/** The sites where gas moved, most charged first. */
export async function readUsageBySite(db: Db, period: ReportPeriod) {
  const sites = await db.all<SiteUsage>(sql`
    SELECT ${SITE_COLUMNS}, chargedLb, putBackLb, recoveredLb, leakedLb FROM (
      SELECT siteId, ${USAGE_SUMS} FROM ${entriesIn(period.month)}
      WHERE kind IN ('charge', 'recover') GROUP BY siteId
    ) l LEFT JOIN sites ON sites.id = l.siteId
    ORDER BY chargedLb DESC, recoveredLb DESC, sites.searchKey, l.siteId`);
  return { sites, totals: await readMonthUsage(db, period) };
}

export type UsageReport = Awaited<ReturnType<typeof readUsageBySite>>;

/** Every site that is not deleted and not among `busy`, by name, with zeros. */
export const listIdleSites = (db: Db, busy: readonly SiteUsage[]) =>
  db.all<SiteUsage>(sql`
    SELECT id AS siteId, name AS siteName, address,
      0 AS chargedLb, 0 AS putBackLb, 0 AS recoveredLb, 0 AS leakedLb
    FROM sites WHERE deleted = 0 AND id NOT IN ${valuesOf(busy.map(site => site.siteId))}
    ORDER BY searchKey, id`);
