import { isSameRow, merge, rewritesEntry } from './merge';
import { isFuture, keyOf, type Row, type Stamp } from './rows';
import type { Rejection } from './wire';
import { readWireRow } from './wireRows';

/** Several times the longest real row, which is a site with its notes full. */
const MAX_ROW_CHARACTERS = 32_000;

export interface SoundChange {
  id: string;
  rows: Row[];
}

type Objection = Omit<Rejection, 'id'>;

function readChangeRows(sentRows: readonly unknown[]): Row[] | Objection {
  const rows: Row[] = [];
  for (const sent of sentRows) {
    const row = readWireRow(sent);
    if ('flaw' in row) return { reason: 'invalid', detail: `Row ${rows.length + 1}: ${row.flaw}` };
    if (lengthOf(row) > MAX_ROW_CHARACTERS) return { reason: 'tooLarge' };
    rows.push(row);
  }
  return new Set(rows.map(keyOf)).size < rows.length ? { reason: 'repeatedId' } : rows;
}

/** About its length as JSON, without the cost of writing that. */
function lengthOf({ fields, stamps }: Row): number {
  let length = stamps ? JSON.stringify(stamps).length : 0;
  for (const field in fields) {
    const value = fields[field];
    length += field.length + (typeof value === 'string' ? value.length : 0) + 16;
  }
  return length;
}

/** The first half of taking a push, which needs nothing stored: is each change well formed? */
export function screenChanges(changes: readonly { id: string; rows: readonly unknown[] }[]) {
  const sound: SoundChange[] = [];
  const rejected: Rejection[] = [];
  const ids = new Set<string>();
  for (const { id, rows: sent } of changes) {
    const read: Row[] | Objection = ids.has(id) ? { reason: 'repeatedId' } : readChangeRows(sent);
    ids.add(id);
    if (Array.isArray(read)) sound.push({ id, rows: read });
    else rejected.push({ id, ...read });
  }
  return { sound, rejected };
}

/** The second half: merges each change, whole or not at all, and gives the rows to store. */
export function admitChanges(changes: readonly SoundChange[], stored: readonly Row[], now: Stamp) {
  const standing = new Map(stored.map(row => [keyOf(row), row]));
  const toStore = new Map<string, Row>();
  const rejected: Rejection[] = [];

  function isRewrite(row: Row) {
    const held = standing.get(keyOf(row));
    return held !== undefined && rewritesEntry(held, row);
  }

  function admit(row: Row) {
    const key = keyOf(row);
    const held = standing.get(key);
    if (held && isSameRow(held, row)) return;
    // Stored afresh even if the offer lost in every field, so that its sender pulls the winner.
    const merged = held ? merge(held, row) : row;
    standing.set(key, merged);
    toStore.set(key, merged);
  }

  for (const { id, rows } of changes) {
    if (rows.some(row => isFuture(row.updatedAt, now)))
      rejected.push({ id, reason: 'futureStamp' });
    else if (rows.some(isRewrite)) rejected.push({ id, reason: 'entryRewritten' });
    else rows.forEach(admit);
  }
  return { rows: [...toStore.values()], rejected };
}
