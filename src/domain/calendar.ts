import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { clamp } from 'date-fns/clamp';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A calendar day where the work was done, `YYYY-MM-DD`. It never passes through UTC. */
export type Day = string;
/** `YYYY-MM`. */
export type Month = string;
/** A wall-clock time, `HH:mm:ss.SSS`. */
export type TimeOfDay = string;

export const dayOf = (instant: Date | number): Day => lightFormat(instant, 'yyyy-MM-dd');
export const timeOf = (instant: Date | number): TimeOfDay => lightFormat(instant, 'HH:mm:ss.SSS');
export const monthOf = (day: Day): Month => day.slice(0, 7);

/** The start of that day in the device's time zone. */
export const dateOf = (day: Day): Date => parseISO(day);

export const shiftDay = (day: Day, days: number): Day => dayOf(addDays(dateOf(day), days));
export const daysBetween = (from: Day, to: Day) =>
  differenceInCalendarDays(dateOf(to), dateOf(from));

// A day on which no time zone moved its clocks.
const onPlainDay = (time: TimeOfDay) => parseISO(`2001-01-15T${time}`);

/** Stops at the ends of the day. */
export const shiftTime = (time: TimeOfDay, milliseconds: number): TimeOfDay =>
  timeOf(
    clamp(onPlainDay(time).getTime() + milliseconds, {
      start: onPlainDay('00:00:00.000'),
      end: onPlainDay('23:59:59.999'),
    }),
  );

export const firstDayOf = (month: Month): Day => `${month}-01`;
export const lastDayOf = (month: Month): Day => dayOf(lastDayOfMonth(dateOf(firstDayOf(month))));
export const shiftMonth = (month: Month, months: number): Month =>
  monthOf(dayOf(addMonths(dateOf(firstDayOf(month)), months)));

/** "Jan 7, 2027". */
export const formatDay = (day: Day) => format(dateOf(day), 'MMM d, yyyy');
/** "Jan 7". */
export const formatDayInYear = (day: Day) => format(dateOf(day), 'MMM d');
/** "January 2027". */
export const formatMonth = (month: Month) => format(dateOf(firstDayOf(month)), 'MMMM yyyy');
/** "Jan". */
export const formatMonthName = (month: Month) => format(dateOf(firstDayOf(month)), 'MMM');
/** "2:05 PM". */
export const formatTime = (time: TimeOfDay) => format(onPlainDay(time), 'h:mm a');
