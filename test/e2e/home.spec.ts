import { expect, test } from './support/phone';

test('check 1: a fresh install lists no cylinders or sites, and shows both prompts', async ({
  phone,
}) => {
  await phone.openFresh();
  await expect(phone.row('Add your first cylinder')).toBeVisible();
  await expect(phone.row('Add your first site')).toBeVisible();
  await phone.inspect('home-fresh');

  await phone.press('Cylinders');
  await expect(phone.heading('No cylinders yet')).toBeVisible();
  await phone.press('Back');
  await phone.press('Sites');
  await expect(phone.heading('No sites yet')).toBeVisible();
});

test('the first save asks for a name once, and what it saved survives a reload', async ({
  phone,
}) => {
  await phone.openFresh();
  await phone.row('Add your first site').click();
  await phone.type('Name', 'Elm Dental');
  await phone.press('Save site');
  await phone.inspect('technician-name');
  await phone.giveName();
  await expect(phone.text('Elm Dental saved')).toBeVisible();

  await phone.openFresh();
  await expect(phone.row('Add your first cylinder')).toBeVisible();
  await expect(phone.row('Add your first site')).toHaveCount(0);
});

test('alerts come worst first, with a full list behind them', async ({ phone }) => {
  await phone.openDemo();
  await phone.inspect('home');
  await phone.group('Needs attention').getByRole('button', { name: 'View all 4' }).click();
  await expect(phone.row(/DOT test|Rental/)).toHaveText([
    /DOT test expired yesterday.*RC-0207/,
    /Rental 3 days overdue.*TC-7730/,
    /Rental due in 5 days.*RN-4471 · return to 14 Depot Rd/,
    /DOT test expires in 24 days.*RC-0212/,
  ]);
  await phone.inspect('alerts');
});
