import sql from 'sql-template-tag';
import type { Day } from '../domain/calendar';
import type { Db } from './connection';

const INVOLVES = {
  sites: (id: string) => sql`o.siteId = ${id}`,
  equipment: (id: string) => sql`o.equipmentId = ${id}`,
  cylinders: (id: string) => sql`
    o.id IN (SELECT serviceOrderId FROM transactions WHERE cylinderId = ${id} AND voided IS NOT 1)`,
};

export type DeletableTable = keyof typeof INVOLVES;

export const findOpenOrder = (db: Db, table: DeletableTable, id: string) =>
  db.get<{ orderId: string; date: Day; site: string }>(sql`
    SELECT o.id AS orderId, o.date, COALESCE(sites.name, '') AS site
    FROM serviceOrders o LEFT JOIN sites ON sites.id = o.siteId
    WHERE o.status = 'open' AND ${INVOLVES[table](id)} ORDER BY o.date LIMIT 1`);
