import { compareMoments, type Moment } from '../domain/ledger/entries';
import { matchingGap, type When } from '../domain/ledger/timing';
import type { CylinderState, Heading } from '../domain/ledger/types';
import type { Weight } from '../domain/weight';
import { Change } from './change';
import type { Journal } from './journal';
import {
  addLine,
  needsExpiryConfirmation,
  placeLine,
  type LineContext,
  type LineInput,
  type Measure,
} from './lines';
import { Refused, underField, type Refusal, type RefusalCode } from './refusal';

/** A line as far as it has been filled in. */
export interface DraftLine extends Omit<LineInput, 'cylinderId' | 'measure'> {
  cylinderId: string | null;
  measure: Measure | null;
}

export interface DraftOrder extends When {
  equipmentId: string | null;
  lines: DraftLine[];
}

/** What saving a line would do, worked out by the code that saves it. */
export interface LineOutlook {
  /** The cylinder just before the line, the order's earlier lines included. */
  book: (CylinderState & { grossLb: Weight; refrigerantCode: string }) | null;
  /** What the scale reads when the cylinder holds all that it may of the line's gas. */
  stopAtLb: Weight | null;
  /** The code of the gas that the cylinder is switched to for this line. */
  switchedTo: string | null;
  isDotExpired: boolean;
  /** The line is dated before the cylinder was tagged, so it changes today's balance too. */
  isBeforeTagging: boolean;
  result: {
    lb: Weight;
    heading: Heading;
    after: CylinderState;
    /** How far the scale's "before" was from the book. */
    unaccountedLb: Weight;
    /** An earlier weighing whose gap is exactly this line. */
    gap: (Moment & { entryId: string }) | null;
  } | null;
  refusal: Refusal | null;
  /** The refusal is about the cylinder itself, so no weights would mend it. */
  isUnfit: boolean;
}

const UNKNOWN: LineOutlook = {
  book: null,
  stopAtLb: null,
  switchedTo: null,
  isDotExpired: false,
  isBeforeTagging: false,
  result: null,
  refusal: null,
  isUnfit: false,
};

const UNFIT: readonly RefusalCode[] = [
  'notFound',
  'recordDeleted',
  'usedWhileAway',
  'notRecoveryCylinder',
  'mixedPutBack',
  'wrongGas',
  'upsets_wrongGas',
  'gasChangedWhileHolding',
];

export const foreseeLines = (journal: Journal, draft: DraftOrder): Promise<LineOutlook[]> =>
  journal.database.read(async db => {
    const change = new Change(journal, db);
    const equipment =
      draft.equipmentId === null ? null : await change.find('equipment', draft.equipmentId);
    const context = {
      ...draft,
      equipment,
      serviceOrderId: null,
      siteId: null,
      technician: change.technician,
    };

    const outlooks: LineOutlook[] = [];
    for (const [index, line] of draft.lines.entries()) {
      outlooks.push(await foreseeLine(change, context, line, `lines.${index}`));
    }
    const objections = change.objections();
    return outlooks.map((outlook, index) => {
      const objection = objections.find(({ field }) => field === `lines.${index}`) ?? null;
      const unfit = [objection, outlook.refusal].find(found => found && UNFIT.includes(found.code));
      const refusal = unfit ?? (outlook.result ? objection : outlook.refusal);
      return { ...outlook, refusal, isUnfit: !!unfit };
    });
  });

/** A line whose weights are refused is tried again without them, for all else that it can tell. */
async function foreseeLine(
  change: Change,
  context: LineContext,
  line: DraftLine,
  field: string,
): Promise<LineOutlook> {
  try {
    return await underField(field, () => tryLine(change, context, line, field));
  } catch (error) {
    if (!(error instanceof Refused)) throw error;
    const rest = line.measure
      ? await foreseeLine(change, context, { ...line, measure: null }, field)
      : UNKNOWN;
    return { ...rest, refusal: error.refusal };
  }
}

async function tryLine(change: Change, context: LineContext, line: DraftLine, field: string) {
  const { cylinderId, measure, kind } = line;
  if (cylinderId === null) return UNKNOWN;
  const placed = await placeLine(change, context, { ...line, cylinderId });
  const { ledger, moment, book } = placed;
  const { tareLb } = ledger.cylinder;
  const withoutLine = ledger.fold();
  const first = withoutLine.steps[0]?.entry;

  const entry = await addLine(change, context, placed, line, field);
  const { heading, after, unaccountedLb } = ledger.stepOf(entry);
  const weighing = matchingGap(
    withoutLine,
    moment,
    kind === 'charge' ? -entry.lb : entry.lb,
  )?.entry;
  const gap = weighing ? { entryId: weighing.id, date: weighing.date, time: weighing.time } : null;
  const heldGas = await change.gas(book.refrigerantId);
  const gas = await change.gas(after.refrigerantId);
  return {
    ...UNKNOWN,
    book: { ...book, grossLb: tareLb + book.netLb, refrigerantCode: heldGas.code },
    stopAtLb: tareLb + after.limitLb,
    switchedTo: gas.id === heldGas.id ? null : gas.code,
    isDotExpired: needsExpiryConfirmation(placed, kind),
    isBeforeTagging: first?.subkind === 'opening' && compareMoments(moment, first) < 0,
    result: measure && heading && { lb: entry.lb, heading, after, unaccountedLb, gap },
  };
}
