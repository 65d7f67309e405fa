import { accepted, turnedDown, type Parsed } from './parsed';
import { plainTyping } from './text';

const THOUSANDS = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;

/** Reads a typed number as a whole count of 10^-places, rounding half up without floats. */
export function parseDecimal(typed: string, places: number): Parsed<number> {
  const text = plainTyping(typed);
  if (text === '') return turnedDown('blank');
  if (text.startsWith('-')) return turnedDown('negative');
  if (/^[\d.,]+e[+-]?\d+$/.test(text)) return turnedDown('exponent');

  const plain = text.replace(/,/g, THOUSANDS.test(text) ? '' : '.');
  if (!/^[\d.]+$/.test(plain) || !/\d/.test(plain)) return turnedDown('notANumber');
  const [whole = '', fraction = '', ...rest] = plain.split('.');
  if (rest.length > 0) return turnedDown('twoDecimalPoints');

  const kept = Number(`0${whole}${fraction.slice(0, places).padEnd(places, '0')}`);
  return accepted(fraction.charAt(places) >= '5' ? kept + 1 : kept);
}

/** Divides and rounds half away from zero. */
export function divideRounded(dividend: number, divisor: number): number {
  const quotient = dividend / divisor;
  return quotient < 0 ? 0 - Math.round(-quotient) : Math.round(quotient);
}

/** 125050 is "1250.50": for fields and files, where a separator would get in the way. */
export const plainHundredths = (hundredths: number) => (hundredths / 100).toFixed(2);

export const groupThousands = (digits: string) => digits.replace(/\B(?=(\d{3})+(?!\d))/g, ',');

export const minusSign = (value: number) => (value < 0 ? '−' : '');
