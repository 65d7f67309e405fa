/** @jest-environment ./test/support/zoneEnvironment.ts */
import fc from 'fast-check';
import {
  dayOf,
  daysBetween,
  formatDay,
  formatMonth,
  formatTime,
  lastDayOf,
  shiftDay,
  shiftMonth,
  shiftTime,
} from '../../../src/domain/calendar';
import { parseDay, parseTime } from '../../../src/domain/dateInput';
import { forAll } from '../../support/properties';
import { inTimeZone } from '../../support/timeZone';

const nthDay = (days: number) => new Date(Date.UTC(2026, 0, 1 + days)).toISOString().slice(0, 10);

describe.each([
  ['Pacific/Honolulu', '2027-04-01T09:59Z'],
  ['Pacific/Auckland', '2027-03-31T10:59Z'],
  ['America/Los_Angeles', '2027-04-01T06:59Z'],
  // Its clocks go forward at midnight, so one day a year has no 00:00.
  ['America/Havana', '2027-04-01T03:59Z'],
])('in %s', (zone, lastMinuteOfMarch) => {
  inTimeZone(zone);

  test('the day turns at the phone’s midnight', () => {
    const instant = Date.parse(lastMinuteOfMarch);
    expect([dayOf(instant), dayOf(instant + 60_000)]).toEqual(['2027-03-31', '2027-04-01']);
  });

  test('every day of a year follows the last, and reads back as shown', () => {
    for (let days = 365; days < 730; days++) {
      const day = nthDay(days);
      expect(shiftDay(nthDay(days - 1), 1)).toBe(day);
      expect(daysBetween(nthDay(0), day)).toBe(days);
      expect(parseDay(formatDay(day), day)).toEqual({ ok: true, value: day });
    }
  });

  test('months keep their names and their ends', () => {
    expect(formatMonth('2027-03')).toBe('March 2027');
    expect(['2027-02', '2028-02', '2027-12'].map(lastDayOf)).toEqual([
      '2027-02-28',
      '2028-02-29',
      '2027-12-31',
    ]);
    expect([shiftMonth('2027-01', -1), shiftMonth('2027-01', 1)]).toEqual(['2026-12', '2027-02']);
  });

  test('a time reads back as shown, and shifts no further than its day', () => {
    forAll(
      fc.nat(24 * 60 - 1),
      minutes => {
        const value = new Date(minutes * 60_000).toISOString().slice(11, 23);
        expect(parseTime(formatTime(value))).toEqual({ ok: true, value });
      },
      50,
    );
    expect(shiftTime('01:59:59.999', 1)).toBe('02:00:00.000');
    expect(shiftTime('23:59:59.995', 10)).toBe('23:59:59.999');
    expect(shiftTime('00:00:00.000', -1)).toBe('00:00:00.000');
  });
});
