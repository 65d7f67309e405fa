import { expectHolding, latestEntry, openDemoCylinder } from './support/cylinders';
import { daysFromToday } from './support/intake';
import { expect, test } from './support/phone';

test('Weigh reports a reading that equals the recorded weight', async ({ phone }) => {
  await openDemoCylinder(phone, 'TB-0114');
  await phone.press('Weigh');
  await phone.inspect('weigh-blank');
  await phone.type('Scale reading', '31 lb 8 oz');
  await expect(phone.text('Matches the book')).toBeVisible();
});

test('Weigh rejects a reading below the tare', async ({ phone }) => {
  await openDemoCylinder(phone, 'TB-0114');
  await phone.press('Weigh');
  await phone.type('Scale reading', '9');
  await phone.press('Save weight');
  await expect(phone.sheet('Weigh').getByRole('alert')).toContainText(
    'less than the tare of 10.00',
  );
});

test('Weigh records the difference as unaccounted, once on a double tap', async ({ phone }) => {
  await openDemoCylinder(phone, 'TB-0114');
  await phone.press('Weigh');
  await phone.type('Scale reading', '29');
  await expect(phone.text('2.50 lb under the book')).toBeVisible();
  await phone.inspect('weigh');
  await phone.button('Save weight').dblclick();
  await expectHolding(phone, '19.00', 'In use');
  await expect(phone.row('Weighed')).toHaveText([/−2\.50 lb unaccounted/]);

  await phone.press('Back');
  await expect(phone.row('TB-0114')).toContainText('19.00');
});

test('a high reading needs its own confirmation, and raises an alert until it is weighed again', async ({
  phone,
}) => {
  await openDemoCylinder(phone, 'TB-0114');
  await phone.press('Weigh');
  await phone.type('Scale reading', '400');
  await phone.toggle('The scale really reads this');
  await phone.type('Scale reading', '40');
  await phone.press('Save weight');
  const refusal = phone.sheet('Weigh').getByRole('alert').filter({ hasText: 'too heavy' });
  await expect(refusal).toBeVisible();
  await phone.inspect('weigh-high');

  await phone.toggle('The scale really reads this');
  await expect(phone.text('will raise an overfill alert')).toBeVisible();
  await expect(refusal).toBeHidden();
  await phone.inspect('weigh-confirmed');
  await phone.press('Save weight');
  await expect(
    phone.text('Overfilled: it holds 30.00 lb, and its limit is 25.00 lb.'),
  ).toBeVisible();
  await phone.inspect('cylinder-overfilled');

  await phone.press('Weigh this cylinder');
  await phone.choose('lb oz');
  await phone.type('Scale reading, pounds', '30');
  await phone.type('Scale reading, ounces', '10');
  await phone.press('Save weight');
  await expectHolding(phone, '20.63', 'In use');
  await expect(phone.button('Weigh this cylinder')).toBeHidden();
});

test('a back-dated weighing is compared with that day’s balance', async ({ phone }) => {
  await openDemoCylinder(phone, 'TB-0114');
  await phone.press('Weigh');
  await phone.type('Scale reading', '34');
  await phone.type('Date', daysFromToday(-10));
  await expect(phone.text('TB-0114 wasn’t on hand')).toBeVisible();
  await phone.type('Date', daysFromToday(2));
  await phone.press('Save weight');
  await expect(phone.text('Work can’t be dated in the future.')).toBeVisible();

  await phone.type('Date', daysFromToday(-1));
  await expect(phone.text('1.00 lb under the book')).toBeVisible();
  await expect(phone.text('Today’s balance will be 20.50 lb.')).toBeVisible();
  await phone.press('Save weight');
  await expectHolding(phone, '20.50', 'In use');
});

test('Transfer matches a truck name regardless of case and spacing', async ({ phone }) => {
  await openDemoCylinder(phone, 'TB-0114');
  await phone.press('Transfer');
  await phone.choose('Truck');
  await phone.press('Truck 2');
  await expect(phone.text('TB-0114 is already there.')).toBeVisible();
  await phone.type('Truck name', ' truck3');
  await phone.inspect('transfer');
  await phone.press('Move cylinder');
  await expect(latestEntry(phone)).toContainText(/Moved to Truck 3.*from Truck 2/);
});

