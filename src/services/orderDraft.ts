import { z } from 'zod';
import type { Db } from '../database/connection';
import { readJournalId } from '../database/open';
import { readRecord, readRows } from '../database/rows';
import { createSerialQueue } from '../domain/serialQueue';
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
  /** A draft is discarded when this differs from the current journal id, as after a company switch. */
  journalId: z.string().optional(),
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

const storedDraft = storedValue('orderDraft', orderText);
// Serializes storage calls, so a slow write cannot restore a draft that was cleared after it.
const enqueue = createSerialQueue();

/** A draft holds the ids that its records get, so the journal itself says whether it was saved. */
async function wasSaved(db: Db, { id, lines }: OrderText | FinishedOrder) {
  const entryIds = lines.flatMap(line => line.entryId ?? []);
  return (
    (await readRecord(db, 'serviceOrders', id)) !== null ||
    (await readRows(db, 'transactions', entryIds)).length > 0
  );
}

export const keepOrderDraft = ({ storage }: Journal, text: OrderText) =>
  enqueue(() => storedDraft.write(storage, text));

export const discardOrderDraft = ({ storage }: Journal) =>
  enqueue(() => storedDraft.clear(storage));

export async function readOrderDraft(journal: Journal): Promise<OrderText | null> {
  const draft = await enqueue(() => storedDraft.read(journal.storage));
  if (!draft) return null;
  const isUnfinished = await journal.database.read(
    async db => draft.journalId === (await readJournalId(db)) && !(await wasSaved(db, draft)),
  );
  if (isUnfinished) return draft;
  await discardOrderDraft(journal);
  return null;
}

export async function finishOrderDraft(journal: Journal, order: FinishedOrder): Promise<void> {
  const { orderId } = order;
  if (!(await journal.database.read(db => wasSaved(db, order)))) {
    await (orderId ? continueOrder(journal, { ...order, orderId }) : saveOrder(journal, order));
  }
  // The order is saved whether or not this works, and the next read drops what is left.
  await discardOrderDraft(journal).catch(() => undefined);
}
