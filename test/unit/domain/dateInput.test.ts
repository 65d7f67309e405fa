import { parseDay, parseExpiry, parseTime } from '../../../src/domain/dateInput';

const TODAY = '2027-04-15';

test.each([
  ...[
    '3/4/27',
    '03/04/2027',
    '2027-03-04',
    '2027/3/4',
    '3-4-27',
    '3.4.2027',
    ' 3 / 4 / 27 ',
    '3 4 27',
  ],
  ...[
    'Mar 4, 2027',
    'MARCH 4th, 2027',
    'mar. 4 27',
    '4 March 2027',
    '4-Mar-27',
    '03042027',
    '3/4/27.',
    '2027–03–04',
  ],
])('%j is March 4, 2027', typed => {
  expect(parseDay(typed, TODAY)).toEqual({ ok: true, value: '2027-03-04' });
  expect(parseExpiry(typed, TODAY)).toEqual({ ok: true, value: '2027-03-04' });
});

test.each([
  ['Sept 9, 2026', '2026-09-09'],
  ['2/29/28', '2028-02-29'],
  ['12/31/99', '1999-12-31'],
])('%j is %s', (typed, value) => {
  expect(parseDay(typed, TODAY)).toEqual({ ok: true, value });
});

test.each([
  [' ', 'blank'],
  ...['2/29/27', '4/31/27', '13/4/27', '25/12/2027', '0/4/27'].map(typed => [typed, 'noSuchDay']),
  ...['3/4/2', '3/4/1027', '3/4/2207'].map(typed => [typed, 'yearOutOfRange']),
  ...['3/4', '3/2027', '3/4/202', 'J 4 27', 'soon', '//', '3/4/27/1'].map(typed => [
    typed,
    'notADate',
  ]),
])('%j is turned down as %s', (typed, problem) => {
  expect(parseDay(typed, TODAY)).toEqual({ ok: false, problem });
});

test.each([
  ...['3/2031', '03/31', '3-31', '03 31', '2031-03', 'Mar 2031'].map(typed => [
    typed,
    '2031-03-31',
  ]),
  ['2/2028', '2028-02-29'],
])('the expiry %j is the month’s last day, %s', (typed, value) => {
  expect(parseExpiry(typed, TODAY)).toEqual({ ok: true, value });
});

test.each([
  ['', 'blank'],
  ['3/4', 'yearOutOfRange'],
  ['3/3031', 'yearOutOfRange'],
  ['13/2031', 'noSuchDay'],
  ['Mar 31', 'notADate'],
  ['2031', 'notADate'],
])('the expiry %j is turned down as %s', (typed, problem) => {
  expect(parseExpiry(typed, TODAY)).toEqual({ ok: false, problem });
});

test.each([
  ...[
    '2:05 pm',
    '2:05PM',
    '2:05 p.m.',
    '2:05p',
    '2.05pm',
    '205pm',
    '14:05',
    '1405',
    '2:05\u202fPM',
  ].map(typed => [typed, '14:05:00.000']),
  ['2pm', '14:00:00.000'],
  ['12 am', '00:00:00.000'],
  ['12:30 pm', '12:30:00.000'],
  ['930', '09:30:00.000'],
  ['14:05:09.250', '14:05:09.250'],
])('the time %j is %s', (typed, value) => {
  expect(parseTime(typed)).toEqual({ ok: true, value });
});

test.each(['2', '14', '2:3 pm', '25:00', '2:60', '14:05 pm', 'lunch'])(
  '%j is not a time',
  typed => {
    expect(parseTime(typed)).toEqual({ ok: false, problem: 'notATime' });
  },
);