test('Transfer moves a cylinder to a site without changing its weight', async ({ phone }) => {
  await openDemoCylinder(phone, 'TB-0114');
  await phone.press('Transfer');
  await phone.choose('Site');
  await phone.press('Site: Choose');
  await phone.row('Café Montréal').last().click();
  await phone.press('Move cylinder');
  await expect(phone.button('Location: Café Montréal')).toBeVisible();
  await expectHolding(phone, '21.50', 'In use');
});

test('Mark empty writes off the remaining gas', async ({ phone }) => {
  await openDemoCylinder(phone, 'TB-0114');
  await phone.press('Mark empty');
  await expect(phone.text('21.50 lb will be written off')).toBeVisible();
  await phone.inspect('mark-empty');
  await phone.press('Mark as empty');
  await expectHolding(phone, '0.00', 'Empty');
  await expect(latestEntry(phone)).toContainText(/Marked empty.*−21\.50/);
});

test('a retired cylinder accepts no more actions', async ({ phone }) => {
  await openDemoCylinder(phone, 'TB-0132');
  await phone.press('Retire');
  await expect(phone.text('No gas is written off')).toBeVisible();
  await phone.press('Retire cylinder');
  await expect(phone.text(/Retired on .+ \(scrapped\)/)).toBeVisible();
  await phone.inspect('cylinder-retired');
  await phone.press('Transfer');
  await expect(phone.text('TB-0132 is retired.')).toBeVisible();
});

test('recovered gas is retired only as lost or stolen', async ({ phone }) => {
  await openDemoCylinder(phone, 'RC-0207');
  await phone.press('Retire');
  await phone.press('Retire cylinder');
  await expect(phone.sheet('Retire').getByRole('alert')).toContainText('Send it for reclamation');
  await phone.choose('Stolen');
  await expect(phone.text('14.20 lb will be written off')).toBeVisible();
  await phone.inspect('retire');
  await phone.press('Retire cylinder');
  await expectHolding(phone, '0.00', 'Retired');
});

test('a shipment records the paperwork’s weight, and the rest as unaccounted', async ({
  phone,
}) => {
  await openDemoCylinder(phone, 'RC-0207');
  await phone.press('Send for reclamation');
  await expect(phone.button('Coastal HVAC Supply')).toBeVisible();
  await phone.inspect('reclaim-blank');
  await phone.type('Send to', 'tri-county  reclaim');
  await expect(phone.text('14.20 lb sent to be reclaimed')).toBeVisible();

  await phone.choose('Destroyed');
  await phone.type('Reference', 'BOL 77');
  await phone.type('Amount', '140');
  await expect(phone.text('140.00 lb is more than RC-0207 holds.')).toBeVisible();
  await phone.type('Amount', '14');
  await expect(phone.text('14.00 lb sent to be destroyed')).toBeVisible();
  await expect(phone.text('The difference of 0.20 lb is recorded as unaccounted.')).toBeVisible();
  await phone.inspect('reclaim');

  await phone.press('Close');
  await phone.press('Keep editing');
  await phone.press('Send cylinder');
  await expectHolding(phone, '0.00', 'At reclaim');
  await expect(latestEntry(phone)).toContainText(
    /Sent to Tri-County Reclaim.*−0\.20 lb unaccounted.*Destroyed.*−14\.00/s,
  );
  await phone.inspect('cylinder-at-reclaim');
});

test('a refillable changes gas only once it is empty', async ({ phone }) => {
  await openDemoCylinder(phone, 'RN-4502');
  await phone.press('Change gas');
  await expect(phone.text('RN-4502 still holds 100.00 lb of R-410A.')).toBeVisible();
  await phone.press('Mark empty');
  await phone.press('Mark as empty');
  await expectHolding(phone, '0.00', 'Empty');

  await phone.press('Change gas');
  await phone.select('New refrigerant', 'R-134a');
  await phone.inspect('change-gas');
  await phone.press('Save gas');
  await expect(phone.button('Refrigerant: R-134a · A1')).toBeVisible();
});
