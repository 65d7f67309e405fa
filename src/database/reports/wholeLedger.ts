import sql from 'sql-template-tag';
import type { Month } from '../../domain/calendar';
import type { Heading } from '../../domain/ledger/types';
import type { Entry } from '../../domain/records';
import type { Weight } from '../../domain/weight';
import type { Db } from '../connection';
import { gasColumns, WITH_WORKPLACE, type NamedGas } from './columns';

const ENTRIES_PER_BATCH = 1000;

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

const OLDEST_FIRST = sql`ORDER BY l.date, l.time, l.createdAt, l.id`;

/** Every entry's key, oldest first, in JSON arrays small enough to read one at a time. */
export const listLedgerBatches = (db: Db) =>
  db.all<{ entryKeys: string }>(sql`
    SELECT json_group_array(entryKey) AS entryKeys FROM (
      SELECT entryKey, CAST((row_number() OVER (${OLDEST_FIRST}) - 1) / ${ENTRIES_PER_BATCH} AS INTEGER) AS batch
      FROM transactions l
    ) GROUP BY batch ORDER BY batch`);

export const readLedgerBatch = (db: Db, { entryKeys }: { entryKeys: string }) =>
  db.all<LedgerLine>(sql`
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
    WHERE l.entryKey IN (SELECT value FROM json_each(${entryKeys})) ${OLDEST_FIRST}`);
