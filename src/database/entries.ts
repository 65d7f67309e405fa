import sql, { type Sql } from 'sql-template-tag';
import type { Heading } from '../domain/ledger/types';
import type { CylinderType, Entry, LocationType } from '../domain/records';
import type { Weight } from '../domain/weight';
import type { Db } from './connection';
import { allOf, readPage } from './fragments';
import { recordColumns } from './rows';

/** An entry as screens show it, with what it did. Deleted records keep their names here. */
export interface EntryView extends Entry {
  tag: string;
  cylinderType: CylinderType;
  tareLb: Weight;
  refrigerantCode: string;
  siteName: string | null;
  equipmentName: string | null;
  supplierName: string | null;
  /** This and the three weights below are null on an entry that does not count, such as a void. */
  heading: Heading | null;
  movedLb: Weight | null;
  unaccountedLb: Weight | null;
  /** The running balance. */
  netLb: Weight | null;
  /** Where a transfer took the cylinder from. */
  fromLocationType: LocationType | null;
  fromLocationLabel: string | null;
}

const beforeTransfer = (column: Sql) => sql`
  CASE t.kind WHEN 'transfer' THEN (
    SELECT ${column} FROM ledger WHERE cylinderId = t.cylinderId AND position = e.position - 1
  ) END`;

/** Selects `EntryView`s, voids included. Conditions name the entry `t` and its effect `e`. */
export const ENTRY_VIEWS = sql`
  SELECT ${recordColumns('transactions', 't')}, c.tag, c.type AS cylinderType, c.tareLb,
    COALESCE(r.code, '') AS refrigerantCode, sites.name AS siteName, q.name AS equipmentName,
    p.name AS supplierName, e.heading, e.movedLb, e.unaccountedLb, e.netLb,
    ${beforeTransfer(sql`locationType`)} AS fromLocationType,
    ${beforeTransfer(sql`locationLabel`)} AS fromLocationLabel
  FROM transactions t JOIN cylinders c ON c.id = t.cylinderId
  LEFT JOIN effects e USING (entryKey)
  LEFT JOIN refrigerants r ON r.id = COALESCE(e.refrigerantId, t.refrigerantId)
  LEFT JOIN sites ON sites.id = t.siteId
  LEFT JOIN equipment q ON q.id = t.equipmentId
  LEFT JOIN suppliers p ON p.id = t.supplierId`;

export interface EntryFilter {
  cylinderId?: string;
  serviceOrderId?: string;
  siteId?: string;
  /** Goes with `siteId`, which is what is indexed. */
  equipmentId?: string;
}

const passes = ({ cylinderId, serviceOrderId, siteId, equipmentId }: EntryFilter) =>
  allOf(
    cylinderId && sql`t.cylinderId = ${cylinderId}`,
    serviceOrderId && sql`t.serviceOrderId = ${serviceOrderId}`,
    siteId && sql`t.siteId = ${siteId}`,
    equipmentId && sql`t.equipmentId = ${equipmentId}`,
  );

/** Newest first: the ledger's order, reversed. */
export const listEntries = (db: Db, filter: EntryFilter, offset = 0) =>
  readPage<EntryView>(
    db,
    sql`${ENTRY_VIEWS} WHERE ${passes(filter)}
      ORDER BY t.subkind IS 'opening', t.date DESC, t.time DESC, t.createdAt DESC, t.id DESC`,
    offset,
  );

const readEntry = (db: Db, id: string) => db.get<EntryView>(sql`${ENTRY_VIEWS} WHERE t.id = ${id}`);

export interface EntryDetail extends EntryView {
  /** What this entry corrects. Its void says who did that, when and why. */
  original: Entry | null;
  /** The entry that corrects this one. */
  replacementId: string | null;
}

export async function readEntryDetail(db: Db, id: string): Promise<EntryDetail | null> {
  const entry = await readEntry(db, id);
  if (!entry) return null;
  const replacement = await db.get<{ id: string }>(sql`
    SELECT id FROM transactions WHERE cylinderId = ${entry.cylinderId} AND correctsId = ${id}
    ORDER BY voided, createdAt DESC`);
  return {
    ...entry,
    original: entry.correctsId === null ? null : await readEntry(db, entry.correctsId),
    replacementId: replacement?.id ?? null,
  };
}

/** The bare records, in no order, for a service to work on. */
export const readEntryRecords = (db: Db, filter: EntryFilter) =>
  db.all<Entry>(
    sql`SELECT ${recordColumns('transactions', 't')} FROM transactions t WHERE ${passes(filter)}`,
  );
