import sql from 'sql-template-tag';
import type { Day } from '../domain/calendar';
import type { Site } from '../domain/records';
import type { Db } from './connection';
import { allOf, matches, readPage, type Page } from './fragments';
import { readRecord, recordColumns } from './rows';
import { withUsage, type Usage } from './usage';

const RECENT_ORDERS = 200;
const RECENT_SITES = 3;

const ORDER_BY_NAME = sql`ORDER BY sites.searchKey, sites.rowid`;

export interface SiteFilter {
  search?: string;
  deleted?: boolean;
}

const buildFilterCondition = ({ search, deleted = false }: SiteFilter) =>
  allOf(sql`sites.deleted = ${deleted}`, matches(sql`sites.searchKey`, search));

interface VisitedSite extends Site {
  lastVisit: Day | null;
  hasOpenOrder: boolean;
}

export type SiteSummary = VisitedSite & Usage;

// An order that was kept open can have lines from later days.
const VISITED_SITES = sql`
  SELECT ${recordColumns('sites')},
    (SELECT MAX(date) FROM (
      SELECT date FROM serviceOrders WHERE siteId = sites.id AND status <> 'void'
      UNION ALL SELECT date FROM ledger WHERE siteId = sites.id
    )) AS lastVisit,
    sites.id IN (SELECT siteId FROM serviceOrders WHERE status = 'open') AS hasOpenOrder
  FROM sites`;

export async function listSites(
  db: Db,
  filter: SiteFilter,
  offset = 0,
): Promise<Page<SiteSummary>> {
  const page = await readPage<VisitedSite>(
    db,
    sql`${VISITED_SITES} WHERE ${buildFilterCondition(filter)} ${ORDER_BY_NAME}`,
    offset,
  );
  return { ...page, items: await withUsage(db, page.items, 'siteId') };
}

/** As `listSites`, without the visit and usage aggregates. */
export const listSiteRecords = (db: Db, filter: SiteFilter, offset = 0) =>
  readPage<Site>(
    db,
    sql`SELECT ${recordColumns('sites')} FROM sites WHERE ${buildFilterCondition(filter)} ${ORDER_BY_NAME}`,
    offset,
  );

export const countSites = (db: Db, filter: SiteFilter) =>
  db.one<{ count: number; hasDeleted: boolean }>(sql`
    SELECT COUNT(*) AS count, EXISTS (SELECT 1 FROM sites WHERE deleted = 1) AS hasDeleted
    FROM sites WHERE ${buildFilterCondition(filter)}`);

export const readSite = (db: Db, id: string) => readRecord(db, 'sites', id);

/** Where this technician has worked lately, which is where they most likely are. */
export const listRecentSites = (db: Db, technician: string) =>
  db.all<Site>(sql`
    SELECT ${recordColumns('sites')}
    FROM (SELECT * FROM serviceOrders ORDER BY date DESC, createdAt DESC LIMIT ${RECENT_ORDERS}) o
    JOIN sites ON sites.id = o.siteId
    WHERE o.technician = ${technician} AND o.status <> 'void' AND NOT sites.deleted
    GROUP BY sites.id ORDER BY MAX(o.createdAt) DESC LIMIT ${RECENT_SITES}`);
