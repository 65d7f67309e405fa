import sql, { raw } from 'sql-template-tag';
import { isOpenRental } from '../domain/alerts';
import { isOnHand } from '../domain/fill';
import { FOLDED_FIELDS, type FoldedEntry } from '../domain/ledger/entries';
import { fold, weightAlertOf } from '../domain/ledger/fold';
import type { CylinderState, Gravities, Step } from '../domain/ledger/types';
import type { Cylinder } from '../domain/records';
import type { Row } from '../domain/rows';
import { nameKey, searchKey } from '../domain/text';
import type { Db } from './connection';
import { upsert, valuesOf } from './fragments';
import { readRefrigerantsById } from './refrigerants';
import { recordColumns } from './rows';

interface KeyedEntry extends FoldedEntry {
  entryKey: number;
  /** The entry's current `effects` row as a JSON array of `EFFECT_COLUMNS`, or null if it has none. */
  storedEffect: string | null;
}

// Bounds the entries held in memory when a first sync refolds a whole journal.
const CYLINDERS_PER_BATCH = 100;

const STATE_COLUMNS = [
  'netLb',
  'status',
  'heldSince',
  'locationType',
  'locationLabel',
  'locationSiteId',
] as const;
const stateValues = (state: CylinderState) => STATE_COLUMNS.map(column => state[column]);

const CYLINDER_COLUMNS = [
  ...['cylinderId', 'refrigerantId', 'limitLb', 'isOnHand', 'isRecovery', 'isOpenRental'],
  ...['weightAlert', 'lastEntryAt', 'locationSearchKey', 'locationNameKey', ...STATE_COLUMNS],
];
const buildCylinderStateRow = (cylinder: Cylinder, state: CylinderState, last?: FoldedEntry) => [
  cylinder.id,
  state.refrigerantId,
  state.limitLb,
  isOnHand(state.status),
  cylinder.type === 'recovery',
  isOpenRental(cylinder.ownership, state.status),
  weightAlertOf(cylinder, state),
  last ? `${last.date} ${last.time}` : '',
  searchKey(state.locationLabel ?? ''),
  nameKey(state.locationLabel ?? ''),
  ...stateValues(state),
];

const EFFECT_COLUMNS = [
  ...['entryKey', 'position', 'date', 'nextDate', 'refrigerantId', 'heading', 'movedLb'],
  ...['unaccountedLb', 'otherGasId', 'otherGasLb', 'heldGasId', ...STATE_COLUMNS],
];
const buildEffectRow = (step: Step<KeyedEntry>, position: number, steps: Step[]) => [
  step.entry.entryKey,
  position,
  step.date,
  steps[position + 1]?.date,
  step.refrigerantId,
  step.heading,
  step.movedLb,
  step.unaccountedLb,
  step.otherGas?.refrigerantId,
  step.otherGas?.unaccountedLb,
  step.after.refrigerantId,
  ...stateValues(step.after),
];

/** Folds these cylinders' ledgers again and stores the results, which lists and reports sum. */
export async function refold(db: Db, cylinderIds: readonly string[]): Promise<void> {
  if (cylinderIds.length === 0) return;
  const gravities = await readRefrigerantsById(db);
  for (let start = 0; start < cylinderIds.length; start += CYLINDERS_PER_BATCH) {
    await refoldBatch(db, cylinderIds.slice(start, start + CYLINDERS_PER_BATCH), gravities);
  }
}

async function refoldBatch(db: Db, ids: readonly string[], gravities: Gravities): Promise<void> {
  const cylinders = await db.all<Cylinder>(
    sql`SELECT ${recordColumns('cylinders')} FROM cylinders WHERE id IN ${valuesOf(ids)}`,
  );
  const entries = await db.all<KeyedEntry>(sql`
    SELECT entryKey, ${raw(FOLDED_FIELDS.join())},
      (SELECT json_array(${raw(EFFECT_COLUMNS.join())}) FROM effects WHERE entryKey = t.entryKey) AS storedEffect
    FROM transactions t WHERE cylinderId IN ${valuesOf(ids)}`);
  const ledgers = new Map<string, KeyedEntry[]>(cylinders.map(({ id }) => [id, []]));
  for (const entry of entries) ledgers.get(entry.cylinderId)?.push(entry);

  const states: unknown[][] = [];
  const changedEffects: unknown[][] = [];
  const uncountedEntryKeys = new Set(entries.map(entry => entry.entryKey));
  for (const cylinder of cylinders) {
    const { steps, state } = fold(cylinder, ledgers.get(cylinder.id) ?? [], gravities);
    if (state) states.push(buildCylinderStateRow(cylinder, state, steps.at(-1)?.entry));
    steps.forEach((step, position) => {
      const effect = buildEffectRow(step, position, steps);
      // Appending an entry changes two effects, however long the ledger is.
      if (JSON.stringify(effect) !== step.entry.storedEffect) changedEffects.push(effect);
      uncountedEntryKeys.delete(step.entry.entryKey);
    });
  }

  await db.run(sql`DELETE FROM cylinderStates WHERE cylinderId IN ${valuesOf(ids)}`);
  if (uncountedEntryKeys.size > 0)
    await db.run(sql`DELETE FROM effects WHERE entryKey IN ${valuesOf([...uncountedEntryKeys])}`);
  await upsert(db, 'cylinderStates', CYLINDER_COLUMNS, states);
  await upsert(db, 'effects', EFFECT_COLUMNS, changedEffects);
}

/** The cylinders whose folds these rows bear on. */
export async function cylindersTouchedBy(db: Db, rows: readonly Row[]): Promise<string[]> {
  const ids = new Set<string>();
  const gases: string[] = [];
  for (const { table, id, fields } of rows) {
    if (table === 'cylinders') ids.add(id);
    if (table === 'transactions') ids.add(String(fields.cylinderId));
    if (table === 'refrigerants') gases.push(id);
  }
  if (gases.length > 0) {
    // A recovery cylinder's limit, now or in its past, depends on the gravity of the gas that it held.
    const holders = await db.all<{ id: string }>(sql`
      SELECT id FROM cylinders c WHERE type = 'recovery' AND waterCapacityLb IS NOT NULL AND EXISTS (
        SELECT 1 FROM transactions WHERE cylinderId = c.id AND refrigerantId IN ${valuesOf(gases)})`);
    for (const { id } of holders) ids.add(id);
  }
  return [...ids];
}
