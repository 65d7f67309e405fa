import { dayOf, formatMonth, monthOf, shiftMonth } from '../../src/domain/calendar';
import { tagCylinder } from './support/intake';
import { logCharge } from './support/orders';
import { expect, test } from './support/phone';
import { exportCsv, openReport } from './support/reports';

test('revenue reads "No price set", not $0, and leads to where the price is set', async ({
  phone,
}) => {
  await phone.openFresh();
  await tagCylinder(phone, { tag: 'JUG-1' });
  await phone.press('Use at site');
  await logCharge(phone, { site: 'Elm Dental', newSiteAt: '220 Elm St', amount: '10' });

  await phone.openFresh();
  await phone.press('Reports');
  await expect(phone.row('Revenue per lb')).toContainText('No price set');
  await openReport(phone, 'Revenue per lb');
  await expect(phone.row(/^R-410A/)).toContainText('No price set');
  await expect(phone.text('$')).toHaveCount(0);
  await phone.inspect('revenue-unpriced');
  await phone.press('Set prices for R-410A');
  await expect(phone.heading('R-410A')).toBeVisible();
});

const REPORTS = [
  { title: 'Compliance', fileName: 'compliance', emptyTitle: 'Nothing recovered or sent' },
  { title: 'Usage by site', fileName: 'usage-by-site', emptyTitle: 'No gas moved at any site' },
  { title: 'Leak loss', fileName: 'leak-loss', emptyTitle: 'No leaks logged' },
  { title: 'Inventory on hand', fileName: 'inventory-on-hand', emptyTitle: 'Nothing on hand' },
  { title: 'Revenue per lb', fileName: 'revenue-per-lb', emptyTitle: 'Nothing sold' },
  { title: 'Open rentals', fileName: 'open-rentals', emptyTitle: 'No open rentals' },
];

test('the selected month persists across reports and appears in each file name', async ({
  phone,
}) => {
  const month = shiftMonth(monthOf(dayOf(Date.now())), -1);
  await phone.openDemo();
  await phone.press('Reports');
  await openReport(phone, 'Open rentals');
  await phone.inspect('open-rentals-today');
  await phone.press('Previous month');
  await phone.press('Back');
  await phone.inspect('reports');
  for (const { title, fileName } of REPORTS) {
    await openReport(phone, title);
    await expect(phone.button(formatMonth(month))).toBeVisible();
    await phone.inspect(fileName);
    expect((await exportCsv(phone)).name).toBe(`tarebook-${fileName}-${month}.csv`);
    await phone.press('Back');
  }
});

test('an empty month says so in each report, and exports its header', async ({ phone }) => {
  await phone.openFresh();
  await phone.press('Reports');
  await phone.inspect('reports-empty');
  for (const { title, fileName, emptyTitle } of REPORTS) {
    await openReport(phone, title);
    await expect(phone.heading(emptyTitle)).toBeVisible();
    await phone.inspect(`${fileName}-empty`);
    const { header, rows } = await exportCsv(phone);
    expect(header?.length).toBeGreaterThan(5);
    expect(rows).toEqual([]);
    await phone.press('Back');
  }
});

test('the inventory balance filtered to one refrigerant matches the CSV', async ({ phone }) => {
  await phone.openDemo();
  await phone.press('Reports');
  await openReport(phone, 'Inventory on hand');
  const { rows } = await exportCsv(phone);

  await phone.press('All refrigerants');
  await phone.choose('R-22');
  const closing = Number(rows.find(row => row.Refrigerant === 'R-22')?.['Closing (lb)']);
  await expect(phone.group(`Closing: ${closing.toFixed(2)} lb`)).toBeVisible();
});

test('View all expands the inventory to its last cylinder', async ({ phone }) => {
  await phone.openDemo();
  await phone.press('Reports');
  await openReport(phone, 'Inventory on hand');
  const { rows } = await exportCsv(phone);
  const stockRows = rows.filter(row => row['Stock (lb)'] !== '');
  const tag = stockRows.at(-1)!.Cylinder!;
  await phone.press(`View all ${stockRows.length}`);
  await expect(async () => {
    await phone.page.mouse.wheel(0, 300);
    await expect(phone.row(tag)).toBeVisible({ timeout: 500 });
  }).toPass();
  await phone.row(tag).click();
  await expect(phone.heading(tag)).toBeVisible();
});

test('a rental’s rows open its supplier and its cylinder', async ({ phone }) => {
  await phone.openDemo();
  await phone.press('Reports');
  await openReport(phone, 'Open rentals');
  await expect(phone.row(/^TC-7730/)).toContainText('3 days overdue');
  for (const record of ['Tri-County Reclaim', 'TC-7730']) {
    await phone.row(new RegExp(`^${record}`)).click();
    await expect(phone.heading(record)).toBeVisible();
    await phone.press('Back');
  }
});

test('Settings exports the whole ledger, voids included', async ({ phone }) => {
  await phone.openDemo();
  await phone.press('Settings');
  const { name, rows } = await exportCsv(phone, phone.row('Export the whole ledger'));
  expect(name).toBe(`tarebook-ledger-${dayOf(Date.now())}.csv`);
  expect(new Set(rows.map(row => row.Void))).toEqual(new Set(['Yes', 'No']));
});

test.describe(() => {
  test.use({ expectedErrors: /No space left/ });

  test('a failed export shows an error, and a retry succeeds', async ({ phone }) => {
    await phone.openFresh();
    await phone.press('Reports');
    await openReport(phone, 'Compliance');
    await phone.page.evaluate(() => {
      const originalCreateObjectUrl = URL.createObjectURL;
      URL.createObjectURL = () => {
        URL.createObjectURL = originalCreateObjectUrl;
        throw new Error('No space left');
      };
    });
    await phone.press('Export CSV');
    await expect(phone.text('The file couldn’t be written')).toBeVisible();
    expect((await exportCsv(phone)).header).toContain('Recovered (lb)');
  });
});
