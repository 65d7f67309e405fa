import { expect, test } from './support/phone';

test('the name, units and appearance survive a restart', async ({ phone }) => {
  await phone.openFresh();
  await phone.press('Settings');
  await phone.inspect('settings-fresh');
  await phone.row('Technician name').click();
  await phone.type('Your name', '  Priya   Shah ');
  await phone.press('Save');
  await phone.choose('lb oz');
  await phone.choose('Dark');

  await phone.openFresh();
  await expect(phone.heading('Tarebook')).toHaveCSS('color', 'rgb(127, 209, 222)');
  await phone.press('Settings');
  await expect(phone.row('Technician name')).toContainText('Priya Shah');
  await expect(phone.page.getByRole('radio', { name: 'lb oz' })).toBeChecked();
});

test('the first manager action creates the PIN, which can then be locked and changed', async ({
  phone,
}) => {
  await phone.openFresh();
  await phone.press('Settings');
  await phone.row('Company name').click();
  await phone.type('New PIN', '12');
  await phone.type('Type it again', '13');
  await phone.press('Set PIN');
  await expect(phone.text('Use 4 to 8 digits.')).toBeVisible();
  await expect(phone.text('The two PINs differ.')).toBeVisible();
  await phone.inspect('pin-create');
  await phone.createPin('1357');
  await phone.giveName();
  await phone.type('Company name', 'Acme Cooling');
  await phone.inspect('company-name');
  await phone.press('Save');
  await expect(phone.row('Manager PIN')).toContainText('Unlocked');

  await phone.row('Lock now').click();
  await expect(phone.row('Manager PIN')).toContainText('Locked');
  await phone.row('Manager PIN').click();
  await phone.unlock('1357');
  await phone.createPin('97531');
  await phone.row('Lock now').click();
  await phone.row('Unlock manager actions').click();
  await phone.unlock('1357');
  await expect(phone.text('That isn’t the PIN.')).toBeVisible();
  await phone.inspect('pin-wrong');
  await phone.unlock('97531');
  await phone.press('Back');
  await expect(phone.text('Acme Cooling')).toBeVisible();
});

test('five wrong tries start a wait that a restart does not end', async ({ phone }) => {
  const askForPin = async () => {
    await phone.openDemo();
    await phone.press('Settings');
    await phone.row('Unlock manager actions').click();
  };
  const start = Date.now();
  await phone.page.clock.setFixedTime(start);
  await askForPin();
  for (let tries = 1; tries <= 5; tries++) {
    await phone.unlock('0000');
    await expect(
      phone.text(tries < 5 ? 'That isn’t the PIN.' : 'Try again in 30 seconds'),
    ).toBeVisible();
  }

  await askForPin();
  await phone.page.clock.setFixedTime(start + 10_000);
  await expect(phone.text('Try again in 20 seconds')).toBeVisible();
  await phone.inspect('pin-wait');
  await phone.page.clock.setFixedTime(start + 30_000);
  await phone.unlock();
  await expect(phone.row('Manager PIN')).toContainText('Unlocked');
  await phone.inspect('settings');
});
