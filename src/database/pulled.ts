import sql from 'sql-template-tag';
import { z } from 'zod';
import { isSameRow, merge } from '../domain/merge';
import type { Row } from '../domain/rows';
import { readWireRow } from '../domain/wireRows';
import type { Db } from './connection';
import { valuesOf } from './fragments';
import { cylindersTouchedBy, refold } from './refold';
import { lookUpRows, writeRows } from './rows';
import { readAllegiance } from './syncState';

// Few enough that a save made during a first sync has no long wait for its turn.
const REFOLDS_AT_ONCE = 100;

const named = z.object({ table: z.string(), id: z.string() }).catch({ table: '', id: '' });

/** Merges a page into the journal and marks the cylinders to refold. Gives whether it brought news. */
export async function mergePulled(db: Db, page: readonly unknown[]): Promise<boolean> {
  const pulled = await readableRows(db, page);
  const { isJoining } = await readAllegiance(db);
  const ownCopyOf = await lookUpRows(db, pulled);
  const news: Row[] = [];
  for (const row of pulled) {
    const own = ownCopyOf(row);
    // The company's name and PIN replace those of a phone that is joining it, however recent.
    if (!own || (isJoining && row.table === 'settings')) {
      news.push(row);
    } else if (!isSameRow(row, own)) {
      const merged = merge(row, own);
      if (!isSameRow(merged, own)) news.push(merged);
    }
  }
  if (news.length === 0) return false;

  await writeRows(db, news);
  const touched = valuesOf(await cylindersTouchedBy(db, news));
  await db.run(sql`INSERT OR IGNORE INTO staleCylinders SELECT * FROM ${touched}`);
  return true;
}

/** A row of a kind that this version does not know is noted and passed over, so the pull goes on. */
async function readableRows(db: Db, page: readonly unknown[]): Promise<Row[]> {
  const rows: Row[] = [];
  const unread: string[] = [];
  for (const sent of page) {
    const row = readWireRow(sent);
    if ('flaw' in row) unread.push(JSON.stringify(named.parse(sent)));
    else rows.push(row);
  }
  if (unread.length > 0)
    await db.run(sql`INSERT OR IGNORE INTO unreadRows SELECT * FROM ${valuesOf(unread)}`);
  return rows;
}

/** Refolds some of the cylinders that pulls have touched. Gives how many. */
export async function refoldSomeStale(db: Db): Promise<number> {
  const stale = await db.all<{ id: string }>(
    sql`SELECT id FROM staleCylinders LIMIT ${REFOLDS_AT_ONCE}`,
  );
  const ids = stale.map(cylinder => cylinder.id);
  if (ids.length === 0) return 0;
  await refold(db, ids);
  await db.run(sql`DELETE FROM staleCylinders WHERE id IN ${valuesOf(ids)}`);
  return ids.length;
}
