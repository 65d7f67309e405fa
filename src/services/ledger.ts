import { actionOf, type Moment } from '../domain/ledger/entries';
import { addedFault, fold } from '../domain/ledger/fold';
import { stateAt } from '../domain/ledger/timing';
import type { CylinderState, Fold, Step } from '../domain/ledger/types';
import type { Cylinder, Entry, Refrigerant } from '../domain/records';
import { refuse, type Refusal } from './refusal';

/** One cylinder's ledger while a change is being made to it. */
export class Ledger {
  cylinder: Cylinder;
  entries: readonly Entry[];
  private readonly gases: ReadonlyMap<string, Refrigerant>;
  private readonly original: Fold<Entry>;
  private foldCache?: { cylinder: Cylinder; entries: readonly Entry[]; result: Fold<Entry> };
  /** Each new entry's id, with the form field that a fault in it is about. */
  private readonly added = new Map<string, string | undefined>();

  constructor(
    cylinder: Cylinder,
    entries: readonly Entry[],
    gases: ReadonlyMap<string, Refrigerant>,
  ) {
    this.cylinder = cylinder;
    this.entries = entries;
    this.gases = gases;
    this.original = this.fold();
  }

  /** Cached by the identity of `cylinder` and `entries`, which are replaced and never mutated. */
  fold(): Fold<Entry> {
    const { cylinder, entries } = this;
    if (this.foldCache?.cylinder !== cylinder || this.foldCache.entries !== entries)
      this.foldCache = { cylinder, entries, result: fold(cylinder, entries, this.gases) };
    return this.foldCache.result;
  }

  /** The cylinder as the change so far leaves it. */
  state(): CylinderState {
    return this.fold().state ?? refuse('notFound');
  }

  stateAt(moment: Moment, without?: Entry): CylinderState {
    const entries = this.entries.filter(entry => entry.id !== without?.id);
    // Without that entry, a deleted cylinder could pass for a mistake and have no past.
    const cylinder = { ...this.cylinder, deleted: false };
    return stateAt(fold(cylinder, entries, this.gases), moment) ?? refuse('notFound');
  }

  stepOf(entry: Entry): Step<Entry> {
    return this.fold().steps.find(step => step.entry.id === entry.id) ?? refuse('notFound');
  }

  add(entry: Entry, field?: string): void {
    this.entries = [...this.entries, entry];
    this.added.set(entry.id, field);
  }

  strike(entryId: string): void {
    this.entries = this.entries.map(entry =>
      entry.id === entryId ? { ...entry, voided: true } : entry,
    );
  }

  /** The one check behind every write: the change may add no fault, at any point in the ledger. */
  objection(): Refusal | null {
    const step = addedFault(this.original, this.fold(), entry => entry.correctsId);
    if (!step?.fault) return null;
    const isNew = this.added.has(step.entry.id);
    const field = isNew ? this.added.get(step.entry.id) : [...this.added.values()].at(-1);
    return {
      code: isNew ? step.fault : `upsets_${step.fault}`,
      values: this.describe(step),
      field: step.fault === 'receivedWhileHere' ? 'date' : field,
    };
  }

  private describe({ entry, before, excessLb }: Step<Entry>): Refusal['values'] {
    const { id: cylinderId, tag, tareLb, capacityLb } = this.cylinder;
    const codeOf = (gasId: string) => this.gases.get(gasId)?.code ?? '';
    return {
      cylinderId,
      tag,
      tareLb,
      capacityLb,
      entryId: entry.id,
      action: actionOf(entry),
      date: entry.date,
      lb: entry.lb,
      readingLb: entry.weighed ? entry.beforeGrossLb : entry.afterGrossLb,
      excessLb,
      allowedLb: Math.max(entry.lb - excessLb, 0),
      netLb: before.netLb,
      limitLb: before.limitLb,
      gas: codeOf(entry.refrigerantId),
      heldGas: codeOf(before.refrigerantId),
    };
  }
}
