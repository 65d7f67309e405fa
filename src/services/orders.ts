import type { When } from '../domain/ledger/timing';
import { NOT_VOIDED, type Entry, type ServiceOrder } from '../domain/records';
import type { Change } from './change';
import { addLine, needsExpiryConfirmation, placeLine, type LineInput } from './lines';
import { refuse, underField } from './refusal';
import { managerService, service } from './service';
import { findLive } from './sites';

export const MAX_ORDER_LINES = 50;

interface Visit extends When {
  /** Left out or blank, it is this phone's technician. */
  technician?: string;
  lines: LineInput[];
  keepOpen?: boolean;
}

export type Workplace = Pick<ServiceOrder, 'siteId' | 'equipmentId'>;

export interface OrderInput extends Visit, Workplace {
  /** Chosen ahead by a draft, as a line's `entryId` is. */
  id?: string;
  notes?: string;
}

/** Checks that work can be logged at this site, and gives the equipment if there is any. */
export async function equipmentAt(change: Change, { siteId, equipmentId }: Workplace) {
  await findLive(change, 'sites', siteId, 'siteId');
  const equipment =
    equipmentId === null ? null : await findLive(change, 'equipment', equipmentId, 'equipmentId');
  if (equipment && equipment.siteId !== siteId) refuse('notFound', {}, 'equipmentId');
  return equipment;
}

async function addVisit(change: Change, order: ServiceOrder, visit: Visit): Promise<Entry[]> {
  if (visit.lines.length > MAX_ORDER_LINES) refuse('tooManyLines', { most: MAX_ORDER_LINES });
  const context = {
    date: change.resolveWorkDate(visit),
    time: visit.time,
    technician: visit.technician || change.technician,
    serviceOrderId: order.id,
    siteId: order.siteId,
    equipment: await equipmentAt(change, order),
  };
  const entries: Entry[] = [];
  for (const [index, line] of visit.lines.entries()) {
    const field = `lines.${index}`;
    await underField(field, async () => {
      const placed = await placeLine(change, context, line);
      entries.push(await addLine(change, context, placed, line, field));
      if (needsExpiryConfirmation(placed, line.kind) && !line.confirmExpired) {
        refuse('dotExpired', {}, 'confirmExpired');
      }
    });
  }
  return entries;
}

export const saveOrder = service(async (change, input: OrderInput) => {
  if (input.lines.length === 0 && !input.keepOpen) refuse('orderIsEmpty');
  const order = change.create('serviceOrders', {
    id: input.id,
    siteId: input.siteId,
    equipmentId: input.equipmentId,
    date: change.resolveWorkDate(input),
    technician: input.technician || change.technician,
    notes: input.notes ?? '',
    status: input.keepOpen ? 'open' : 'closed',
    ...NOT_VOIDED,
    createdAt: change.instant,
  });
  // Lines placed before a weighing can fall on an earlier day, and the order goes with them.
  const lineDates = (await addVisit(change, order, input)).map(line => line.date);
  const date = lineDates.sort().at(-1) ?? order.date;
  await change.edit('serviceOrders', order.id, { date });
  return { ...order, date };
});

/** Adds lines, or none, to an open order, and closes it unless it is to be kept open. */
export const continueOrder = service(async (change, visit: Visit & { orderId: string }) => {
  const order = await change.find('serviceOrders', visit.orderId);
  if (order.status !== 'open') refuse('orderNotOpen');
  if (visit.lines.length > 0) await addVisit(change, order, visit);
  if (!visit.keepOpen) await change.edit('serviceOrders', order.id, { status: 'closed' });
  return order;
});

export const editOrderNotes = managerService(
  (change, { id, notes }: { id: string; notes: string }) =>
    change.edit('serviceOrders', id, { notes }),
);
