import sql from 'sql-template-tag';
import type { Refrigerant } from '../domain/records';
import { MIXED_ID } from '../domain/refrigerants';
import type { Db } from './connection';
import { recordColumns } from './rows';

/** In the trade's order: by number, so R-22 before R-134a, with MIXED last. */
export const listRefrigerants = (db: Db) =>
  db.all<Refrigerant>(sql`
    SELECT ${recordColumns('refrigerants')} FROM refrigerants
    ORDER BY id = ${MIXED_ID}, CAST(substr(code, 3) AS INTEGER), code`);

export const readRefrigerantsById = async (db: Db) =>
  new Map((await listRefrigerants(db)).map(gas => [gas.id, gas]));
