import type { Day } from '../domain/calendar';
import type { When } from '../domain/ledger/timing';
import { MAX_DELIVERY_LINES, type Cylinder } from '../domain/records';
import { tagKey } from '../domain/tags';
import type { Change } from './change';
import { reading } from './cylinderActions';
import type { CylinderInput } from './cylinders';
import type { Ledger } from './ledger';
import { locate, type Place } from './places';
import { refuse, underField } from './refusal';
import { service } from './service';
import { settleTerms, type Terms } from './stays';
import { requireFreeTag } from './tags';

export type NewCylinderLine = Omit<CylinderInput, 'place' | 'supplierId'>;

/** A cylinder that was returned or sent for reclamation. What is left out stays as it was. */
export type ReturningLine = { cylinderId: string } & Pick<
  CylinderInput,
  'refrigerantId' | 'grossLb'
> &
  Partial<Pick<Cylinder, 'ownership' | 'costUsd' | 'depositUsd' | 'rentalDueDate' | 'dotExpiry'>>;

export interface Delivery extends When {
  /** Null when cylinders come back from a reclaimer. */
  supplierId: string | null;
  reference: string | null;
  place: Place;
  lines: (NewCylinderLine | ReturningLine)[];
}

/** Receive stock and Receive again. All of a delivery is saved, or none of it. */
export const receiveStock = service(async (change, delivery: Delivery) => {
  const { lines, supplierId, reference } = delivery;
  if (lines.length === 0) refuse('deliveryIsEmpty');
  if (lines.length > MAX_DELIVERY_LINES) refuse('tooManyLines', { most: MAX_DELIVERY_LINES });
  const date = change.resolveWorkDate(delivery);
  const location = await locate(change, delivery.place);

  const received: Cylinder[] = [];
  for (const [index, line] of lines.entries()) {
    await underField(`lines.${index}`, async () => {
      const ledger =
        'cylinderId' in line
          ? await welcomeBack(change, line, delivery)
          : await enrol(change, line, supplierId, date);
      const { tag } = ledger.cylinder;
      const twin = received.findIndex(other => tagKey(other.tag) === tagKey(tag));
      if (twin >= 0) refuse('tagRepeated', { tag, line: twin + 1 }, 'tag');

      change.addEntry(
        ledger,
        {
          ...change.resolveMoment(ledger, delivery),
          ...location,
          ...reading(ledger, line.grossLb),
          kind: 'acquire',
          refrigerantId: (await change.gas(line.refrigerantId)).id,
          supplierId,
          reference,
          costUsd: line.costUsd ?? null,
        },
        `lines.${index}.grossLb`,
      );
      received.push(ledger.cylinder);
    });
  }
  return received;
});

/** A cylinder that is tagged may be overdue already, but not one that has just been delivered. */
async function termsOnArrival(change: Change, asked: Terms, date: Day): Promise<Terms> {
  const terms = await settleTerms(change, asked, date);
  if ((terms.rentalDueDate ?? date) < date) refuse('dueBeforeDelivery', { date }, 'rentalDueDate');
  return terms;
}

async function enrol(
  change: Change,
  line: NewCylinderLine,
  supplierId: string | null,
  date: Day,
): Promise<Ledger> {
  await requireFreeTag(change, line.tag);
  return change.createCylinder({
    ...line,
    ...(await termsOnArrival(change, { ...line, supplierId }, date)),
  });
}

async function welcomeBack(change: Change, line: ReturningLine, delivery: Delivery) {
  const ledger = await change.liveLedger(line.cylinderId);
  const { cylinder } = ledger;
  const moment = change.resolveMoment(ledger, delivery);
  await change.editCylinder(ledger, { dotExpiry: line.dotExpiry });

  // Coming back from the reclaimer continues a stay, on the terms that it had.
  if (ledger.stateAt(moment).status === 'returned') {
    const {
      ownership = cylinder.ownership,
      depositUsd = cylinder.depositUsd,
      rentalDueDate = null,
    } = line;
    const supplierId = delivery.supplierId ?? cylinder.supplierId;
    const asked = { ownership, depositUsd, rentalDueDate, supplierId };
    await change.editCylinder(ledger, {
      ...(await termsOnArrival(change, asked, moment.date)),
      costUsd: line.costUsd ?? null,
    });
  }
  return ledger;
}
