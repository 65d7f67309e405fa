import { logCharge } from './support/orders';
import { expect, test } from './support/phone';
import { openOrder, openSite, rowsIn, searchOrders } from './support/records';

test('an open order shows on Home until it is closed, and the log stays in reach', async ({
  phone,
}) => {
  await phone.openDemo();
  const open = rowsIn(phone, 'Open service orders', 'Harbor Market');
  await expect(open).toContainText('Rack A · 1 line');
  await phone.inspect('home-open-orders');
  await open.click();
  await expect(phone.group('15.25 lb leak loss')).toBeVisible();
  await phone.inspect('order-open');

  await phone.press('Close order');
  await expect(phone.sheet('Close this order?')).toBeVisible();
  await phone.press('Close order');
  await expect(phone.text(/^Closed$/)).toBeVisible();
  await expect(phone.button('Add lines')).toBeHidden();

  await phone.press('Back');
  await expect(open).toBeHidden();
  await phone.press('All orders');
  await expect(phone.heading('Service orders')).toBeVisible();
});

test('lines added to an open order join the ones that it has', async ({ phone }) => {
  await phone.openDemo();
  await rowsIn(phone, 'Open service orders', 'Harbor Market').click();
  await phone.press('Add lines');
  await logCharge(phone, { tag: 'RN-4471', amount: '4' });
  await rowsIn(phone, 'Service orders', /Rack A.*19\.25/).click();
  await expect(rowsIn(phone, 'Lines', 'Charged from RN-4471')).toHaveText([/15\.25/, /4\.00/]);
  await expect(phone.text(/^Closed$/)).toBeVisible();
  await phone.inspect('order');
});

test('the log is searched, and filtered by status', async ({ phone }) => {
  await phone.openDemo();
  await phone.press('All orders');
  await phone.inspect('orders');

  // Months back, and so several pages down.
  await expect(async () => {
    await phone.row(' · ').last().scrollIntoViewIfNeeded();
    expect(await phone.row(/Harbor Market.*58\.00/).count()).toBe(1);
  }).toPass({ intervals: [200] });

  await searchOrders(phone, 'priya lakeview gym compressor');
  await expect(phone.text(/^1 order$/)).toBeVisible();
  await expect(phone.row(/Lakeview School.*11\.30.*recovered/)).toBeVisible();

  await phone.press('Status');
  await phone.choose('Void');
  await expect(phone.heading('No matches')).toBeVisible();
  await phone.press('Clear search');
  await phone.row('Lakeview School Void').click();
  await expect(phone.text(/Voided by Lee Carter on .*Entered twice/)).toBeVisible();
  await expect(phone.button('Void order')).toBeHidden();
  await phone.inspect('order-void');
});

test('a site’s View all opens the log on that site alone', async ({ phone }) => {
  await phone.openDemo();
  await openSite(phone, 'Harbor Market');
  const viewAll = rowsIn(phone, 'Service orders', 'View all');
  const [count] = /\d+/.exec(await viewAll.innerText())!;
  await viewAll.click();
  await expect(phone.text(`${count} orders`)).toBeVisible();
  await expect(phone.row('RTU-1')).toHaveCount(0);
  await phone.inspect('orders-at-site');

  await phone.press('Harbor Market: show all sites instead');
  await expect(phone.row(/Elm Dental.*RTU-1/).first()).toBeVisible();
});

test('an order’s notes are edited behind the PIN, and can then be searched', async ({ phone }) => {
  await phone.openDemo();
  await openOrder(phone, 'compressor pumped');
  await phone.press('Edit notes');
  await phone.unlock();
  await phone.type('Notes', 'Warranty claim 7731.\nCircuit 2 is still flat.');
  await phone.inspect('order-notes');
  await phone.press('Save changes');
  await expect(phone.group('Notes')).toContainText('Warranty claim 7731.');

  await phone.press('Back');
  await expect(phone.heading('No matches')).toBeVisible();
  await searchOrders(phone, '7731');
  await expect(phone.row('Lakeview School')).toBeVisible();
});

test('voiding an order shows the balance that will result, and voids its lines', async ({
  phone,
}) => {
  await phone.openDemo();
  await openOrder(phone, 'dairy');
  await phone.press('Void order');
  await phone.unlock();
  await expect(phone.text('RN-4471 will hold 77.50 lb')).toBeVisible();
  await phone.press('Void order');
  await expect(phone.text('Fill this in.')).toBeVisible();
  await phone.inspect('order-void-sheet');
  await phone.type('Reason', 'Wrong customer');
  await phone.press('Void order');

  await expect(phone.text(/Voided by .*Wrong customer/)).toBeInViewport();
  await rowsIn(phone, 'Lines', 'Charged from RN-4471 Void').click();
  await expect(rowsIn(phone, 'The cylinder now', '77.50')).toBeVisible();
});
