import fc from 'fast-check';
import {
  formatWeight,
  formatWeightChange,
  MAX_WEIGHT,
  parseWeight,
  splitPoundsOunces,
} from '../../../src/domain/weight';
import { forAll } from '../../support/properties';

test.each([
  ...['3.5', '3,5', ' 3.50 lb', '3.5LBS', '3.5 lbs.', '3.5 pounds', '3.5#', '03.500', '３．５'],
  ...['3 lb 8 oz', '3#8', '3lb8oz', '3 lb 8', '3 lb, 8 oz', '3lb,8oz', '3lb-8oz', '3 lb. 8 oz.'],
  ...['3 pounds and 8 ounces', '3 8 oz', '56 oz', '3.5\u00a0lb', '\u200e3.5\n'],
])('%j is 3.50 lb', typed => {
  expect(parseWeight(typed)).toEqual({ ok: true, value: 3_50 });
});

test.each([
  ['.5', 50],
  [',5', 50],
  ['5.', 5_00],
  ['0', 0],
  ['0,500', 50],
  ['1,250', 1250_00],
  ['1,250.75', 1250_75],
  ['9999.99', MAX_WEIGHT],
  ['1.005', 1_01],
  ['1.0049', 1_00],
  ['0.999', 1_00],
  ['2 lb 10 oz', 2_63],
  ['2 oz', 13],
  ['3 lb 15.9 oz', 3_99],
  ['3 lb 7,5 oz', 3_47],
  ['3.5 lb 0 oz', 3_50],
])('%j is %i hundredths', (typed, value) => {
  expect(parseWeight(typed)).toEqual({ ok: true, value });
});

test.each([
  ['', 'blank'],
  ['  ', 'blank'],
  ['3.5.1', 'twoDecimalPoints'],
  ['1.250,50', 'twoDecimalPoints'],
  ['1e3', 'exponent'],
  ['1E3', 'exponent'],
  ['-2', 'negative'],
  ['−2', 'negative'],
  ['3 lb -8 oz', 'negative'],
  ['3 lb 16 oz', 'tooManyOunces'],
  ['3#20', 'tooManyOunces'],
  ['3.5 lb 2 oz', 'fractionBesideOunces'],
  ['11.3 kg', 'metric'],
  ['500g', 'metric'],
  ['10000', 'weightTooLarge'],
  ['9'.repeat(400), 'weightTooLarge'],
  ...['.', 'lb', '#3', '3 8', '3½', '3 1/2', '0x10', 'Infinity', '3o'].map(typed => [
    typed,
    'notANumber',
  ]),
])('%j is turned down as %s', (typed, problem) => {
  expect(parseWeight(typed)).toEqual({ ok: false, problem });
});

test('a weight reads back the same, shown in lb or in lb and oz', () => {
  forAll(fc.nat(MAX_WEIGHT), value => {
    const { pounds, ounces } = splitPoundsOunces(value);
    expect(parseWeight(formatWeight(value))).toEqual({ ok: true, value });
    expect(parseWeight(`${pounds} lb ${ounces} oz`)).toEqual({ ok: true, value });
  });
});

test('whole and half ounces show as they were typed', () => {
  for (let ounces = 0; ounces < 16; ounces += 0.5) {
    const weight = parseWeight(`2 lb ${ounces} oz`);
    expect(weight.ok && splitPoundsOunces(weight.value)).toEqual({ pounds: 2, ounces });
  }
});

test('no text at all reads as a weight that cannot be stored', () => {
  const pieces = fc.constantFrom(...'0159.,# -e', 'lb', 'oz');
  forAll(
    fc.string({ unit: pieces, maxLength: 7 }),
    typed => {
      const weight = parseWeight(typed);
      expect(!weight.ok || /^\d{1,6}$/.test(String(weight.value))).toBe(true);
    },
    2000,
  );
});

test('weights are shown with two places, separators and a true minus', () => {
  expect([5, 1250_50, -3_50].map(formatWeight)).toEqual(['0.05', '1,250.50', '−3.50']);
  expect([25_00, 0, -3_50].map(formatWeightChange)).toEqual(['+25.00', '0.00', '−3.50']);
});
