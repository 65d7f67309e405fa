import { randomUUID } from 'node:crypto';
import { newCode } from '../../../server/src/codes';
import { admitChanges, screenChanges } from '../../../src/domain/admission';
import { createRow, keyOf, type Row } from '../../../src/domain/rows';
import { readSyncCode } from '../../../src/domain/syncCode';
import { SYNC_LIMITS, type PullRequest, type PushRequest } from '../../../src/domain/wire';
import { packRow } from '../../../src/domain/wireRows';
import type { Clock, SyncAccess } from '../../../src/platform';
import { SyncFailure } from '../../../src/sync/client';

const ADDRESS = 'https://sync.test';
const RESET = { reset: true } as const;

interface Company {
  id: string;
  code: string;
  clock: number;
  /** Every time that the clock has stood at. */
  times: number[];
  rows: Record<string, { tick: number; row: Row }>;
}

const overTheWire = <Value>(value: Value): Value => JSON.parse(JSON.stringify(value));

const remembers = (company: Company, seen: string | null) =>
  seen === null || company.times.includes(Number(seen));

/** The sync server in memory. `contract.ts` holds it to the real one's behaviour. */
export function memoryServer(clock: Clock = Date) {
  let companies: Company[] = [];
  // A test's clock may stand still, and a real one never shows one time on both sides of a restore.
  let lastTick = 0;

  function push(company: Company, { seen, changes }: PushRequest) {
    const rowCount = changes.reduce((sum, change) => sum + change.rows.length, 0);
    if (rowCount > SYNC_LIMITS.rowsPerPush) throw new SyncFailure('tooLarge');
    if (!remembers(company, seen)) return RESET;

    const { sound, rejected } = screenChanges(changes);
    const stored = Object.values(company.rows).map(({ row }) => row);
    const admitted = admitChanges(sound, stored, clock.now());
    for (const row of admitted.rows) company.rows[keyOf(row)] = { tick: ++lastTick, row };
    company.times.push((company.clock = ++lastTick));
    return {
      serverTime: String(company.clock),
      wallTime: clock.now(),
      rejected: [...rejected, ...admitted.rejected],
    };
  }

  function pull(company: Company, { since, seen, limit }: PullRequest) {
    if (!remembers(company, seen)) return RESET;
    const stored = Object.values(company.rows);
    const later = stored.filter(({ tick }) => tick > Number(since)).sort((a, b) => a.tick - b.tick);
    const page = later.slice(0, limit);
    const name = String(company.rows['settings/companyName'].row.fields.value);
    return {
      company: { id: company.id, name, rowCount: stored.length },
      rows: page.map(({ row }) => packRow(row)),
      since: String(page.at(-1)?.tick ?? Number(since)),
      more: later.length > limit,
      serverTime: String(company.clock),
      wallTime: clock.now(),
    };
  }

  function companyWith(code: string): Company {
    const company = companies.find(each => each.code === readSyncCode(code));
    if (!company) throw new SyncFailure('badCode');
    return company;
  }

  const access: SyncAccess = {
    serverAddress: ADDRESS,
    connect: ({ code }) => ({
      push: async request => overTheWire(push(companyWith(code), overTheWire(request))),
      pull: async request => overTheWire(pull(companyWith(code), request)),
    }),
  };

  return {
    access,
    async createCompany(name: string) {
      const company = { id: randomUUID(), code: newCode(), clock: 0, times: [], rows: {} };
      companies.push(company);
      const row = createRow('settings', { id: 'companyName', value: name }, clock.now());
      push(company, { seen: null, changes: [{ id: 'name', rows: [row] }] });
      return { address: ADDRESS, code: company.code };
    },
    rotate: (code: string) => ({ address: ADDRESS, code: (companyWith(code).code = newCode()) }),
    /** Gives a function that puts the server back as it is now. */
    backUp() {
      const backup = overTheWire(companies);
      return () => void (companies = overTheWire(backup));
    },
  };
}
