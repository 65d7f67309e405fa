import type { Network } from '../platform';
import type { SyncEngine } from './engine';

const USUAL_WAIT_MS = 60_000;
const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 5 * 60_000;

const waitAfter = (failures: number) =>
  failures === 0 ? USUAL_WAIT_MS : Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS);

/** Syncs after a save, on reconnecting and each minute, and backs off after failures. */
export function keepInSync(engine: SyncEngine, network: Network) {
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function nudge() {
    if (engine.status.isOnline) void engine.sync();
  }

  const stopListening = engine.listen(event => {
    if (engine.status.isSyncing) clearTimeout(timer);
    if (event === 'queued') nudge();
    if (event === 'ended') {
      failures = engine.status.outcome === 'finished' ? 0 : failures + 1;
      timer = setTimeout(nudge, waitAfter(failures));
    }
  });
  const stopWatching = network.watch(isOnline => {
    failures = 0;
    engine.setOnline(isOnline);
    nudge();
  });

  function stop() {
    stopWatching();
    stopListening();
    clearTimeout(timer);
  }
  return { nudge, stop };
}
