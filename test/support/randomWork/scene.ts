import sql, { raw } from 'sql-template-tag';
import { seededRandom } from '../../../dev/seededRandom';
import { CYLINDER_VIEWS, type CylinderView } from '../../../src/database/cylinders';
import { recordColumns } from '../../../src/database/rows';
import { dayOf, shiftDay } from '../../../src/domain/calendar';
import type { When } from '../../../src/domain/ledger/timing';
import type { RecordOf, Table } from '../../../src/domain/records';
import type { Journal } from '../../../src/services/journal';
import type { Place } from '../../../src/services/places';

/** Thrown when an action wants a record of a kind that the journal does not have yet. */
export class NothingToPick extends Error {}

/** Random choices among what a journal holds, in the order stored, so that a seed repeats. */
export function sceneOf(journal: Journal, seed: number) {
  const random = seededRandom(seed);
  const { read } = journal.database;
  let serial = 0;

  /** Mostly one that suits the action, and now and then one that should be refused. */
  function oneOf<Item>(items: Item[], suits: (item: Item) => boolean = () => true): Item {
    const choices = random.chance(0.92) ? items.filter(suits) : items;
    if (choices.length === 0) throw new NothingToPick();
    return random.pick(choices);
  }

  const record = async <T extends Table>(table: T, suits?: (record: RecordOf<T>) => boolean) =>
    oneOf(
      await read(db =>
        db.all<RecordOf<T>>(
          sql`SELECT ${recordColumns(table)} FROM ${raw(table)} ORDER BY rowid DESC LIMIT 40`,
        ),
      ),
      suits,
    );
  const inDays = (least: number, most: number) =>
    shiftDay(dayOf(journal.clock.now()), random.between(least, most));

  return {
    ...random,
    record,
    inDays,
    cylinder: async (suits?: (cylinder: CylinderView) => boolean) =>
      oneOf(await read(db => db.all<CylinderView>(sql`${CYLINDER_VIEWS} ORDER BY c.rowid`)), suits),
    name: (prefix: string) => `${prefix}-${seed}-${++serial}`,
    gas: () => random.pick(['r410a', 'r410a', 'r410a', 'r22', 'r22', 'r134a']),
    /** Usually now, and sometimes back-dated. */
    when(): When {
      if (random.chance(0.75)) return {};
      const time = random.chance(0.5) ? `${random.between(10, 19)}:00:00.000` : null;
      return { date: inDays(-40, -1), time };
    },
    async place(): Promise<Place> {
      if (random.chance(0.4)) return { at: 'shop' };
      if (random.chance(0.7)) return { at: 'truck', truck: `Truck ${random.between(1, 3)}` };
      return { at: 'site', siteId: (await record('sites')).id };
    },
  };
}

export type Scene = ReturnType<typeof sceneOf>;
