import sql from 'sql-template-tag';
import { firstDayOf, lastDayOf, monthOf, type Day, type Month } from '../../domain/calendar';

export interface ReportPeriod {
  month: Month;
  today: Day;
}

/** The month's last day, or today while the month is still running. */
export const closingDay = ({ month, today }: ReportPeriod): Day =>
  month === monthOf(today) ? today : lastDayOf(month);

/** The rows of `ledger` that count in a month, as `l`. */
export const entriesIn = (month: Month) =>
  sql`(SELECT * FROM ledger WHERE date BETWEEN ${firstDayOf(month)} AND ${lastDayOf(month)}) l`;

/** The sum of each named figure over a report's rows. */
export function totalsOf<Figure extends string>(
  rows: readonly Record<NoInfer<Figure>, number>[],
  figures: readonly Figure[],
) {
  const sums = figures.map(figure => [figure, rows.reduce((sum, row) => sum + row[figure], 0)]);
  return Object.fromEntries(sums) as Record<Figure, number>;
}
