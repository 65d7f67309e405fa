import sql, { raw } from 'sql-template-tag';
import { recordSchemas, TABLES, type RecordOf, type Table } from '../domain/records';
import {
  blankFields,
  fieldsOf,
  type Fields,
  type FieldValue,
  type Row,
  type Stamp,
} from '../domain/rows';
import { tagKey } from '../domain/tags';
import { searchKey } from '../domain/text';
import { isBooleanColumn, type Db } from './connection';
import { upsert, valuesOf } from './fragments';

const searchOver =
  (...names: string[]) =>
  (fields: Fields) =>
    names.map(name => searchKey(String(fields[name] ?? ''))).join(' ');

/** Columns that are worked out from a record's own fields, for look-ups. */
const KEY_COLUMNS: Partial<Record<Table, Record<string, (fields: Fields) => string>>> = {
  suppliers: { searchKey: searchOver('name', 'returnLocation') },
  cylinders: { searchKey: searchOver('tag'), tagKey: fields => tagKey(String(fields.tag)) },
  sites: { searchKey: searchOver('name', 'address') },
  equipment: { searchKey: searchOver('name') },
  serviceOrders: { searchKey: searchOver('technician', 'notes') },
};

/** A record's columns, for a SELECT in which `alias` names its table. */
export const recordColumns = (table: Table, alias: string = table) =>
  raw(['id', ...fieldsOf(table)].map(name => `${alias}.${name}`).join(', '));

export const readRecord = <T extends Table>(db: Db, table: T, id: string) =>
  db.get<RecordOf<T>>(sql`SELECT ${recordColumns(table)} FROM ${raw(table)} WHERE id = ${id}`);

type StoredRow = [id: string, Stamp, stamps: string | null, extra: string | null, FieldValue[]];

// SQLite's JSON rounds a fraction to 15 digits.
const FRACTIONS = ['lat', 'lng'];

/** A row leaves SQLite as one JSON text, which costs a third of what its cells do one by one. */
export async function readRows(db: Db, table: Table, ids: readonly string[]): Promise<Row[]> {
  const names = fieldsOf(table);
  const fractions = names.filter(name => FRACTIONS.includes(name));
  const flags = names.filter(isBooleanColumn);
  const json = `json_array(id, updatedAt, stamps, extra, json_array(${names.join()})) AS json`;
  const stored = await db.all<Fields & { json: string }>(
    sql`SELECT ${raw([json, ...fractions].join())} FROM ${raw(table)} WHERE id IN ${valuesOf(ids)}`,
  );

  const blank = blankFields(table);
  return stored.map(cells => {
    const [id, updatedAt, stamps, extra, values] = JSON.parse(cells.json) as StoredRow;
    const fields = extra === null ? { ...blank } : { ...blank, ...(JSON.parse(extra) as Fields) };
    names.forEach((name, index) => (fields[name] = values[index] ?? null));
    for (const name of flags) fields[name] = Boolean(fields[name]);
    for (const name of fractions) fields[name] = cells[name] ?? null;
    const row: Row = { table, id, fields, updatedAt };
    if (stamps !== null) row.stamps = JSON.parse(stamps) as Row['stamps'];
    return row;
  });
}

export type RowKey = Pick<Row, 'table' | 'id'>;

/** Reads rows of any tables, and gives a function that finds each. */
export async function lookUpRows(db: Db, keys: readonly RowKey[]) {
  const found = new Map<Table, Map<string, Row>>();
  for (const table of new Set(keys.map(key => key.table))) {
    const ids = keys.filter(key => key.table === table).map(key => key.id);
    found.set(table, new Map((await readRows(db, table, ids)).map(row => [row.id, row])));
  }
  return ({ table, id }: RowKey) => found.get(table)?.get(id);
}

/** The one way that a record is stored, whether it was saved here or pulled. */
export async function writeRows(db: Db, rows: readonly Row[]): Promise<void> {
  for (const table of TABLES) {
    const ofTable = rows.filter(row => row.table === table);
    if (ofTable.length === 0) continue;
    const known = fieldsOf(table);
    const keys = Object.entries(KEY_COLUMNS[table] ?? {});
    await upsert(
      db,
      table,
      ['id', ...known, ...keys.map(([column]) => column), 'updatedAt', 'stamps', 'extra'],
      ofTable.map(({ id, fields, updatedAt, stamps }) => [
        id,
        ...known.map(name => fields[name]),
        ...keys.map(([, keyOf]) => keyOf(fields)),
        updatedAt,
        stamps && JSON.stringify(stamps),
        unknownFields(table, fields),
      ]),
    );
  }
}

function unknownFields(table: Table, fields: Fields): string | null {
  const unknown = Object.keys(fields).filter(
    name => !Object.hasOwn(recordSchemas[table].shape, name),
  );
  return unknown.length === 0 ? null : JSON.stringify(fields, unknown);
}
