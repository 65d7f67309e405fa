import { EMPTY_AT, fillLimit, isNearlyFull, isOnHand, mostPlausibleNet } from '../fill';
import type { CylinderStatus } from '../records';
import type { Weight } from '../weight';
import { actionOf, isLine, liveEntries, type Action, type FoldedEntry } from './entries';
import { moveOf } from './moves';
import {
  HEADING_SIGNS,
  type CylinderState,
  type Fold,
  type FoldedCylinder,
  type Gravities,
  type Step,
} from './types';

const DEPARTURES: Partial<Record<Action, CylinderStatus>> = {
  return: 'returned',
  reclaim: 'at_reclaim',
  retire: 'retired',
};

/** A cylinder's weight, gas, status and location, from its entries in whatever order they came. */
export function fold<E extends FoldedEntry>(
  cylinder: FoldedCylinder,
  entries: readonly E[],
  gravities: Gravities,
): Fold<E> {
  const live = liveEntries(entries);
  const [first] = live;
  if (!first) return { steps: [], state: null };
  const earliest = live.reduce((day, { date }) => (date < day ? date : day), first.date);

  // Until it is first received, a cylinder is with its supplier.
  let state: CylinderState = {
    refrigerantId: first.refrigerantId,
    netLb: 0,
    limitLb: cylinder.capacityLb,
    status: 'returned',
    heldSince: earliest,
    locationType: 'supplier',
    locationLabel: null,
    locationSiteId: null,
  };
  const steps = live.map(entry => {
    const date = entry.subkind === 'opening' ? earliest : entry.date;
    const step = stepOf(cylinder, state, entry, date, gravities);
    state = step.after;
    return step;
  });
  return { steps: wasAMistake(cylinder, live, state) ? [] : steps, state };
}

/** A cylinder deleted with nothing but its first entry never really existed, and counts nowhere. */
const wasAMistake = (cylinder: FoldedCylinder, live: FoldedEntry[], state: CylinderState) =>
  cylinder.deleted &&
  !isOnHand(state.status) &&
  live.filter(entry => entry.subkind !== 'delete').length <= 1;

function stepOf<E extends FoldedEntry>(
  cylinder: FoldedCylinder,
  before: CylinderState,
  entry: E,
  date: string,
  gravities: Gravities,
): Step<E> {
  const { heading, movedLb, breach, ...move } = moveOf(cylinder, before, entry);
  const arrives = entry.kind === 'acquire';
  const departure = departureOf(cylinder, before, entry);
  const awayAs = departure ?? (arrives || isOnHand(before.status) ? null : before.status);

  const heldGas = arrives || entry.subkind === 'gas' ? entry.refrigerantId : before.refrigerantId;
  const limitLb = fillLimit(cylinder, gravities.get(heldGas)?.specificGravity ?? null);
  // What is away holds nothing of ours, whatever a late entry says.
  const netLb = awayAs ? 0 : move.netLb;
  const place = entry.locationType !== null && (departure || !awayAs) ? entry : before;
  const after: CylinderState = {
    refrigerantId: heldGas,
    netLb,
    limitLb,
    status: awayAs ?? statusOnHand(cylinder, before, entry, netLb, limitLb),
    heldSince: arrives && before.status === 'returned' ? date : before.heldSince,
    locationType: place.locationType ?? before.locationType,
    locationLabel: place.locationLabel,
    locationSiteId: place.locationSiteId,
  };

  // Whatever part of a gas's change the entry does not explain is unaccounted, so balances add up.
  const refrigerantId = isLine(entry) || entry.kind === 'reclaim' ? entry.refrigerantId : heldGas;
  const changeIn = (gas: string) =>
    (after.refrigerantId === gas ? after.netLb : 0) -
    (before.refrigerantId === gas ? before.netLb : 0);
  const otherLb = before.refrigerantId === refrigerantId ? 0 : changeIn(before.refrigerantId);
  return {
    entry,
    date,
    before,
    after,
    heading,
    refrigerantId,
    movedLb,
    unaccountedLb: changeIn(refrigerantId) - (heading ? HEADING_SIGNS[heading] * movedLb : 0),
    otherGas:
      otherLb === 0 ? null : { refrigerantId: before.refrigerantId, unaccountedLb: otherLb },
    fault: breach?.fault ?? null,
    excessLb: breach?.excessLb ?? 0,
  };
}

function departureOf(cylinder: FoldedCylinder, before: CylinderState, entry: FoldedEntry) {
  // Deleting ends a stay, as retiring does, so that a deleted cylinder is in no stock or rental list.
  if (entry.subkind === 'delete')
    return cylinder.deleted && before.status !== 'returned' ? 'retired' : undefined;
  return DEPARTURES[actionOf(entry)];
}

function statusOnHand(
  cylinder: FoldedCylinder,
  before: CylinderState,
  entry: FoldedEntry,
  netLb: Weight,
  limitLb: Weight,
): CylinderStatus {
  if (netLb <= EMPTY_AT) return 'empty';
  const full =
    cylinder.type === 'recovery' || entry.subkind === 'opening'
      ? isNearlyFull(netLb, limitLb)
      : entry.kind === 'acquire' || (before.status === 'full' && entry.kind !== 'charge');
  return full ? 'full' : 'in_use';
}

/** The first step that a change makes faulty, or more faulty than it was. */
export function addedFault<E extends FoldedEntry>(
  before: Fold<E>,
  after: Fold<E>,
  formerIdOf: (entry: E) => string | null,
): Step<E> | undefined {
  const known = new Map(before.steps.filter(step => step.fault).map(step => [step.entry.id, step]));
  return after.steps.find(step => {
    if (!step.fault) return false;
    const earlier = known.get(step.entry.id) ?? known.get(formerIdOf(step.entry) ?? '');
    return earlier?.fault !== step.fault || step.excessLb > earlier.excessLb;
  });
}

export type WeightAlert = 'overdrawn' | 'overfilled';

/** A balance that only a merge or a confirmed weighing can produce. */
export function weightAlertOf(
  cylinder: FoldedCylinder,
  { netLb, limitLb }: CylinderState,
): WeightAlert | null {
  if (netLb < 0) return 'overdrawn';
  return netLb > (cylinder.type === 'recovery' ? limitLb : mostPlausibleNet(cylinder))
    ? 'overfilled'
    : null;
}
