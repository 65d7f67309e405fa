import { v7 as uuid } from 'uuid';
import { markPending } from '../database/pending';
import { cylindersTouchedBy, refold } from '../database/refold';
import { writeRows } from '../database/rows';
import { Change } from './change';
import type { Journal } from './journal';
import { isUnlocked } from './managerLock';
import { refuse } from './refusal';

type Work<Input, Result> = (change: Change, input: Input) => Promise<Result> | Result;

/** One user action: one function, one SQLite transaction, one change waiting to sync. */
export interface Service<Input, Result> {
  (journal: Journal, input: Input): Promise<Result>;
  /** Gives the same result or refusal but stores nothing, and needs no name or PIN: for live hints. */
  preview(this: void, journal: Journal, input: Input): Promise<Result>;
}

export function service<Input, Result>(
  work: Work<Input, Result>,
  needsManager: (input: Input) => boolean = () => false,
): Service<Input, Result> {
  async function plan(change: Change, input: Input) {
    const result = await work(change, input);
    return { result, rows: await change.validateRows() };
  }

  async function save(journal: Journal, input: Input): Promise<Result> {
    if (journal.preferences.technician === '') refuse('needsTechnician');
    if (needsManager(input) && !isUnlocked(journal)) refuse('needsPin');

    const changeId = uuid();
    const { result, rows } = await journal.database.write(async db => {
      const planned = await plan(new Change(journal, db), input);
      if (planned.rows.length > 0) {
        await writeRows(db, planned.rows);
        await markPending(db, changeId, planned.rows);
        await refold(db, await cylindersTouchedBy(db, planned.rows));
      }
      return planned;
    });
    if (rows.length > 0) for (const listener of journal.saveListeners) listener(changeId);
    return result;
  }

  const preview = (journal: Journal, input: Input) =>
    journal.database.read(async db => (await plan(new Change(journal, db), input)).result);

  return Object.assign(save, { preview });
}

export const managerService = <Input, Result>(work: Work<Input, Result>) =>
  service(work, () => true);
