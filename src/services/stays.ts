import { shiftDay, type Day } from '../domain/calendar';
import type { Cylinder, Entry } from '../domain/records';
import type { Change } from './change';
import type { Ledger } from './ledger';
import { refuse } from './refusal';

/** The terms on which the company holds a cylinder, from when it arrives until it goes. */
export type Terms = Pick<Cylinder, 'ownership' | 'supplierId' | 'depositUsd' | 'rentalDueDate'>;

export const termsOf = ({ ownership, supplierId, depositUsd, rentalDueDate }: Terms): Terms => ({
  ownership,
  supplierId,
  depositUsd,
  rentalDueDate,
});

/** A rental needs a supplier, and is due after that supplier's period unless a date was entered. */
export async function settleTerms(change: Change, asked: Terms, received: Day): Promise<Terms> {
  const terms = termsOf(asked);
  const supplier =
    terms.supplierId === null
      ? null
      : await change.find('suppliers', terms.supplierId, 'supplierId');
  if (terms.ownership === 'owned') return { ...terms, rentalDueDate: null };
  if (!supplier) refuse('rentalNeedsSupplier', {}, 'supplierId');
  return {
    ...terms,
    rentalDueDate: terms.rentalDueDate ?? shiftDay(received, supplier.rentalDays),
  };
}

/** The receipt that began the latest stay. Coming back from the reclaimer begins none. */
export const arrivalOf = (ledger: Ledger) =>
  ledger
    .fold()
    .steps.filter(({ entry, before }) => entry.kind === 'acquire' && before.status === 'returned')
    .at(-1)?.entry;

/** True for the receipt that began the latest stay, and for a duplicate of it from another phone. */
export function isLatestArrival(ledger: Ledger, entryId: string): boolean {
  const { steps } = ledger.fold();
  const arrival = arrivalOf(ledger);
  const duplicates = steps
    .slice(steps.findIndex(step => step.entry === arrival))
    .filter(step => step.fault === 'receivedWhileHere');
  return arrival?.id === entryId || duplicates.some(step => step.entry.id === entryId);
}

/** Replaces the terms that `voided` set: with a remaining duplicate's, else the previous stay's. */
export async function undoArrival(change: Change, ledger: Ledger, voided: Entry): Promise<void> {
  const arrival = arrivalOf(ledger);
  if (arrival && ledger.state().status !== 'returned')
    await followArrival(change, ledger, voided, arrival);
  else await revertTerms(change, ledger);
}

/** Restores the terms that the cylinder's latest return entry recorded. */
async function revertTerms(change: Change, ledger: Ledger): Promise<void> {
  const ending = ledger
    .fold()
    .steps.filter(({ entry }) => entry.kind === 'return')
    .at(-1)?.entry;
  if (!ending?.ownership) return;
  await change.editCylinder(ledger, {
    ...termsOf({ ...ending, ownership: ending.ownership }),
    costUsd: arrivalOf(ledger)?.costUsd,
  });
}

/** The terms that came from a receipt follow its correction. Those that a person set stay. */
export async function followArrival(
  change: Change,
  ledger: Ledger,
  wrong: Entry,
  right: Entry,
): Promise<void> {
  const { cylinder } = ledger;
  if (cylinder.costUsd === wrong.costUsd)
    await change.editCylinder(ledger, { costUsd: right.costUsd });
  if (right.supplierId === wrong.supplierId && right.date === wrong.date) return;

  const usual = await settleTerms(change, { ...cylinder, rentalDueDate: null }, wrong.date);
  const asked = {
    ...cylinder,
    ...(cylinder.supplierId === wrong.supplierId && { supplierId: right.supplierId }),
    ...(cylinder.rentalDueDate === usual.rentalDueDate && { rentalDueDate: null }),
  };
  await change.editCylinder(ledger, await settleTerms(change, asked, right.date));
}
