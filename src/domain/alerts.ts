import { daysBetween, type Day } from './calendar';
import { isOnHand } from './fill';
import type { WeightAlert } from './ledger/fold';
import type { Cylinder, CylinderStatus, Ownership } from './records';

export const DOT_NOTICE_DAYS = 60;
export const RENTAL_NOTICE_DAYS = 7;

// Worst first.
const SEVERITIES = {
  overfilled: 'danger',
  dotExpired: 'danger',
  rentalOverdue: 'danger',
  overdrawn: 'danger',
  sharedTag: 'warning',
  rentalDue: 'warning',
  dotExpiring: 'warning',
} as const;
const RANKED = Object.keys(SEVERITIES);

export type AlertKind = keyof typeof SEVERITIES;

export interface Alert {
  kind: AlertKind;
  severity: (typeof SEVERITIES)[AlertKind];
  /** Below zero once the date has passed, and zero for an alert with no date. */
  daysLeft: number;
}

interface Watched extends Pick<Cylinder, 'ownership' | 'rentalDueDate' | 'dotExpiry'> {
  status: CylinderStatus;
  weightAlert: WeightAlert | null;
  hasSharedTag: boolean;
}

/** A rental stays open at the reclaimer too. */
export const isOpenRental = (ownership: Ownership, status: CylinderStatus) =>
  ownership === 'rented' && status !== 'returned' && status !== 'retired';

/** Expiring today is not expired. */
export const isDotExpired = (dotExpiry: Day | null, on: Day) =>
  dotExpiry !== null && dotExpiry < on;

export const compareAlerts = (a: Alert, b: Alert) =>
  RANKED.indexOf(a.kind) - RANKED.indexOf(b.kind) || a.daysLeft - b.daysLeft;

/** A cylinder's alerts, worst first. */
export function alertsOf(cylinder: Watched, today: Day): Alert[] {
  const { dotExpiry, rentalDueDate, status } = cylinder;
  const alerts: Alert[] = [];
  const raise = (kind: AlertKind, daysLeft = 0) =>
    alerts.push({ kind, severity: SEVERITIES[kind], daysLeft });

  if (cylinder.weightAlert) raise(cylinder.weightAlert);
  if (cylinder.hasSharedTag) raise('sharedTag');
  if (dotExpiry !== null && isOnHand(status)) {
    const daysLeft = daysBetween(today, dotExpiry);
    if (daysLeft <= DOT_NOTICE_DAYS)
      raise(isDotExpired(dotExpiry, today) ? 'dotExpired' : 'dotExpiring', daysLeft);
  }
  if (rentalDueDate !== null && isOpenRental(cylinder.ownership, status)) {
    const daysLeft = daysBetween(today, rentalDueDate);
    if (daysLeft <= RENTAL_NOTICE_DAYS)
      raise(daysLeft < 0 ? 'rentalOverdue' : 'rentalDue', daysLeft);
  }
  return alerts.sort(compareAlerts);
}
