import type { KeyValueStore, SqliteConnection } from '../../src/platform';
import { savePreferences } from '../../src/services/preferences';
import { CREW } from './cast';
import { episodesOf } from './episodes';
import { tagFleet } from './fleet';
import { DAYS_OF_HISTORY, openOffice } from './office';
import { routineWork } from './routine';

/** Writes months of a made-up company's work, up to today, through the app's own services. */
export async function writeDemoCompany(
  sqlite: SqliteConnection,
  storage: KeyValueStore,
): Promise<void> {
  const office = await openOffice(sqlite, storage);
  await tagFleet(office);

  const answerCall = routineWork(office);
  const episodes = episodesOf(office);
  for (let daysAgo = DAYS_OF_HISTORY - 1; daysAgo >= 0; daysAgo--) {
    if (daysAgo > 0) await answerCall(daysAgo);
    for (const [day, who, happen] of episodes) {
      if (day !== daysAgo) continue;
      office.turnTo(daysAgo, who);
      await happen();
    }
  }
  await savePreferences(office.journal, { technician: CREW[1].technician });
}
