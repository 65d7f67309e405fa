import sql, { raw } from 'sql-template-tag';
import { cylindersTouchedBy, refold } from '../../src/database/refold';
import { readRows, writeRows } from '../../src/database/rows';
import { TABLES } from '../../src/domain/records';
import type { Row } from '../../src/domain/rows';
import type { TestPhone } from './phone';

type Holder = Pick<TestPhone, 'journal'>;

export const allRows = ({ journal }: Holder) =>
  journal.database.read(async db => {
    const rows: Row[] = [];
    for (const table of TABLES) {
      const records = await db.all<{ id: string }>(sql`SELECT id FROM ${raw(table)}`);
      rows.push(
        ...(await readRows(
          db,
          table,
          records.map(({ id }) => id),
        )),
      );
    }
    return rows;
  });

/** Hands over the rows that are new or newer, unchecked, as a sync does. */
export async function carryRows(from: Holder, to: Holder): Promise<void> {
  const known = new Map((await allRows(to)).map(row => [row.id, row.updatedAt]));
  const rows = (await allRows(from)).filter(row => row.updatedAt > (known.get(row.id) ?? -1));
  await to.journal.database.write(async db => {
    await writeRows(db, rows);
    await refold(db, await cylindersTouchedBy(db, rows));
  });
}

/** Everything in every table, caches and pending marks included. */
export const dumpTables = ({ journal }: Holder) =>
  journal.database.read(async db => {
    const tables: Record<string, unknown[]> = {};
    const names = await db.all<{ name: string }>(
      sql`SELECT name FROM sqlite_schema WHERE type = 'table'`,
    );
    for (const { name } of names)
      tables[name] = await db.all(sql`SELECT * FROM ${raw(name)} ORDER BY 1`);
    return tables;
  });
