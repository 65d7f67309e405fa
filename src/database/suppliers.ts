import sql from 'sql-template-tag';
import type { Day } from '../domain/calendar';
import type { Cents } from '../domain/money';
import type { Ownership, Supplier } from '../domain/records';
import type { Db } from './connection';
import { CYLINDER_VIEWS, type CylinderView } from './cylinders';
import { matches, readPage } from './fragments';
import { recordColumns } from './rows';

/** A company has a handful, so they are read at once. */
export const listSuppliers = (db: Db) =>
  db.all<Supplier>(sql`SELECT ${recordColumns('suppliers')} FROM suppliers ORDER BY searchKey`);

/** A supplier, with what is outstanding between it and the company. */
export interface SupplierAccount extends Supplier {
  openRentals: number;
  firstDueDate: Day | null;
  depositsUsd: Cents;
}

// A rental, or an owned cylinder with a deposit on it, whose stay has not ended.
const OUTSTANDING = sql`
  (c.ownership = 'rented' OR c.depositUsd > 0) AND s.status NOT IN ('returned', 'retired')`;

const ACCOUNTS = sql`
  SELECT ${recordColumns('suppliers')}, COALESCE(openRentals, 0) AS openRentals, firstDueDate,
    COALESCE(depositsUsd, 0) AS depositsUsd
  FROM suppliers LEFT JOIN (
    SELECT c.supplierId, SUM(s.isOpenRental) AS openRentals, SUM(c.depositUsd) AS depositsUsd,
      MIN(c.rentalDueDate) FILTER (WHERE s.isOpenRental) AS firstDueDate
    FROM cylinders c CROSS JOIN cylinderStates s ON s.cylinderId = c.id
    WHERE ${OUTSTANDING} GROUP BY c.supplierId
  ) ON supplierId = suppliers.id`;

export const listSupplierAccounts = (db: Db, search: string, offset = 0) =>
  readPage<SupplierAccount>(
    db,
    sql`${ACCOUNTS} WHERE ${matches(sql`searchKey`, search)} ORDER BY searchKey, id`,
    offset,
  );

export const readSupplierAccount = (db: Db, id: string) =>
  db.get<SupplierAccount>(sql`${ACCOUNTS} WHERE id = ${id}`);

/** A supplier's open rentals, or the owned cylinders on which it holds a deposit. */
export type OutstandingFilter = {
  supplierId: string;
  ownership: Ownership;
};

/** The soonest due first. */
export const listOutstanding = (db: Db, { supplierId, ownership }: OutstandingFilter, offset = 0) =>
  readPage<CylinderView>(
    db,
    sql`${CYLINDER_VIEWS}
      WHERE c.supplierId = ${supplierId} AND c.ownership = ${ownership} AND ${OUTSTANDING}
      ORDER BY c.rentalDueDate, c.tagKey, c.id`,
    offset,
  );
