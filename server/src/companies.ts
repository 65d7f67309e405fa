import sql from 'sql-template-tag';
import type { SettingKey } from '../../src/domain/records';
import { createRow, editRow, keyOf } from '../../src/domain/rows';
import { hashOf } from './codes';
import { push, readRows, WALL_TIME } from './journal';
import type { Query } from './postgres';

export interface CompanySummary {
  id: number;
  publicId: string;
  name: string;
  rowCount: number;
  lastPushAt: Date;
}

export const listCompanies = (query: Query) =>
  query<CompanySummary>(sql`
    SELECT id, public_id AS "publicId", name, row_count AS "rowCount",
      to_timestamp(clock / 1000000) AS "lastPushAt"
    FROM named_companies ORDER BY id`);

export async function findCompanyId(query: Query, code: string): Promise<number | null> {
  const [company] = await query<{ id: number }>(
    sql`SELECT id FROM companies WHERE code_hash = ${hashOf(code)}`,
  );
  return company?.id ?? null;
}

export const setCode = (query: Query, companyId: number, code: string) =>
  query(sql`UPDATE companies SET code_hash = ${hashOf(code)} WHERE id = ${companyId}`);

/** Runs in a transaction. */
export async function createCompany(query: Query, name: string, code: string): Promise<number> {
  const [company] = await query<{ id: number }>(
    sql`INSERT INTO companies (code_hash) VALUES (${hashOf(code)}) RETURNING id`,
  );
  if (!company) throw new Error('The company was not stored');
  await writeSetting(query, company.id, 'companyName', name);
  return company.id;
}

/** Runs in a transaction. Changes a setting as a phone would, so that every phone pulls it. */
export async function writeSetting(
  query: Query,
  companyId: number,
  id: SettingKey,
  value: string | null,
): Promise<void> {
  const [locked] = await query<{ now: number }>(
    sql`SELECT ${WALL_TIME} AS now FROM companies WHERE id = ${companyId} FOR UPDATE`,
  );
  if (!locked) throw new Error(`There is no company ${companyId}`);
  const [held] = await readRows(query, companyId, [keyOf({ table: 'settings', id })]);
  const row = held
    ? editRow(held, { value }, locked.now)
    : createRow('settings', { id, value }, locked.now);
  const receipt = await push(query, companyId, null, [{ id, rows: [row] }]);
  if ('reset' in receipt || receipt.rejected.length > 0)
    throw new Error("The setting was last changed in the future. Check PostgreSQL's clock.");
}
