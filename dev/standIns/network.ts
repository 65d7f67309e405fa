import type { Network, SyncAccess } from '../../src/platform';
import { SyncFailure } from '../../src/sync/client';
import { httpSyncClient } from '../../src/sync/httpClient';
import { hasNoServer } from '../phones';
import { signal } from '../signal';

/** The panel's offline switch. */
export const switchedOffline = signal(hasNoServer);

export const browserNetwork: Network = {
  watch(listener) {
    const report = () => listener(navigator.onLine && !switchedOffline.get());
    const watching = new AbortController();
    window.addEventListener('online', report, watching);
    window.addEventListener('offline', report, watching);
    watching.signal.addEventListener('abort', switchedOffline.subscribe(report));
    report();
    return () => watching.abort();
  },
};

const noSignal = () => Promise.reject(new SyncFailure('unreachable'));

/** The real client, behind the offline switch. Vite passes /sync on to the server. */
export const browserSync: SyncAccess = {
  serverAddress: location.origin,
  connect(invitation, signal) {
    const client = httpSyncClient(invitation, signal);
    return {
      push: request => (switchedOffline.get() ? noSignal() : client.push(request)),
      pull: request => (switchedOffline.get() ? noSignal() : client.pull(request)),
    };
  },
};
