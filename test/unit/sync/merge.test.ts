import fc from 'fast-check';
import { merge } from '../../../src/domain/merge';
import { editRow, lowerFutureStamps, stampOf, type Row } from '../../../src/domain/rows';
import { packRow, readWireRow } from '../../../src/domain/wireRows';
import { entryRow, siteRow, STAMP, voided } from '../../support/sync/samples';

const edit = fc.record(
  {
    name: fc.constantFrom('', 'A', 'b', '10'),
    status: fc.constantFrom('open', 'closed', 'void'),
    later: fc.constantFrom(null, false, true, 0, 9, '9'),
  },
  { requiredKeys: [] },
);

/** One phone's copy of a row, after edits whose stamps often tie. */
const copyOf = (start: Row) =>
  fc
    .array(fc.tuple(edit, fc.nat(3)), { maxLength: 3 })
    .map(edits => edits.reduce((row, [fields, at]) => editRow(row, fields, STAMP + at), start));

test.each(['sites', 'serviceOrders'] as const)(
  'copies of %s merge to one row in any order, any number of times',
  table => {
    const copy = copyOf({ ...siteRow(), table });
    fc.assert(
      fc.property(copy, copy, copy, (a, b, c) => {
        const merged = merge(a, b);
        expect(merge(b, a)).toEqual(merged);
        expect(merge(merged, b)).toEqual(merged);
        expect(merge(merged, c)).toEqual(merge(a, merge(b, c)));
      }),
      { seed: 1, numRuns: 500 },
    );
  },
);

test('the later stamp wins each field, and a tie goes to the greater value', () => {
  const site = siteRow();
  const merged = merge(
    editRow(site, { name: 'Zebra', notes: 'Ladder' }, STAMP + 1),
    editRow(editRow(site, { notes: 'Roof key' }, STAMP + 1), { name: 'Aardvark' }, STAMP + 2),
  );
  expect(merged).toMatchObject({
    fields: { name: 'Aardvark', notes: 'Roof key' },
    updatedAt: STAMP + 2,
  });
});

test('a void outlasts a later copy without it, even after its stamp was lowered', () => {
  const entry = entryRow({}, STAMP + 9e9);
  const lowered = lowerFutureStamps(voided(entry, 'Lee'), STAMP);
  expect(lowered.updatedAt).toBeLessThan(entry.updatedAt);
  expect(merge(entry, lowered).fields).toEqual(lowered.fields);
  expect(merge(lowered, entry).fields).toEqual(lowered.fields);
});

test('closing an order on another phone does not undo its void', () => {
  const order: Row = { table: 'serviceOrders', id: 'a', fields: { status: 'open' }, updatedAt: 1 };
  const merged = merge(
    editRow(order, { status: 'void' }, 2),
    editRow(order, { status: 'closed' }, 3),
  );
  expect(merged.fields.status).toBe('void');
});

test('lowering leaves alone the stamps that the server would take', () => {
  const near = editRow(siteRow(), { name: 'Near' }, STAMP + 60_005);
  const row = lowerFutureStamps(editRow(near, { notes: 'Far' }, STAMP + 60_006), STAMP + 5);
  const stamps = ['address', 'name', 'notes'].map(field => stampOf(row, field) - STAMP);
  expect(stamps).toEqual([0, 60_005, 5]);
  expect(row.updatedAt).toBe(STAMP + 60_005);
});

test('an entry travels without its unused fields, and arrives whole', () => {
  const entry = voided(entryRow({ lb: 0, pricePerLb: 0 }), 'Lee');
  expect(packRow(entry).fields).not.toHaveProperty('supplierId');
  expect(readWireRow(JSON.parse(JSON.stringify(packRow(entry))))).toEqual(entry);
});
