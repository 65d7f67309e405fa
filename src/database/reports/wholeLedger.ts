import sql, { raw } from 'sql-template-tag';
import { v4 as uuid } from 'uuid';
import type { Month } from '../../domain/calendar';
import type { Heading } from '../../domain/ledger/types';
import type { Entry } from '../../domain/records';
import type { Weight } from '../../domain/weight';
import type { Database } from '../connection';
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

/**
 * Hands over every entry, oldest first, a batch at a time, with the share done so far. It reads from
 * a copy, so that saves and syncs carry on meanwhile and none puts half a correction into the result.
 */
export async function readWholeLedger(
  { read }: Database,
  take: (lines: LedgerLine[], done: number) => Promise<void>,
): Promise<void> {
  const copy = raw(`temp.[ledger ${uuid()}]`);
  await read(db => db.run(sql`CREATE TABLE ${copy} AS ${LINES}`));
  try {
    const { count } = await read(db =>
      db.one<{ count: number }>(sql`SELECT COUNT(*) AS count FROM ${copy}`),
    );
    for (let taken = 0; taken < count; taken += ENTRIES_PER_BATCH) {
      const batch = sql`SELECT * FROM ${copy} WHERE rowid > ${taken} ORDER BY rowid LIMIT ${ENTRIES_PER_BATCH}`;
      const lines = await read(db => db.all<LedgerLine>(batch));
      await take(lines, (taken + lines.length) / count);
    }
  } finally {
    await read(db => db.run(sql`DROP TABLE ${copy}`));
  }
}
