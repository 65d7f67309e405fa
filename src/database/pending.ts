import sql from 'sql-template-tag';
import type { Row } from '../domain/rows';
import type { Db } from './connection';

export function markPending(db: Db, changeId: string, rows: readonly Row[]): Promise<void> {
  const rowKeys = JSON.stringify(rows.map(row => [row.table, row.id]));
  return db.run(sql`INSERT INTO pendingChanges (id, rowKeys) VALUES (${changeId}, ${rowKeys})`);
}
