import { isDotExpired } from '../domain/alerts';
import type { Moment } from '../domain/ledger/entries';
import { momentJustBefore, type When } from '../domain/ledger/timing';
import type { CylinderState } from '../domain/ledger/types';
import type { Cylinder, Entry, Equipment } from '../domain/records';
import { MIXED_ID } from '../domain/refrigerants';
import type { Weight } from '../domain/weight';
import type { Change } from './change';
import type { Ledger } from './ledger';
import { refuse } from './refusal';

export type LineKind = 'charge' | 'recover';

/** A "before" that is left out is the book's, at the moment of saving. */
export type Measure = { lb: Weight } | { beforeGrossLb?: Weight; afterGrossLb: Weight };

export interface LineInput {
  /** Chosen ahead by a draft, so that it can tell whether it has been saved. */
  entryId?: string;
  kind: LineKind;
  cylinderId: string;
  measure: Measure;
  leak?: boolean;
  disposal?: boolean;
  /** The two ways out when recovered gas is not the cylinder's: relabel it while empty, or call the gas MIXED. */
  switchGas?: boolean;
  asMixed?: boolean;
  /** The technician knows that the recovery cylinder's DOT test has expired. */
  confirmExpired?: boolean;
  /** "This happened before that weighing": the entry that this line goes just ahead of. */
  beforeEntryId?: string | null;
}

/** What an order's lines have in common. */
export interface LineContext extends When, Pick<Entry, 'serviceOrderId' | 'siteId' | 'technician'> {
  equipment: Equipment | null;
}

export interface PlacedLine {
  ledger: Ledger;
  moment: Moment;
  /** The cylinder just before the line. */
  book: CylinderState;
}

export async function placeLine(
  change: Change,
  when: When,
  { cylinderId, beforeEntryId }: Pick<LineInput, 'cylinderId' | 'beforeEntryId'>,
): Promise<PlacedLine> {
  const ledger = await change.liveLedger(cylinderId);
  const weighing = ledger.entries.find(entry => entry.id === beforeEntryId);
  const moment = weighing ? momentJustBefore(weighing) : change.resolveMoment(ledger, when);
  return { ledger, moment, book: ledger.stateAt(moment) };
}

const byAmount = (lb: Weight) => ({ lb, beforeGrossLb: null, afterGrossLb: null, weighed: false });

/** A "before" that differs from the book came from a scale, and the fold takes the scale's word. */
export function weightsOf(kind: LineKind, measure: Measure, bookGrossLb: Weight) {
  if ('lb' in measure) {
    if (measure.lb === 0) refuse('nothingMoved', {}, 'lb');
    return byAmount(measure.lb);
  }
  const { beforeGrossLb = bookGrossLb, afterGrossLb } = measure;
  const lb = kind === 'charge' ? beforeGrossLb - afterGrossLb : afterGrossLb - beforeGrossLb;
  if (lb === 0) refuse('sameWeights', {}, 'afterGrossLb');
  if (lb < 0) refuse(`swapped_${kind}`, { beforeGrossLb, afterGrossLb }, 'afterGrossLb');
  return { lb, beforeGrossLb, afterGrossLb, weighed: beforeGrossLb !== bookGrossLb };
}

/** Gas that is put back from a recovery cylinder is the customer's own: it earns and costs nothing. */
export const isSale = (kind: LineKind, { type }: Cylinder) =>
  kind === 'charge' && type !== 'recovery';

export const needsExpiryConfirmation = (
  { ledger: { cylinder }, moment }: PlacedLine,
  kind: LineKind,
) =>
  kind === 'recover' &&
  cylinder.type === 'recovery' &&
  isDotExpired(cylinder.dotExpiry, moment.date);

/** With no measure it moves nothing, which lets a preview judge the cylinder before any gas flows. */
export async function addLine(
  change: Change,
  { equipment, serviceOrderId, siteId, technician }: LineContext,
  { ledger, moment, book }: PlacedLine,
  line: Omit<LineInput, 'cylinderId' | 'measure'> & { measure: Measure | null },
  field: string,
): Promise<Entry> {
  const isRecovery = line.kind === 'recover';
  const weights = line.measure
    ? weightsOf(line.kind, line.measure, ledger.cylinder.tareLb + book.netLb)
    : byAmount(0);
  const gas = await change.gas(
    isRecovery && line.asMixed ? MIXED_ID : (equipment?.refrigerantId ?? book.refrigerantId),
  );
  const shared = { ...moment, refrigerantId: gas.id, technician };

  if (isRecovery && line.switchGas && gas.id !== book.refrigerantId) {
    change.addEntry(ledger, { ...shared, kind: 'adjust', subkind: 'gas' }, field);
  }
  return change.addEntry(
    ledger,
    {
      ...shared,
      ...weights,
      ...(isSale(line.kind, ledger.cylinder) && {
        pricePerLb: gas.pricePerLb,
        costPerLb: gas.costPerLb,
      }),
      kind: line.kind,
      serviceOrderId,
      siteId,
      equipmentId: equipment?.id ?? null,
      leak: !isRecovery && line.leak === true,
      disposal: isRecovery && line.disposal === true,
    },
    field,
    line.entryId,
  );
}
