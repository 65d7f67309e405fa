import { readAllegiance, readBacklog } from '../database/syncState';
import type { SyncAccess } from '../platform';
import type { Journal } from '../services/journal';
import { SyncFailure } from './client';
import { enrol, findCompany, type JoinOutcome, type JoinRequest } from './join';
import { Link, ServerWasRestored } from './link';
import { pullAll, refoldStale } from './pull';
import { pushAll } from './push';
import { ChangeQueue } from './queue';
import { ALONE, type SyncProblem, type SyncStatus } from './status';

/** `status` changed, `records` arrived, a save was `queued`, or a sync `ended`, well or badly. */
export type SyncEvent = 'status' | 'records' | 'queued' | 'ended';

/** Brings one phone's journal and its company's into step, when asked. `schedule.ts` asks. */
export class SyncEngine {
  status = ALONE;
  private readonly journal: Journal;
  private readonly access: SyncAccess;
  private readonly queue: ChangeQueue;
  private readonly listeners = new Set<(event: SyncEvent) => void>();
  private link: Link | null = null;
  private running: Promise<void> | null = null;
  private isWanted = false;

  private constructor(journal: Journal, access: SyncAccess) {
    this.journal = journal;
    this.access = access;
    this.queue = new ChangeQueue(journal);
  }

  /** Finishes whatever a crash cut short. It does not touch the network. */
  static async open(journal: Journal, access: SyncAccess): Promise<SyncEngine> {
    const engine = new SyncEngine(journal, access);
    await refoldStale(journal.database);
    await engine.connect();
    journal.saveListeners.add(engine.onSave);
    return engine;
  }

  listen(listener: (event: SyncEvent) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Never rejects: `status` tells how it went. Asked during a sync, it runs once more after it. */
  sync(): Promise<void> {
    if (!this.link) return Promise.resolve();
    this.isWanted = true;
    return (this.running ??= this.runWhileWanted());
  }

  /** As `sync`, and offers the rejected changes again. */
  async syncEverything(): Promise<void> {
    await this.queue.rebuild({ withRejected: true });
    await this.sync();
  }

  /** Takes a sync code: a first one, a rotated one, or another company's. Throws `Refused`. */
  async join(request: JoinRequest): Promise<JoinOutcome> {
    const company = await findCompany(this.access, request);
    await this.disconnect();
    try {
      return { companyName: company.name, question: await enrol(this.journal, company, request) };
    } finally {
      await this.connect();
      this.emit('records');
      void this.sync();
    }
  }

  setOnline(isOnline: boolean): void {
    this.report({ isOnline });
  }

  close(): Promise<void> {
    this.journal.saveListeners.delete(this.onSave);
    return this.disconnect();
  }

  private async connect(): Promise<void> {
    const { database } = this.journal;
    const link = await Link.open(this.journal, this.access);
    await this.queue.rebuild({ withRejected: true });
    const { companyId } = await database.read(readAllegiance);
    const backlog = await database.read(readBacklog);
    this.link = link;
    this.report({
      ...backlog,
      standing: link ? 'joined' : companyId === null ? 'alone' : 'needsCode',
      address: link?.membership.address ?? null,
      progress: link && link.bookmark.firstRows !== null ? 0 : null,
      outcome: null,
      lastSyncAt: link?.bookmark.lastSyncAt ?? null,
    });
  }

  private async disconnect(): Promise<void> {
    this.link?.close();
    this.link = null;
    await this.running;
  }

  private readonly onSave = (changeId: string): void => {
    // It may have mended what a change was rejected for.
    const queued =
      this.status.rejected > 0
        ? this.queue.rebuild({ withRejected: true })
        : this.queue.add(changeId);
    // The save is safe whatever happens here: its pending mark will queue it again.
    void Promise.allSettled([queued, this.recount()]).then(() => this.emit('queued'));
  };

  private async runWhileWanted(): Promise<void> {
    this.report({ isSyncing: true });
    while (this.isWanted && this.link) {
      const { link } = this;
      this.isWanted = false;
      const outcome = await this.run(link).then(() => 'finished' as const, problemOf);
      if (link === this.link) this.report({ outcome, lastSyncAt: link.bookmark.lastSyncAt });
    }
    this.running = null;
    this.report({ isSyncing: false });
    this.emit('ended');
  }

  private async run(link: Link): Promise<void> {
    try {
      await this.exchange(link);
    } catch (error) {
      if (!(error instanceof ServerWasRestored)) throw error;
      this.report({ outcome: null, progress: 0 });
      await link.startOver();
      await this.exchange(link);
    } finally {
      await this.recount();
    }
    link.pushPortion.regrow();
    link.pullPortion.regrow();
  }

  private async exchange(link: Link): Promise<void> {
    // Nothing is sent until the server has shown whose it is, and the company's PIN has arrived.
    const { isJoining } = await this.journal.database.read(readAllegiance);
    if (isJoining || link.bookmark.seen === null) await this.pull(link);
    await pushAll(link, this.queue, () => this.recount());
    await this.pull(link);
  }

  private async pull(link: Link): Promise<void> {
    await pullAll(link, {
      onProgress: progress => this.report({ progress }),
      onRecords: () => this.emit('records'),
    });
    this.report({ progress: null });
  }

  private async recount(): Promise<void> {
    this.report(await this.journal.database.read(readBacklog));
  }

  private report(news: Partial<SyncStatus>): void {
    this.status = { ...this.status, ...news };
    this.emit('status');
  }

  private emit(event: SyncEvent): void {
    for (const listener of this.listeners) listener(event);
  }
}

function problemOf(error: unknown): SyncProblem {
  if (error instanceof SyncFailure) return error.kind;
  if (error instanceof ServerWasRestored) return 'serverDown';
  console.error(error);
  return 'phone';
}
