import pg from 'pg';
import { runSql } from '../../dev/postgres';
import { pull, readRows } from '../../server/src/journal';
import type { Query } from '../../server/src/postgres';
import { keyOf } from '../../src/domain/rows';
import { changeOf, entryRow } from '../support/sync/samples';
import { callerFor, newCompany } from './fixtures';

/** How many of the table's rows PostgreSQL read to do the work. */
async function rowsRead(url: string, work: (query: Query) => Promise<unknown>): Promise<number> {
  const client = new pg.Client(url);
  await client.connect();
  await client.query('BEGIN');
  await work(async ({ text, values }) => (await client.query(text, values)).rows);
  const { rows } = await client.query(`
    SELECT seq_tup_read + idx_tup_fetch AS read FROM pg_stat_xact_user_tables
    WHERE relname = 'journal_rows'`);
  await client.end();
  return Number(rows[0].read);
}

const manyEntries = () => changeOf(...Array.from({ length: 5000 }, () => entryRow()));

test.each(['no statistics', 'statistics of another company only'])(
  'with %s, a page and a look-up read only the rows that they give',
  async statistics => {
    const { url, server, push } = await newCompany();
    await runSql(url, 'ALTER TABLE journal_rows SET (autovacuum_enabled = false)');
    await push(manyEntries());
    if (statistics !== 'no statistics') await runSql(url, 'ANALYZE');
    const change = manyEntries();
    await callerFor(await server.createCompany('Second')).push(change);

    const page = { since: null, seen: null, limit: 1000 };
    expect(await rowsRead(url, query => pull(query, 2, page))).toBeLessThan(1010);
    const keys = change.rows.slice(-10).map(keyOf);
    expect(await rowsRead(url, query => readRows(query, 2, keys))).toBe(10);
  },
);
