import { listPendingIds } from '../database/pending';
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

  /** Empty only when nothing but rejected changes is left. */
  async next(most: number): Promise<string[]> {
    if (this.ids.length === 0) await this.rebuild({ withRejected: false });
    return this.ids.slice(0, most);
  }

  async add(id: string): Promise<void> {
    if (this.ids.length < MOST_QUEUED) await this.store([...this.ids, id]);
  }

  drop(ids: readonly string[]): Promise<void> {
    const dropped = new Set(ids);
    return this.store(this.ids.filter(id => !dropped.has(id)));
  }

  private store(ids: string[]): Promise<void> {
    this.ids = ids;
    return storedQueue.write(this.journal.storage, ids);
  }
}
