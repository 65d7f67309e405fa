import fc from 'fast-check';
import {
  formatDollars,
  formatMoney,
  MAX_CENTS,
  parseMoney,
  valueAtRate,
} from '../../../src/domain/money';
import { forAll } from '../../support/properties';

test.each(['60', '$60', ' $ 60.00 ', '60,00', '60$', '$60.00 USD', '$60/lb', '＄６０'])(
  '%j is $60.00',
  typed => {
    expect(parseMoney(typed)).toEqual({ ok: true, value: 60_00 });
  },
);

test.each([
  ['$1,250', 1250_00],
  ['.99', 99],
  ['19.995', 20_00],
  ['0', 0],
])('%j is %i cents', (typed, value) => {
  expect(parseMoney(typed)).toEqual({ ok: true, value });
});

test.each([
  ['', 'blank'],
  ['$', 'blank'],
  ['-$5', 'negative'],
  ['$-5', 'negative'],
  ['1e3', 'exponent'],
  ['1.2.3', 'twoDecimalPoints'],
  ['€60', 'notANumber'],
  ['1,000,000', 'amountTooLarge'],
])('%j is turned down as %s', (typed, problem) => {
  expect(parseMoney(typed)).toEqual({ ok: false, problem });
});

test('an amount reads back as it is shown', () => {
  forAll(fc.nat(MAX_CENTS), value =>
    expect(parseMoney(formatMoney(value))).toEqual({ ok: true, value }),
  );
});

test('a value at a rate rounds half a cent away from zero', () => {
  expect(valueAtRate(10_00, 60_00)).toBe(600_00);
  expect(valueAtRate(2_63, 9_50)).toBe(24_99);
  expect(valueAtRate(-2_63, 9_50)).toBe(-24_99);
});

test('a loss has its sign before the dollar, and none once it rounds to nothing', () => {
  expect(formatMoney(-1250_00)).toBe('−$1,250.00');
  expect([1249_50, -1249_50, -49].map(formatDollars)).toEqual(['$1,250', '−$1,250', '$0']);
});
