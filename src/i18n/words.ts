import { formatDay, formatDayInYear, shiftDay, type Day } from '../domain/calendar';
import type { Action } from '../domain/ledger/entries';
import type { LocationType } from '../domain/records';
import { splitPoundsOunces, type Weight } from '../domain/weight';
import type { Refusal } from '../services/refusal';
import { t } from '.';

/** Joins the parts that are present: "R-410A · Truck 2". */
export const dotted = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' · ');

/** Puts the parts that are present on lines of their own. */
export const stacked = (...parts: (string | null)[]) => parts.filter(Boolean).join('\n');

export const locationName = (location: {
  locationType: LocationType;
  locationLabel: string | null;
}) => location.locationLabel ?? t(`journal.location.${location.locationType}`);

/** `siteName` is blank while a site's entries have synced but its own row has not. */
export const formatSiteName = (siteName: string | null) => siteName || t('journal.location.site');

/** "21 lb 8 oz". */
export const poundsAndOunces = (weight: Weight) =>
  t('common.poundsAndOunces', splitPoundsOunces(weight));

/** "Today", "Yesterday", "Jan 5", or with the year when it is another. */
export function dayName(day: Day, today: Day): string {
  if (day === today) return t('common.today');
  if (day === shiftDay(today, -1)) return t('common.yesterday');
  return day.slice(0, 4) === today.slice(0, 4) ? formatDayInYear(day) : formatDay(day);
}

export function refusalMessage({ code, values }: Refusal): string {
  const entry = values.action ? t(`journal.action.${values.action as Action}`) : '';
  // Each code has values of its own, which the service that refuses supplies.
  return t(`refusals.${code}` as 'refusals.failed', { replace: { ...values, entry } });
}
