import type { PulledPage, PullRequest, PushRequest, Receipt, Reset } from '../domain/wire';

/** One company's journal on a server. Both calls fail with a `SyncFailure`. */
export interface SyncClient {
  push(request: PushRequest): Promise<Receipt | Reset>;
  pull(request: PullRequest): Promise<PulledPage | Reset>;
}

export type FailureKind =
  'badCode' | 'throttled' | 'unreachable' | 'timeout' | 'serverDown' | 'tooLarge' | 'strangeReply';

export class SyncFailure extends Error {
  readonly kind: FailureKind;

  constructor(kind: FailureKind) {
    super(`Sync failed: ${kind}`);
    this.kind = kind;
  }
}

export const failedWith = (kind: FailureKind, error: unknown) =>
  error instanceof SyncFailure && error.kind === kind;
