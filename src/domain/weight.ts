import { divideRounded, groupThousands, minusSign, parseDecimal, plainHundredths } from './decimal';
import { accepted, turnedDown, type Parsed } from './parsed';
import { plainTyping } from './text';

/** Whole hundredths of a pound. Every field named `lb` or `…Lb` holds these. */
export type Weight = number;

export const MAX_WEIGHT: Weight = 9_999_99;

const POUNDS = '(?:lbs?\\.?|pounds?|#)';
const OUNCES = '(?:ozs?\\.?|ounces?)';
const POUNDS_THEN_OUNCES = new RegExp(`^(.+?)${POUNDS}(?:[,-]| and | & )?(.*?)${OUNCES}?$`);
const OUNCES_LAST = new RegExp(`^(?:(\\S+) +)?(\\S+?) *${OUNCES}$`);
const METRIC = /\d ?(kgs?|kilos?|kilograms?|g|grams?)\b/;
const OUNCE_PLACES = 3;
const POUND_IN_OUNCE_UNITS = 16 * 10 ** OUNCE_PLACES;

/** Reads one box: `3.5`, `3,5`, `3.50 lb`, `3 lb 8 oz`, `3#8` or `56 oz`. */
export function parseWeight(typed: string): Parsed<Weight> {
  const text = plainTyping(typed);
  if (METRIC.test(text)) return turnedDown('metric');
  const parts = POUNDS_THEN_OUNCES.exec(text) ?? OUNCES_LAST.exec(text);
  const weight = parts ? addOunces(parts[1] ?? '', parts[2] ?? '') : parseDecimal(text, 2);
  return weight.ok && weight.value > MAX_WEIGHT ? turnedDown('weightTooLarge') : weight;
}

function addOunces(poundsText: string, ouncesText: string): Parsed<Weight> {
  if (ouncesText.trim() === '') return parseDecimal(poundsText, 2);
  const ounces = parseDecimal(ouncesText, OUNCE_PLACES);
  if (!ounces.ok) return ounces;
  const fromOunces = divideRounded(ounces.value * 100, POUND_IN_OUNCE_UNITS);
  if (poundsText.trim() === '') return accepted(fromOunces);

  const pounds = parseDecimal(poundsText, 2);
  if (!pounds.ok) return pounds;
  if (ounces.value >= POUND_IN_OUNCE_UNITS) return turnedDown('tooManyOunces');
  if (pounds.value % 100 !== 0 && ounces.value > 0) return turnedDown('fractionBesideOunces');
  return accepted(pounds.value + fromOunces);
}

/** Gives the roundest ounces that read back as the same weight: 2.63 lb is 2 lb 10 oz, not 10.1. */
export function splitPoundsOunces(weight: Weight): { pounds: number; ounces: number } {
  const hundredths = weight % 100;
  const halves = divideRounded(hundredths * 32, 100);
  const readsBack = divideRounded(halves * 100, 32) === hundredths;
  return {
    pounds: Math.trunc(weight / 100),
    ounces: readsBack ? halves / 2 : divideRounded(hundredths * 16, 10) / 10,
  };
}

/** "1,250.50", without the unit. */
export const formatWeight = (weight: Weight) =>
  minusSign(weight) + groupThousands(plainHundredths(Math.abs(weight)));

/** "+25.00" or "−3.50". */
export const formatWeightChange = (weight: Weight) =>
  (weight > 0 ? '+' : '') + formatWeight(weight);
