import type { Day, TimeOfDay } from '../calendar';
import { NOT_VOIDED, type Entry } from '../records';

/** When the work was done, as opposed to `createdAt`, when it was written down. */
export interface Moment {
  date: Day;
  time: TimeOfDay;
}

/** What an entry holds in the fields that its kind does not use. */
export const UNUSED_ENTRY_FIELDS = {
  subkind: null,
  lb: 0,
  beforeGrossLb: null,
  afterGrossLb: null,
  serviceOrderId: null,
  siteId: null,
  equipmentId: null,
  weighed: false,
  leak: false,
  disposal: false,
  pricePerLb: null,
  costPerLb: null,
  locationType: null,
  locationLabel: null,
  locationSiteId: null,
  supplierId: null,
  reference: null,
  costUsd: null,
  ownership: null,
  depositUsd: null,
  rentalDueDate: null,
  recipient: null,
  outcome: null,
  retireReason: null,
  correctsId: null,
  voided: false,
  ...NOT_VOIDED,
} satisfies Partial<Entry>;

/** The fields that the fold reads. Refolding after a sync loads no others. */
export const FOLDED_FIELDS = [
  'id',
  'cylinderId',
  'kind',
  'subkind',
  'refrigerantId',
  'date',
  'time',
  'createdAt',
  'lb',
  'beforeGrossLb',
  'afterGrossLb',
  'weighed',
  'locationType',
  'locationLabel',
  'locationSiteId',
  'retireReason',
  'correctsId',
  'voided',
] as const;

export type FoldedEntry = Pick<Entry, (typeof FOLDED_FIELDS)[number]>;

/** What an entry did, as one word: its subkind where it has one, else its kind. */
export type Action = Exclude<Entry['kind'], 'adjust'> | NonNullable<Entry['subkind']>;

export const actionOf = ({ kind, subkind }: Pick<Entry, 'kind' | 'subkind'>): Action =>
  subkind ?? (kind === 'adjust' ? 'weigh' : kind);

/** Charges and recoveries are the lines of a service order. */
export const isLine = ({ kind }: Pick<Entry, 'kind'>) => kind === 'charge' || kind === 'recover';

const compareText = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0);

export const compareMoments = (a: Moment, b: Moment) =>
  compareText(a.date, b.date) || compareText(a.time, b.time);

const compareWriting = (a: FoldedEntry, b: FoldedEntry) =>
  compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id);

const compareEntries = (a: FoldedEntry, b: FoldedEntry) =>
  Number(b.subkind === 'opening') - Number(a.subkind === 'opening') ||
  compareMoments(a, b) ||
  compareWriting(a, b);

/** Two offline phones can each correct the same entry. Only the last correction written counts. */
function supersededAmong(entries: readonly FoldedEntry[]): Set<string> {
  const corrections = entries.filter(entry => entry.correctsId !== null).sort(compareWriting);
  const originals = new Map<string | null, string | null>();
  const standing = new Map<string | null, string>();
  const superseded = new Set<string>();
  for (const { id, correctsId, voided } of corrections) {
    const original = originals.get(correctsId) ?? correctsId;
    originals.set(id, original);
    if (voided) continue;
    const rival = standing.get(original);
    if (rival) superseded.add(rival);
    standing.set(original, id);
  }
  return superseded;
}

/** The entries that count, in the ledger's order. */
export function liveEntries<E extends FoldedEntry>(entries: readonly E[]): E[] {
  const superseded = supersededAmong(entries);
  return entries.filter(({ id, voided }) => !voided && !superseded.has(id)).sort(compareEntries);
}
