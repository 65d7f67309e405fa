import { readEntryRecords } from '../database/entries';
import { liveEntries } from '../domain/ledger/entries';
import type { CylinderState } from '../domain/ledger/types';
import type { Entry } from '../domain/records';
import type { Weight } from '../domain/weight';
import type { Change } from './change';
import type { Ledger } from './ledger';
import { refuse } from './refusal';
import { managerService } from './service';
import { isLatestArrival, undoArrival } from './stays';

/** What mending the past does to a cylinder today, for the confirmation. */
export interface Consequence {
  cylinderId: string;
  tag: string;
  before: CylinderState;
  after: CylinderState;
  /** After a later reading the balance stays as it is, and this changes instead. */
  unaccountedChangeLb: Weight;
  /** All of the cylinder's gaps together, after that change. */
  unaccountedLb: Weight;
}

const unaccountedIn = (ledger: Ledger) =>
  ledger.fold().steps.reduce((sum, step) => sum + step.unaccountedLb, 0);

export async function consequenceOf(
  ledger: Ledger,
  mend: () => Promise<unknown>,
): Promise<Consequence> {
  const { id: cylinderId, tag } = ledger.cylinder;
  const [before, unaccountedBefore] = [ledger.state(), unaccountedIn(ledger)];
  await mend();
  const unaccountedLb = unaccountedIn(ledger);
  return {
    cylinderId,
    tag,
    before,
    after: ledger.state(),
    unaccountedChangeLb: unaccountedLb - unaccountedBefore,
    unaccountedLb,
  };
}

/** Loads an entry that a manager may void or correct. */
export async function findMendable(
  change: Change,
  id: string,
): Promise<{ entry: Entry; ledger: Ledger }> {
  const entry = await change.find('transactions', id);
  if (entry.voided) refuse('alreadyVoided');
  const ledger = await change.ledger(entry.cylinderId);
  // A deleted cylinder's past can be mended, but only Restore undoes the deletion.
  if (entry.subkind === 'delete' && ledger.cylinder.deleted)
    refuse('recordDeleted', { name: ledger.cylinder.tag });
  return { entry, ledger };
}

export const voidEntry = managerService(
  async (change, { id, reason }: { id: string; reason: string }) => {
    const { entry, ledger } = await findMendable(change, id);
    if (liveEntries(ledger.entries)[0]?.id === id && entry.kind === 'acquire')
      refuse('firstEntry', { tag: ledger.cylinder.tag });
    const wasArrival = isLatestArrival(ledger, id);
    return consequenceOf(ledger, async () => {
      await change.voidEntry(ledger, entry, reason);
      if (wasArrival) await undoArrival(change, ledger, entry);
    });
  },
);

export const voidOrder = managerService(
  async (change, { id, reason }: { id: string; reason: string }) => {
    if ((await change.find('serviceOrders', id)).status === 'void') refuse('alreadyVoided');
    await change.edit('serviceOrders', id, { status: 'void', ...change.voiding(reason) });

    const lines = (await readEntryRecords(change.db, { serviceOrderId: id })).filter(
      line => !line.voided,
    );
    const consequences: Consequence[] = [];
    for (const cylinderId of new Set(lines.map(line => line.cylinderId))) {
      const ledger = await change.ledger(cylinderId);
      consequences.push(
        await consequenceOf(ledger, async () => {
          for (const line of lines)
            if (line.cylinderId === cylinderId) await change.voidEntry(ledger, line, reason);
        }),
      );
    }
    return consequences;
  },
);
