import { dayOf, formatTime, timeOf } from '../../domain/calendar';
import type { Moment } from '../../domain/ledger/entries';
import { t } from '../../i18n';

/** "Jan 7, 2027 at 2:05 PM". */
export const momentName = ({ date, time }: Moment) =>
  t('entries.moment', { date, time: formatTime(time).replace(' ', '\u00a0') });

/** A stored instant, by this phone's clock. */
export function instantName(instant: string): string {
  const at = Date.parse(instant);
  return momentName({ date: dayOf(at), time: timeOf(at) });
}
