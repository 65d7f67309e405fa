import sql from 'sql-template-tag';
import type { Equipment } from '../domain/records';
import type { Db } from './connection';
import { recordColumns } from './rows';
import { withUsage } from './usage';

export interface EquipmentView extends Equipment {
  refrigerantCode: string;
}

const EQUIPMENT_VIEWS = sql`
  SELECT ${recordColumns('equipment', 'q')}, COALESCE(r.code, '') AS refrigerantCode
  FROM equipment q LEFT JOIN refrigerants r ON r.id = q.refrigerantId`;

/** All of a site's equipment, with what was deleted last. */
export const listEquipment = (db: Db, siteId: string) =>
  db.all<EquipmentView>(
    sql`${EQUIPMENT_VIEWS} WHERE q.siteId = ${siteId} ORDER BY q.deleted, q.searchKey`,
  );

export const listEquipmentUsage = async (db: Db, siteId: string) =>
  withUsage(db, await listEquipment(db, siteId), 'equipmentId', sql`siteId = ${siteId}`);

export const readEquipment = (db: Db, id: string) =>
  db.get<EquipmentView>(sql`${EQUIPMENT_VIEWS} WHERE q.id = ${id}`);
