import { readCylinder } from '../../src/database/cylinders';
import { listEntries } from '../../src/database/entries';
import { refusals } from '../../src/i18n/en/refusals';
import { refusalMessage } from '../../src/i18n/words';
import type { KeyValueStore } from '../../src/platform';
import { tagCylinder, type CylinderInput } from '../../src/services/cylinders';
import { openJournal } from '../../src/services/journal';
import type { LineInput } from '../../src/services/lines';
import { saveOrder, type OrderInput } from '../../src/services/orders';
import { savePreferences } from '../../src/services/preferences';
import { Refused, type Refusal } from '../../src/services/refusal';
import { addSite } from '../../src/services/sites';
import { memorySqlite } from './sqlite';

export function memoryStorage(values = new Map<string, string>()): KeyValueStore {
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async key => void values.delete(key),
  };
}

/** A full 25 lb jug of R-410A with a 10 lb tare. */
export const JUG: CylinderInput = {
  tag: 'JUG-1',
  type: 'disposable',
  refrigerantId: 'r410a',
  capacityLb: 25_00,
  tareLb: 10_00,
  grossLb: 35_00,
  waterCapacityLb: null,
  ownership: 'owned',
  supplierId: null,
  costUsd: null,
  depositUsd: null,
  rentalDueDate: null,
  dotExpiry: null,
  place: { at: 'shop' },
};

/** An empty recovery cylinder for R-410A with a 17 lb tare and room for 22 lb. */
export const TANK: CylinderInput = {
  ...JUG,
  tag: 'TANK-1',
  type: 'recovery',
  capacityLb: 22_00,
  tareLb: 17_00,
  grossLb: 17_00,
};

/** A phone with a new journal on real SQLite, a named technician and a clock that the test moves. */
export async function testPhone(localTime = '2027-04-15T10:00') {
  let now = new Date(localTime).getTime();
  const sqlite = await memorySqlite();
  const parts = {
    openSqlite: async () => sqlite,
    storage: memoryStorage(),
    clock: { now: () => now },
  };
  const journal = await openJournal(parts);
  await savePreferences(journal, { technician: 'Dana' });
  const { read } = journal.database;

  const site = (name = 'Elm Dental') =>
    addSite(journal, { name, address: '220 Elm St', lat: null, lng: null, notes: '' });
  let usualSite: ReturnType<typeof site> | undefined;

  return {
    journal,
    parts,
    sqlite,
    read,
    site,
    setTime: (time: string) => void (now = new Date(time).getTime()),
    wait: (milliseconds: number) => void (now += milliseconds),
    /** As if the manager PIN had just been entered. */
    unlock: () => void (journal.unlockedAt = now),
    tag: async (input: Partial<Parameters<typeof tagCylinder>[1]> = {}) =>
      (await tagCylinder(journal, { ...JUG, ...input })).id,
    order: async (lines: LineInput[], rest: Partial<OrderInput> = {}) =>
      saveOrder(journal, {
        equipmentId: null,
        lines,
        ...rest,
        siteId: rest.siteId ?? (await (usualSite ??= site())).id,
      }),
    cylinder: async (id: string) => (await read(db => readCylinder(db, id)))!,
    /** Newest first. */
    timeline: async (cylinderId: string) =>
      (await read(db => listEntries(db, { cylinderId }))).items,
  };
}

export type TestPhone = Awaited<ReturnType<typeof testPhone>>;

/** Fails if a refusal lacks a value that its message needs. */
export function requireWording(refusal: Refusal): Refusal {
  const values: Refusal['values'] = { ...refusal.values, entry: refusal.values.action ?? null };
  for (const [, name = ''] of refusals[refusal.code].matchAll(/{{(\w+)/g)) {
    if ((values[name] ?? '') === '') throw new Error(`${refusal.code} has no ${name}`);
  }
  const message = refusalMessage(refusal);
  if (/NaN|undefined|journal\.action/.test(message)) throw new Error(`Garbled: ${message}`);
  return refusal;
}

/** The refusal that a save ends in. Fails if the save goes through. */
export async function refusalOf(save: Promise<unknown>) {
  const error = await save.then(
    () => new Error('Expected a refusal, but it was saved'),
    (thrown: unknown) => thrown,
  );
  if (error instanceof Refused) return requireWording(error.refusal);
  throw error;
}
