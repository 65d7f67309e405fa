import { accepted, turnedDown, type Parsed } from './parsed';

const DEGREES = /^([-−–+]?)\s*(\d+(?:[.,]\d*)?|[.,]\d+)\s*°?\s*([nsew]?),?$/i;

/** Reads decimal degrees as maps give them: `-71.06`, `−71,06` or `71.06° W`. */
export function parseDegrees(typed: string): Parsed<number> {
  const [, sign = '', digits, compass = ''] = DEGREES.exec(typed.trim()) ?? [];
  if (!digits) return turnedDown('notANumber');
  const degrees = Number(digits.replace(',', '.'));
  return accepted(/[-−–]/.test(sign) || /[sw]/i.test(compass) ? 0 - degrees : degrees);
}
