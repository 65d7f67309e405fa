import sql, { raw } from 'sql-template-tag';
import { v7 as uuid } from 'uuid';
import { STARTER_REFRIGERANTS } from '../domain/refrigerants';
import { createRow, OLDEST_STAMP } from '../domain/rows';
import type { SqliteConnection } from '../platform';
import { createDatabase, type Database, type Db } from './connection';
import { migrate } from './migrations';
import { writeRows } from './rows';

/** Names this copy of the journal, so that what is kept beside it can tell when it is replaced. */
export const readJournalId = async (db: Db) =>
  (await db.get<{ id: string }>(sql`SELECT id FROM journal`))?.id;

async function startJournal(db: Db): Promise<void> {
  await db.run(sql`INSERT INTO journal (id) VALUES (${uuid()})`);
  await writeRows(
    db,
    STARTER_REFRIGERANTS.map(gas => createRow('refrigerants', gas, OLDEST_STAMP)),
  );
}

/** Empties every table and begins again under a new id. */
export async function restartJournal(db: Db): Promise<void> {
  const tables = await db.all<{ name: string }>(
    sql`SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'`,
  );
  for (const { name } of tables) await db.run(sql`DELETE FROM ${raw(name)}`);
  await startJournal(db);
}

/** A file that won't open is left exactly as it is. */
export async function openDatabase(connection: SqliteConnection): Promise<Database> {
  const database = createDatabase(connection);
  try {
    await migrate(database);
    if (!(await database.read(readJournalId))) await database.write(startJournal);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
