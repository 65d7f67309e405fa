import { expectHolding, openCylinder } from './support/cylinders';
import { daysFromToday, tagCylinder } from './support/intake';
import { logCharge } from './support/orders';
import { expect, test, type Phone } from './support/phone';
import { goBack, openOrder, rowsIn } from './support/records';

/** From Home to an entry on a cylinder's timeline. */
async function openEntry(phone: Phone, tag: string, words: string | RegExp) {
  await openCylinder(phone, tag);
  await rowsIn(phone, 'Timeline', words).click();
}

async function saveCorrection(phone: Phone, reason: string) {
  await phone.type('Reason', reason);
  await phone.press('Save correction');
  await expect(phone.text(new RegExp(`Replaces an entry .*${reason}`))).toBeVisible();
}

const cylinderNow = (phone: Phone) => phone.group('The cylinder now').getByRole('button');

test('check 9: voiding a charge with the PIN restores the balance and takes it out of the reports', async ({
  phone,
}) => {
  async function expectInReports(rows: number) {
    await phone.press('Reports');
    for (const report of ['Usage by site', 'Leak loss']) {
      await phone.row(report).click();
      await expect(phone.group(/ lb leaked$/)).toBeVisible();
      await expect(phone.row(/^Juniper Bakery.*24\.00/)).toHaveCount(rows);
      await phone.press('Back');
    }
    await phone.press('Back');
  }

  await phone.openDemo();
  await phone.press('New service order');
  await logCharge(phone, {
    site: 'Juniper Bakery',
    newSiteAt: '5 Mill St',
    tag: 'TB-0115',
    after: '11',
    leak: true,
  });
  await expect(phone.group('24.00 lb charged')).toBeVisible();
  await phone.press('Back');
  await expectInReports(1);

  await openEntry(phone, 'TB-0115', 'Charged at Juniper Bakery');
  await expect(cylinderNow(phone)).toContainText(/1\.00.*In use/);
  await phone.press('Void');
  await phone.unlock('0000');
  await expect(phone.text('That isn’t the PIN.')).toBeVisible();
  await phone.unlock();
  await expect(phone.text('TB-0115 will hold 25.00 lb')).toBeVisible();
  await phone.type('Reason', 'Entered twice');
  await phone.press('Void entry');
  await expect(phone.text(/Voided by Dana Ruiz on .*Entered twice/)).toBeVisible();
  await phone.inspect('entry-void');

  await phone.press('Site: Juniper Bakery');
  await expect(phone.group('0.00 lb charged')).toBeVisible();
  await goBack(phone, 2);
  await expectHolding(phone, '25.00', 'Full');
  await expect(rowsIn(phone, 'Timeline', 'Charged at Juniper Bakery Void')).toBeVisible();
  await goBack(phone, 2);
  await expectInReports(0);
});

test('a charge’s weight and site are corrected in one step, and the original is kept', async ({
  phone,
}) => {
  await phone.openDemo();
  await openEntry(phone, 'TB-0114', 'Charged at Elm Dental');
  await expect(phone.group('21.50 net lb')).toBeVisible();
  await expect(phone.group('Revenue: $210.00')).toBeVisible();
  await phone.inspect('entry-charge');

  await phone.press('Correct');
  await phone.unlock();
  await phone.press('Save correction');
  await expect(phone.text('Nothing has been changed yet.')).toBeVisible();
  await phone.type('After', '36');
  await expect(phone.text('Are the weights swapped?')).toBeVisible();
  await phone.type('After', '30');
  await expect(phone.text('5.00 lb of gas, instead of 3.50 lb')).toBeVisible();
  await expect(phone.text('TB-0114 will hold 20.00 lb')).toBeVisible();
  await phone.inspect('correct-charge');

  await phone.press('Site: Elm Dental');
  await phone.type('Search name or address', 'lakeview');
  await phone.row('Lakeview School').click();
  await phone.row('Kitchen cooler').click();
  await expect(phone.text('Kitchen cooler takes R-134a, and this line is R-410A.')).toBeVisible();
  await phone.press('Equipment: Kitchen cooler');
  await phone.row('Gym RTU').click();
  await phone.type('Price per lb', '55');
  await phone.type('Technician', 'Priya Shah');
  await saveCorrection(phone, 'Wrong job');

  await expect(phone.button('Site: Lakeview School')).toBeVisible();
  await expect(phone.group('Revenue: $275.00')).toBeVisible();
  await expect(phone.group('Technician: Priya Shah')).toBeVisible();
  await expect(cylinderNow(phone)).toContainText('20.00');
  await phone.inspect('entry-correction');

  await phone.press('See the original');
  await expect(phone.text(/Corrected by .*Wrong job/)).toBeVisible();
  await expect(phone.button('Site: Elm Dental')).toBeVisible();
  await expect(phone.button('Correct')).toBeHidden();
  await phone.inspect('entry-corrected');
  await phone.press('See the correction');
  await phone.press('Service order: View');
  await expect(phone.row('Gym RTU')).toBeVisible();
  await expect(phone.group('5.00 lb charged')).toBeVisible();
});

