import type { Refrigerant, SafetyClass } from './records';
import { plainTyping } from './text';

const MIXED_CODE = 'MIXED';
const DESIGNATION = /^(?:r|hcfc|hfc|hfo|cfc)?([1-9]\d{1,3})([a-z]{0,4})(?:\(([ez])\))?$/;
const BLEND_NUMBER = /^[45]\d\d$/;
// R-407A and R-407C are different gases, so a blend needs its letter. R-500 to R-506 have none.
const WHOLE_BLEND = /^(50[0-6]|(?!50[0-6])\d{3}[a-z])$/;
// Commonly written without their suffix: "134" is R-134a and "507" is R-507A.
const NUMBERS_IMPLYING_SUFFIX_A = ['134', '152', '507'];

/**
 * Returns R-410A for `r410a`, `R 410A` or `410A`, and null if `typed` is not a refrigerant number.
 * A blend's suffix is uppercase and an isomer's is lowercase (R-134a).
 */
export function normalizeCode(typed: string): string | null {
  const text = plainTyping(typed).replace(/[ -]/g, '');
  if (text === MIXED_CODE.toLowerCase()) return MIXED_CODE;
  const [, number, typedLetters, isomer] = DESIGNATION.exec(text) ?? [];
  if (!number) return null;
  const letters = typedLetters || (NUMBERS_IMPLYING_SUFFIX_A.includes(number) ? 'a' : '');
  const isBlend = BLEND_NUMBER.test(number);
  if (isBlend && !WHOLE_BLEND.test(number + letters)) return null;
  const suffix = isBlend ? letters.toUpperCase() : letters;
  return `R-${number}${suffix}${isomer ? `(${isomer.toUpperCase()})` : ''}`;
}

/** Derived from the code, so that phones that add the same gas offline add one record. */
export const refrigerantIdOf = (code: string) => code.toLowerCase().replace(/[^a-z0-9]/g, '');

export const MIXED_ID = refrigerantIdOf(MIXED_CODE);

// Specific gravity in thousandths, for saturated liquid at 77 °F (CoolProp 7.1.0).
const STARTERS: [code: string, SafetyClass | null, specificGravity: number | null][] = [
  ['R-22', 'A1', 1191],
  ['R-32', 'A2L', 961],
  ['R-123', 'B1', 1464],
  ['R-134a', 'A1', 1207],
  ['R-404A', 'A1', 1044],
  ['R-407C', 'A1', 1138],
  ['R-410A', 'A1', 1059],
  ['R-448A', 'A1', null],
  ['R-449A', 'A1', 1097],
  ['R-454B', 'A2L', 985],
  ['R-513A', 'A1', 1135],
  [MIXED_CODE, null, null],
];

export const STARTER_REFRIGERANTS: Refrigerant[] = STARTERS.map(
  ([code, safetyClass, specificGravity]) => ({
    id: refrigerantIdOf(code),
    code,
    safetyClass,
    specificGravity,
    pricePerLb: null,
    costPerLb: null,
  }),
);
