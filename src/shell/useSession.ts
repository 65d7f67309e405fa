import { useEffect, useState } from 'react';
import { JournalTooNewError } from '../database/migrations';
import type { Platform } from '../platform';
import { openJournal } from '../services/journal';
import { createStore, type Store } from '../store';
import { followLifecycle, followSync } from '../store/lifecycle';
import { SyncEngine } from '../sync/engine';

export type StartupFailure = 'tooNew' | 'failed';

async function startSession(platform: Platform) {
  const journal = await openJournal(platform);
  const sync = await SyncEngine.open(journal, platform.sync).catch(async (error: unknown) => {
    await journal.database.close();
    throw error;
  });
  const store = createStore({ journal, sync });
  const followers = [followLifecycle(store, journal), followSync(store, sync, platform.network)];
  async function end() {
    for (const stopFollowing of followers) stopFollowing();
    await sync.close();
    await journal.database.close();
  }
  return { store, end };
}

// Android remounts the app when it recreates the activity, as after a font size change. SQLite
// rejects a second connection, so each session waits until the previous one has closed.
let previousSessionEnded: Promise<void> = Promise.resolve();

/** Opens the journal and creates its store, on mount and on each `retry`. */
export function useSession(platform: Platform) {
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState<{ store?: Store; failure?: StartupFailure }>({});

  useEffect(() => {
    const started = previousSessionEnded
      .then(() => startSession(platform))
      .then(
        session => {
          setOutcome({ store: session.store });
          return session;
        },
        (error: unknown) => {
          console.error(error);
          setOutcome({ failure: error instanceof JournalTooNewError ? 'tooNew' : 'failed' });
          return null;
        },
      );
    return () => {
      previousSessionEnded = started.then(session => session?.end()).catch(console.error);
    };
  }, [platform, attempt]);

  function retry() {
    setOutcome({});
    setAttempt(attempt + 1);
  }
  return { ...outcome, retry };
}
