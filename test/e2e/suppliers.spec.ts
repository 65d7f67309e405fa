import { passManagerGate, saveForm } from './support/intake';
import { expect, test } from './support/phone';

test('the first supplier is added from the empty list', async ({ phone }) => {
  await phone.openFresh();
  await phone.press('Suppliers');
  await expect(phone.heading('No suppliers yet')).toBeVisible();
  await phone.inspect('suppliers-none');
  await phone.press('Add a supplier');
  await passManagerGate(phone, 'Return location');
  await phone.type('Rental period', '0');
  await phone.press('Save supplier');
  await expect(phone.page.getByRole('alert')).toHaveText([
    'Fill this in.',
    'Use a whole number from 1 to 3,650.',
  ]);
  await phone.inspect('supplier-sheet');

  await phone.type('Name', 'Gulf Gas');
  await phone.type('Rental period', '45');
  await saveForm(phone, 'Save supplier');
  await expect(phone.text('Rentals are due after 45 days')).toBeVisible();
  await expect(phone.group('$0.00 deposits held')).toBeVisible();
  await phone.inspect('supplier-new');
});

test('a supplier is found, shows its rentals by due date, and is edited behind the PIN', async ({
  phone,
}) => {
  await phone.openDemo();
  await phone.press('Suppliers');
  await expect(phone.text('3 suppliers')).toBeVisible();
  await phone.inspect('suppliers');
  await phone.type('Search name or location', 'nobody');
  await phone.press('Clear');
  await phone.type('Search name or location', 'depot RD');
  await expect(phone.text('1 supplier')).toBeVisible();
  await phone.row('Depot Gas & Cylinder').click();
  await expect(phone.group('Open rentals').getByRole('button')).toHaveText([/RN-4471/, /RN-4502/]);
  await expect(phone.group('$500.00 deposits held')).toBeVisible();
  await phone.inspect('supplier');

  await phone.press('Edit');
  await phone.unlock();
  await phone.type('Return location', 'Dock 3, Canal St');
  await saveForm(phone, 'Save changes');
  await phone.press('Back');
  await phone.press('Back');
  await expect(phone.row('RN-4471')).toContainText('return to Dock 3, Canal St');
});

test('purchases are grouped by delivery, and open their cylinders', async ({ phone }) => {
  await phone.openDemo();
  await phone.press('Suppliers');
  await phone.row('Coastal HVAC Supply').click();
  await expect(phone.row('Invoice')).toHaveCount(4);
  await phone.press('View all');
  await expect(phone.row('Invoice').nth(4)).toBeVisible();
  await phone.inspect('purchases');
  await phone
    .row(/Invoice.* cylinders/)
    .first()
    .click();
  await phone.inspect('purchase');
  await phone.row('TB-').first().click();
  await expect(phone.button('Supplier: Coastal HVAC Supply')).toBeVisible();
});
