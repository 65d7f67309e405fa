import { AppState } from 'react-native';
import { dayOf } from '../domain/calendar';
import type { Network } from '../platform';
import type { Journal } from '../services/journal';
import { isUnlocked } from '../services/managerLock';
import type { SyncEngine } from '../sync/engine';
import { keepInSync } from '../sync/schedule';
import type { Store } from '.';
import { invalidateJournal } from './api';
import { managerApi } from './manager';
import { phoneSlice } from './phone';
import { syncSlice } from './sync';

const TICK_MS = 5_000;

/** Keeps the store in step with the time of day and with the app leaving the screen. */
export function followLifecycle(store: Store, journal: Journal): () => void {
  const lock = () =>
    store.dispatch(managerApi.endpoints.lockManager.initiate(undefined, { track: false }));

  function tick() {
    const today = dayOf(journal.clock.now());
    if (today !== store.getState().phone.today)
      store.dispatch(phoneSlice.actions.dayChanged(today));
    if (journal.unlockedAt !== null && !isUnlocked(journal)) void lock();
  }

  const timer = setInterval(tick, TICK_MS);
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'background') void lock();
    else tick();
  });
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Syncs while the app is open, and keeps the store in step with what that brings. */
export function followSync(store: Store, sync: SyncEngine, network: Network): () => void {
  const stopListening = sync.listen(event => {
    if (event === 'status') store.dispatch(syncSlice.actions.statusChanged(sync.status));
    if (event === 'records') store.dispatch(invalidateJournal());
  });
  const schedule = keepInSync(sync, network);
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') schedule.nudge();
  });
  return () => {
    subscription.remove();
    schedule.stop();
    stopListening();
  };
}
