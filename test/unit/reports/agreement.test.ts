import sql from 'sql-template-tag';
import { EMPTY_BALANCE } from '../../../src/database/balances';
import type { Db } from '../../../src/database/connection';
import { CYLINDER_VIEWS, type CylinderView } from '../../../src/database/cylinders';
import { listGasStock } from '../../../src/database/gasStock';
import { listMonthsOfUse, readGasBalance } from '../../../src/database/refrigerantUse';
import { listRefrigerants } from '../../../src/database/refrigerants';
import { readCompliance } from '../../../src/database/reports/compliance';
import { readHeadlines } from '../../../src/database/reports/headlines';
import { readInventory } from '../../../src/database/reports/inventory';
import { readLeaks } from '../../../src/database/reports/leaks';
import { totalsOf, type ReportPeriod } from '../../../src/database/reports/month';
import { readRentals } from '../../../src/database/reports/rentals';
import { readRevenue } from '../../../src/database/reports/revenue';
import { readUsageBySite } from '../../../src/database/reports/siteUsage';
import { readUsage } from '../../../src/database/usage';
import { dayOf, monthOf, shiftMonth } from '../../../src/domain/calendar';
import { valueAtRate } from '../../../src/domain/money';
import { ledgerFile } from '../../../src/services/exports/ledgerFile';
import { reportFile, type ReportName } from '../../../src/services/exports/reportFiles';
import { columnSum, csvRows, type CsvRecord } from '../../support/csv';
import { carryRows } from '../../support/journals';
import { randomWork } from '../../support/randomWork';
import { officePhone, secondPhone, type OfficePhone } from '../../support/work';

const USAGE = ['chargedLb', 'putBackLb', 'recoveredLb', 'leakedLb'] as const;

/** Months of every kind of work, some of it done offline on a second phone and merged unchecked. */
async function randomJournal(seed: number) {
  const phone = await officePhone();
  const work = randomWork(phone, seed);
  await work.run(120);
  const other = await secondPhone(phone, new Date(phone.journal.clock.now()).toISOString());
  await randomWork(other, seed + 1000).run(40);
  await work.run(100);
  await carryRows(other, phone);
  return phone;
}

const readMonth = async (db: Db, period: ReportPeriod) => ({
  period,
  headlines: await readHeadlines(db, period),
  compliance: await readCompliance(db, period),
  usage: await readUsageBySite(db, period),
  leaks: await readLeaks(db, period),
  inventory: await readInventory(db, period),
  revenue: await readRevenue(db, period),
  rentals: await readRentals(db, period),
});

