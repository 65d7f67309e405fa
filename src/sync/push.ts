import type { Db } from '../database/connection';
import { clearPending, markRejected, readPending, type PendingChange } from '../database/pending';
import { writeRows } from '../database/rows';
import { lowerFutureStamps, type Stamp } from '../domain/rows';
import type { Receipt } from '../domain/wire';
import { packRow } from '../domain/wireRows';
import { failedWith } from './client';
import { letRequestLeave, type Link } from './link';
import type { ChangeQueue } from './queue';

type Answer = Pick<Receipt, 'rejected' | 'wallTime'>;

/** Sends until nothing is left but what the server rejects. */
export async function pushAll(
  link: Link,
  queue: ChangeQueue,
  afterEach: () => Promise<void>,
): Promise<void> {
  const { journal, pushPortion } = link;
  const lowered = new Set<string>();

  async function readAhead(sent: PendingChange[]): Promise<PendingChange[]> {
    if (queue.length <= sent.length) return [];
    await letRequestLeave();
    return queue.after(sent, pushPortion.rows);
  }

  let ahead: PendingChange[] = [];
  for (;;) {
    const changes = ahead.length > 0 ? ahead : await queue.first(pushPortion.rows);
    if (changes.length === 0) return;
    const [answer, following] = await Promise.all([send(link, changes), readAhead(changes)]);
    ahead = answer ? following : [];
    if (!answer) continue;
    await queue.drop(await journal.database.write(db => settle(db, changes, answer, lowered)));
    await afterEach();
  }
}

/** Records the server's answer, and gives the ids of the changes that need not go again. */
async function settle(db: Db, sent: PendingChange[], answer: Answer, lowered: Set<string>) {
  const reasons = new Map(answer.rejected.map(({ id, reason }) => [id, reason]));
  const accepted: string[] = [];
  const rejected: string[] = [];
  const toLower: string[] = [];
  for (const { id } of sent) {
    const reason = reasons.get(id);
    if (!reason) {
      accepted.push(id);
    } else if (reason === 'futureStamp' && !lowered.has(id)) {
      // Once only, so that a server that refuses every stamp cannot keep the phone sending.
      lowered.add(id);
      toLower.push(id);
    } else {
      rejected.push(id);
      await markRejected(db, id, reason);
    }
  }
  await clearPending(db, accepted);
  if (toLower.length > 0) await lowerStamps(db, toLower, answer.wallTime);
  return [...accepted, ...rejected];
}

/** Gives null if the changes should go again, fewer at a time. */
async function send(link: Link, changes: PendingChange[]): Promise<Answer | null> {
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
