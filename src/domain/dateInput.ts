import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { dateOf, dayOf, lastDayOf, monthOf, timeOf, type Day, type TimeOfDay } from './calendar';
import { accepted, turnedDown, type Parsed } from './parsed';
import { plainTyping } from './text';

/** Patterns by the shape of the text: Y is four digits, N one or two, and M a month's name. */
type Patterns = Partial<Record<string, string>>;

const DAY_PATTERNS: Patterns = {
  'N/N/N': 'M/d/yy',
  'N/N/Y': 'M/d/yyyy',
  'Y/N/N': 'yyyy/M/d',
  'M/N/N': 'MMMM/d/yy',
  'M/N/Y': 'MMMM/d/yyyy',
  'N/M/N': 'd/MMMM/yy',
  'N/M/Y': 'd/MMMM/yyyy',
  YY: 'MMddyyyy',
};
const MONTH_PATTERNS: Patterns = {
  'N/N': 'M/yy',
  'N/Y': 'M/yyyy',
  'Y/N': 'yyyy/M',
  'M/Y': 'MMMM/yyyy',
};
const TIME_PATTERNS = ['h:mma', 'ha', 'H:mm', 'H:mm:ss', 'H:mm:ss.SSS'];
const FIRST_YEAR = 1970;
const LAST_YEAR = 2099;

function parseByShape(typed: string, patterns: Patterns, today: Day): Parsed<Day> {
  const words = plainTyping(typed);
  if (words === '') return turnedDown('blank');
  const text = words
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(/\bsept\b/, 'sep')
    .split(/[ ,./-]+/)
    .filter(Boolean)
    .join('/');
  const shape = text
    .replace(/[a-z]{3,}/g, 'M')
    .replace(/\d{4}/g, 'Y')
    .replace(/\d\d?/g, 'N');
  const pattern = patterns[shape];
  if (!pattern) return turnedDown('notADate');

  const date = parse(text, pattern, dateOf(today));
  if (!isValid(date)) return turnedDown('noSuchDay');
  const year = date.getFullYear();
  const isYearCutShort = pattern.endsWith('/yy') && !/\d\d$/.test(text);
  return isYearCutShort || year < FIRST_YEAR || year > LAST_YEAR
    ? turnedDown('yearOutOfRange')
    : accepted(dayOf(date));
}

/** Reads `3/4/27`, `03/04/2027`, `2027-03-04` or `Mar 4, 2027`, month first as in the US. */
export const parseDay = (typed: string, today: Day) => parseByShape(typed, DAY_PATTERNS, today);

/** Also reads a month and year, as stamped on a collar, as that month's last day. */
export function parseExpiry(typed: string, today: Day): Parsed<Day> {
  const month = parseByShape(typed, MONTH_PATTERNS, today);
  if (month.ok) return accepted(lastDayOf(monthOf(month.value)));
  return month.problem === 'notADate' ? parseDay(typed, today) : month;
}

/** Reads `2:05 pm`, `2.05pm`, `2pm`, `14:05` or `1405`. */
export function parseTime(typed: string): Parsed<TimeOfDay> {
  const text = plainTyping(typed)
    .replace(/ /g, '')
    .replace(/^(\d\d?)\.?(\d\d)(?![\d:])/, '$1:$2');
  if (text === '') return turnedDown('blank');
  // "2:3" could be on its way to 2:30 as well as mean 2:03.
  if (/:\d(?!\d)/.test(text)) return turnedDown('notATime');
  const reference = dateOf('2000-01-01');
  const time = TIME_PATTERNS.map(pattern => parse(text, pattern, reference)).find(isValid);
  return time ? accepted(timeOf(time)) : turnedDown('notATime');
}
