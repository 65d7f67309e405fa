import { compare, hash } from 'bcryptjs';
import { z } from 'zod';
import { readSetting } from '../database/settings';
import { isPin, waitAfter } from '../domain/pin';
import type { Journal } from './journal';
import { isUnlocked } from './managerLock';
import { refuse } from './refusal';
import { service } from './service';
import { writeSetting } from './settings';
import { storedValue } from './storedValue';

// Hermes is slow at bcrypt: this cost keeps an unlock to about half a second.
const BCRYPT_COST = 8;

const wrongTries = storedValue(
  'wrongPinTries',
  z.object({ count: z.number(), lastAt: z.number() }),
);

const readPinHash = (journal: Journal) =>
  journal.database.read(db => readSetting(db, 'managerPinHash'));

async function waitLeft({ storage, clock }: Journal): Promise<number> {
  const tries = await wrongTries.read(storage);
  if (!tries) return 0;
  // A clock that was set back restarts the wait, rather than stretching it by as much.
  if (tries.lastAt > clock.now())
    await wrongTries.write(storage, { ...tries, lastAt: clock.now() });
  return Math.max(waitAfter(tries.count) - Math.max(clock.now() - tries.lastAt, 0), 0);
}

export interface ManagerStatus {
  hasPin: boolean;
  isUnlocked: boolean;
  /** How long until the PIN may be tried again. */
  waitMs: number;
}

export const readManagerStatus = async (journal: Journal): Promise<ManagerStatus> => ({
  hasPin: (await readPinHash(journal)) !== null,
  isUnlocked: isUnlocked(journal),
  waitMs: await waitLeft(journal),
});

export async function unlockManager(journal: Journal, pin: string): Promise<void> {
  const { storage, clock } = journal;
  const waitMs = await waitLeft(journal);
  if (waitMs > 0) refuse('pinWait', { waitMs }, 'pin');
  const pinHash = (await readPinHash(journal)) ?? refuse('noPinYet', {}, 'pin');

  // Counted before the slow comparison, so that killing the app does not undo a try.
  const count = ((await wrongTries.read(storage))?.count ?? 0) + 1;
  await wrongTries.write(storage, { count, lastAt: clock.now() });
  if (!(await compare(pin, pinHash))) {
    refuse(waitAfter(count) > 0 ? 'pinWait' : 'wrongPin', { waitMs: waitAfter(count) }, 'pin');
  }
  await grantUnlock(journal);
}

async function grantUnlock(journal: Journal): Promise<void> {
  await wrongTries.clear(journal.storage);
  journal.unlockedAt = journal.clock.now();
}

const savePinHash = service(
  async (change, { pinHash, mayReplace }: { pinHash: string; mayReplace: boolean }) => {
    if (!mayReplace && (await readSetting(change.db, 'managerPinHash')) !== null)
      refuse('needsPin');
    await writeSetting(change, 'managerPinHash', pinHash);
  },
);

/** Creates the company's first PIN or, while unlocked, changes it. Either way it unlocks. */
export async function setPin(journal: Journal, pin: string): Promise<void> {
  if (!isPin(pin)) refuse('notAPin', {}, 'pin');
  await savePinHash(journal, {
    mayReplace: isUnlocked(journal),
    pinHash: await hash(pin, BCRYPT_COST),
  });
  await grantUnlock(journal);
}
