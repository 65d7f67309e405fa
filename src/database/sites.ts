import sql from 'sql-template-tag';
import type { Site } from '../domain/records';
import type { Db } from './connection';
import { allOf, matches, readPage } from './fragments';
import { readRecord, recordColumns } from './rows';

const RECENT_ORDERS = 200;
const RECENT_SITES = 3;

export interface SiteFilter {
  search?: string;
  deleted?: boolean;
}

const passes = ({ search, deleted = false }: SiteFilter) =>
  allOf(sql`sites.deleted = ${deleted}`, matches(sql`sites.searchKey`, search));

export const listSites = (db: Db, filter: SiteFilter, offset = 0) =>
  readPage<Site>(
    db,
    sql`SELECT ${recordColumns('sites')} FROM sites WHERE ${passes(filter)} ORDER BY sites.searchKey, sites.rowid`,
    offset,
  );

export const readSite = (db: Db, id: string) => readRecord(db, 'sites', id);

/** Where this technician has worked lately, which is where they most likely are. */
export const listRecentSites = (db: Db, technician: string) =>
  db.all<Site>(sql`
    SELECT ${recordColumns('sites')}
    FROM (SELECT * FROM serviceOrders ORDER BY date DESC, createdAt DESC LIMIT ${RECENT_ORDERS}) o
    JOIN sites ON sites.id = o.siteId
    WHERE o.technician = ${technician} AND o.status <> 'void' AND NOT sites.deleted
    GROUP BY sites.id ORDER BY MAX(o.createdAt) DESC LIMIT ${RECENT_SITES}`);
