import { randomUUID } from 'node:crypto';
import { UNUSED_ENTRY_FIELDS } from '../../../src/domain/ledger/entries';
import type { Entry, Site } from '../../../src/domain/records';
import { createRow, editRow, type Row } from '../../../src/domain/rows';
import type { PulledPage, PullRequest, Receipt, WireChange } from '../../../src/domain/wire';
import { packRow, unpackRow } from '../../../src/domain/wireRows';
import type { SyncClient } from '../../../src/sync/client';

/** In the past by any clock that a test runs on. */
export const STAMP = Date.UTC(2020, 0, 1);

export const siteRow = (fields: Partial<Site> = {}, stamp = STAMP) =>
  createRow(
    'sites',
    {
      ...{ id: randomUUID(), name: 'Elm Dental', address: '220 Elm St', notes: '' },
      ...{ lat: null, lng: null, deleted: false, ...fields },
    },
    stamp,
  );

export const entryRow = (fields: Partial<Entry> = {}, stamp = STAMP) =>
  createRow(
    'transactions',
    {
      ...UNUSED_ENTRY_FIELDS,
      ...{ id: randomUUID(), cylinderId: 'jug', refrigerantId: 'r410a', technician: 'Dana' },
      ...{ date: '2020-01-01', time: '09:00:00.000', createdAt: '2020-01-01T09:00:00.000Z' },
      ...{ kind: 'charge', lb: 3_50, ...fields },
    },
    stamp,
  );

export const voided = (entry: Row, voidedBy: string, stamp = STAMP + 1) =>
  editRow(
    entry,
    { voided: true, voidedBy, voidedAt: '2020-01-02T09:00:00.000Z', voidReason: `By ${voidedBy}` },
    stamp,
  );

export const changeOf = (...rows: Row[]): WireChange => ({
  id: randomUUID(),
  rows: rows.map(packRow),
});

/** A client's calls in short, for tests that expect no reset. */
export function caller(client: SyncClient) {
  const push = async (...changes: WireChange[]) =>
    (await client.push({ seen: null, changes })) as Receipt;
  const pull = async (request: Partial<PullRequest> = {}) =>
    (await client.pull({ since: null, seen: null, limit: 1000, ...request })) as PulledPage;

  /** Every row but the company's settings, in the order pulled. */
  async function records(since: string | null = null): Promise<Row[]> {
    const page = await pull({ since });
    const rows = (page.rows as Row[]).filter(row => row.table !== 'settings').map(unpackRow);
    return page.more ? [...rows, ...(await records(page.since))] : rows;
  }
  return { client, push, pull, records };
}
