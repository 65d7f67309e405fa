import { listPendingIds, readPending, type PendingChange } from '../database/pending';
import type { Journal } from '../services/journal';
import { storedQueue } from './stored';

// Android cannot read back a large value, so a longer backlog waits among the pending marks.
const MOST_QUEUED = 2000;

/** The ids of the changes to send next. The journal's pending marks can always rebuild it. */
export class ChangeQueue {
  private readonly journal: Journal;
  private ids: string[] = [];

  constructor(journal: Journal) {
    this.journal = journal;
  }

  async rebuild({ withRejected }: { withRejected: boolean }): Promise<void> {
    const ids = await this.journal.database.read(db =>
      listPendingIds(db, { most: MOST_QUEUED, withRejected }),
    );
    if (withRejected || ids.length > 0) await this.store(ids);
  }

  /** The oldest changes that fit. Empty only when nothing but rejected ones is left. */
  async first(mostRows: number): Promise<PendingChange[]> {
    for (;;) {
      if (this.ids.length === 0) await this.rebuild({ withRejected: false });
      const ids = this.ids.slice(0, mostRows);
      const changes = await this.read(ids, mostRows);
      if (ids.length === 0 || changes.length > 0) return changes;
      await this.drop(ids);
    }
  }

  /** As `first`, while `sent` is still on its way. */
  after(sent: readonly PendingChange[], mostRows: number): Promise<PendingChange[]> {
    const away = new Set(sent.map(change => change.id));
    return this.read(this.ids.filter(id => !away.has(id)).slice(0, mostRows), mostRows);
  }

  get length(): number {
    return this.ids.length;
  }

  async add(id: string): Promise<void> {
    if (this.ids.length < MOST_QUEUED) await this.store([...this.ids, id]);
  }

  drop(ids: readonly string[]): Promise<void> {
    const dropped = new Set(ids);
    return this.store(this.ids.filter(id => !dropped.has(id)));
  }

  private async read(ids: string[], mostRows: number): Promise<PendingChange[]> {
    return ids.length === 0 ? [] : this.journal.database.read(db => readPending(db, ids, mostRows));
  }

  private store(ids: string[]): Promise<void> {
    this.ids = ids;
    return storedQueue.write(this.journal.storage, ids);
  }
}
