import { wrap, type Remote } from 'comlink';
import type { SqliteConnection } from '../../src/platform';
import { signal } from '../signal';
import type { SqliteWorker } from './sqliteWorker';

// Long enough for a reloading page to let go.
const LOCK_WAIT_MS = 3000;

export const openInAnotherTab = signal(false);

/** A second tab on the same files would damage them, so a tab holds its phone until it closes. */
function claim(home: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const hold = () => new Promise(() => resolve(openInAnotherTab.set(false)));
    navigator.locks.request(home, { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, hold).catch(() => {
      openInAnotherTab.set(true);
      reject(new Error('This phone is open in another tab'));
    });
  });
}

let started: Remote<SqliteWorker> | undefined;

async function startWorker(home: string): Promise<{ worker: Remote<SqliteWorker> }> {
  if (!started) {
    await claim(home);
    started = wrap(new Worker(new URL('./sqliteWorker.ts', import.meta.url), { type: 'module' }));
  }
  return { worker: started };
}

/** SQLite as WebAssembly, in files that survive a reload. A new journal is filled whole or not at all. */
export async function openBrowserSqlite(
  home: string,
  fillNew?: (sqlite: SqliteConnection) => Promise<void>,
): Promise<SqliteConnection> {
  const { worker } = await startWorker(home);
  const sqlite: SqliteConnection = {
    execute: (statement, params) => worker.execute(statement, params),
    close: () => worker.close(),
  };
  const exists = await worker.mount(home);
  if (fillNew && !exists) {
    await worker.openInMemory();
    await fillNew(sqlite);
    await worker.saveMemoryAsFile();
  }
  await worker.openFile();
  return sqlite;
}
