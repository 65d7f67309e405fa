import type { Db } from '../database/connection';
import { clearPending, markRejected, readPending, type PendingChange } from '../database/pending';
import { writeRows } from '../database/rows';
import { lowerFutureStamps, type Stamp } from '../domain/rows';
import type { Rejection } from '../domain/wire';
import { packRow } from '../domain/wireRows';
import { failedWith } from './client';
import type { Link } from './link';
import type { ChangeQueue } from './queue';

/** Sends until nothing is left but what the server rejects. */
export async function pushAll(
  link: Link,
  queue: ChangeQueue,
  afterEach: () => Promise<void>,
): Promise<void> {
  const { database } = link.journal;
  const lowered = new Set<string>();
  for (;;) {
    const mostRows = link.pushPortion.rows;
    const ids = await queue.next(mostRows);
    if (ids.length === 0) return;
    const changes = await database.read(db => readPending(db, ids, mostRows));
    if (changes.length === 0) {
      await queue.drop(ids);
      continue;
    }

    const answer = await send(link, changes);
    if (!answer) continue;
    const reasons = new Map(answer.rejected.map(({ id, reason }) => [id, reason]));
    const sent = changes.map(change => change.id);
    // Once only, so that a server that refuses every stamp cannot keep the phone sending.
    const toRetry = new Set(
      sent.filter(id => reasons.get(id) === 'futureStamp' && !lowered.has(id)),
    );
    await database.write(async db => {
      await clearPending(
        db,
        sent.filter(id => !reasons.has(id)),
      );
      for (const [id, reason] of reasons) if (!toRetry.has(id)) await markRejected(db, id, reason);
      if (toRetry.size > 0) await lowerStamps(db, [...toRetry], answer.wallTime);
    });
    for (const id of toRetry) lowered.add(id);
    await queue.drop(sent.filter(id => !toRetry.has(id)));
    await afterEach();
  }
}

/** Gives null if the changes should go again, fewer at a time. */
async function send(
  link: Link,
  changes: PendingChange[],
): Promise<{ rejected: Rejection[]; wallTime: Stamp } | null> {
  try {
    const receipt = link.heard(
      await link.client.push({
        seen: link.bookmark.seen,
        changes: changes.map(({ id, rows }) => ({ id, rows: rows.map(packRow) })),
      }),
    );
    // Before the changes are forgotten, or a server that then lost them would go unnoticed.
    await link.remember({ seen: receipt.serverTime });
    return receipt;
  } catch (error) {
    if (failedWith('timeout', error)) link.pushPortion.halve();
    if (!failedWith('tooLarge', error)) throw error;
    if (changes.length === 1)
      return { rejected: changes.map(({ id }) => ({ id, reason: 'tooLarge' })), wallTime: 0 };
    link.pushPortion.halve();
    return null;
  }
}

/** Reads the rows afresh, since they may have been edited while the push was under way. */
async function lowerStamps(db: Db, changeIds: string[], now: Stamp): Promise<void> {
  const changes = await readPending(db, changeIds, Infinity);
  await writeRows(
    db,
    changes.flatMap(change => change.rows).map(row => lowerFutureStamps(row, now)),
  );
}
