import sql, { raw } from 'sql-template-tag';
import { TABLES, type Table } from '../domain/records';
import { STARTER_REFRIGERANTS } from '../domain/refrigerants';
import { OLDEST_STAMP, type Row } from '../domain/rows';
import type { RejectionReason } from '../domain/wire';
import type { Db } from './connection';
import { valuesOf } from './fragments';
import { lookUpRows, type RowKey } from './rows';

/** A save that the server has yet to accept, with its rows as they are now. */
export interface PendingChange {
  id: string;
  rows: Row[];
}

export interface RejectedChange extends PendingChange {
  rejection: RejectionReason;
}

type Mark = { id: string; rowKeys: string };

const REJECTIONS_SHOWN = 20;

export function markPending(db: Db, changeId: string, rows: readonly Row[]): Promise<void> {
  const rowKeys = JSON.stringify(rows.map(row => [row.table, row.id]));
  return db.run(sql`INSERT INTO pendingChanges (id, rowKeys) VALUES (${changeId}, ${rowKeys})`);
}

/** Each row becomes a change of its own, so that one that is rejected holds back no other. */
export async function markEverythingPending(db: Db): Promise<void> {
  const starters = valuesOf(STARTER_REFRIGERANTS.map(gas => gas.id));
  for (const table of TABLES) {
    await db.run(sql`
      INSERT OR IGNORE INTO pendingChanges (id, rowKeys)
      SELECT ${table} || ':' || id, json_array(json_array(${table}, id)) FROM ${raw(table)}
      WHERE updatedAt > ${OLDEST_STAMP} OR id NOT IN ${starters}`);
  }
}

export const clearPending = (db: Db, changeIds: readonly string[]) =>
  db.run(sql`DELETE FROM pendingChanges WHERE id IN ${valuesOf(changeIds)}`);

export const markRejected = (db: Db, changeId: string, reason: RejectionReason) =>
  db.run(sql`UPDATE pendingChanges SET rejection = ${reason} WHERE id = ${changeId}`);

export async function listPendingIds(
  db: Db,
  { most, withRejected }: { most: number; withRejected: boolean },
): Promise<string[]> {
  const marks = await db.all<{ id: string }>(sql`
    SELECT id FROM pendingChanges WHERE ${withRejected} OR rejection IS NULL
    ORDER BY position LIMIT ${most}`);
  return marks.map(mark => mark.id);
}

const keysOf = ({ rowKeys }: Mark): RowKey[] =>
  (JSON.parse(rowKeys) as [Table, string][]).map(([table, id]) => ({ table, id }));

/** The oldest of these changes that fit in `mostRows`, each whole, and always at least one. */
export async function readPending(
  db: Db,
  changeIds: readonly string[],
  mostRows: number,
): Promise<PendingChange[]> {
  const marks = await db.all<Mark>(sql`
    SELECT id, rowKeys FROM pendingChanges WHERE id IN ${valuesOf(changeIds)} ORDER BY position`);
  const taken: { id: string; keys: RowKey[] }[] = [];
  let room = mostRows;
  for (const mark of marks) {
    const keys = keysOf(mark);
    room -= keys.length;
    if (room < 0 && taken.length > 0) break;
    taken.push({ id: mark.id, keys });
  }
  const rowAt = await lookUpRows(
    db,
    taken.flatMap(change => change.keys),
  );
  return taken.map(({ id, keys }) => ({ id, rows: keys.flatMap(key => rowAt(key) ?? []) }));
}

export async function listRejected(db: Db): Promise<RejectedChange[]> {
  const marks = await db.all<Mark & { rejection: RejectionReason }>(sql`
    SELECT id, rowKeys, rejection FROM pendingChanges WHERE rejection IS NOT NULL
    ORDER BY position LIMIT ${REJECTIONS_SHOWN}`);
  const rowAt = await lookUpRows(db, marks.flatMap(keysOf));
  return marks.map(mark => ({
    id: mark.id,
    rejection: mark.rejection,
    rows: keysOf(mark).flatMap(key => rowAt(key) ?? []),
  }));
}
