import { expectHolding } from './support/cylinders';
import {
  addSupplier,
  daysFromToday,
  fillCylinder,
  receiveStock,
  saveForm,
  tagCylinder,
} from './support/intake';
import { logCharge, logRecovery } from './support/orders';
import { expect, test, type Phone } from './support/phone';

async function expectTimeline(phone: Phone, expectedEntries: RegExp[]) {
  await phone.group('Timeline').getByRole('button', { name: 'View all' }).click();
  await expect(phone.row(/ net$/)).toHaveText(expectedEntries);
}

test('a rented cylinder is received, charged from, emptied, returned and received again', async ({
  phone,
}) => {
  await phone.openFresh();
  await addSupplier(phone, { name: 'Gulf Gas', returnLocation: '14 Depot Rd', days: '30' });
  await receiveStock(phone, {
    date: daysFromToday(-40),
    reference: 'A-1',
    lines: [
      {
        tag: 'RN-1',
        type: 'Reusable',
        ownership: 'Rented',
        capacity: '100',
        tare: '52',
        gross: '152',
        deposit: '250',
      },
    ],
  });
  await phone.row('RN-1').click();
  await expectHolding(phone, '100.00', 'Full');
  const overdueAlert = phone.text(/days overdue\. Return it to Gulf Gas, 14 Depot Rd\./);
  await expect(overdueAlert).toBeVisible();

  await phone.press('Use at site');
  await logCharge(phone, { site: 'Harbor Market', newSiteAt: '41 Pier Ave', after: '53.5' });
  await phone.press('Back');
  await expectHolding(phone, '1.50', 'In use');

  await phone.press('Mark empty');
  await expect(phone.text('1.50 lb will be written off')).toBeVisible();
  await phone.press('Mark as empty');
  await expectHolding(phone, '0.00', 'Empty');

  await phone.press('Return to supplier');
  await expect(phone.text('It goes back empty')).toBeVisible();
  await phone.press('Return cylinder');
  await expectHolding(phone, '0.00', 'Returned');
  await expect(overdueAlert).toBeHidden();

  await phone.press('Receive again');
  await phone.type('Invoice reference', 'A-2');
  await saveForm(phone, 'Receive');
  await expectHolding(phone, '100.00', 'Full');
  await expect(phone.group(`Rental due: ${daysFromToday(30)}`)).toBeVisible();
  await expect(phone.group('Deposit: $250.00')).toBeVisible();

  await expectTimeline(phone, [
    /Received.*invoice A-2.*\+100\.00.*100\.00 net/s,
    /Returned to Gulf Gas.*0\.00 net/s,
    /Marked empty.*−1\.50.*0\.00 net/s,
    /Charged at Harbor Market.*−98\.50.*1\.50 net/s,
    /Received.*invoice A-1.*\+100\.00.*100\.00 net/s,
  ]);
  await expect(phone.text('unaccounted')).toBeHidden();
});

test('a recovery cylinder is filled, reclaimed and used again for another gas', async ({
  phone,
}) => {
  await phone.openFresh();
  await tagCylinder(phone, {
    tag: 'RC-1',
    type: 'Recovery',
    gas: 'R-22',
    wc: '26.2',
    capacity: undefined,
    tare: '17',
    gross: '17',
  });
  await expect(phone.text('Stop at 41.96 lb on the scale')).toBeVisible();

  await phone.press('Recover into');
  await logRecovery(phone, { site: 'Sunrise Diner', newSiteAt: '4410 Route 9', after: '41.96' });
  await phone.press('Back');
  await expectHolding(phone, '24.96', 'Full');
  await expect(phone.text('No room left')).toBeVisible();
  await phone.press('Recover into');
  await expect(phone.text('RC-1 has reached its limit of 24.96 lb.')).toBeVisible();
  await phone.inspect('cylinder-recovery-full');

  await phone.press('Send for reclamation');
  await phone.type('Send to', 'Tri-County Reclaim');
  await expect(phone.text('24.96 lb sent to be reclaimed')).toBeVisible();
  await phone.press('Send cylinder');
  await expectHolding(phone, '0.00', 'At reclaim');
  await expect(phone.group('Location: Tri-County Reclaim')).toBeVisible();

  await phone.press('Receive again');
  await fillCylinder(phone, { gas: 'R-410A' });
  await saveForm(phone, 'Receive');
  await expectHolding(phone, '0.00', 'Empty');
  await expect(phone.text('Stop at 39.19 lb on the scale')).toBeVisible();

  await phone.press('Recover into');
  await logRecovery(phone, { site: 'Sunrise Diner', amount: '4' });
  await phone.press('Back');
  await expectHolding(phone, '4.00', 'In use');

  await expectTimeline(phone, [
    /Recovered at Sunrise Diner.*R-410A.*\+4\.00/s,
    /Received.*0\.00 net/s,
    /Sent to Tri-County Reclaim.*R-22.*Reclaimed.*−24\.96/s,
    /Recovered at Sunrise Diner.*R-22.*\+24\.96/s,
    /Tagged/,
  ]);
});
