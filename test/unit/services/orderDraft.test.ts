import { readJournalId } from '../../../src/database/open';
import { weighCylinder } from '../../../src/services/cylinderActions';
import {
  discardOrderDraft,
  finishOrderDraft,
  keepOrderDraft,
  readOrderDraft,
  type FinishedOrder,
  type OrderText,
} from '../../../src/services/orderDraft';
import { refusalOf } from '../../support/phone';
import { officePhone, type OfficePhone } from '../../support/work';

let phone: OfficePhone;
let jug: string;
beforeEach(async () => {
  phone = await officePhone();
  jug = await phone.tag();
});

/** Keeps a charge from the book's 35.00 down to 31.5, and gives it as typed and as it is saved. */
async function keepCharge(isForOpenOrder = false) {
  const workplace = await phone.workplace();
  const open = isForOpenOrder ? await phone.order([], { ...workplace, keepOpen: true }) : null;
  const shared = { ...workplace, id: 'order-1', orderId: open?.id ?? null, keepOpen: true };
  const line = { entryId: 'line-1', kind: 'charge', cylinderId: jug } as const;
  const weights = {
    measureBy: 'scale',
    before: '35.00',
    beforeSource: 'book',
    after: '31.5',
    amount: '',
  } as const;
  const answers = { switchGas: false, asMixed: false, confirmExpired: false, beforeEntryId: null };
  const text: OrderText = {
    ...shared,
    journalId: await phone.read(readJournalId),
    date: 'Apr 15, 2027',
    time: '',
    technician: '',
    notes: '',
    lines: [{ ...line, ...weights, ...answers, leak: false, disposal: false }],
  };
  const order: FinishedOrder = {
    ...shared,
    lines: [{ ...line, measure: { afterGrossLb: 31_50 } }],
  };
  await keepOrderDraft(phone.journal, text);
  return { text, order };
}

describe.each([
  ['a new order', false],
  ['lines for an open order', true],
])('the draft of %s', (_name, isForOpenOrder) => {
  test('is kept until it is saved', async () => {
    const { text, order } = await keepCharge(isForOpenOrder);
    expect(await readOrderDraft(phone.journal)).toEqual(text);

    await finishOrderDraft(phone.journal, order);

    expect(await readOrderDraft(phone.journal)).toBeNull();
    expect(await phone.cylinder(jug)).toMatchObject({ netLb: 21_50 });
  });

  test('neither comes back nor saves twice when it could not be cleared', async () => {
    const { order } = await keepCharge(isForOpenOrder);
    const removal = jest
      .spyOn(phone.journal.storage, 'removeItem')
      .mockRejectedValue(new Error('Killed'));
    await finishOrderDraft(phone.journal, order);
    const waiting = await phone.waiting();
    await finishOrderDraft(phone.journal, order);
    removal.mockRestore();

    expect(await readOrderDraft(phone.journal)).toBeNull();
    expect(await phone.waiting()).toBe(waiting);
    expect(await phone.cylinder(jug)).toMatchObject({ netLb: 21_50 });
  });
});

test('a Before left to the book is the book’s at the moment of saving', async () => {
  const { order } = await keepCharge();
  await weighCylinder(phone.journal, { cylinderId: jug, grossLb: 33_00 });

  await finishOrderDraft(phone.journal, order);

  expect(await phone.latest(jug)).toMatchObject({ beforeGrossLb: 33_00, lb: 1_50, weighed: false });
});

test('a refused save keeps the draft', async () => {
  const { text, order } = await keepCharge();
  await weighCylinder(phone.journal, { cylinderId: jug, grossLb: 30_00 });

  expect(await refusalOf(finishOrderDraft(phone.journal, order))).toMatchObject({
    code: 'swapped_charge',
  });
  expect(await readOrderDraft(phone.journal)).toEqual(text);
});

test('a draft is not offered in another company’s journal', async () => {
  await keepCharge();
  const other = await officePhone();
  expect(await readOrderDraft({ ...other.journal, storage: phone.journal.storage })).toBeNull();
});

test('a write still under way does not bring back a discarded draft', async () => {
  const { text } = await keepCharge();
  const { storage } = phone.journal;
  const { setItem } = storage;
  storage.setItem = (...item) => new Promise(setImmediate).then(() => setItem(...item));
  await Promise.all([keepOrderDraft(phone.journal, text), discardOrderDraft(phone.journal)]);
  expect(await readOrderDraft(phone.journal)).toBeNull();
});
