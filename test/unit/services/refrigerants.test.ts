import { listRefrigerants } from '../../../src/database/refrigerants';
import { addRefrigerant } from '../../../src/services/refrigerants';
import { refusalOf } from '../../support/phone';
import { officePhone, type OfficePhone } from '../../support/work';

let phone: OfficePhone;
beforeEach(async () => void (phone = await officePhone()));

const add = (code: string) =>
  addRefrigerant(phone.journal, {
    code,
    safetyClass: 'A1',
    specificGravity: null,
    pricePerLb: null,
    costPerLb: null,
  });

test('a new phone has the starters, with no prices and no change waiting', async () => {
  const gases = await phone.read(listRefrigerants);
  expect(gases).toHaveLength(12);
  for (const gas of gases) expect(gas).toMatchObject({ pricePerLb: null, costPerLb: null });
  expect(await phone.waiting()).toBe(0);
});

test('an added gas gets the id that any phone would give it, and is listed by number', async () => {
  expect(await add('r 290')).toMatchObject({ id: 'r290', code: 'R-290' });
  const codes = (await phone.read(listRefrigerants)).map(gas => gas.code);
  expect(codes.slice(0, 6)).toEqual(['R-22', 'R-32', 'R-123', 'R-134a', 'R-290', 'R-404A']);
  expect(codes.at(-1)).toBe('MIXED');
});

test.each([
  ['410a', 'R-410A'],
  ['134', 'R-134a'],
  ['mixed', 'MIXED'],
])('%j is already there as %s', async (typed, code) => {
  expect(await refusalOf(add(typed))).toEqual({
    code: 'refrigerantExists',
    values: { code },
    field: 'code',
  });
});

test('R-600 can be added beside its isomer R-600a', async () => {
  await add('R-600a');
  expect(await add('R-600')).toMatchObject({ id: 'r600', code: 'R-600' });
});

test('a trade name is not a code', async () => {
  expect(await refusalOf(add('Puron'))).toMatchObject({
    code: 'notARefrigerantCode',
    field: 'code',
  });
});
