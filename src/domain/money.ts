import { divideRounded, groupThousands, minusSign, parseDecimal, plainHundredths } from './decimal';
import { turnedDown, type Parsed } from './parsed';
import { plainTyping } from './text';
import type { Weight } from './weight';

/** Whole cents. Every field named `…Usd` or `…PerLb` holds these. */
export type Cents = number;

export const MAX_CENTS: Cents = 999_999_99;

/** Reads `60`, `$1,250.00`, `$60/lb` or `12,50`. */
export function parseMoney(typed: string): Parsed<Cents> {
  const amount = parseDecimal(plainTyping(typed).replace(/^\$|(\$|usd|\/ ?lb)$/g, ''), 2);
  return amount.ok && amount.value > MAX_CENTS ? turnedDown('amountTooLarge') : amount;
}

export const valueAtRate = (weight: Weight, perLb: Cents): Cents =>
  divideRounded(weight * perLb, 100);

/** "$1,250.00". */
export const formatMoney = (cents: Cents) =>
  `${minusSign(cents)}$${groupThousands(plainHundredths(Math.abs(cents)))}`;

/** "$1,250": for headline figures. */
export function formatDollars(cents: Cents): string {
  const dollars = divideRounded(cents, 100);
  return `${minusSign(dollars)}$${groupThousands(String(Math.abs(dollars)))}`;
}
