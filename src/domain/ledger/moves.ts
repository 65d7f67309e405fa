import { EMPTY_AT, isOnHand, mostPlausibleNet } from '../fill';
import { MIXED_ID } from '../refrigerants';
import type { Weight } from '../weight';
import { actionOf, type FoldedEntry } from './entries';
import type { CylinderState, Fault, FoldedCylinder, Heading } from './types';

/** What an entry does to the gas in a cylinder, and the first thing wrong with that. */
export interface Move {
  netLb: Weight;
  heading: Heading | null;
  movedLb: Weight;
  breach: Breach | null;
}

type Breach = { fault: Fault; excessLb: Weight };

const breachIf = (broken: boolean, fault: Fault): Breach | null =>
  broken ? { fault, excessLb: 0 } : null;
const breachBy = (excessLb: Weight, fault: Fault): Breach | null =>
  excessLb > 0 ? { fault, excessLb } : null;

const implausible = (cylinder: FoldedCylinder, netLb: Weight) =>
  breachBy(-netLb, 'belowTare') ?? breachBy(netLb - mostPlausibleNet(cylinder), 'readingTooHigh');

const mismatched = (before: CylinderState, entry: FoldedEntry) =>
  breachIf(entry.refrigerantId !== before.refrigerantId, 'wrongGas');

export function moveOf(cylinder: FoldedCylinder, before: CylinderState, entry: FoldedEntry): Move {
  const away = breachIf(!isOnHand(before.status), 'usedWhileAway');
  const readNetLb =
    entry.afterGrossLb === null ? before.netLb : entry.afterGrossLb - cylinder.tareLb;
  const unmoved = { netLb: before.netLb, heading: null, movedLb: 0 };

  switch (actionOf(entry)) {
    case 'opening':
    case 'acquire':
      return {
        netLb: readNetLb,
        heading: 'received',
        movedLb: Math.max(readNetLb, 0),
        breach:
          breachIf(isOnHand(before.status), 'receivedWhileHere') ??
          breachIf(before.status === 'retired', 'receivedWhileRetired') ??
          implausible(cylinder, readNetLb),
      };
    case 'charge':
    case 'recover': {
      const line = lineMove(cylinder, before, entry);
      return { ...line, breach: away ?? line.breach };
    }
    case 'transfer':
      return { ...unmoved, breach: away };
    case 'gas':
      return {
        ...unmoved,
        breach: away ?? breachBy(before.netLb - EMPTY_AT, 'gasChangedWhileHolding'),
      };
    case 'weigh':
      return { ...unmoved, netLb: readNetLb, breach: away ?? breachBy(-readNetLb, 'belowTare') };
    case 'reclaim':
      return {
        netLb: 0,
        heading: 'sent',
        movedLb: entry.lb,
        breach: away ?? mismatched(before, entry),
      };
    case 'empty':
      return emptying(cylinder, before, entry, away);
    case 'delete':
      // A second phone's deletion can arrive after the cylinder has been restored.
      return cylinder.deleted
        ? emptying(cylinder, before, entry, null)
        : { ...unmoved, breach: null };
    case 'return':
    case 'retire':
      return emptying(cylinder, before, entry, before.status === 'at_reclaim' ? null : away);
  }
}

function lineMove(cylinder: FoldedCylinder, before: CylinderState, entry: FoldedEntry): Move {
  const reading = entry.weighed ? entry.beforeGrossLb : null;
  const startLb = reading === null ? before.netLb : reading - cylinder.tareLb;
  const isRecoveryCylinder = cylinder.type === 'recovery';
  const unsound =
    mismatched(before, entry) ?? (reading === null ? null : implausible(cylinder, startLb));

  if (entry.kind === 'recover') {
    const netLb = startLb + entry.lb;
    const breach =
      breachIf(!isRecoveryCylinder, 'notRecoveryCylinder') ??
      unsound ??
      breachBy(netLb - before.limitLb, 'overLimit');
    return { netLb, heading: 'recovered', movedLb: entry.lb, breach };
  }
  const netLb = startLb - entry.lb;
  const breach =
    breachIf(before.refrigerantId === MIXED_ID, 'mixedPutBack') ??
    unsound ??
    breachBy(-netLb, 'belowZero');
  return { netLb, heading: isRecoveryCylinder ? 'putBack' : 'charged', movedLb: entry.lb, breach };
}

function emptying(
  cylinder: FoldedCylinder,
  before: CylinderState,
  entry: FoldedEntry,
  away: Breach | null,
): Move {
  const mayLeave =
    cylinder.type !== 'recovery' ||
    entry.retireReason === 'lost' ||
    entry.retireReason === 'stolen';
  return {
    netLb: 0,
    heading: entry.kind === 'return' ? 'returned' : 'writtenOff',
    movedLb: Math.max(before.netLb, 0),
    breach: away ?? (mayLeave ? null : breachBy(before.netLb - EMPTY_AT, 'recoveredGasDiscarded')),
  };
}
