import type { Database } from '../database/connection';
import { mergePulled, refoldSomeStale } from '../database/pulled';
import { finishJoining } from '../database/syncState';
import type { PulledPage, PullRequest } from '../domain/wire';
import { failedWith, SyncFailure } from './client';
import { letRequestLeave, type Link } from './link';

export interface PullWatcher {
  /** From 0 to 1, during a pull that began from nothing. */
  onProgress(share: number): void;
  onRecords(): void;
}

/** Pulls to the end. Whatever has arrived is folded and announced, even if a later page fails. */
export async function pullAll(link: Link, watcher: PullWatcher): Promise<void> {
  let hasNews = false;
  try {
    let page: PulledPage | null = await fetchPage(link, link.bookmark);
    while (page) {
      // The next page travels while this one is stored.
      const next: Promise<PulledPage> | null = page.more
        ? fetchPage(link, { since: page.since, seen: page.serverTime })
        : null;
      next?.catch(() => undefined);
      if (next) await letRequestLeave();
      if (await storePage(link, page)) hasNews = true;
      await turnPage(link, page, watcher);
      page = await next;
    }
  } finally {
    if ((await refoldStale(link.journal.database)) || hasNews) watcher.onRecords();
  }
}

async function fetchPage(link: Link, { since, seen }: Omit<PullRequest, 'limit'>) {
  try {
    const page = link.heard(await link.client.pull({ since, seen, limit: link.pullPortion.rows }));
    if (page.company.id !== link.membership.companyId) throw new SyncFailure('badCode');
    return page;
  } catch (error) {
    if (failedWith('timeout', error)) link.pullPortion.halve();
    throw error;
  }
}

async function storePage(link: Link, { rows, more, serverTime }: PulledPage): Promise<boolean> {
  // A phone never holds rows later than `seen`, so it notices every restore that lost some of them.
  if (serverTime !== link.bookmark.seen) await link.remember({ seen: serverTime });
  return link.journal.database.write(async db => {
    const hasNews = await mergePulled(db, rows);
    if (!more) {
      await finishJoining(db);
      // An everyday pull is folded here whole, so no read finds an entry without its effect.
      await refoldSomeStale(db);
    }
    return hasNews;
  });
}

async function turnPage(link: Link, page: PulledPage, watcher: PullWatcher): Promise<void> {
  const place = { since: page.since, seen: page.serverTime };
  if (!page.more)
    return link.remember({ ...place, firstRows: null, lastSyncAt: link.journal.clock.now() });
  if (link.bookmark.firstRows === null) return link.remember(place);
  const firstRows = link.bookmark.firstRows + page.rows.length;
  await link.remember({ ...place, firstRows });
  watcher.onProgress(Math.min(firstRows / page.company.rowCount, 1));
}

/** Folds every cylinder that a pull left marked. Gives whether there were any. */
export async function refoldStale(database: Database): Promise<boolean> {
  let wereAny = false;
  while ((await database.write(refoldSomeStale)) > 0) wereAny = true;
  return wereAny;
}
