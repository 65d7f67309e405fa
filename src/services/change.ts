import { v7 as uuid } from 'uuid';
import type { z } from 'zod';
import type { Db } from '../database/connection';
import { readEntryRecords } from '../database/entries';
import { readRefrigerantsById } from '../database/refrigerants';
import { lookUpRows, readRecord, readRows, type RowKey } from '../database/rows';
import { dayOf, timeOf, type Day } from '../domain/calendar';
import { UNUSED_ENTRY_FIELDS, type Moment } from '../domain/ledger/entries';
import { momentFor, type When } from '../domain/ledger/timing';
import {
  recordSchemas,
  type Cylinder,
  type Entry,
  type RecordOf,
  type Refrigerant,
  type Table,
} from '../domain/records';
import { createRow, editRow, keyOf, type Row, type Stamp } from '../domain/rows';
import type { Journal } from './journal';
import { Ledger } from './ledger';
import { refuse, Refused, type Refusal } from './refusal';

export type NewRecord<T extends Table> = Omit<RecordOf<T>, 'id'> & { id?: string };
export type NewEntry = Moment & Pick<Entry, 'kind' | 'refrigerantId'> & Partial<Entry>;

/** What one user action writes, gathered in memory so that it is checked whole before any of it is stored. */
export class Change {
  readonly db: Db;
  readonly technician: string;
  readonly today: Day;
  /** Now, as records hold it. */
  readonly instant: string;
  private readonly now: number;
  private readonly stamp: Stamp;
  private readonly rowsByKey = new Map<string, Row>();
  /** Created rows whose id came from the caller, and so may already be stored. */
  private readonly suppliedKeys: RowKey[] = [];
  private readonly ledgers = new Map<string, Ledger>();
  private gasesRead?: Promise<Map<string, Refrigerant>>;

  constructor(journal: Journal, db: Db) {
    this.db = db;
    this.technician = journal.preferences.technician;
    this.now = journal.clock.now();
    this.today = dayOf(this.now);
    this.instant = new Date(this.now).toISOString();
    this.stamp = this.now + journal.clockOffset;
  }

  async find<T extends Table>(table: T, id: string, field?: string): Promise<RecordOf<T>> {
    return (await readRecord(this.db, table, id)) ?? refuse('notFound', {}, field);
  }

  async gas(id: string): Promise<Refrigerant> {
    return (await this.gases()).get(id) ?? refuse('notFound', {}, 'refrigerantId');
  }

  create<T extends Table>(table: T, fields: NewRecord<T>, stamp = this.stamp): RecordOf<T> {
    const record = valid(recordSchemas[table], {
      ...fields,
      id: fields.id ?? uuid(),
    }) as RecordOf<T>;
    const row = createRow(table, record, stamp);
    if (fields.id !== undefined) this.suppliedKeys.push(row);
    this.rowsByKey.set(keyOf(row), row);
    return record;
  }

  async edit<T extends Table>(table: T, id: string, edits: Partial<NewRecord<T>>): Promise<void> {
    const key = keyOf({ table, id });
    const row =
      this.rowsByKey.get(key) ?? (await readRows(this.db, table, [id]))[0] ?? refuse('notFound');
    const edited = editRow(
      row,
      valid(recordSchemas[table].partial(), { ...edits, id: undefined }),
      this.stamp,
    );
    if (edited !== row) this.rowsByKey.set(key, edited);
  }

  async ledger(cylinderId: string): Promise<Ledger> {
    return (
      this.ledgers.get(cylinderId) ??
      this.openLedger(
        await this.find('cylinders', cylinderId),
        await readEntryRecords(this.db, { cylinderId }),
      )
    );
  }

  /** As `ledger`, for new work, which a deleted cylinder cannot take. */
  async liveLedger(cylinderId: string): Promise<Ledger> {
    const ledger = await this.ledger(cylinderId);
    if (ledger.cylinder.deleted) refuse('recordDeleted', { name: ledger.cylinder.tag });
    return ledger;
  }

  createCylinder(fields: Omit<Cylinder, 'id' | 'createdAt' | 'deleted'>): Promise<Ledger> {
    return this.openLedger(
      this.create('cylinders', { ...fields, id: uuid(), createdAt: this.instant, deleted: false }),
      [],
    );
  }

  async editCylinder(ledger: Ledger, edits: Partial<Cylinder>): Promise<void> {
    const { id } = ledger.cylinder;
    await this.edit('cylinders', id, edits);
    const edited = this.rowsByKey.get(keyOf({ table: 'cylinders', id }));
    ledger.cylinder = { ...ledger.cylinder, ...edited?.fields };
  }

  /** Returns `date`, which defaults to today. Refuses a `date` and `time` in the future. */
  resolveWorkDate({ date = this.today, time }: When): Day {
    if (date > this.today) refuse('futureDate', {}, 'date');
    if (date === this.today && time && time > timeOf(this.now)) refuse('futureTime', {}, 'time');
    return date;
  }

  resolveMoment(ledger: Ledger, when: When = {}): Moment {
    const date = this.resolveWorkDate(when);
    return momentFor({ date, time: when.time }, ledger.entries, this.now);
  }

  /** `field` is the form path on which a fault in the entry is reported. `id` defaults to a new one. */
  addEntry(ledger: Ledger, fields: NewEntry, field?: string, id?: string): Entry {
    const latest = ledger.entries.reduce(
      (most, { createdAt }) => Math.max(most, Date.parse(createdAt)),
      0,
    );
    const entry = this.create('transactions', {
      ...UNUSED_ENTRY_FIELDS,
      technician: this.technician,
      ...fields,
      id,
      cylinderId: ledger.cylinder.id,
      createdAt: new Date(Math.max(this.now, latest + 1)).toISOString(),
    });
    ledger.add(entry, field);
    return entry;
  }

  /** Who voids a record, when and why. */
  voiding(voidReason: string) {
    return { voidedBy: this.technician, voidedAt: this.instant, voidReason };
  }

  async voidEntry(ledger: Ledger, entry: Entry, reason: string): Promise<void> {
    if (entry.voided) refuse('alreadyVoided');
    await this.edit('transactions', entry.id, { voided: true, ...this.voiding(reason) });
    ledger.strike(entry.id);
  }

  objections(): Refusal[] {
    return [...this.ledgers.values()].flatMap(ledger => ledger.objection() ?? []);
  }

  /** Returns the rows to store. Refuses if a new row's id is in use, or a ledger gains a fault. */
  async validateRows(): Promise<Row[]> {
    const findStoredRow = await lookUpRows(this.db, this.suppliedKeys);
    if (this.suppliedKeys.some(findStoredRow)) refuse('alreadySaved');
    const [objection] = this.objections();
    if (objection) throw new Refused(objection);
    return [...this.rowsByKey.values()];
  }

  private gases() {
    return (this.gasesRead ??= readRefrigerantsById(this.db));
  }

  private async openLedger(cylinder: Cylinder, entries: Entry[]): Promise<Ledger> {
    const ledger = new Ledger(cylinder, entries, await this.gases());
    this.ledgers.set(cylinder.id, ledger);
    return ledger;
  }
}

/** Nothing is stored that the server would reject, and no field that the record does not have. */
function valid<Schema extends z.ZodType>(schema: Schema, fields: unknown): z.output<Schema> {
  const result = schema.safeParse(fields);
  return result.success
    ? result.data
    : refuse('invalid', {}, result.error.issues[0]?.path.join('.'));
}
