import { shiftDay, type Day } from '../domain/calendar';
import type { Cylinder } from '../domain/records';
import type { Change } from './change';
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
