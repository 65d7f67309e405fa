import sql from 'sql-template-tag';
import type { Supplier } from '../domain/records';
import type { Db } from './connection';
import { recordColumns } from './rows';

/** A company has a handful, so they are read at once. */
export const listSuppliers = (db: Db) =>
  db.all<Supplier>(sql`SELECT ${recordColumns('suppliers')} FROM suppliers ORDER BY searchKey`);
