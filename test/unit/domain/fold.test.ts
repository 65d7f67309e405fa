import fc from 'fast-check';
import { isOnHand } from '../../../src/domain/fill';
import { fold } from '../../../src/domain/ledger/fold';
import { anyLedger, GRAVITIES } from '../../support/anyLedger';
import { forAll } from '../../support/properties';

const ledgers = anyLedger('c');

test('the order in which entries arrived makes no difference', () => {
  const shuffled = ledgers.chain(ledger =>
    fc
      .shuffledSubarray(ledger.entries, { minLength: ledger.entries.length })
      .map(arrived => ({ ...ledger, arrived })),
  );
  forAll(shuffled, ({ cylinder, entries, arrived }) =>
    expect(fold(cylinder, arrived, GRAVITIES)).toEqual(fold(cylinder, entries, GRAVITIES)),
  );
});

test('a voided entry might as well never have been written', () => {
  forAll(ledgers, ({ cylinder, entries }) => {
    const unvoided = entries.filter(entry => !entry.voided);
    expect(fold(cylinder, entries, GRAVITIES)).toEqual(fold(cylinder, unvoided, GRAVITIES));
  });
});

test('steps never go back in time, even from an opening dated after them', () => {
  forAll(ledgers, ({ cylinder, entries }) => {
    const dates = fold(cylinder, entries, GRAVITIES).steps.map(step => step.date);
    expect(dates).toEqual([...dates].sort());
  });
});

test('a cylinder that is away holds nothing, and only a receipt brings it back', () => {
  forAll(ledgers, ({ cylinder, entries }) => {
    for (const { entry, before, after } of fold(cylinder, entries, GRAVITIES).steps) {
      if (!isOnHand(after.status)) expect(after.netLb).toBe(0);
      else if (!isOnHand(before.status)) expect(entry.kind).toBe('acquire');
    }
  });
});

test('a charge, a recovery or a shipment counts as written, whatever is wrong around it', () => {
  forAll(ledgers, ({ cylinder, entries }) => {
    for (const { entry, movedLb, refrigerantId } of fold(cylinder, entries, GRAVITIES).steps) {
      if (['charge', 'recover', 'reclaim'].includes(entry.kind))
        expect([movedLb, refrigerantId]).toEqual([entry.lb, entry.refrigerantId]);
    }
  });
});
