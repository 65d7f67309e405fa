import sql, { raw } from 'sql-template-tag';
import { daysBetween, type Day } from '../../domain/calendar';
import type { Cents } from '../../domain/money';
import type { Cylinder } from '../../domain/records';
import type { Db } from '../connection';
import { HELD_CYLINDER, heldAtEndOf, type HeldCylinder } from './heldCylinders';
import { closingDay, totalsOf, type ReportPeriod } from './month';

interface Lender {
  supplierId: string | null;
  supplierName: string | null;
  returnLocation: string | null;
}

interface Stay extends Lender, HeldCylinder, Pick<Cylinder, 'depositUsd' | 'rentalDueDate'> {
  heldSince: Day;
}

export interface OpenRental extends Stay {
  daysHeld: number;
  /** Zero up to and on the due date. */
  daysOverdue: number;
}

export interface SupplierRentals extends Lender {
  open: number;
  overdue: number;
  depositUsd: Cents;
}

/** The entry that ended a stay kept its terms. Those of a stay that goes on are on the cylinder. */
const term = (name: keyof Cylinder) => raw(`IIF(ending.id IS NULL, c.${name}, ending.${name})`);

/** Soonest due first. */
export const listRentedStays = (db: Db, { month }: ReportPeriod) =>
  db.all<Stay>(sql`
    SELECT ${HELD_CYLINDER}, l.heldSince, p.id AS supplierId, p.name AS supplierName, p.returnLocation,
      ${term('depositUsd')} AS depositUsd, ${term('rentalDueDate')} AS rentalDueDate
    FROM ${heldAtEndOf(month)}
    LEFT JOIN transactions ending ON ending.entryKey = IIF(l.nextDate IS NULL, NULL, (
      SELECT entryKey FROM ledger
      WHERE cylinderId = l.cylinderId AND position > l.position AND status IN ('returned', 'retired')
      ORDER BY position LIMIT 1))
    LEFT JOIN suppliers p ON p.id = ${term('supplierId')}
    WHERE ${term('ownership')} = 'rented' ORDER BY ${term('rentalDueDate')}, c.tagKey, c.id`);

function bySupplier(rentals: readonly OpenRental[]): SupplierRentals[] {
  const suppliers = new Map<string | null, SupplierRentals>();
  for (const { supplierId, supplierName, returnLocation, daysOverdue, depositUsd } of rentals) {
    const soFar = suppliers.get(supplierId) ?? { open: 0, overdue: 0, depositUsd: 0 };
    suppliers.set(supplierId, {
      supplierId,
      supplierName,
      returnLocation,
      open: soFar.open + 1,
      overdue: soFar.overdue + Number(daysOverdue > 0),
      depositUsd: soFar.depositUsd + (depositUsd ?? 0),
    });
  }
  return [...suppliers.values()];
}

export async function readRentals(db: Db, period: ReportPeriod) {
  const asOf = closingDay(period);
  const daysSince = (day: Day | null) => (day !== null && day < asOf ? daysBetween(day, asOf) : 0);
  const rentals = (await listRentedStays(db, period)).map((stay): OpenRental => ({
    ...stay,
    daysHeld: daysSince(stay.heldSince),
    daysOverdue: daysSince(stay.rentalDueDate),
  }));
  const suppliers = bySupplier(rentals);
  return {
    asOf,
    rentals,
    suppliers,
    totals: totalsOf(suppliers, ['open', 'overdue', 'depositUsd']),
  };
}

export type RentalReport = Awaited<ReturnType<typeof readRentals>>;
