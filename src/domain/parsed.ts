export type InputProblem =
  | 'blank'
  | 'negative'
  | 'exponent'
  | 'twoDecimalPoints'
  | 'notANumber'
  | 'metric'
  | 'tooManyOunces'
  | 'fractionBesideOunces'
  | 'weightTooLarge'
  | 'amountTooLarge'
  | 'notADate'
  | 'noSuchDay'
  | 'yearOutOfRange'
  | 'notATime';

/** What a person typed, read as a value or turned down for a named cause. */
export type Parsed<Value> = { ok: true; value: Value } | { ok: false; problem: InputProblem };

export const accepted = <Value>(value: Value): Parsed<Value> => ({ ok: true, value });

export const turnedDown = (problem: InputProblem): Parsed<never> => ({ ok: false, problem });
