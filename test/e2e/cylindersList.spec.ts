import { expectHolding, filterBy } from './support/cylinders';
import { fillCylinder, saveForm } from './support/intake';
import { expect, test, type Phone } from './support/phone';

const getCylinderRows = (phone: Phone) => phone.row(/^[A-Z]{2}-\d{4}/);

async function openCylinderList(phone: Phone) {
  await phone.openDemo();
  await phone.press('Cylinders');
}

test('a fresh install has no cylinders yet, and offers both ways to add some', async ({
  phone,
}) => {
  await phone.openFresh();
  await phone.press('Cylinders');
  await expect(phone.heading('No cylinders yet')).toBeVisible();
  await phone.inspect('cylinders-none');

  await phone.press('Add');
  await phone.inspect('cylinders-add');
  await phone.row('Receive stock').click();
  await expect(phone.heading('Receive stock')).toBeVisible();
});

test('a long tag and a four-digit weight render on the detail and the list', async ({ phone }) => {
  await phone.openFresh();
  await phone.press('Cylinders');
  const tag = 'BULK-2027-NORTHSIDE-REFRIGERATION-YARD-000148';
  await phone.press('Add');
  await phone.row('Tag a cylinder').click();
  await fillCylinder(phone, {
    tag,
    type: 'Reusable',
    gas: 'R-454B',
    capacity: '1750',
    tare: '1400',
    gross: '3,012.55',
    truck: 'Christopher’s box truck with the lift gate',
  });
  await saveForm(phone, 'Save cylinder');
  await expectHolding(phone, '1,612.55', 'In use');
  await phone.inspect('cylinder-long');
  await phone.press('Back');
  await expect(phone.text('1 cylinder · 1,612.55 lb')).toBeVisible();
  await expect(phone.row(tag)).toBeVisible();
  await phone.inspect('cylinders-long');
});

test('the four filters narrow the list and its totals together', async ({ phone }) => {
  await openCylinderList(phone);
  await expect(phone.button('Status: On hand')).toBeVisible();
  await expect(phone.row('RC-0212')).toContainText(/DOT in 24 days.*R-410A · Shop.*11\.30.*In use/);
  await phone.inspect('cylinders');

  await filterBy(phone, 'Ownership', 'Rented');
  await expect(getCylinderRows(phone)).toContainText(['RN-4471', 'RN-4502', 'TC-7730']);
  await expect(phone.text('3 cylinders · 193.85 lb')).toBeVisible();

  await filterBy(phone, 'Refrigerant', 'R-448A');
  await expect(phone.text('2 cylinders · 93.85 lb')).toBeVisible();

  await phone.press('Location');
  await phone.inspect('cylinders-locations');
  await phone.choose('Harbor Market');
  await expect(getCylinderRows(phone)).toHaveText([/RN-4471.*Due in 5 days/]);
  await expect(phone.text('1 cylinder · 62.25 lb')).toBeVisible();

  await filterBy(phone, 'Status', 'Empty');
  await expect(phone.heading('No matches')).toBeVisible();
  await phone.inspect('cylinders-no-matches');
  await phone.press('Clear');
  await expect(phone.button('Status: On hand')).toBeVisible();
  await expect(phone.row('RC-0212')).toBeVisible();
});

test('a search offers a matching cylinder that is not on hand', async ({ phone }) => {
  await openCylinderList(phone);
  await phone.type('Search tag or location', 'rn 4388');
  await expect(phone.heading('None on hand')).toBeVisible();
  await phone.inspect('cylinders-none-on-hand');
  await phone.press('Show it');
  await expect(getCylinderRows(phone)).toHaveText([/RN-4388.*Returned/]);
});

test('the Reclaimer location filter overrides the On hand status filter', async ({ phone }) => {
  await openCylinderList(phone);
  await filterBy(phone, 'Location', 'Reclaimer');
  await expect(phone.row('RC-0209')).toContainText(/Tri-County Reclaim.*At reclaim/);
  await expect(phone.row('RC-0212')).toBeHidden();
});

test('a location filter stays selected after its last cylinder is transferred', async ({
  phone,
}) => {
  await openCylinderList(phone);
  await filterBy(phone, 'Location', 'Harbor Market');
  await phone.row('RN-4471').click();
  await phone.press('Transfer');
  await phone.press('Move cylinder');
  await phone.press('Back');
  await expect(phone.heading('No matches')).toBeVisible();
  await expect(phone.button('Location: Harbor Market')).toBeVisible();
});

test('changing the sort after scrolling to the last page returns to the first row', async ({
  phone,
}) => {
  await openCylinderList(phone);
  await filterBy(phone, 'Status', 'Any');
  await getCylinderRows(phone).first().hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 600);
    await expect(phone.row('TB-0071')).toBeVisible({ timeout: 250 });
  }).toPass({ intervals: [100] });

  await phone.press('Recently used');
  await phone.choose('Most gas');
  await expect(phone.row('RN-4502')).toBeInViewport();
  await expect(getCylinderRows(phone).nth(0)).toContainText('RN-4502');
  await expect(getCylinderRows(phone).nth(1)).toContainText('RN-4471');
});

test('Back from a cylinder scanned from the list returns to the list', async ({ phone }) => {
  await openCylinderList(phone);
  await phone.press('Scan a tag');
  await phone.row('TB-0114').click();
  await expect(phone.heading('TB-0114')).toBeVisible();
  await phone.press('Back');
  await expect(phone.heading('Cylinders')).toBeVisible();
});

test('a refrigerant’s location row opens the list with both filters set', async ({ phone }) => {
  await phone.openDemo();
  await phone.press('Refrigerants');
  await phone.row('R-448A').click();
  await phone.row(/^Harbor Market/).click();
  await expect(phone.button('Refrigerant: R-448A')).toBeVisible();
  await expect(phone.button('Location: Harbor Market')).toBeVisible();
  await expect(getCylinderRows(phone)).toHaveText([/RN-4471/]);
});
