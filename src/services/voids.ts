import type { CylinderState } from '../domain/ledger/types';
import type { Entry } from '../domain/records';
import type { Weight } from '../domain/weight';
import { readEntryRecords } from '../database/entries';
import type { Change } from './change';
import type { Ledger } from './ledger';
import { refuse } from './refusal';
import { managerService } from './service';
import { termsOf } from './stays';

/** What mending the past does to a cylinder today, for the confirmation. */
export interface Consequence {
  cylinderId: string;
  tag: string;
  before: CylinderState;
  after: CylinderState;
  /** After a later reading the balance stays as it is, and this changes instead. */
  unaccountedChangeLb: Weight;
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
  return {
    cylinderId,
    tag,
    before,
    after: ledger.state(),
    unaccountedChangeLb: unaccountedIn(ledger) - unaccountedBefore,
  };
}

/** Loads an entry that a manager may void or correct. */
export async function findMendable(
  change: Change,
  id: string,
): Promise<{ entry: Entry; ledger: Ledger }> {
  const entry = await change.find('transactions', id);
  if (entry.voided) refuse('alreadyVoided');
  return { entry, ledger: await change.liveLedger(entry.cylinderId) };
}

export const voidEntry = managerService(
  async (change, { id, reason }: { id: string; reason: string }) => {
    const { entry, ledger } = await findMendable(change, id);
    if (entry.kind === 'acquire' && ledger.fold().steps[0]?.entry.id === id) {
      refuse('firstEntry', { tag: ledger.cylinder.tag });
    }
    return consequenceOf(ledger, async () => {
      await change.voidEntry(ledger, entry, reason);
      // The stay that the entry ended goes on, on the terms that it had.
      if (entry.ownership)
        await change.editCylinder(ledger, termsOf({ ...entry, ownership: entry.ownership }));
    });
  },
);

export const voidOrder = managerService(
  async (change, { id, reason }: { id: string; reason: string }) => {
    if ((await change.find('serviceOrders', id)).status === 'void') refuse('alreadyVoided');
    await change.edit('serviceOrders', id, { status: 'void', voidReason: reason });

    const lines = (await readEntryRecords(change.db, { serviceOrderId: id })).filter(
      line => !line.voided,
    );
    const consequences: Consequence[] = [];
    for (const cylinderId of new Set(lines.map(line => line.cylinderId))) {
      const ledger = await change.liveLedger(cylinderId);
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
