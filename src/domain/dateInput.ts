import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { dateOf, dayOf, lastDayOf, monthOf, timeOf, type Day, type TimeOfDay } from './calendar';
import { accepted, turnedDown, type Parsed } from './parsed';

// Two-digit years come first, because `yyyy` would read "27" as the year 27.
const DAY_PATTERNS = ['M/d/yy', 'M/d/yyyy', 'yyyy/M/d', 'MMMM/d/yy', 'MMMM/d/yyyy', 'd/MMMM/yyyy'];
const MONTH_PATTERNS = ['M/yy', 'M/yyyy', 'yyyy/M', 'MMMM/yyyy'];
const TIME_PATTERNS = ['h:mma', 'ha', 'H:mm', 'H:mm:ss', 'H:mm:ss.SSS'];
const THREE_NUMBERS = /^\d+\/\d+\/\d+$/;
const FIRST_YEAR = 1970;
const LAST_YEAR = 2099;

const firstMatch = (text: string, patterns: string[], reference: Date) =>
  patterns.map(pattern => parse(text, pattern, reference)).find(isValid);

function parseByPatterns(typed: string, patterns: string[], today: Day): Parsed<Day> {
  const text = typed
    .normalize('NFKC')
    .trim()
    .replace(/[\s,./-]+/g, '/');
  if (text === '') return turnedDown('blank');
  const date = firstMatch(text, patterns, dateOf(today));
  if (!date) return turnedDown(THREE_NUMBERS.test(text) ? 'noSuchDay' : 'notADate');
  const year = date.getFullYear();
  return year < FIRST_YEAR || year > LAST_YEAR
    ? turnedDown('yearOutOfRange')
    : accepted(dayOf(date));
}

/** Reads `3/4/27`, `03/04/2027`, `2027-03-04` or `Mar 4, 2027`, month first as in the US. */
export const parseDay = (typed: string, today: Day) => parseByPatterns(typed, DAY_PATTERNS, today);

/** Also reads a month and year, as stamped on a collar, as that month's last day. */
export function parseExpiry(typed: string, today: Day): Parsed<Day> {
  const month = parseByPatterns(typed, MONTH_PATTERNS, today);
  return month.ok ? accepted(lastDayOf(monthOf(month.value))) : parseDay(typed, today);
}

/** Reads `2:05 pm`, `2pm` or `14:05`. */
export function parseTime(typed: string): Parsed<TimeOfDay> {
  const text = typed.normalize('NFKC').replace(/\s+/g, '');
  if (text === '') return turnedDown('blank');
  const time = firstMatch(text, TIME_PATTERNS, dateOf('2000-01-01'));
  return time ? accepted(timeOf(time)) : turnedDown('notATime');
}
