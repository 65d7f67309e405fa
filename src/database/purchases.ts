import sql from 'sql-template-tag';
import type { Day } from '../domain/calendar';
import type { Cents } from '../domain/money';
import type { CylinderType } from '../domain/records';
import type { Weight } from '../domain/weight';
import type { Db } from './connection';
import { readPage, type Page } from './fragments';

/** A purchase is what came from one supplier on one day under one invoice. */
export type PurchaseKey = {
  supplierId: string;
  date: Day;
  reference: string | null;
  /** The cylinders were tagged with this supplier's name, not received from it. */
  isOpening: boolean;
};

interface Totals {
  cylinders: number;
  netLb: Weight;
  /** Null when no line has a cost. */
  costUsd: Cents | null;
}

export interface Purchase extends PurchaseKey, Totals {
  id: string;
}

/** One cylinder of a purchase, as it arrived. */
export interface PurchaseLine {
  id: string;
  cylinderId: string;
  tag: string;
  type: CylinderType;
  refrigerantId: string;
  refrigerantCode: string | null;
  netLb: Weight;
  limitLb: Weight;
  costUsd: Cents | null;
}

// Only entries that count have an effect. Their own date is used because that is what is indexed.
const COUNTED = sql`transactions t JOIN effects e USING (entryKey)`;
const TOTALS = sql`
  SELECT COUNT(*) AS cylinders, COALESCE(SUM(e.movedLb), 0) AS netLb, SUM(t.costUsd) AS costUsd
  FROM ${COUNTED}`;

const cameFrom = (supplierId: string) => sql`t.supplierId = ${supplierId} AND t.kind = 'acquire'`;

const isPartOf = ({ supplierId, date, reference, isOpening }: PurchaseKey) => sql`
  ${cameFrom(supplierId)} AND t.date = ${date} AND t.reference IS ${reference}
  AND (t.subkind IS 'opening') = ${isOpening}`;

export const readPurchase = async (db: Db, key: PurchaseKey): Promise<Purchase> => ({
  ...key,
  ...(await db.one<Totals>(sql`${TOTALS} WHERE ${isPartOf(key)}`)),
  id: JSON.stringify(key),
});

/** Newest first. Only the page's purchases are summed, so years of them cost nothing. */
export async function listPurchases(
  db: Db,
  supplierId: string,
  offset = 0,
): Promise<Page<Purchase>> {
  const page = await readPage<PurchaseKey>(
    db,
    sql`SELECT DISTINCT t.supplierId, t.date, t.reference, t.subkind IS 'opening' AS isOpening
      FROM ${COUNTED} WHERE ${cameFrom(supplierId)} ORDER BY t.date DESC, isOpening, t.reference DESC`,
    offset,
  );
  return { ...page, items: await Promise.all(page.items.map(key => readPurchase(db, key))) };
}

export const totalPurchases = (db: Db, { supplierId, since }: { supplierId: string; since: Day }) =>
  db.one<Totals>(sql`${TOTALS} WHERE ${cameFrom(supplierId)} AND t.date >= ${since}`);

export const listPurchaseLines = (db: Db, key: PurchaseKey, offset = 0) =>
  readPage<PurchaseLine>(
    db,
    sql`SELECT t.id, t.cylinderId, c.tag, c.type, t.refrigerantId, r.code AS refrigerantCode,
        e.movedLb AS netLb, c.capacityLb AS limitLb, t.costUsd
      FROM ${COUNTED} JOIN cylinders c ON c.id = t.cylinderId
      LEFT JOIN refrigerants r ON r.id = t.refrigerantId
      WHERE ${isPartOf(key)} ORDER BY t.id`,
    offset,
  );
