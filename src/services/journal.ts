import type { Database } from '../database/connection';
import { openDatabase } from '../database/open';
import type { Clock, KeyValueStore, Platform } from '../platform';
import { readPreferences, type Preferences } from './preferences';

/** One phone's open journal: what every service works on. */
export interface Journal {
  readonly database: Database;
  readonly storage: KeyValueStore;
  readonly clock: Clock;
  preferences: Preferences;
  /** When the manager's PIN was last entered, or null while locked. */
  unlockedAt: number | null;
  /** How far the server's clock is ahead of this phone's, for stamps. */
  clockOffset: number;
  /** Told the id of each change once it is stored. */
  readonly saveListeners: Set<(changeId: string) => void>;
}

export async function openJournal(
  platform: Pick<Platform, 'openSqlite' | 'storage' | 'clock'>,
): Promise<Journal> {
  const { storage, clock } = platform;
  const database = await openDatabase(await platform.openSqlite());
  const preferences = await readPreferences(storage).catch(async (error: unknown) => {
    // A connection left open would make SQLite reject the retry.
    await database.close();
    throw error;
  });
  return {
    database,
    storage,
    clock,
    preferences,
    unlockedAt: null,
    clockOffset: 0,
    saveListeners: new Set(),
  };
}
