import { foreseeLines } from '../../../src/services/lineOutlook';
import type { OrderInput } from '../../../src/services/orders';
import { Refused, type Refusal } from '../../../src/services/refusal';
import { randomWork } from '../../support/randomWork';
import { officePhone, type OfficePhone } from '../../support/work';

const UUID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

const outcomeOf = (work: Promise<unknown>): Promise<{ result?: unknown; refusal?: Refusal }> =>
  work.then(
    result => ({ result }),
    error => (error instanceof Refused ? { refusal: error.refusal } : Promise.reject(error)),
  );

/** New records get new ids on every run. */
const withoutIds = (outcome: unknown) => JSON.parse(JSON.stringify(outcome).replace(UUID, 'id'));

const rowsEverWritten = ({ sqlite }: OfficePhone) => sqlite.execute('SELECT total_changes()', []);

test('a preview gives what the save then gives, and neither it nor a refusal writes anything', async () => {
  const phone = await officePhone();
  const work = randomWork(phone, 4);
  const refusals = new Set<string>();
  for (let count = 0; count < 300; count++) {
    const { preview, save } = await work.next();
    const written = await rowsEverWritten(phone);
    const foreseen = await outcomeOf(preview());
    expect(await rowsEverWritten(phone)).toEqual(written);

    expect(withoutIds(await outcomeOf(save()))).toEqual(withoutIds(foreseen));
    if (!foreseen.refusal) continue;
    refusals.add(foreseen.refusal.code);
    expect(await rowsEverWritten(phone)).toEqual(written);
  }
  expect(refusals.size).toBeGreaterThan(10);
});

test('an order form shows a line’s refusal exactly when saving would meet it', async () => {
  const phone = await officePhone();
  const work = randomWork(phone, 5);
  for (let count = 0; count < 300; count++) {
    const { name, input, save } = await work.next();
    const order = input as OrderInput;
    const outlooks = name === 'saveOrder' ? await foreseeLines(phone.journal, order) : null;
    const { refusal, result } = await outcomeOf(save());
    const isAboutOrder = refusal && !refusal.field?.startsWith('lines.');
    if (!outlooks || isAboutOrder) continue;

    const shown = outlooks.flatMap(outlook => outlook.refusal ?? []);
    if (refusal?.code === 'dotExpired') expect(outlooks.some(line => line.isDotExpired)).toBe(true);
    else if (refusal) expect(withoutIds(shown)).toContainEqual(withoutIds(refusal));
    else {
      expect(shown).toEqual([]);
      const { lb, after, unaccountedLb } = outlooks.at(-1)!.result!;
      const timeline = await phone.timeline(order.lines.at(-1)!.cylinderId);
      const saved = timeline.find(entry => entry.serviceOrderId === (result as { id: string }).id);
      expect(saved).toMatchObject({ lb, unaccountedLb, netLb: after.netLb });
    }
  }
});
