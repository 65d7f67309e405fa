import { z } from 'zod';
import type { Db } from '../database/connection';
import { readJournalId } from '../database/open';
import { readRecord, readRows } from '../database/rows';
import type { Journal } from './journal';
import { continueOrder, saveOrder, type OrderInput } from './orders';
import { storedValue } from './storedValue';

const lineText = z.object({
  entryId: z.string(),
  kind: z.enum(['charge', 'recover']),
  cylinderId: z.string().nullable(),
  measureBy: z.enum(['scale', 'amount']),
  before: z.string(),
  /** Before follows the `book` until it is `typed`. One `seen` before a restart stays as it was. */
  beforeSource: z.enum(['book', 'seen', 'typed']),
  after: z.string(),
  amount: z.string(),
  leak: z.boolean(),
  disposal: z.boolean(),
  switchGas: z.boolean(),
  asMixed: z.boolean(),
  confirmExpired: z.boolean(),
  beforeEntryId: z.string().nullable(),
});

const orderText = z.object({
  id: z.string(),
  /** The open order that the lines are for, if they are not for a new one. */
  orderId: z.string().nullable(),
  siteId: z.string(),
  equipmentId: z.string().nullable(),
  date: z.string(),
  time: z.string(),
  technician: z.string(),
  notes: z.string(),
  keepOpen: z.boolean(),
  lines: z.array(lineText),
});

/** A service order as it is typed. */
export type OrderText = z.infer<typeof orderText>;
export type LineText = z.infer<typeof lineText>;

export type FinishedOrder = OrderInput & Pick<OrderText, 'id' | 'orderId'>;

// Each use takes a turn at the database, so that a slow write cannot bring back a cleared draft.
const stored = storedValue(
  'orderDraft',
  z.object({ journalId: z.string().optional(), text: orderText }),
);

/** A draft holds the ids that its records get, so the journal itself says whether it was saved. */
async function wasSaved(db: Db, { id, lines }: OrderText | FinishedOrder) {
  const entryIds = lines.flatMap(line => line.entryId ?? []);
  return (
    (await readRecord(db, 'serviceOrders', id)) !== null ||
    (await readRows(db, 'transactions', entryIds)).length > 0
  );
}

export const keepOrderDraft = ({ database, storage }: Journal, text: OrderText) =>
  database.read(async db => stored.write(storage, { journalId: await readJournalId(db), text }));

export const discardOrderDraft = ({ database, storage }: Journal) =>
  database.read(() => stored.clear(storage));

export const readOrderDraft = ({ database, storage }: Journal) =>
  database.read(async db => {
    const draft = await stored.read(storage);
    if (!draft) return null;
    if (draft.journalId === (await readJournalId(db)) && !(await wasSaved(db, draft.text)))
      return draft.text;
    await stored.clear(storage);
    return null;
  });

export async function finishOrderDraft(journal: Journal, order: FinishedOrder): Promise<void> {
  const { orderId } = order;
  if (!(await journal.database.read(db => wasSaved(db, order)))) {
    await (orderId ? continueOrder(journal, { ...order, orderId }) : saveOrder(journal, order));
  }
  // The order is saved whether or not this works, and the next read drops what is left.
  await discardOrderDraft(journal).catch(() => undefined);
}
