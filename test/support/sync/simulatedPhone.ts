import type { Clock, KeyValueStore, SqliteConnection, SyncAccess } from '../../../src/platform';
import { openJournal, type Journal } from '../../../src/services/journal';
import { SyncEngine } from '../../../src/sync/engine';
import { memoryStorage } from '../phone';
import { randomWork } from '../randomWork';
import { memorySqlite } from '../sqlite';
import { tapped } from './syncedPhone';

export class Crash extends Error {}

/** One run of the app, which can be made to die just before or just after any write. */
class Life {
  isOver = false;
  momentsLeft = Infinity;

  async step<Result>(isWrite: boolean, work: () => Promise<Result>): Promise<Result> {
    this.pass(isWrite);
    const result = await work();
    this.pass(isWrite);
    return result;
  }

  private pass(isWrite: boolean): void {
    if (isWrite && --this.momentsLeft <= 0) this.isOver = true;
    if (this.isOver) throw new Crash();
  }
}

/** A phone whose two stores outlive the app: the real journal, services and engine on real SQLite. */
export class SimulatedPhone {
  journal!: Journal;
  engine!: SyncEngine;
  work!: ReturnType<typeof randomWork>;
  life = new Life();
  clockError = 0;
  readonly storedValues = new Map<string, string>();

  private constructor(
    readonly sqlite: SqliteConnection,
    private readonly trueClock: Clock,
    private readonly accessFor: (phone: SimulatedPhone) => SyncAccess,
    private seed: number,
  ) {}

  static async create(
    trueClock: Clock,
    accessFor: (phone: SimulatedPhone) => SyncAccess,
    seed: number,
  ) {
    const phone = new SimulatedPhone(await memorySqlite(), trueClock, accessFor, seed);
    await phone.restart();
    return phone;
  }

  async restart(): Promise<void> {
    this.life.isOver = true;
    // As SQLite does on opening a file whose last transaction never committed.
    await this.sqlite.execute('ROLLBACK', []).catch(() => undefined);
    const life = (this.life = new Life());

    const sqlite: SqliteConnection = {
      ...this.sqlite,
      execute: (statement, params) =>
        life.step(statement === 'COMMIT', () => this.sqlite.execute(statement, params)),
    };
    const values = memoryStorage(this.storedValues);
    const storage: KeyValueStore = {
      getItem: key => life.step(false, () => values.getItem(key)),
      setItem: (key, value) => life.step(true, () => values.setItem(key, value)),
      removeItem: key => life.step(true, () => values.removeItem(key)),
    };
    const access = tapped(this.accessFor(this), {
      push: (request, client) => life.step(false, () => client.push(request)),
      pull: (request, client) => life.step(false, () => client.pull(request)),
    });

    const clock = { now: () => this.trueClock.now() + this.clockError };
    const journal = await openJournal({ openSqlite: async () => sqlite, storage, clock });
    journal.preferences = { ...journal.preferences, technician: `Technician ${this.seed}` };
    this.journal = journal;
    this.engine = await SyncEngine.open(journal, access);
    const unlock = () => void (journal.unlockedAt = clock.now());
    this.work = randomWork({ journal, unlock, wait: () => undefined }, ++this.seed);
  }
}
