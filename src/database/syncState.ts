import sql, { join, raw } from 'sql-template-tag';
import { TABLES } from '../domain/records';
import { OLDEST_STAMP } from '../domain/rows';
import type { Db } from './connection';

/** Whose records the journal holds. It is kept with them, so that they can go to no one else. */
export interface Allegiance {
  journalId: string;
  companyId: string | null;
  /** True from entering the code until the company's records have all arrived once. */
  isJoining: boolean;
}

export const readAllegiance = (db: Db) =>
  db.one<Allegiance>(sql`SELECT id AS journalId, companyId, isJoining FROM journal`);

export const beginJoining = (db: Db, companyId: string) =>
  db.run(sql`UPDATE journal SET companyId = ${companyId}, isJoining = 1`);

export const finishJoining = (db: Db) =>
  db.run(sql`UPDATE journal SET isJoining = 0 WHERE isJoining`);

export interface Backlog {
  /** Changes that the server has yet to accept, the rejected ones among them. */
  waiting: number;
  rejected: number;
  /** Pulled rows that only a later version can read. */
  unread: number;
}

export const readBacklog = (db: Db) =>
  db.one<Backlog>(sql`
    SELECT (SELECT COUNT(*) FROM pendingChanges) AS waiting,
      (SELECT COUNT(*) FROM pendingChanges WHERE rejection IS NOT NULL) AS rejected,
      (SELECT COUNT(*) FROM unreadRows) AS unread`);

/** Whether the journal holds more than settings and what every phone starts with. */
export async function hasOwnRecords(db: Db): Promise<boolean> {
  const tests = TABLES.filter(table => table !== 'settings').map(
    table => sql`EXISTS (SELECT 1 FROM ${raw(table)} WHERE updatedAt > ${OLDEST_STAMP})`,
  );
  return (await db.one<{ hasAny: boolean }>(sql`SELECT ${join(tests, ' OR ')} AS hasAny`)).hasAny;
}
