import sql from 'sql-template-tag';
import type { WeightAlert } from '../domain/ledger/fold';
import type { CylinderState, Location } from '../domain/ledger/types';
import type { Cylinder, CylinderStatus, Ownership, SafetyClass } from '../domain/records';
import { tagKey } from '../domain/tags';
import { nameKey } from '../domain/text';
import type { Weight } from '../domain/weight';
import type { Db } from './connection';
import { allOf, matches, readPage } from './fragments';
import { recordColumns } from './rows';

/** A cylinder as screens show it: its record, what its ledger says now, and the names it refers to. */
export interface CylinderView extends Cylinder, CylinderState {
  grossLb: Weight;
  weightAlert: WeightAlert | null;
  hasSharedTag: boolean;
  refrigerantCode: string;
  safetyClass: SafetyClass | null;
  supplierName: string | null;
  returnLocation: string | null;
}

const SOURCE = sql`
  cylinderStates s JOIN cylinders c ON c.id = s.cylinderId
  LEFT JOIN sites ON sites.id = s.locationSiteId`;

/** Selects `CylinderView`s. Conditions name the record `c` and its state `s`. */
export const CYLINDER_VIEWS = sql`
  SELECT ${recordColumns('cylinders', 'c')}, s.refrigerantId, s.netLb, s.limitLb, s.status, s.heldSince,
    s.locationType, COALESCE(sites.name, s.locationLabel) AS locationLabel, s.locationSiteId,
    s.weightAlert, c.tareLb + s.netLb AS grossLb,
    NOT c.deleted AND EXISTS (
      SELECT 1 FROM cylinders twin WHERE twin.tagKey = c.tagKey AND twin.id <> c.id AND NOT twin.deleted
    ) AS hasSharedTag,
    COALESCE(r.code, '') AS refrigerantCode, r.safetyClass, p.name AS supplierName, p.returnLocation
  FROM ${SOURCE}
  LEFT JOIN refrigerants r ON r.id = s.refrigerantId
  LEFT JOIN suppliers p ON p.id = c.supplierId`;

const ORDERINGS = {
  tag: sql`c.tagKey, c.id`,
  recent: sql`s.lastEntryAt DESC, c.id`,
  fullest: sql`s.netLb DESC, c.tagKey, c.id`,
  emptiest: sql`s.netLb, c.tagKey, c.id`,
};

export type CylinderSort = keyof typeof ORDERINGS;

export interface CylinderFilter {
  search?: string;
  /** Without one, every cylinder that is not deleted. */
  status?: CylinderStatus | 'onHand' | 'away' | 'deleted';
  exceptStatus?: CylinderStatus;
  refrigerantId?: string;
  ownership?: Ownership;
  /** One with no label stands for every place of its type. */
  location?: Location;
  isRecovery?: boolean;
  sort?: CylinderSort;
}

const SEARCHED = sql`
  c.searchKey || ' ' || s.refrigerantId || ' ' || s.locationType ||
  COALESCE(sites.searchKey, s.locationSearchKey)`;

function hasStatus(status: CylinderFilter['status']) {
  if (status === 'deleted') return sql`c.deleted`;
  if (status === 'onHand') return sql`s.isOnHand = 1`;
  if (status === 'away') return sql`NOT c.deleted AND s.status IN ('returned', 'at_reclaim')`;
  return allOf(sql`NOT c.deleted`, status && sql`s.status = ${status}`);
}

const buildLocationCondition = ({ locationType, locationLabel, locationSiteId }: Location) =>
  locationSiteId === null
    ? allOf(
        sql`s.locationType = ${locationType}`,
        locationLabel && sql`s.locationNameKey = ${nameKey(locationLabel)}`,
      )
    : sql`s.locationSiteId = ${locationSiteId}`;

const passes = ({
  search,
  status,
  exceptStatus,
  refrigerantId,
  ownership,
  location,
  isRecovery,
}: CylinderFilter) =>
  allOf(
    hasStatus(status),
    exceptStatus && sql`s.status <> ${exceptStatus}`,
    refrigerantId && sql`s.refrigerantId = ${refrigerantId}`,
    ownership && sql`c.ownership = ${ownership}`,
    location && buildLocationCondition(location),
    isRecovery !== undefined && sql`s.isRecovery = ${isRecovery}`,
    matches(SEARCHED, search),
  );

export const listCylinders = (db: Db, filter: CylinderFilter, offset = 0) =>
  readPage<CylinderView>(
    db,
    sql`${CYLINDER_VIEWS} WHERE ${passes(filter)} ORDER BY ${ORDERINGS[filter.sort ?? 'tag']}`,
    offset,
  );

export const totalCylinders = (db: Db, filter: CylinderFilter) =>
  db.one<{ count: number; netLb: Weight }>(
    sql`SELECT COUNT(*) AS count, COALESCE(SUM(s.netLb), 0) AS netLb FROM ${SOURCE} WHERE ${passes(filter)}`,
  );

export const readCylinder = (db: Db, id: string) =>
  db.get<CylinderView>(sql`${CYLINDER_VIEWS} WHERE c.id = ${id}`);

/** Deleted cylinders come last. There are several only when offline phones made the same tag. */
export const findByTag = (db: Db, tag: string) =>
  db.all<CylinderView>(
    sql`${CYLINDER_VIEWS} WHERE c.tagKey = ${tagKey(tag)} ORDER BY c.deleted, c.createdAt`,
  );

/** One name per truck, even where offline phones stored it with different case or spacing. */
export async function listTruckNames(db: Db): Promise<string[]> {
  const trucks = await db.all<{ name: string }>(sql`
    SELECT MIN(locationLabel) AS name FROM cylinderStates
    WHERE isOnHand = 1 AND locationType = 'truck' AND locationLabel IS NOT NULL
    GROUP BY locationNameKey ORDER BY length(name), name`);
  return trucks.map(truck => truck.name);
}
