import { findOpenOrder, type DeletableTable } from '../database/openOrders';
import { t } from '../i18n';
import { refuse } from './refusal';
import { managerService } from './service';
import { termsOf } from './stays';

export interface Deletable {
  table: DeletableTable;
  id: string;
}

/** Nothing is erased. Gives the lb written off with a cylinder that still held gas. */
export const deleteRecord = managerService(async (change, { table, id }: Deletable) => {
  const openOrder = await findOpenOrder(change.db, table, id);
  if (openOrder) refuse('orderIsOpen', openOrder);
  if (table !== 'cylinders') {
    await change.edit(table, id, { deleted: true });
    return { writtenOffLb: 0 };
  }

  const ledger = await change.liveLedger(id);
  const { refrigerantId, netLb } = ledger.state();
  const entry = change.addEntry(ledger, {
    ...change.resolveMoment(ledger),
    ...termsOf(ledger.cylinder),
    kind: 'adjust',
    subkind: 'delete',
    refrigerantId,
    lb: Math.max(netLb, 0),
  });
  await change.editCylinder(ledger, { deleted: true });
  return { writtenOffLb: ledger.fold().steps.find(step => step.entry === entry)?.movedLb ?? 0 };
});

/** A cylinder comes back with the gas that was written off when it was deleted. */
export const restoreRecord = managerService(async (change, { table, id }: Deletable) => {
  if (table !== 'cylinders') return change.edit(table, id, { deleted: false });

  const ledger = await change.ledger(id);
  for (const entry of ledger.entries) {
    if (entry.subkind === 'delete' && !entry.voided)
      await change.voidEntry(ledger, entry, t('journal.restored'));
  }
  await change.editCylinder(ledger, { deleted: false });
});
