import sql from 'sql-template-tag';
import { readStock } from './balances';
import type { Db } from './connection';

/** Home's totals, and whether the journal has been started. */
export async function readOverview(db: Db) {
  const started = await db.one<{ hasCylinders: boolean; hasSites: boolean }>(sql`
    SELECT EXISTS (SELECT 1 FROM cylinders WHERE NOT deleted) AS hasCylinders,
      EXISTS (SELECT 1 FROM sites WHERE deleted = 0) AS hasSites`);
  const totals = { stockLb: 0, recoveredLb: 0, cylinders: 0 };
  for (const gas of await readStock(db)) {
    totals.stockLb += gas.stockLb;
    totals.recoveredLb += gas.recoveredLb;
    totals.cylinders += gas.supplyCylinders + gas.recoveryCylinders;
  }
  return { ...started, ...totals };
}

export type Overview = Awaited<ReturnType<typeof readOverview>>;
