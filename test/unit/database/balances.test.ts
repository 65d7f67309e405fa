import fc from 'fast-check';
import { refold } from '../../../src/database/refold';
import { writeRows } from '../../../src/database/rows';
import { createRow } from '../../../src/domain/rows';
import { readStock } from '../../../src/database/balances';
import { anyLedger } from '../../support/anyLedger';
import { expectBalancesToAddUp } from '../../support/balances';
import { TANK, testPhone } from '../../support/phone';

test('every gas’s balance adds up for any entries at all, faulty ones included', async () => {
  const addsUp = fc.asyncProperty(anyLedger('a'), anyLedger('b'), async (...ledgers) => {
    const phone = await testPhone();
    const rows = ledgers.flatMap(({ cylinder, entries }) => [
      createRow('cylinders', cylinder, 1),
      ...entries.map(entry => createRow('transactions', entry, 1)),
    ]);
    await phone.journal.database.write(async db => {
      await writeRows(db, rows);
      await refold(db, ['a', 'b']);
    });
    await expectBalancesToAddUp(phone, '2027-01', '2027-04');
  });
  await fc.assert(addsUp, { seed: 1, numRuns: 100 });
});

test('recovered gas is counted apart from stock', async () => {
  const phone = await testPhone();
  await phone.tag();
  await phone.tag({ ...TANK, grossLb: 21_00 });
  expect(await phone.read(readStock)).toEqual([
    {
      refrigerantId: 'r410a',
      stockLb: 25_00,
      recoveredLb: 4_00,
      supplyCylinders: 1,
      recoveryCylinders: 1,
    },
  ]);
});
