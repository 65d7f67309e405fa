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

const compareEntries = (a: FoldedEntry, b: FoldedEntry) =>
  Number(b.subkind === 'opening') - Number(a.subkind === 'opening') ||
  compareMoments(a, b) ||
  compareText(a.createdAt, b.createdAt) ||
  compareText(a.id, b.id);

/** The entries that are not voided, in the ledger's order. */
export const liveEntries = <E extends FoldedEntry>(entries: readonly E[]) =>
  entries.filter(entry => !entry.voided).sort(compareEntries);
