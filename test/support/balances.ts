import { EMPTY_BALANCE, readBalances } from '../../src/database/balances';
import { CYLINDER_VIEWS, type CylinderView } from '../../src/database/cylinders';
import { shiftMonth, type Month } from '../../src/domain/calendar';
import { listRefrigerants } from '../../src/database/refrigerants';
import type { TestPhone } from './phone';

/** Each gas starts from nothing, adds up in every month, and ends at what its cylinders hold. */
export async function expectBalancesToAddUp({ read }: TestPhone, first: Month, last: Month) {
  const months = [];
  for (let month = first; month <= last; month = shiftMonth(month, 1))
    months.push(await read(db => readBalances(db, month)));
  const cylinders = await read(db => db.all<CylinderView>(CYLINDER_VIEWS));

  for (const { id } of await read(listRefrigerants)) {
    let carried = 0;
    for (const { [id]: balance = EMPTY_BALANCE } of months) {
      const { received, recovered, charged, putBack, returned, sent, writtenOff } = balance;
      expect(balance.opening).toBe(carried);
      carried +=
        received +
        recovered -
        charged -
        putBack -
        returned -
        sent -
        writtenOff +
        balance.unaccounted;
      expect(balance.closing).toBe(carried);
    }
    const holders = cylinders.filter(cylinder => cylinder.refrigerantId === id);
    expect(holders.reduce((sum, { netLb }) => sum + netLb, 0)).toBe(carried);
  }
}
