import { compareMoments, type Moment } from '../domain/ledger/entries';
import { matchingGap, type When } from '../domain/ledger/timing';
import type { CylinderState } from '../domain/ledger/types';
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
import { Refused, underField, type Refusal } from './refusal';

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
  book: (CylinderState & { grossLb: Weight }) | null;
  isDotExpired: boolean;
  /** The line is dated before the cylinder was tagged, so it changes today's balance too. */
  isBeforeTagging: boolean;
  result: {
    lb: Weight;
    after: CylinderState;
    /** How far the scale's "before" was from the book. */
    unaccountedLb: Weight;
    /** An earlier weighing whose gap is exactly this line. */
    gap: (Moment & { entryId: string }) | null;
  } | null;
  refusal: Refusal | null;
}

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
    return outlooks.map((outlook, index) => ({
      ...outlook,
      refusal:
        outlook.refusal ?? objections.find(({ field }) => field === `lines.${index}`) ?? null,
    }));
  });

async function foreseeLine(change: Change, context: LineContext, line: DraftLine, field: string) {
  const { cylinderId, measure, kind } = line;
  const outlook: LineOutlook = {
    book: null,
    isDotExpired: false,
    isBeforeTagging: false,
    result: null,
    refusal: null,
  };
  if (cylinderId === null) return outlook;
  try {
    await underField(field, async () => {
      const placed = await placeLine(change, context, { ...line, cylinderId });
      const { ledger, moment, book } = placed;
      const withoutLine = ledger.fold();
      const first = withoutLine.steps[0]?.entry;
      outlook.book = { ...book, grossLb: ledger.cylinder.tareLb + book.netLb };
      outlook.isDotExpired = needsExpiryConfirmation(placed, kind);
      outlook.isBeforeTagging = first?.subkind === 'opening' && compareMoments(moment, first) < 0;
      if (measure === null) return;

      const entry = await addLine(change, context, placed, { ...line, cylinderId, measure }, field);
      const { after, unaccountedLb } = ledger.stepOf(entry);
      const weighing = matchingGap(
        withoutLine,
        moment,
        kind === 'charge' ? -entry.lb : entry.lb,
      )?.entry;
      const gap = weighing
        ? { entryId: weighing.id, date: weighing.date, time: weighing.time }
        : null;
      outlook.result = { lb: entry.lb, after, unaccountedLb, gap };
    });
  } catch (error) {
    if (!(error instanceof Refused)) throw error;
    outlook.refusal = error.refusal;
  }
  return outlook;
}
