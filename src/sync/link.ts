import { markEverythingPending } from '../database/pending';
import { beginJoining, readAllegiance } from '../database/syncState';
import { SYNC_LIMITS, type Receipt, type Reset } from '../domain/wire';
import type { SyncAccess } from '../platform';
import type { Journal } from '../services/journal';
import type { SyncClient } from './client';
import {
  FROM_THE_START,
  newBookmark,
  storedBookmark,
  storedMembership,
  type Bookmark,
  type Membership,
} from './stored';

/** The server has forgotten something that it told this phone. */
export class ServerWasRestored extends Error {}

/** A request leaves, and the screen draws, only when the thread is let go. */
export const letRequestLeave = () => new Promise<void>(resolve => setTimeout(resolve, 0));

/** How many rows one request carries: fewer on a signal too weak for a full one. */
export class Portion {
  rows: number = SYNC_LIMITS.rowsPerPage;

  halve(): void {
    this.rows = Math.ceil(this.rows / 2);
  }

  regrow(): void {
    this.rows = Math.min(this.rows * 2, SYNC_LIMITS.rowsPerPage);
  }
}

/** A journal's line to its company's server. */
export class Link {
  readonly journal: Journal;
  readonly membership: Membership;
  readonly client: SyncClient;
  readonly pushPortion = new Portion();
  readonly pullPortion = new Portion();
  bookmark: Bookmark;
  private readonly closer = new AbortController();

  private constructor(
    journal: Journal,
    access: SyncAccess,
    membership: Membership,
    bookmark: Bookmark,
  ) {
    this.journal = journal;
    this.membership = membership;
    this.bookmark = bookmark;
    this.client = access.connect(membership, this.closer.signal);
    journal.clockOffset = bookmark.clockOffset;
  }

  /**
   * Squares the key-value store with the journal, either of which may have been lost or written
   * without the other. Gives null if the phone holds no code for the journal's company.
   */
  static async open(journal: Journal, access: SyncAccess): Promise<Link | null> {
    const { database, storage } = journal;
    const membership = await storedMembership.read(storage);
    if (!membership) return null;
    const { journalId, companyId } = await database.read(readAllegiance);
    if (companyId === null) {
      await database.write(db => beginJoining(db, membership.companyId));
    } else if (companyId !== membership.companyId) {
      await storedMembership.clear(storage);
      return null;
    }

    const bookmark = await storedBookmark.read(storage);
    if (bookmark?.journalId === journalId) return new Link(journal, access, membership, bookmark);
    const link = new Link(journal, access, membership, newBookmark(journalId));
    await link.startOver();
    return link;
  }

  /** Everything will be sent and pulled again. The marks come first, so a crash only repeats this. */
  async startOver(): Promise<void> {
    await this.journal.database.write(markEverythingPending);
    await this.remember(FROM_THE_START);
  }

  /** Every reply passes through here, and sets the clock that stamps are made by. */
  heard<Reply extends Pick<Receipt, 'wallTime'>>(reply: Reply | Reset): Reply {
    if ('reset' in reply) throw new ServerWasRestored();
    this.journal.clockOffset = Math.round(reply.wallTime - this.journal.clock.now());
    return reply;
  }

  async remember(news: Partial<Bookmark>): Promise<void> {
    const bookmark = { ...this.bookmark, ...news, clockOffset: this.journal.clockOffset };
    await storedBookmark.write(this.journal.storage, bookmark);
    this.bookmark = bookmark;
  }

  close(): void {
    this.closer.abort();
  }
}
