import { createCompany, findCompanyId, listCompanies } from '../../server/src/companies';
import { push } from '../../server/src/journal';
import type { Postgres } from '../../server/src/postgres';
import { createDatabase } from '../../src/database/connection';
import { listPendingIds, readPending } from '../../src/database/pending';
import { memoryStorage } from '../../test/support/phone';
import { memorySqlite } from '../../test/support/sqlite';
import { writeDemoCompany } from '.';
import { DEMO_COMPANY, DEMO_SYNC_CODE } from './logins';

const NO_LIMIT = -1;

async function createDemoCompany(postgres: Postgres): Promise<number> {
  const sqlite = await memorySqlite();
  await writeDemoCompany(sqlite, memoryStorage());
  const changes = await createDatabase(sqlite).read(async db =>
    readPending(db, await listPendingIds(db, { most: NO_LIMIT, withRejected: false }), Infinity),
  );
  return postgres.transaction(async query => {
    const id = await createCompany(query, DEMO_COMPANY, DEMO_SYNC_CODE);
    await push(query, id, null, changes);
    return id;
  });
}

/**
 * Writes the demo on the server, once and whole, and gives the id that phones know it by. Browsers
 * only pull it, so no number of them can double it.
 */
export async function ensureDemoCompany(postgres: Postgres): Promise<string | undefined> {
  const id =
    (await findCompanyId(postgres.query, DEMO_SYNC_CODE)) ?? (await createDemoCompany(postgres));
  return (await listCompanies(postgres.query)).find(company => company.id === id)?.publicId;
}
