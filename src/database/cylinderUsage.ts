import sql from 'sql-template-tag';
import type { Day } from '../domain/calendar';
import type { Db } from './connection';
import { readPage } from './fragments';
import { USAGE_SUMS, type Usage } from './usage';

/** What one cylinder has done at one site, whose id and name these are. */
export interface CylinderUsage extends Usage {
  id: string;
  name: string | null;
  lastDate: Day;
}

/** The latest site first. */
export const listCylinderUsage = (db: Db, cylinderId: string, offset = 0) =>
  readPage<CylinderUsage>(
    db,
    sql`SELECT siteId AS id, (SELECT name FROM sites WHERE sites.id = siteId) AS name,
        MAX(date) AS lastDate, ${USAGE_SUMS}
      FROM ledger WHERE cylinderId = ${cylinderId} AND kind IN ('charge', 'recover')
      GROUP BY siteId ORDER BY MAX(position) DESC`,
    offset,
  );
