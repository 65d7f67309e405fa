import { z } from 'zod';
import { storedValue } from '../services/storedValue';

const membership = z.object({ address: z.string(), code: z.string(), companyId: z.string() });

const bookmark = z.object({
  /** The copy of the journal that the rest is true of. */
  journalId: z.string(),
  since: z.string().nullable(),
  seen: z.string().nullable(),
  /** Rows so far of a pull that began from nothing, or null once it has reached the end. */
  firstRows: z.number().nullable(),
  clockOffset: z.int(),
  lastSyncAt: z.number().nullable(),
});

export type Membership = z.infer<typeof membership>;
/** How far this phone has got with the server. It is one value, so that it is written whole. */
export type Bookmark = z.infer<typeof bookmark>;

export const storedMembership = storedValue('syncMembership', membership);
export const storedBookmark = storedValue('syncBookmark', bookmark);
export const storedQueue = storedValue('syncQueue', z.array(z.string()));

export const FROM_THE_START = { since: null, seen: null, firstRows: 0 };

export const newBookmark = (journalId: string): Bookmark => ({
  ...FROM_THE_START,
  journalId,
  clockOffset: 0,
  lastSyncAt: null,
});
