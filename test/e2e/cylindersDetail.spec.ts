import { expectHolding, filterBy, latestEntry, openDemoCylinder } from './support/cylinders';
import { daysFromToday } from './support/intake';
import { expect, test, type Phone } from './support/phone';

const pressViewAll = (phone: Phone, section: string) =>
  phone.group(section).getByRole('button', { name: 'View all' }).click();

test('a jug shows its weights, history, usage and every field', async ({ phone }) => {
  await openDemoCylinder(phone, 'TB-0114');
  await expectHolding(phone, '21.50', 'In use');
  await expect(phone.text('21 lb 8 oz of 25.00 lb')).toBeVisible();
  for (const expectedLabel of [
    '31.50 gross lb',
    '10.00 tare lb',
    '25.00 capacity lb',
    'Type: Disposable',
    'Location: Truck 2',
    'DOT test expiry: Not needed',
    'Ownership: Owned',
    'Purchase cost: $350.00',
    'Deposit: None',
  ]) {
    await expect(phone.group(expectedLabel)).toBeVisible();
  }
  await expect(phone.group('Timeline').getByRole('button')).toHaveText([
    /Charged at Elm Dental.*Leak.*35\.00\s→\s31\.50.*Dana Ruiz.*−3\.50/,
    /Moved to Truck 2.*from Shop/,
    /Received.*\+25\.00/,
  ]);
  await expect(phone.group('Usage by site').getByRole('button')).toHaveText([
    /Elm Dental.*3\.50\slbcharged/,
  ]);
  await phone.inspect('cylinder');
  await phone.button('Delete cylinder').scrollIntoViewIfNeeded();
  await phone.inspect('cylinder-details');
});

test('the refrigerant, supplier and site rows open their records', async ({ phone }) => {
  await openDemoCylinder(phone, 'TB-0114');
  for (const [link, expectedHeading] of [
    ['Refrigerant: R-410A', 'R-410A'],
    ['Supplier: Coastal HVAC Supply', 'Coastal HVAC Supply'],
    [/^Elm Dental/, 'Elm Dental'],
  ] as const) {
    await phone.row(link).click();
    await expect(phone.heading(expectedHeading)).toBeVisible();
    await phone.press('Back');
  }
});

test('View all opens the full timeline', async ({ phone }) => {
  await openDemoCylinder(phone, 'RC-0204');
  await expect(phone.row('Tagged')).toBeHidden();
  await pressViewAll(phone, 'Timeline');
  await expect(phone.heading('RC-0204 timeline')).toBeVisible();
  await expect(phone.row('Tagged')).toBeVisible();
});

test('View all lists every site, and each row opens its site', async ({ phone }) => {
  await openDemoCylinder(phone, 'RC-0204');
  await pressViewAll(phone, 'Usage by site');
  await phone.inspect('cylinder-usage');
  await phone
    .row(/recovered$/)
    .nth(3)
    .click();
  await expect(phone.group(/lb leak loss$/)).toBeVisible();
});

test('an action that is unavailable shows the reason', async ({ phone }) => {
  await openDemoCylinder(phone, 'TB-0132');
  await expectHolding(phone, '0.00', 'Empty');
  for (const [action, expectedMessage] of [
    ['Recover into', 'TB-0132 isn’t a recovery cylinder.'],
    ['Use at site', 'TB-0132 is empty. If there is gas in it, weigh it first.'],
    ['Mark empty', 'TB-0132 is already empty.'],
  ] as const) {
    await phone.press(action);
    await expect(phone.text(expectedMessage)).toBeVisible();
  }
  await expect(phone.heading('TB-0132')).toBeVisible();
  await phone.inspect('cylinder-empty');
});

test('a recovery cylinder shows its room, where to stop and its expired test', async ({
  phone,
}) => {
  await openDemoCylinder(phone, 'RC-0207');
  await expect(phone.text('Room for 10.76 lb')).toBeVisible();
  await expect(phone.text('Stop at 41.96 lb on the scale')).toBeVisible();
  await expect(phone.text('DOT test expired yesterday. It may be used up')).toBeVisible();
  await phone.inspect('cylinder-recovery');
});

test('a cylinder holding recovered gas cannot be marked empty', async ({ phone }) => {
  await openDemoCylinder(phone, 'RC-0207');
  await phone.press('Mark empty');
  await expect(
    phone.text('holds 14.20 lb of recovered gas. Send it for reclamation'),
  ).toBeVisible();
});

test('entering a new DOT expiry clears the alert', async ({ phone }) => {
  await openDemoCylinder(phone, 'RC-0207');
  await phone.press('Enter the new expiry');
  await phone.unlock();
  await phone.type('DOT test expiry', daysFromToday(1800));
  await phone.press('Save changes');
  await expect(phone.group(`DOT test expiry: ${daysFromToday(1800)}`)).toBeVisible();
  await expect(phone.text('DOT test expired')).toBeHidden();
});

test('a rental that is due names its return location, and can be returned from there', async ({
  phone,
}) => {
  await openDemoCylinder(phone, 'RN-4471');
  const alert = phone.text('Rental due in 5 days. Return it to Depot Gas & Cylinder, 14 Depot Rd.');
  await expect(alert).toBeVisible();
  await phone.inspect('cylinder-rental');

  await phone.press('Record its return');
  await expect(phone.text('62.25 lb goes back with it')).toBeVisible();
  await expect(phone.text('$250.00 deposit to collect')).toBeVisible();
  await phone.inspect('cylinder-return');
  await phone.press('Return cylinder');

  await expectHolding(phone, '0.00', 'Returned');
  await expect(alert).toBeHidden();
  await expect(latestEntry(phone)).toContainText(/Returned to Depot Gas & Cylinder.*−62\.25/s);
  await phone.inspect('cylinder-returned');
});

test('a manager deletes a cylinder, finds it under Deleted and restores its gas', async ({
  phone,
}) => {
  await openDemoCylinder(phone, 'TB-0114');
  await phone.press('Delete cylinder');
  await phone.unlock();
  await expect(phone.text('The 21.50 lb in it will be written off.')).toBeVisible();
  await phone.inspect('cylinder-delete');
  await phone.press('Delete');
  await expectHolding(phone, '0.00', 'Deleted');
  await expect(phone.button('Restore')).toBeInViewport();

  await phone.press('Back');
  await expect(phone.heading('No matches')).toBeVisible();
  await filterBy(phone, 'Status', 'Deleted');
  await phone.row('TB-0114').click();
  await phone.inspect('cylinder-deleted');
  await phone.press('Restore');
  await expectHolding(phone, '21.50', 'In use');
});
