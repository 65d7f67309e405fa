import type { ComponentType } from 'react';
import type { Invitation } from './domain/syncCode';
import type { SyncClient } from './sync/client';

/** Everything that an entry point hands to `<App>`: the one seam between the app and its device. */
export interface Platform {
  openSqlite(): Promise<SqliteConnection>;
  storage: KeyValueStore;
  scanner: Scanner;
  DatePicker: ComponentType<DatePickerProps>;
  /** Offers a file to the user. Resolves when they cancel too; rejects when it can't be written. */
  shareFile(file: SharedFile): Promise<void>;
  network: Network;
  /** Takes over the back button until the returned function is called. The latest handler wins. */
  onBackButton(handler: () => void): () => void;
  clock: Clock;
  sync: SyncAccess;
}

export interface SyncAccess {
  /** The server that a sync code alone leads to, or null if this build has none. */
  serverAddress: string | null;
  /** Aborting the signal fails the client's requests, present and future. */
  connect(invitation: Invitation, signal?: AbortSignal): SyncClient;
}

export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface SqliteConnection {
  /** Runs exactly one statement. Transactions and queueing are built on top, in `database/`. */
  execute(statement: string, params: readonly SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type CameraState =
  { status: 'ready'; hasTorch: boolean } | { status: 'denied' } | { status: 'unavailable' };

export interface ViewfinderProps {
  /** The camera runs only while this is true. */
  active: boolean;
  torch: boolean;
  onState(state: CameraState): void;
  /** Fires for every frame that shows a code, so the same code arrives many times. */
  onCode(code: string): void;
}

export interface Scanner {
  /** Fills its parent with the camera's picture, asking for permission when it first mounts. */
  Viewfinder: ComponentType<ViewfinderProps>;
  /** Takes the user to where the camera permission can be granted. */
  openSettings(): void;
}

/** The device's own date dialog, shown while mounted. Days are `YYYY-MM-DD`. */
export interface DatePickerProps {
  day: string;
  latestDay?: string;
  onPick(day: string): void;
  onCancel(): void;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  /** Gives the text a part at a time, since a whole ledger is too large to hold in memory. */
  write(append: (text: string) => Promise<void> | void): Promise<void>;
}

export interface Network {
  /** Reports the present state, then each change. Returns a function that stops it. */
  watch(listener: (online: boolean) => void): () => void;
}

export interface Clock {
  /** Milliseconds since the epoch. */
  now(): number;
}