describe.each([1, 2, 3, 4])('random journal %i', seed => {
  let phone: OfficePhone;
  let ledger: CsvRecord[];
  /** The present month first, back to before the first entry. */
  const months: Awaited<ReturnType<typeof readMonth>>[] = [];

  beforeAll(async () => {
    phone = await randomJournal(seed);
    ledger = await csvRows(ledgerFile(phone.journal, () => undefined));
    const today = dayOf(phone.journal.clock.now());
    for (let month = monthOf(today); month >= '2027-01'; month = shiftMonth(month, -1))
      months.push(await phone.read(db => readMonth(db, { month, today })));
  });

  test('every report and file that shows a figure shows the same one', async () => {
    for (const {
      period,
      headlines,
      compliance,
      usage,
      leaks,
      inventory,
      revenue,
      rentals,
    } of months) {
      const { balance } = inventory;
      const file = async (report: ReportName, column: string) =>
        columnSum(await csvRows(reportFile(phone.journal, report, period)), column);
      const entries = ledger.filter(row => row['Counts in month'] === period.month);
      const moved = (column: string, value: string) =>
        Math.abs(
          columnSum(
            entries.filter(row => row[column] === value),
            'Change (lb)',
          ),
        );

      const figures = {
        charged: [
          moved('Counts as', 'Charged'),
          headlines.chargedLb,
          usage.totals.chargedLb,
          balance.charged,
          revenue.totals.soldLb,
          await file('usage', 'Charged (lb)'),
          await file('inventory', 'Charged (lb)'),
          await file('revenue', 'Sold (lb)'),
        ],
        putBack: [
          moved('Counts as', 'Put back'),
          balance.putBack,
          await file('usage', 'Put back (lb)'),
          await file('revenue', 'Put back (lb)'),
        ],
        recovered: [
          moved('Counts as', 'Recovered'),
          headlines.recoveredLb,
          compliance.totals.recoveredLb,
          balance.recovered,
          await file('compliance', 'Recovered (lb)'),
          await file('compliance', 'Total recovered (lb)'),
          await file('usage', 'Recovered (lb)'),
        ],
        disposal: [
          moved('Equipment disposed of', 'Yes'),
          await file('compliance', 'Total from disposed equipment (lb)'),
        ],
        sent: [
          moved('Entry', 'shipment'),
          compliance.totals.sentLb,
          balance.sent,
          await file('compliance', 'Sent (lb)'),
        ],
        leaked: [
          moved('Leak', 'Yes'),
          headlines.leakedLb,
          leaks.totals.leakedLb,
          await file('leaks', 'Leaked (lb)'),
          await file('usage', 'Leaked (lb)'),
        ],
        stock: [headlines.stockLb, inventory.totals.stockLb, await file('inventory', 'Stock (lb)')],
        closing: [
          balance.closing,
          inventory.totals.stockLb + (await file('inventory', 'Recovered gas on hand (lb)')),
          await file('inventory', 'Closing (lb)'),
        ],
        unaccounted: [
          columnSum(entries, 'Unaccounted (lb)'),
          totalsOf(inventory.gaps, ['unaccountedLb']).unaccountedLb,
          await file('inventory', 'Unaccounted (lb)'),
        ],
        rentals: [headlines.openRentals, rentals.totals.open],
        deposits: [rentals.totals.depositUsd, await file('rentals', 'Deposit (USD)')],
      };
      expect(Object.entries(figures).filter(([, all]) => all.some(one => one !== all[0]))).toEqual(
        [],
      );
    }
  });

  test('each site’s screen shows the sum of its months', async () => {
    const reported = months.flatMap(month => month.usage.sites);
    expect(totalsOf(reported, USAGE).chargedLb).toBeGreaterThan(0);
    for (const { id } of await phone.read(db =>
      db.all<{ id: string }>(sql`SELECT id FROM sites`),
    )) {
      const its = reported.filter(site => site.siteId === id);
      expect(await phone.read(db => readUsage(db, { siteId: id }))).toEqual(totalsOf(its, USAGE));
    }
  });

  test('each refrigerant’s screen shows the balance, use and stock that the reports do', async () => {
    for (const { id: refrigerantId, stockLb, recoveredLb } of await phone.read(listGasStock)) {
      const its = <Gas extends { refrigerantId: string }>(gases: Gas[]) =>
        gases.filter(gas => gas.refrigerantId === refrigerantId);
      for (const [age, { period, inventory, revenue }] of months.entries()) {
        const asked = { refrigerantId, month: period.month };
        const balance = await phone.read(db => readGasBalance(db, asked));
        const use = await phone.read(db => listMonthsOfUse(db, asked));
        const held = totalsOf(its(inventory.gases), ['stockLb', 'recoveredLb']);
        expect(its(inventory.balances)[0] ?? EMPTY_BALANCE).toMatchObject(balance);
        expect(held.stockLb + held.recoveredLb).toBe(balance.closing);
        expect(its(revenue.gases)[0]?.soldLb ?? 0).toBe(use.at(-1)!.chargedLb);
        if (age === 0) expect(held).toEqual({ stockLb, recoveredLb });
      }
    }
  });

  test('revenue is the ledger’s charges, each at its own price or else today’s', async () => {
    const gases = await phone.read(listRefrigerants);
    for (const { period, revenue } of months) {
      for (const { refrigerantCode: code, revenueUsd } of revenue.gases) {
        const today = gases.find(gas => gas.code === code)!.pricePerLb ?? NaN;
        const worth = (row: CsvRecord) =>
          valueAtRate(
            columnSum([row], 'As entered (lb)'),
            row['Price per lb (USD)'] ? columnSum([row], 'Price per lb (USD)') : today,
          );
        const sales = ledger.filter(
          row =>
            row['Counts in month'] === period.month &&
            row['Counts as'] === 'Charged' &&
            row.Refrigerant === code,
        );
        expect(revenueUsd ?? NaN).toBe(sales.reduce((sum, row) => sum + worth(row), 0));
      }
    }
  });

  test('this month’s open rentals are the cylinders that are rented now', async () => {
    const rented = await phone.read(db =>
      db.all<CylinderView>(
        sql`${CYLINDER_VIEWS} WHERE s.isOpenRental ORDER BY c.rentalDueDate, c.tagKey, c.id`,
      ),
    );
    expect(months[0]!.rentals.rentals).toMatchObject(
      rented.map(({ tag, supplierName, heldSince, depositUsd }) => ({
        tag,
        supplierName,
        heldSince,
        depositUsd,
      })),
    );
  });
});
