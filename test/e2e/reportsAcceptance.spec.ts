import { dayOf, monthOf } from '../../src/domain/calendar';
import { tagCylinder } from './support/intake';
import { chooseWorkplace, logCharge, logRecovery } from './support/orders';
import { expect, test } from './support/phone';
import { exportCsv, openReport } from './support/reports';

test('check 6: March’s compliance report lists each recovery, their total and what was sent', async ({
  phone,
}) => {
  const year = new Date().getFullYear() - 1;
  await phone.openFresh();
  await tagCylinder(phone, {
    tag: 'RC-1',
    type: 'Recovery',
    capacity: '22',
    tare: '17',
    gross: '17',
  });
  for (const recovery of [
    { site: 'Harbor Market', newSiteAt: '41 Pier Ave', date: `3/3/${year}`, amount: '4' },
    {
      site: 'Elm Dental',
      newSiteAt: '220 Elm St',
      date: `3/18/${year}`,
      amount: '6.5',
      disposal: true,
    },
  ]) {
    await phone.press('Recover into');
    await logRecovery(phone, recovery);
    await expect(phone.heading(recovery.site)).toBeVisible();
    await phone.press('Back');
  }
  await phone.press('Send for reclamation');
  await phone.type('Send to', 'Tri-County Reclaim');
  await phone.type('Date', `3/31/${year}`);
  await phone.press('Send cylinder');
  await expect(phone.sheet('Send for reclamation')).toBeHidden();

  await phone.openFresh();
  await phone.press('Reports');
  await openReport(phone, 'Compliance');
  await expect(phone.heading('Nothing recovered or sent')).toBeVisible();
  await phone.press(/^\w+ \d{4}$/);
  await phone.press('Previous year');
  await phone.inspect('month-sheet');
  await phone.press('Mar');

  await expect(phone.button(`March ${year}`)).toBeVisible();
  await expect(phone.group('10.50 lb recovered')).toBeVisible();
  await expect(phone.group('2 recoveries')).toBeVisible();
  await expect(phone.group('10.50 lb sent')).toBeVisible();
  await expect(phone.group('Recovered by refrigerant')).toContainText(/R-410A10\.50/);
  await expect(phone.group('Of that, from disposed equipment')).toContainText(/R-410A6\.50/);
  await expect(
    phone.row('Harbor Market Mar 3 · R-410A · 41 Pier Ave Dana Ruiz 4.00'),
  ).toBeVisible();
  await expect(
    phone.row('Elm Dental Disposal Mar 18 · R-410A · 220 Elm St Dana Ruiz 6.50'),
  ).toBeVisible();
  await expect(
    phone.row('Tri-County Reclaim Reclaimed Mar 31 · R-410A · RC-1 Dana Ruiz 10.50'),
  ).toBeVisible();
  await phone.inspect('compliance-without-company');

  const { name, rows } = await exportCsv(phone);
  expect(name).toBe(`tarebook-compliance-${year}-03.csv`);
  expect(rows.map(row => row.Date)).toEqual([
    `${year}-03-03`,
    `${year}-03-18`,
    `${year}-03-31`,
    '',
  ]);

  await phone.row('Elm Dental').click();
  await expect(phone.button('Correct')).toBeVisible();
  await phone.press('Back');
  await phone.press('Add it in Settings');
  await expect(phone.heading('Settings')).toBeVisible();
});

test('check 12: usage by site exports a CSV with a header row and one row per site', async ({
  phone,
}) => {
  const month = monthOf(dayOf(Date.now()));
  await phone.openFresh();
  await tagCylinder(phone, { tag: 'JUG-1' });
  await phone.press('Use at site');
  await logCharge(phone, {
    site: 'Café "Río", Inc.',
    newSiteAt: '5 Canal St',
    after: '31.5',
    leak: true,
  });
  await phone.openFresh();
  await phone.press('New service order');
  await chooseWorkplace(phone, { site: '=Idle', newSiteAt: '9 Shore Dr' });
  await expect(phone.button('Save site')).toBeHidden();

  await phone.openFresh();
  await phone.press('Reports');
  await openReport(phone, 'Usage by site');
  await expect(phone.group('3.50 lb charged')).toBeVisible();
  const { name, text } = await exportCsv(phone);
  expect(name).toBe(`tarebook-usage-by-site-${month}.csv`);
  expect(text.split('\r\n')).toEqual([
    '\ufeffMonth,Site,Address,Charged (lb),Put back (lb),Recovered (lb),Leaked (lb)',
    `${month},"Café ""Río"", Inc.",5 Canal St,3.5,0,0,3.5`,
    `${month},"'=Idle",9 Shore Dr,0,0,0,0`,
    '',
  ]);
});
