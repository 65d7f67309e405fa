import { recordSchemas, type RecordOf, type Table } from './records';

export type FieldValue = string | number | boolean | null;
export type Fields = Record<string, FieldValue>;
/** Milliseconds since the epoch, by the server's clock as best the phone knows it. */
export type Stamp = number;

/** A record with the time at which each of its fields last changed. */
export interface Row {
  table: Table;
  id: string;
  /** May hold fields that only a later version of the app knows. */
  fields: Fields;
  /** The largest stamp, and the stamp of every field that `stamps` does not list. */
  updatedAt: Stamp;
  /** The fields that last changed before `updatedAt`. Absent on a row never edited. */
  stamps?: Record<string, Stamp>;
}

/** For values that every phone starts with, which any real edit outranks. */
export const OLDEST_STAMP: Stamp = 0;

export const stampOf = (row: Row, field: string): Stamp => row.stamps?.[field] ?? row.updatedAt;

export const fieldsOf = (table: Table) =>
  Object.keys(recordSchemas[table].shape).filter(name => name !== 'id');

export const blankFields = (table: Table): Fields =>
  Object.fromEntries(fieldsOf(table).map(name => [name, null]));

export const keyOf = ({ table, id }: Pick<Row, 'table' | 'id'>) => `${table}/${id}`;

/** A row from the stamp of every one of its fields. */
export function stampedRow(
  { table, id }: Row,
  fields: Fields,
  everyStamp: [field: string, Stamp][],
): Row {
  const updatedAt = Math.max(...everyStamp.map(([, stamp]) => stamp));
  const older = everyStamp.filter(([, stamp]) => stamp < updatedAt);
  return {
    table,
    id,
    fields,
    updatedAt,
    ...(older.length > 0 && { stamps: Object.fromEntries(older) }),
  };
}

/** How far ahead of the server's clock a stamp may be. */
const FUTURE_TOLERANCE_MS = 60_000;

export const isFuture = (stamp: Stamp, now: Stamp) => stamp > now + FUTURE_TOLERANCE_MS;

export const lowerFutureStamps = (row: Row, now: Stamp): Row =>
  stampedRow(
    row,
    row.fields,
    Object.keys(row.fields).map(field => {
      const stamp = stampOf(row, field);
      return [field, isFuture(stamp, now) ? now : stamp];
    }),
  );

export function createRow<T extends Table>(table: T, record: RecordOf<T>, now: Stamp): Row {
  const { id, ...fields }: { id: string } & Fields = record;
  return { table, id, fields, updatedAt: now };
}

/** Stamps only the fields that differ. Gives the same row back when none does. */
export function editRow(row: Row, edits: Partial<Fields>, now: Stamp): Row {
  const changed: Fields = {};
  for (const [field, value] of Object.entries(edits)) {
    if (value !== undefined && value !== (row.fields[field] ?? null)) changed[field] = value;
  }
  if (Object.keys(changed).length === 0) return row;

  const untouched = Object.keys(row.fields).filter(field => !(field in changed));
  return {
    table: row.table,
    id: row.id,
    fields: { ...row.fields, ...changed },
    // An edit outranks what it was made on, even on a phone whose clock is behind.
    updatedAt: Math.max(now, row.updatedAt + 1),
    ...(untouched.length > 0 && {
      stamps: Object.fromEntries(untouched.map(field => [field, stampOf(row, field)])),
    }),
  };
}
