import { actionOf, type Moment } from '../domain/ledger/entries';
import type { When } from '../domain/ledger/timing';
import type { Entry } from '../domain/records';
import type { Weight } from '../domain/weight';
import type { Change } from './change';
import { reading, requirePlausibleReading, requirePlausibleShipment } from './cylinderActions';
import type { Ledger } from './ledger';
import { isSale, weightsOf, type LineKind, type Measure } from './lines';
import { assignOrder } from './orderAssignment';
import type { Workplace } from './orders';
import { locate, type Place } from './places';
import { refuse } from './refusal';
import { managerService } from './service';
import { arrivalOf, followArrival } from './stays';
import { consequenceOf, findMendable } from './voids';

type PlainField =
  | 'technician'
  | 'pricePerLb'
  | 'costPerLb'
  | 'leak'
  | 'disposal'
  | 'reference'
  | 'costUsd'
  | 'supplierId'
  | 'refrigerantId'
  | 'outcome'
  | 'retireReason';

/** What was wrong with an entry. Whatever is left out, or does not apply to its kind, stays. */
export interface Correction extends When, Partial<Pick<Entry, PlainField>> {
  id: string;
  reason: string;
  /** A charge or a recovery. */
  measure?: Measure;
  workplace?: Workplace;
  /** An opening, a receipt or a weighing. */
  grossLb?: Weight;
  /** An opening, a receipt or a transfer. */
  place?: Place;
  /** A shipment for reclamation. */
  lb?: Weight;
  recipient?: string;
}

export async function replaceEntry(
  change: Change,
  ledger: Ledger,
  {
    entry,
    mends,
    reason,
    field,
  }: { entry: Entry; mends: Partial<Entry>; reason: string; field?: string },
): Promise<Entry> {
  const beganStay = arrivalOf(ledger)?.id === entry.id;
  await change.voidEntry(ledger, entry, reason);
  const replacement = change.addEntry(ledger, { ...entry, ...mends, correctsId: entry.id }, field);
  if (beganStay) await followArrival(change, ledger, entry, replacement);
  return replacement;
}

/** Voids an entry and writes its replacement, checked together, so it works after the cylinder has gone. */
export const correctEntry = managerService(async (change, correction: Correction) => {
  const { entry, ledger } = await findMendable(change, correction.id);
  const { date = entry.date, time, reason } = correction;
  const isMoved = date !== entry.date || (time ?? entry.time) !== entry.time;
  const moment = isMoved
    ? change.resolveMoment(ledger, { date, time })
    : { date, time: entry.time };
  const mends: Partial<Entry> = {
    ...moment,
    ...given(correction, 'technician'),
    ...(await mendsFor(change, ledger, entry, moment, correction)),
  };
  if (Object.entries(mends).every(([field, value]) => value === entry[field as keyof Entry]))
    refuse('nothingChanged');

  let entryId = entry.id;
  const consequence = await consequenceOf(ledger, async () => {
    entryId = (await replaceEntry(change, ledger, { entry, mends, reason })).id;
  });
  return { ...consequence, entryId, lb: mends.lb ?? entry.lb };
});

const given = (correction: Correction, ...fields: PlainField[]): Partial<Entry> =>
  Object.fromEntries(
    fields
      .filter(field => correction[field] !== undefined)
      .map(field => [field, correction[field]]),
  );

async function mendsFor(
  change: Change,
  ledger: Ledger,
  entry: Entry,
  moment: Moment,
  correction: Correction,
): Promise<Partial<Entry>> {
  const { grossLb, place, lb = entry.lb, recipient = entry.recipient } = correction;
  const isReread = grossLb !== undefined && grossLb !== entry.afterGrossLb;
  const weights = isReread ? reading(ledger, grossLb) : {};
  const location = place ? await locate(change, place) : {};
  const action = actionOf(entry);
  switch (action) {
    case 'charge':
    case 'recover':
      return {
        ...given(correction, action === 'charge' ? 'leak' : 'disposal'),
        ...(isSale(action, ledger.cylinder) && given(correction, 'pricePerLb', 'costPerLb')),
        ...remeasure(ledger, entry, action, moment, correction.measure),
        ...(await assignOrder(change, entry, { ...correction, date: moment.date })),
      };
    case 'opening':
    case 'acquire':
      return {
        ...weights,
        ...location,
        ...given(correction, 'refrigerantId', 'supplierId', 'reference', 'costUsd'),
      };
    case 'weigh':
      if (isReread) requirePlausibleReading(ledger, grossLb);
      return weights;
    case 'transfer':
      return location;
    case 'gas':
      return given(correction, 'refrigerantId');
    case 'retire':
      return given(correction, 'retireReason');
    case 'reclaim':
      requirePlausibleShipment(ledger, lb, entry.lb);
      return {
        lb,
        recipient,
        locationLabel: recipient,
        ...given(correction, 'outcome', 'reference'),
      };
    case 'return':
    case 'empty':
    case 'delete':
      return {};
  }
}

function remeasure(
  ledger: Ledger,
  entry: Entry,
  kind: LineKind,
  moment: Moment,
  measure?: Measure,
): Partial<Entry> {
  if (!measure) return {};
  const weights = weightsOf(
    kind,
    measure,
    ledger.cylinder.tareLb + ledger.stateAt(moment, entry).netLb,
  );
  // An unchanged "before" is a scale reading only if it was one when it was written.
  return weights.beforeGrossLb === entry.beforeGrossLb
    ? { ...weights, weighed: entry.weighed }
    : weights;
}
