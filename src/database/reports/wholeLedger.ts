import sql, { raw, type Sql } from 'sql-template-tag';
import { v4 as uuid } from 'uuid';
import type { Month } from '../../domain/calendar';
import type { Heading } from '../../domain/ledger/types';
import type { Entry } from '../../domain/records';
import type { Weight } from '../../domain/weight';
import type { Database, Db } from '../connection';
import { gasColumns, WITH_WORKPLACE, type NamedGas } from './columns';

const ENTRIES_PER_BATCH = 500;

/** An entry as it was written, with names in place of ids. */
export interface LedgerLine
  extends
    NamedGas,
    Omit<
      Entry,
      'cylinderId' | 'siteId' | 'equipmentId' | 'supplierId' | 'locationSiteId' | 'weighed'
    > {
  tag: string | null;
  siteName: string | null;
  address: string | null;
  equipmentName: string | null;
  supplierName: string | null;
  /** From here on, what the entry did: null when it counts nowhere, as a void does. */
  reportMonth: Month | null;
  heading: Heading | null;
  movedLb: Weight | null;
  unaccountedLb: Weight | null;
  netLb: Weight | null;
}

const LINES = sql`
  SELECT l.id, l.date, l.time, l.kind, l.subkind, l.technician, l.createdAt, l.lb, l.beforeGrossLb,
    l.afterGrossLb, l.serviceOrderId, l.leak, l.disposal, l.pricePerLb, l.costPerLb, l.locationType,
    l.locationLabel, l.reference, l.costUsd, l.ownership, l.depositUsd, l.rentalDueDate, l.recipient,
    l.outcome, l.retireReason, l.correctsId, l.voided, l.voidedBy, l.voidedAt, l.voidReason,
    c.tag, ${gasColumns(sql`COALESCE(e.refrigerantId, l.refrigerantId)`)}, sites.name AS siteName,
    sites.address, q.name AS equipmentName, p.name AS supplierName,
    substr(e.date, 1, 7) AS reportMonth, e.heading, e.movedLb, e.netLb,
    e.unaccountedLb + COALESCE(e.otherGasLb, 0) AS unaccountedLb
  FROM transactions l LEFT JOIN effects e USING (entryKey) ${WITH_WORKPLACE}
  LEFT JOIN cylinders c ON c.id = l.cylinderId
  LEFT JOIN suppliers p ON p.id = l.supplierId
  ORDER BY l.date, l.time, l.createdAt, l.id`;

type JsonRow = { json: string } & Pick<Entry, 'leak' | 'disposal' | 'voided'>;

/** Selects each row as one JSON text, which crosses from SQLite faster than its separate cells. */
async function buildJsonSelect(db: Db, table: string): Promise<Sql> {
  const columns = await db.all<{ name: string }>(sql`SELECT name FROM pragma_table_info(${table})`);
  const jsonPairs = columns.map(({ name }) => `'${name}', ${name}`).join();
  return sql`SELECT json_object(${raw(jsonPairs)}) AS json, leak, disposal, voided FROM ${raw(table)}`;
}

async function readBatch(db: Db, jsonSelect: Sql, offset: number): Promise<LedgerLine[]> {
  const rows = await db.all<JsonRow>(
    sql`${jsonSelect} WHERE rowid > ${offset} ORDER BY rowid LIMIT ${ENTRIES_PER_BATCH}`,
  );
  return rows.map(({ json, ...flags }) => Object.assign(JSON.parse(json) as LedgerLine, flags));
}

/**
 * Passes every entry to `onBatch`, oldest first, with `progress` from 0 to 1. It reads a snapshot
 * table, so saves and syncs can run meanwhile without putting half a correction into the result.
 */
export async function readWholeLedger(
  { read }: Database,
  onBatch: (lines: LedgerLine[], progress: number) => Promise<void>,
): Promise<void> {
  const snapshotTable = `ledger_${uuid().replaceAll('-', '')}`;
  await read(db => db.run(sql`CREATE TEMP TABLE ${raw(snapshotTable)} AS ${LINES}`));
  try {
    const { count } = await read(db =>
      db.one<{ count: number }>(sql`SELECT COUNT(*) AS count FROM ${raw(snapshotTable)}`),
    );
    const jsonSelect = await read(db => buildJsonSelect(db, snapshotTable));
    for (let offset = 0; offset < count; offset += ENTRIES_PER_BATCH) {
      const lines = await read(db => readBatch(db, jsonSelect, offset));
      await onBatch(lines, (offset + lines.length) / count);
    }
  } finally {
    await read(db => db.run(sql`DROP TABLE ${raw(snapshotTable)}`));
  }
}
