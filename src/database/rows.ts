import sql, { raw } from 'sql-template-tag';
import { recordSchemas, TABLES, type RecordOf, type Table } from '../domain/records';
import type { Fields, Row } from '../domain/rows';
import { tagKey } from '../domain/tags';
import { searchKey } from '../domain/text';
import type { Db } from './connection';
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

const fieldsOf = (table: Table) =>
  Object.keys(recordSchemas[table].shape).filter(name => name !== 'id');

/** A record's columns, for a SELECT in which `alias` names its table. */
export const recordColumns = (table: Table, alias: string = table) =>
  raw(['id', ...fieldsOf(table)].map(name => `${alias}.${name}`).join(', '));

export const readRecord = <T extends Table>(db: Db, table: T, id: string) =>
  db.get<RecordOf<T>>(sql`SELECT ${recordColumns(table)} FROM ${raw(table)} WHERE id = ${id}`);

type StoredRow = Fields & {
  id: string;
  updatedAt: number;
  stamps: string | null;
  extra: string | null;
};

export async function readRows(db: Db, table: Table, ids: readonly string[]): Promise<Row[]> {
  const stored = await db.all<StoredRow>(sql`
    SELECT ${recordColumns(table)}, updatedAt, stamps, extra FROM ${raw(table)} WHERE id IN ${valuesOf(ids)}`);
  return stored.map(({ id, updatedAt, stamps, extra, ...fields }) => ({
    table,
    id,
    fields: extra === null ? fields : { ...fields, ...(JSON.parse(extra) as Fields) },
    updatedAt,
    ...(stamps !== null && { stamps: JSON.parse(stamps) as Row['stamps'] }),
  }));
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
