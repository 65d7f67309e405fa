import type { Backlog } from '../database/syncState';
import type { FailureKind } from './client';

/** `phone` is a fault on this side, such as full storage. */
export type SyncProblem = FailureKind | 'phone';

export interface SyncStatus extends Backlog {
  /** `needsCode` is a company's journal on a phone that has lost the code. */
  standing: 'alone' | 'needsCode' | 'joined';
  address: string | null;
  isOnline: boolean;
  isSyncing: boolean;
  /** From 0 to 1 until a pull that began from nothing is finished. */
  progress: number | null;
  /** How the last sync since the app opened ended. */
  outcome: 'finished' | SyncProblem | null;
  lastSyncAt: number | null;
}

export const ALONE: SyncStatus = {
  standing: 'alone',
  address: null,
  isOnline: true,
  isSyncing: false,
  progress: null,
  outcome: null,
  lastSyncAt: null,
  waiting: 0,
  rejected: 0,
  unread: 0,
};

/** The one thing most worth saying about sync. */
export function headlineOf(status: SyncStatus) {
  if (status.standing !== 'joined') return status.standing;
  if (status.outcome === 'badCode') return 'badCode';
  if (status.isSyncing && status.progress !== null) return 'firstSync';
  if (status.rejected > 0) return 'rejected';
  if (status.waiting > 0) return 'waiting';
  if (status.unread > 0) return 'outdated';
  if (status.outcome === 'finished') return 'synced';
  if (status.progress !== null) return 'unfinished';
  if (!status.isOnline) return 'offline';
  return status.outcome === null ? 'syncing' : 'behind';
}

export type Headline = ReturnType<typeof headlineOf>;
