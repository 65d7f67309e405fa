import { readEntryRecords } from '../database/entries';
import type { Day } from '../domain/calendar';
import { liveEntries } from '../domain/ledger/entries';
import { NOT_VOIDED, type Entry } from '../domain/records';
import { MIXED_ID } from '../domain/refrigerants';
import type { Change } from './change';
import { equipmentAt, type Workplace } from './orders';
import { refuse } from './refusal';

/**
 * Returns the order, site and equipment ids that change in the correction of `entry`. An order takes
 * the workplace of its only line, and the date and technician that all of its lines share. One line
 * of several that changes workplace gets a new order.
 */
export async function assignOrder(
  change: Change,
  entry: Entry,
  {
    date,
    workplace,
    technician = entry.technician,
  }: { date: Day; workplace?: Workplace; technician?: string },
): Promise<Partial<Entry>> {
  const order = await change.find('serviceOrders', entry.serviceOrderId ?? refuse('notFound'));
  const { siteId, equipmentId } = workplace ?? order;
  const isElsewhere = siteId !== order.siteId || equipmentId !== order.equipmentId;
  const moved = isElsewhere ? { siteId, equipmentId } : {};
  if (isElsewhere) await requireSameGas(change, entry, { siteId, equipmentId });

  const lines = await readEntryRecords(change.db, { serviceOrderId: order.id });
  const others = liveEntries(lines).filter(line => line.id !== entry.id);
  if (isElsewhere && others.length > 0) {
    const own = change.create('serviceOrders', {
      siteId,
      equipmentId,
      date,
      technician,
      notes: '',
      status: 'closed',
      ...NOT_VOIDED,
      createdAt: change.instant,
    });
    return { ...moved, serviceOrderId: own.id };
  }
  const isRedated = date !== entry.date && others.every(line => line.date === date);
  const isReassigned =
    technician !== entry.technician && others.every(line => line.technician === technician);
  await change.edit('serviceOrders', order.id, {
    ...moved,
    ...(isRedated && { date }),
    ...(isReassigned && { technician }),
  });
  return moved;
}

async function requireSameGas(change: Change, entry: Entry, workplace: Workplace): Promise<void> {
  const equipment = await equipmentAt(change, workplace);
  if (!equipment || [equipment.refrigerantId, MIXED_ID].includes(entry.refrigerantId)) return;
  const [gas, heldGas] = [
    await change.gas(entry.refrigerantId),
    await change.gas(equipment.refrigerantId),
  ];
  refuse(
    'equipmentTakesOtherGas',
    { name: equipment.name, gas: gas.code, heldGas: heldGas.code },
    'equipmentId',
  );
}
