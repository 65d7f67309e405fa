import { v7 as uuid } from 'uuid';
import { whenText } from '../../components/forms/WhenFields';
import type { Day } from '../../domain/calendar';
import type { LineText, OrderText } from '../../services/orderDraft';
import type { OrderContext } from '../../store/orderForm';

/** What was said of one cylinder, and does not hold for another or for the other kind of line. */
export const NO_ANSWERS = { switchGas: false, confirmExpired: false, beforeEntryId: null };

export const newLine = (start: Pick<LineText, 'kind' | 'cylinderId' | 'measureBy'>): LineText => ({
  ...start,
  ...NO_ANSWERS,
  entryId: uuid(),
  before: '',
  beforeSource: 'book',
  after: '',
  amount: '',
  leak: false,
  disposal: false,
  asMixed: false,
});

export const createOrderText = (today: Day, context: OrderContext, line: LineText): OrderText => ({
  ...context,
  ...whenText(today),
  id: uuid(),
  technician: '',
  notes: '',
  keepOpen: false,
  lines: [line],
});

/** The gas may have flowed since, so each Before that was on screen is held against a changed book. */
export const resumed = (draft: OrderText): OrderText => ({
  ...draft,
  lines: draft.lines.map(line =>
    line.measureBy === 'scale' && line.beforeSource === 'book' && line.before !== ''
      ? { ...line, beforeSource: 'seen' }
      : line,
  ),
});

export const hasTypedWeights = ({ beforeSource, after, amount }: LineText) =>
  beforeSource === 'typed' || after !== '' || amount !== '';

/** Whether there is anything that a person would be sorry to lose. */
export const holdsWork = ({ siteId, notes, lines }: OrderText) =>
  notes.trim() !== '' ||
  lines.some(line => hasTypedWeights(line) || (line.cylinderId !== null && siteId !== ''));
