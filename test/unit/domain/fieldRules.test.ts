import fc from 'fast-check';
import type { z } from 'zod';
import {
  dayText,
  expiryRule,
  figureText,
  moneyRule,
  optionalRule,
  positiveWeightRule,
  requiredTextRule,
  textRule,
  weightRule,
  wholeNumberRule,
  workDayRule,
} from '../../../src/components/forms/fieldRules';
import { asOneBox, asTwoBoxes, joinBoxes } from '../../../src/components/forms/weightBoxes';
import { MAX_WEIGHT } from '../../../src/domain/weight';
import { forAll } from '../../support/properties';

const TODAY = '2027-04-15';

/** The value, or the messages that would show beside the field. */
function read(rule: z.ZodType, typed: string) {
  const result = rule.safeParse(typed);
  return result.success ? result.data : result.error.issues.map(issue => issue.message);
}

test('blank is not zero', () => {
  expect(read(weightRule, '')).toEqual(['Fill this in.']);
  expect(read(optionalRule(moneyRule), ' ')).toBeNull();
  expect(read(optionalRule(moneyRule), '0')).toBe(0);
  expect([figureText(null), figureText(0), dayText(null)]).toEqual(['', '0.00', '']);
});

test('a bad figure gets one message, which names the cause', () => {
  expect(read(positiveWeightRule, '3.5.1')).toEqual(['This has more than one decimal point.']);
  expect(read(positiveWeightRule, '0')).toEqual(['This must be more than zero.']);
  expect(read(optionalRule(weightRule), '-2')).toEqual(['This can’t be negative.']);
});

test('work can be back-dated but not dated ahead, while an expiry can', () => {
  expect(read(workDayRule(TODAY), dayText(TODAY))).toBe(TODAY);
  expect(read(workDayRule(TODAY), '3/4/27')).toBe('2027-03-04');
  expect(read(workDayRule(TODAY), '4/16/27')).toEqual(['Work can’t be dated in the future.']);
  expect(read(workDayRule(TODAY), '4/')).toEqual([expect.stringContaining('month, day and year')]);
  expect(read(expiryRule(TODAY), '3/2031')).toBe('2031-03-31');
});

test('a whole number’s message never suggests a fraction', () => {
  const days = wholeNumberRule(1, 3650);
  expect([' 30 ', '1,000', ''].map(typed => read(days, typed))).toEqual([
    30,
    1000,
    ['Fill this in.'],
  ]);
  for (const typed of ['0', '2.5', '3651', 'a month'])
    expect(read(days, typed)).toEqual(['Use a whole number from 1 to 3,650.']);
});

test('text is tidied before it is measured', () => {
  expect(read(requiredTextRule('name'), ' \u200b ')).toEqual(['Fill this in.']);
  expect(read(textRule('name'), ` ${'a'.repeat(120)} `)).toHaveLength(120);
  expect(read(textRule('notes'), 'a'.repeat(4001))).toEqual(['Use at most 4,000 characters.']);
});

describe('a weight in two boxes', () => {
  test.each([
    ['2', '10', 2_63],
    ['3', '', 3_00],
    ['', '8', 50],
    [' 3 ', ' 8 ', 3_50],
    ['3.5', '', 3_50],
    ['', '56', 3_50],
    ['1,250', '8', 1250_50],
    ['', '', ['Fill this in.']],
    ['3', '16', ['Ounces must be under 16 when there are pounds too.']],
    ['3', '-8', ['This can’t be negative.']],
  ])('%j lb and %j oz is %j', (pounds, ounces, expected) => {
    const text = joinBoxes(pounds, ounces);
    expect(read(weightRule, text)).toEqual(expected);
    expect(asTwoBoxes(text)).toEqual([pounds, ounces]);
  });

  test('switching units and back leaves the weight as it was', () => {
    forAll(fc.nat(MAX_WEIGHT), weight =>
      expect(asOneBox(joinBoxes(...asTwoBoxes(figureText(weight))))).toBe(figureText(weight)),
    );
  });
});
