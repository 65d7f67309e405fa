import { stampedRow, stampOf, type Fields, type FieldValue, type Row, type Stamp } from './rows';

/** All of a transaction that can ever change. They change together, once. */
const VOID_FIELDS = new Set(['voided', 'voidedBy', 'voidedAt', 'voidReason']);

const TYPES_LEAST_FIRST = ['object', 'boolean', 'number', 'string'];

function isGreater(a: FieldValue = null, b: FieldValue = null): boolean {
  if (a !== null && b !== null && typeof a === typeof b) return a > b;
  return TYPES_LEAST_FIRST.indexOf(typeof a) > TYPES_LEAST_FIRST.indexOf(typeof b);
}

function displaces(offered: Row, standing: Row, field: string): boolean {
  // Voids are one-way whatever the stamps say, since a stamp may have been lowered.
  if (standing.table === 'transactions')
    return VOID_FIELDS.has(field) && !!offered.fields.voided && !standing.fields.voided;
  const [value, held] = [offered.fields[field], standing.fields[field]];
  if (standing.table === 'serviceOrders' && field === 'status' && value !== held) {
    if (value === 'void' || held === 'void') return value === 'void';
  }
  const lead = stampOf(offered, field) - stampOf(standing, field);
  return lead === 0 ? isGreater(value, held) : lead > 0;
}

/**
 * Field by field, the later stamp wins and a tie goes to the greater value. `standing` is the
 * server's copy, which matters only to a transaction: nothing but a first void alters that.
 */
export function merge(standing: Row, offered: Row): Row {
  const fields: Fields = {};
  const stamps: [string, Stamp][] = [];
  for (const field of Object.keys({ ...standing.fields, ...offered.fields })) {
    const isTaken =
      field in offered.fields &&
      (!(field in standing.fields) || displaces(offered, standing, field));
    const source = isTaken ? offered : standing;
    fields[field] = source.fields[field] ?? null;
    stamps.push([field, stampOf(source, field)]);
  }
  return stampedRow(standing, fields, stamps);
}

export function isSameRow(a: Row, b: Row): boolean {
  const fields = Object.keys(a.fields);
  return (
    fields.length === Object.keys(b.fields).length &&
    fields.every(
      field => a.fields[field] === b.fields[field] && stampOf(a, field) === stampOf(b, field),
    )
  );
}

/** Whether `offered` tells a different story of the same transaction. */
export const rewritesEntry = (standing: Row, offered: Row) =>
  standing.table === 'transactions' &&
  Object.entries(offered.fields).some(
    ([field, value]) => !VOID_FIELDS.has(field) && value !== (standing.fields[field] ?? null),
  );
