import fc from 'fast-check';
import { refusals } from '../../../src/i18n/en/refusals';
import { refusalMessage } from '../../../src/i18n/words';
import { Ledger } from '../../../src/services/ledger';
import type { Refusal } from '../../../src/services/refusal';
import { anyLedger, GRAVITIES } from '../../support/anyLedger';
import { refusalOf, requireWording } from '../../support/phone';
import { charge, officePhone } from '../../support/work';

// The other refusals' wording is checked by `refusalOf`, in the tests that cause them.
test('every fault can be put into words, in a new entry or in one that a change upsets', () => {
  const met = new Map<string, Refusal>();
  for (const { cylinder, entries } of fc.sample(anyLedger('c'), { seed: 1, numRuns: 600 })) {
    for (const entry of entries) {
      const ledger = new Ledger(
        cylinder,
        entries.filter(other => other !== entry),
        GRAVITIES,
      );
      ledger.add(entry);
      const objection = ledger.objection();
      if (objection) met.set(objection.code, objection);
    }
  }
  met.forEach(requireWording);

  const upsets = Object.keys(refusals).filter(code => code.startsWith('upsets_'));
  expect([...met.keys()].sort()).toEqual(
    upsets.flatMap(code => [code, code.replace('upsets_', '')]).sort(),
  );
});

test.each(['TB-0114', '$t(refusals.failed)', '$& {{tareLb}} <b>'])(
  'a message gives the figures, and the tag %j as it is',
  async tag => {
    const phone = await officePhone();
    const jug = await phone.tag({ tag, grossLb: 12_00 });
    expect(refusalMessage(await refusalOf(phone.order([charge(jug, 3_00)])))).toBe(
      `${tag} has only 2.00\u00a0lb left, so 3.00\u00a0lb can’t be charged from it.`,
    );
  },
);
