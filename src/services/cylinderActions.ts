import { mostPlausibleNet } from '../domain/fill';
import type { When } from '../domain/ledger/timing';
import type { CylinderState } from '../domain/ledger/types';
import type { Entry, ReclaimOutcome, RetireReason } from '../domain/records';
import type { Weight } from '../domain/weight';
import type { Change, NewEntry } from './change';
import type { Ledger } from './ledger';
import { isSameLocation, locate, type Place } from './places';
import { refuse } from './refusal';
import { service } from './service';
import { termsOf } from './stays';

/** What an action does to its cylinder, for the sheet that asks before it is saved. */
export interface ActionOutcome {
  entryId: string;
  /** The scale reading, for a weighing. */
  afterGrossLb: Weight | null;
  /** The gas that goes with the action: written off, returned or sent. */
  movedLb: Weight;
  unaccountedLb: Weight;
  /** The cylinder today, once the action is in its ledger. */
  state: CylinderState;
}

function cylinderAction<Input extends When>(
  add: (change: Change, ledger: Ledger, input: Input) => Entry | Promise<Entry>,
) {
  return service(async (change, input: Input & { cylinderId: string }): Promise<ActionOutcome> => {
    const ledger = await change.liveLedger(input.cylinderId);
    const { entry, movedLb, unaccountedLb } = ledger.stepOf(await add(change, ledger, input));
    const { id: entryId, afterGrossLb } = entry;
    return { entryId, afterGrossLb, movedLb, unaccountedLb, state: ledger.state() };
  });
}

/** The fields of an entry that sets the balance from the scale. */
export const reading = ({ cylinder }: Ledger, grossLb: Weight) => ({
  afterGrossLb: grossLb,
  lb: Math.max(grossLb - cylinder.tareLb, 0),
});

/** The book at the moment of a new entry, and the fields that every such entry starts from. */
function bookAt(change: Change, ledger: Ledger, when: When) {
  const moment = change.resolveMoment(ledger, when);
  const book = ledger.stateAt(moment);
  const base = { ...moment, kind: 'adjust', refrigerantId: book.refrigerantId } satisfies NewEntry;
  return { book, base, heldLb: Math.max(book.netLb, 0) };
}

interface Weighing extends When {
  grossLb: Weight;
  /** The technician has looked again at a reading that seemed too high to be true. */
  confirmHigh?: boolean;
}

export function requirePlausibleReading({ cylinder }: Ledger, readingLb: Weight): void {
  const { tag, tareLb, capacityLb } = cylinder;
  if (readingLb - tareLb > mostPlausibleNet(cylinder)) {
    refuse('readingTooHigh', { tag, tareLb, capacityLb, readingLb }, 'grossLb');
  }
}

export function addWeighing(change: Change, ledger: Ledger, input: Weighing): Entry {
  const { base, heldLb } = bookAt(change, ledger, input);
  if (!input.confirmHigh) requirePlausibleReading(ledger, input.grossLb);
  const weights = {
    ...reading(ledger, input.grossLb),
    beforeGrossLb: ledger.cylinder.tareLb + heldLb,
  };
  return change.addEntry(ledger, { ...base, ...weights, subkind: 'weigh' }, 'grossLb');
}

export async function addTransfer(
  change: Change,
  ledger: Ledger,
  input: When & { place: Place },
): Promise<Entry> {
  const { base, book } = bookAt(change, ledger, input);
  const location = await locate(change, input.place);
  if (isSameLocation(location, book))
    refuse('alreadyThere', { tag: ledger.cylinder.tag }, 'place.at');
  return change.addEntry(ledger, { ...base, ...location, kind: 'transfer' });
}

export async function addGasChange(
  change: Change,
  ledger: Ledger,
  input: When & { refrigerantId: string },
) {
  const { base } = bookAt(change, ledger, input);
  const gas = await change.gas(input.refrigerantId);
  if (gas.id === base.refrigerantId)
    refuse('sameGas', { tag: ledger.cylinder.tag, gas: gas.code }, 'refrigerantId');
  return change.addEntry(
    ledger,
    { ...base, subkind: 'gas', refrigerantId: gas.id },
    'refrigerantId',
  );
}

export const weighCylinder = cylinderAction(addWeighing);
export const transferCylinder = cylinderAction(addTransfer);
export const changeGas = cylinderAction(addGasChange);

export const markEmpty = cylinderAction((change, ledger, when: When) => {
  const { base, heldLb } = bookAt(change, ledger, when);
  return change.addEntry(ledger, { ...base, subkind: 'empty', lb: heldLb });
});

export const retireCylinder = cylinderAction(
  (change, ledger, input: When & { retireReason: RetireReason }) => {
    const { base, heldLb } = bookAt(change, ledger, input);
    const { retireReason } = input;
    return change.addEntry(ledger, {
      ...base,
      ...termsOf(ledger.cylinder),
      subkind: 'retire',
      retireReason,
      lb: heldLb,
    });
  },
);

/** Goes back to the cylinder's own supplier unless another is named. */
export const returnCylinder = cylinderAction(
  async (change, ledger, input: When & { supplierId?: string }) => {
    const { base, heldLb } = bookAt(change, ledger, input);
    const supplierId =
      input.supplierId ??
      ledger.cylinder.supplierId ??
      refuse('returnNeedsSupplier', {}, 'supplierId');
    const supplier = await change.find('suppliers', supplierId, 'supplierId');
    return change.addEntry(ledger, {
      ...base,
      ...termsOf(ledger.cylinder),
      kind: 'return',
      lb: heldLb,
      // Past months list a rental under who it was rented from, wherever it was handed in.
      ...(ledger.cylinder.ownership === 'owned' && { supplierId }),
      locationType: 'supplier',
      locationLabel: supplier.name,
    });
  },
);

interface Shipment extends When {
  recipient: string;
  outcome: ReclaimOutcome;
  reference?: string | null;
  /** What the paperwork says, where that differs from the book. */
  lb?: Weight | null;
}

export function requirePlausibleShipment({ cylinder }: Ledger, lb: Weight, heldLb: Weight): void {
  if (lb > Math.max(heldLb, mostPlausibleNet(cylinder))) {
    refuse('shipmentTooLarge', { tag: cylinder.tag, lb, capacityLb: cylinder.capacityLb }, 'lb');
  }
}

export const sendForReclamation = cylinderAction((change, ledger, input: Shipment) => {
  const { base, heldLb } = bookAt(change, ledger, input);
  const { recipient, outcome, reference = null } = input;
  const lb = input.lb ?? heldLb;
  requirePlausibleShipment(ledger, lb, heldLb);
  return change.addEntry(ledger, {
    ...base,
    kind: 'reclaim',
    lb,
    recipient,
    outcome,
    reference,
    locationType: 'reclaimer',
    locationLabel: recipient,
  });
});
