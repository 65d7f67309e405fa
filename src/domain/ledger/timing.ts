import { dayOf, shiftDay, shiftTime, timeOf, type Day, type TimeOfDay } from '../calendar';
import type { Weight } from '../weight';
import { compareMoments, type FoldedEntry, type Moment } from './entries';
import type { CylinderState, Fold, Step } from './types';

/** When a person says that work was done. What they leave out is "now". */
export interface When {
  date?: Day;
  time?: TimeOfDay | null;
}

const LAST_MINUTE: TimeOfDay = '23:59:00.000';
// More than one, so that a line can later be placed between two entries.
const SPACING_MS = 10;

/**
 * Places a new entry. With no time given it goes last on its day. No two entries of a cylinder
 * get the same time, so a correction, which keeps its entry's time, keeps its place too.
 */
export function momentFor(when: When, entries: readonly FoldedEntry[], now: number): Moment {
  const date = when.date ?? dayOf(now);
  const taken = entries
    .filter(entry => entry.date === date && !entry.voided)
    .map(entry => entry.time)
    .sort();
  let time = when.time ?? (date === dayOf(now) ? timeOf(now) : LAST_MINUTE);
  for (const other of taken) {
    if (when.time ? other === time : other >= time) time = shiftTime(other, SPACING_MS);
  }
  return { date, time };
}

export function momentJustBefore({ date, time }: Moment): Moment {
  const earlier = shiftTime(time, -1);
  return earlier === time
    ? { date: shiftDay(date, -1), time: '23:59:59.999' }
    : { date, time: earlier };
}

/** The cylinder as an entry written now, for that moment, would find it. */
export function stateAt({ steps }: Fold, moment: Moment): CylinderState | undefined {
  const next = steps.find(
    ({ entry }) => entry.subkind !== 'opening' && compareMoments(entry, moment) > 0,
  );
  return next?.before ?? steps.at(-1)?.after;
}

/** The latest gap up to that moment which a change of exactly this size would close. */
export const matchingGap = <E extends FoldedEntry>(
  { steps }: Fold<E>,
  moment: Moment,
  changeLb: Weight,
): Step<E> | undefined =>
  steps
    .filter(step => step.unaccountedLb === changeLb && compareMoments(step.entry, moment) <= 0)
    .at(-1);
