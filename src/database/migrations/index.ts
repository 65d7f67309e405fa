import sql, { raw } from 'sql-template-tag';
import type { Database } from '../connection';
import { journalSchema } from './1-journal';

/** Append only: a released migration never changes. Each is a list of single statements. */
export const MIGRATIONS: readonly (readonly string[])[] = [journalSchema];

export class JournalTooNewError extends Error {}

export async function migrate(database: Database, migrations = MIGRATIONS): Promise<void> {
  const { user_version: stored } = await database.read(db =>
    db.one<{ user_version: number }>(sql`PRAGMA user_version`),
  );
  if (stored > migrations.length) {
    throw new JournalTooNewError(
      `The journal has format ${stored}; this app reads up to ${migrations.length}`,
    );
  }
  for (const [index, statements] of migrations.entries()) {
    if (index < stored) continue;
    await database.write(async db => {
      for (const statement of statements) await db.run(raw(statement));
      await db.run(raw(`PRAGMA user_version = ${index + 1}`));
    });
  }
}
