import sql from 'sql-template-tag';
import { admitChanges, type SoundChange } from '../../src/domain/admission';
import { keyOf, type Row } from '../../src/domain/rows';
import type { PulledPage, PullRequest, Receipt, Reset } from '../../src/domain/wire';
import { packRow, unpackRow, type WireRow } from '../../src/domain/wireRows';
import type { Query } from './postgres';

const RESET: Reset = { reset: true };

// PostgreSQL's clock, so that every server on one database tells phones the same time.
const NOW_MICROSECONDS = sql`(extract(epoch FROM clock_timestamp()) * 1000000)::bigint`;
export const WALL_TIME = sql`(${NOW_MICROSECONDS} / 1000)::float8`;

export async function readRows(query: Query, companyId: number, keys: string[]): Promise<Row[]> {
  // LIMIT keeps this a look-up for each key, whatever the planner believes of the table's size.
  const stored = await query<{ body: string }>(sql`
    SELECT body FROM json_array_elements_text(${JSON.stringify(keys)}) AS wanted, LATERAL (
      SELECT body FROM journal_rows WHERE company_id = ${companyId} AND row_key = wanted LIMIT 1
    ) AS found`);
  return stored.map(({ body }) => unpackRow(JSON.parse(body) as WireRow));
}

/**
 * Runs in a transaction. Advancing the clock locks the company until that commits, so rows become
 * visible in the order of their ticks, and a cursor never passes one that is yet to appear.
 */
export async function push(
  query: Query,
  companyId: number,
  seen: string | null,
  changes: readonly SoundChange[],
): Promise<Receipt | Reset> {
  const keys = changes.flatMap(change => change.rows.map(keyOf));
  const ticks = Math.max(keys.length, 1);
  const [times] = await query<{ serverTime: string; wallTime: number }>(sql`
    UPDATE companies SET clock = GREATEST(clock, ${NOW_MICROSECONDS}) + ${ticks}
    WHERE id = ${companyId} AND remembers(id, ${seen})
    RETURNING clock AS "serverTime", ${WALL_TIME} AS "wallTime"`);
  if (!times) return RESET;

  const stored = await readRows(query, companyId, keys);
  const { rows, rejected } = admitChanges(changes, stored, times.wallTime);
  const start = BigInt(times.serverTime) - BigInt(ticks);
  await query(sql`
    WITH logged AS (
      INSERT INTO pushes VALUES (${companyId}, ${start + 1n}, ${times.serverTime})
    ), counted AS (
      UPDATE companies SET row_count = row_count + ${countNew(rows, stored)} WHERE id = ${companyId}
    )
    INSERT INTO journal_rows (company_id, row_key, tick, body)
    SELECT ${companyId}, row_key, ${start} + place, body
    FROM unnest(${lines(rows.map(keyOf))}, ${lines(rows.map(row => JSON.stringify(packRow(row))))})
      WITH ORDINALITY AS pushed (row_key, body, place)
    ON CONFLICT (company_id, row_key) DO UPDATE SET tick = excluded.tick, body = excluded.body`);
  return { ...times, rejected };
}

/** An array of texts that hold no line break, as JSON does not. It needs no escaping this way. */
const lines = (texts: string[]) => sql`string_to_array(${texts.join('\n')}, chr(10))`;

function countNew(rows: Row[], stored: Row[]): number {
  const known = new Set(stored.map(keyOf));
  return rows.filter(row => !known.has(keyOf(row))).length;
}

type PageFacts = PulledPage['company'] &
  Pick<PulledPage, 'serverTime' | 'wallTime' | 'since' | 'more'> & { rows: string };

/** Gives the reply as JSON. It is one statement, so the clock and the rows are of one moment. */
export async function pull(query: Query, companyId: number, request: PullRequest): Promise<string> {
  const since = request.since ?? '0';
  const [facts] = await query<PageFacts>(sql`
    SELECT public_id AS id, name, row_count AS "rowCount", clock AS "serverTime",
      ${WALL_TIME} AS "wallTime", page.*, EXISTS (SELECT FROM rows_after(c.id, page.since, 1)) AS more
    FROM named_companies c, LATERAL (
      SELECT COALESCE(string_agg(body, ','), '') AS rows, COALESCE(max(tick), ${since}) AS since
      FROM rows_after(c.id, ${since}, ${request.limit})
    ) AS page
    WHERE c.id = ${companyId} AND remembers(c.id, ${request.seen})`);
  if (!facts) return JSON.stringify(RESET);

  const { id, name, rowCount, rows, ...place } = facts;
  const rest: Omit<PulledPage, 'rows'> = { company: { id, name, rowCount }, ...place };
  return `${JSON.stringify(rest).slice(0, -1)},"rows":[${rows}]}`;
}