test('an opening weight can’t be voided, and correcting it leaves nothing unaccounted', async ({
  phone,
}) => {
  await phone.openFresh();
  await tagCylinder(phone, { tag: 'JUG-1', gross: '33' });
  await rowsIn(phone, 'Timeline', 'Tagged').click();
  await phone.press('Void');
  await expect(phone.text('This is the first entry of JUG-1.')).toBeVisible();

  await phone.press('Correct');
  await phone.createPin();
  await phone.type('Gross weight', '35');
  await expect(phone.text('In use → Full')).toBeVisible();
  await expect(phone.field('Before')).toBeHidden();
  await phone.inspect('correct-opening');
  await saveCorrection(phone, 'Misread the scale');
  await expect(phone.group('25.00 net lb')).toBeVisible();
  await expect(phone.text('unaccounted')).toBeHidden();
});

test('after a later weighing, a void leaves the balance and changes the gap', async ({ phone }) => {
  await phone.openDemo();
  await openEntry(phone, 'TB-0121', 'Correction');
  await phone.press('Void');
  await phone.unlock();
  await expect(phone.text('TB-0121 stays at 17.25 lb')).toBeVisible();
  await expect(phone.text('goes from −1.50 to −2.75 lb')).toBeVisible();
  await phone.inspect('void-gap');
  await phone.type('Reason', 'Another cylinder was used');
  await phone.press('Void entry');
  await expect(phone.text(/Voided by .*Another cylinder was used/)).toBeVisible();

  await phone.press('Back');
  await rowsIn(phone, 'Timeline', 'Weighed').click();
  await expect(phone.text('The scale read 2.75 lb less than the book.')).toBeVisible();
  await phone.inspect('entry-gap');
});

test('a void that would break a later entry names it and links to it', async ({ phone }) => {
  await phone.openDemo();
  await openOrder(phone, 'line set');
  await rowsIn(phone, 'Lines', 'Recovered into RC-0212').click();
  await phone.press('Void');
  await phone.unlock();
  await expect(phone.text('would then overdraw RC-0212 by 8.40 lb')).toBeVisible();
  await phone.inspect('void-refused');

  await phone.press('Open that entry');
  await expect(phone.heading('Gas put back')).toBeVisible();
  for (const heading of ['Recovery', 'Service order']) {
    await phone.press('Void');
    await phone.type('Reason', 'Job was cancelled');
    await phone.press('Void entry');
    await phone.press('Back');
    await expect(phone.heading(heading)).toBeVisible();
  }
  await expect(rowsIn(phone, 'Lines', 'Void')).toHaveCount(2);
});

test('a shipment is corrected after the cylinder has gone', async ({ phone }) => {
  await phone.openDemo();
  await openEntry(phone, 'RC-0209', 'Sent to Tri-County Reclaim');
  await expect(phone.group('Outcome: Destroyed')).toBeVisible();
  await phone.inspect('entry-shipment');

  await phone.press('Correct');
  await phone.unlock();
  await phone.choose('Reclaimed');
  await phone.type('Reference', 'BOL 5512');
  await phone.type('Date', daysFromToday(-30));
  await phone.inspect('correct-shipment');
  await saveCorrection(phone, 'From the reclaimer’s certificate');
  await expect(phone.group('Outcome: Reclaimed')).toBeVisible();
  await expect(phone.group('Reference: BOL 5512')).toBeVisible();
  await expect(phone.text(`${daysFromToday(-30)} at`)).toBeVisible();
});

test('a receipt’s invoice and a transfer’s destination are corrected', async ({ phone }) => {
  await phone.openDemo();
  await openEntry(phone, 'TB-0114', 'Received');
  await expect(phone.button('Supplier: Coastal HVAC Supply')).toBeVisible();
  await phone.inspect('entry-receipt');
  await phone.press('Correct');
  await phone.unlock();
  await phone.type('Invoice', '90417');
  await phone.type('Cost', '$362.50');
  await phone.inspect('correct-receipt');
  await saveCorrection(phone, 'Invoice was reissued');
  await expect(phone.group('Invoice: 90417')).toBeVisible();
  await expect(phone.group('Cost: $362.50')).toBeVisible();

  await phone.press('Back');
  await rowsIn(phone, 'Timeline', 'Moved to Truck 2').click();
  await phone.inspect('entry-transfer');
  await phone.press('Correct');
  await phone.press('Truck 3');
  await expect(phone.text('Truck 2 → Truck 3')).toBeVisible();
  await saveCorrection(phone, 'Priya took it');
  await expect(cylinderNow(phone)).toContainText(/Truck 3.*21\.50/);
});
