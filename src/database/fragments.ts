import sql, { join, raw, Sql } from 'sql-template-tag';
import type { Heading } from '../domain/ledger/types';
import { searchKey } from '../domain/text';
import type { Db } from './connection';

const PAGE_SIZE = 30;
// Each word deepens the statement, and SQLite refuses one that is 1,000 deep.
const SEARCHED_WORDS = 50;
// Within SQLite's limit of 32,766 values in a statement, for the widest table.
const ROWS_PER_INSERT = 500;

type Condition = Sql | false | null | undefined | '';

/** Joins the conditions that are present with AND. */
export function allOf(...conditions: Condition[]): Sql {
  const present = conditions.filter(condition => condition instanceof Sql);
  return present.length === 0 ? sql`1` : join(present, ') AND (', '(', ')');
}

/** For `IN`, with any number of values bound as one. */
export const valuesOf = (values: readonly (string | number)[]) =>
  sql`(SELECT value FROM json_each(${JSON.stringify(values)}))`;

export const searchWords = (search = '') =>
  search.split(/\s+/).map(searchKey).filter(Boolean).slice(0, SEARCHED_WORDS);

/** True where every typed word occurs in `keys`, an expression over `searchKey` columns. */
export const matches = (keys: Sql, search?: string): Sql =>
  allOf(...searchWords(search).map(word => sql`instr(${keys}, ${word}) > 0`));

/** The lb that rows of `ledger` or `effects` moved under a heading. */
export const sumOf = (heading: Heading, condition?: Sql) =>
  sql`COALESCE(SUM(movedLb) FILTER (WHERE ${allOf(sql`heading = ${heading}`, condition)}), 0)`;

export interface Page<Item> {
  items: Item[];
  /** Where the next page starts, or null on the last one. */
  nextOffset: number | null;
}

export async function readPage<Item>(db: Db, ordered: Sql, offset: number): Promise<Page<Item>> {
  const rows = await db.all<Item>(sql`${ordered} LIMIT ${PAGE_SIZE + 1} OFFSET ${offset}`);
  return {
    items: rows.slice(0, PAGE_SIZE),
    nextOffset: rows.length > PAGE_SIZE ? offset + PAGE_SIZE : null,
  };
}

/** A page of a list that had to be put in order outside SQL. */
export function pageOf<Item>(all: Item[], offset: number): Page<Item> {
  const end = offset + PAGE_SIZE;
  return { items: all.slice(offset, end), nextOffset: all.length > end ? end : null };
}

/** Inserts rows, or overwrites those whose first column is already there. */
export async function upsert(
  db: Db,
  table: string,
  columns: readonly string[],
  rows: readonly unknown[][],
) {
  const [key, ...others] = columns;
  const head = raw(`INSERT INTO ${table} (${columns.join(', ')}) VALUES`);
  const tail = raw(
    `ON CONFLICT (${key}) DO UPDATE SET ${others.map(name => `${name} = excluded.${name}`).join(', ')}`,
  );
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    await db.run(sql`${head} ${tuplesOf(rows.slice(start, start + ROWS_PER_INSERT))} ${tail}`);
  }
}

/** Most cells are nulls, flags and whole numbers, which are cheaper written out than bound. */
function tuplesOf(rows: readonly unknown[][]): Sql {
  const texts: string[] = [];
  const bound: unknown[] = [];
  let text = '';
  let separator = '(';
  for (const row of rows) {
    for (const cell of row) {
      text += separator;
      separator = ',';
      if (cell === null || cell === undefined) {
        text += 'NULL';
      } else if (typeof cell === 'boolean' || Number.isSafeInteger(cell)) {
        text += Number(cell);
      } else {
        texts.push(text);
        bound.push(cell);
        text = '';
      }
    }
    separator = '),(';
  }
  return new Sql([...texts, `${text})`], bound);
}
