import type { InputProblem } from '../../domain/parsed';

const problems = {
  blank: 'Fill this in.',
  negative: 'This can’t be negative.',
  exponent: 'Write the number out in full, without “e”.',
  twoDecimalPoints: 'This has more than one decimal point.',
  notANumber: 'Use digits, such as 3.5.',
  metric: 'Weights are in pounds. Switch the scale to lb.',
  tooManyOunces: 'Ounces must be under 16 when there are pounds too.',
  fractionBesideOunces: 'Use whole pounds when there are ounces too.',
  weightTooLarge: 'The most that can be entered is 9,999.99 lb.',
  amountTooLarge: 'The most that can be entered is $999,999.99.',
  notADate: 'Type month, day and year, such as 3/4/27.',
  noSuchDay: 'There is no such day. The month comes first, as in 3/4/27.',
  yearOutOfRange: 'Check the year.',
  notATime: 'Type a time such as 2:30 pm.',
} as const satisfies Record<InputProblem, string>;

export const input = {
  problems,
  chooseOne: 'Choose one.',
  tooLong: 'Use at most {{most, digits}} characters.',
  aboveZero: 'This must be more than zero.',
  wholeNumberBetween: 'Use a whole number from {{least, digits}} to {{most, digits}}.',
} as const;
