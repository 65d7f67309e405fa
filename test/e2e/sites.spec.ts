import { daysFromToday, tagCylinder } from './support/intake';
import { logCharge } from './support/orders';
import { expect, test } from './support/phone';
import { goBack, openOrder, openSite, rowsIn, statOf } from './support/records';

test('a first site and its equipment are added, then edited behind a new PIN', async ({
  phone,
}) => {
  await phone.openFresh();
  await phone.press('Sites');
  await expect(phone.heading('No sites yet')).toBeVisible();
  await phone.inspect('sites-none');

  await phone.press('Add a site');
  await phone.type('Latitude', '142');
  await phone.press('Save site');
  await expect(phone.text('Fill this in.')).toBeVisible();
  await expect(phone.text('Use degrees from −90 to 90.')).toBeVisible();
  await phone.inspect('site-sheet');
  const name = 'Northern Lights Regional Cold Storage and Distribution Center';
  await phone.type('Name', name);
  await phone.type('Address', '1200 Industrial Parkway East, building 14, rear dock');
  await phone.type('Latitude', '42.3601, -71.0589');
  await phone.press('Save site');
  await phone.giveName();
  await expect(phone.heading(name)).toBeVisible();
  await expect(phone.text('42.3601, -71.0589')).toBeVisible();
  await expect(phone.group('0.00 lb charged')).toBeVisible();
  await phone.inspect('site-new');

  await phone.press('Add');
  await phone.type('Name or model', 'Blast freezer');
  await phone.select('Refrigerant', 'R-404A');
  await phone.inspect('equipment-sheet');
  await phone.press('Save equipment');
  await phone.row('Blast freezer').click();
  await phone.inspect('equipment-new');

  await phone.press('Add the full charge');
  await phone.createPin();
  await phone.type('Full charge', '1,250');
  await phone.press('Save changes');
  await expect(phone.text('R-404A · full charge 1,250.00 lb')).toBeVisible();

  await phone.press('Back');
  await phone.press('Edit site');
  await phone.type('Name', 'Northern Lights');
  await phone.press('Save changes');
  await expect(phone.heading('Northern Lights')).toBeVisible();
  await phone.press('Back');
  await expect(phone.row(/^Northern Lights 1200 .* No visits yet/)).toBeVisible();
});

test('sites are found by name or address, whatever the accents', async ({ phone }) => {
  await phone.openDemo();
  await phone.press('Sites');
  await expect(phone.text('12 sites')).toBeVisible();
  await expect(phone.row(/Harbor Market Open order .*Today/i)).toBeVisible();
  await phone.inspect('sites');

  await phone.type('Search name or address', 'canal cafe');
  await expect(phone.text(/^1 site$/)).toBeVisible();
  await expect(phone.row('Café Montréal')).toBeVisible();

  await phone.type('Search name or address', 'zebra');
  await expect(phone.heading('No matches')).toBeVisible();
  await phone.press('Clear');
  await expect(phone.text('12 sites')).toBeVisible();
});

test('a site shows gas put back apart from what was charged', async ({ phone }) => {
  await phone.openDemo();
  await openOrder(phone, 'line set');
  await expect(phone.group('0.00 lb charged')).toBeVisible();
  await expect(phone.group('8.40 lb recovered')).toBeVisible();
  await phone.row('St. Anne’s Hospital').click();
  await expect(phone.heading('St. Anne’s Hospital')).toBeVisible();
  await expect(phone.text('8.40 lb of recovered gas was put back')).toBeVisible();
  await phone.inspect('site-put-back');
});

test('equipment shows its leak loss against its full charge, and its history', async ({
  phone,
}) => {
  await phone.openDemo();
  await openSite(phone, 'Harbor Market');
  await expect(rowsIn(phone, 'Cylinders kept here', 'RN-4471')).toBeVisible();
  await phone.inspect('site');

  await rowsIn(phone, 'Equipment', 'Rack A').click();
  await expect(phone.heading('Rack A')).toBeVisible();
  const leakedLb = await statOf(phone, 'lb leak loss');
  expect(leakedLb).toBeGreaterThanOrEqual(58_00 + 22_50 + 15_25);
  await expect(phone.group('Leak loss against full charge')).toContainText(
    `of 420.00 lb${Math.round(leakedLb / 420)}%`,
  );
  await phone.inspect('equipment');

  await rowsIn(phone, 'History', 'View all').click();
  await expect(phone.heading('Rack A history')).toBeVisible();
  await phone.inspect('entries');
  await phone.row('Charged from RN-4388').click();
  await expect(phone.button('Equipment: Rack A')).toBeVisible();
});

test('an order is started from equipment, and an old leak counts only in all time', async ({
  phone,
}) => {
  await phone.openDemo();
  await tagCylinder(phone, { tag: 'JUG-1' });
  await phone.openDemo();
  await openSite(phone, 'Elm Dental');
  await phone.press('Add');
  await phone.type('Name or model', 'Annex split');
  await phone.select('Refrigerant', 'R-410A');
  await phone.type('Full charge', '8');
  await phone.press('Save equipment');
  await rowsIn(phone, 'Equipment', 'Annex split').click();
  await phone.press('New service order');
  await logCharge(phone, { tag: 'JUG-1', amount: '2', leak: true, date: daysFromToday(-400) });

  await rowsIn(phone, 'Equipment', 'Annex split').click();
  await expect(phone.group('Leak loss against full charge')).toContainText(
    'Past 12 months0.00 lb of 8.00 lb0%All time2.00 lb of 8.00 lb25%',
  );
});

test('a site is deleted only once its order is closed, keeps its history, and is restored', async ({
  phone,
}) => {
  await phone.openDemo();
  await openSite(phone, 'Harbor Market');
  await phone.press('Delete site');
  await phone.unlock();
  await expect(phone.text('service order at Harbor Market is still open')).toBeVisible();
  await phone.inspect('site-delete-refused');
  await phone.press('Open the order');
  await phone.press('Close order');
  await phone.press('Close order');
  await expect(phone.text(/^Closed$/)).toBeVisible();

  await phone.press('Back');
  await phone.press('Delete site');
  await phone.press('Delete');
  await expect(phone.text('Harbor Market was deleted')).toBeInViewport();
  await phone.inspect('site-deleted');
  await phone.press('New service order');
  await expect(phone.text('Harbor Market has been deleted')).toBeVisible();

  await goBack(phone, 2);
  await openOrder(phone, 'harbor dairy');
  await expect(phone.row('Harbor Market')).toBeVisible();

  await goBack(phone, 2);
  await phone.press('Sites');
  await expect(phone.text('11 sites')).toBeVisible();
  await phone.press('Show deleted sites');
  await expect(phone.text('1 deleted site')).toBeVisible();
  await phone.inspect('sites-deleted');
  await phone.row('Harbor Market').click();
  await phone.press('Restore');
  await expect(phone.button('Delete site')).toBeVisible();
  await phone.press('Back');
  await phone.press('Hide deleted sites');
  await expect(phone.text('12 sites')).toBeVisible();
});

test('deleted equipment keeps its name and history, and is restored with the PIN', async ({
  phone,
}) => {
  await phone.openDemo();
  await openOrder(phone, 'scrap');
  await phone.row('Old waiting room unit').click();
  await expect(phone.text('Old waiting room unit was deleted')).toBeVisible();
  await expect(phone.group('14.20 lb recovered')).toBeVisible();
  await phone.inspect('equipment-deleted');

  await phone.press('Restore');
  await phone.unlock();
  await phone.press('Delete equipment');
  await phone.press('Delete');
  await expect(phone.text('Old waiting room unit was deleted')).toBeVisible();
});
