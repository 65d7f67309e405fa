import type { Network } from '../../src/platform';
import { signal } from '../signal';

/** The panel's offline switch. */
export const switchedOffline = signal(false);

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
