import { openCylinder } from './support/cylinders';
import { daysFromToday, fillCylinder, saveForm, tagCylinder } from './support/intake';
import { expect, test } from './support/phone';

const RED = 'rgb(179, 38, 30)';
const AMBER = 'rgb(138, 83, 0)';

test('check 8: a DOT expiry set to yesterday gives a red alert on Home', async ({ phone }) => {
  const iconOf = (alert: string) => phone.row(alert).locator('[aria-hidden=true]').first();
  await phone.openFresh();
  await tagCylinder(phone, { tag: 'RU-1', type: 'Reusable', dot: daysFromToday(30) });
  await phone.press('Back');
  await expect(iconOf('DOT test expires in 30 days')).toHaveCSS('color', AMBER);

  await phone.row('RU-1').click();
  await phone.press('Edit cylinder');
  await phone.createPin();
  await fillCylinder(phone, { dot: daysFromToday(-1) });
  await saveForm(phone, 'Save changes');
  await phone.press('Back');
  await expect(phone.row('DOT test expired yesterday')).toContainText('RU-1');
  await expect(iconOf('DOT test expired yesterday')).toHaveCSS('color', RED);
});

test('a manager retags a cylinder and corrects the weight that it came in with', async ({
  phone,
}) => {
  await phone.openFresh();
  await tagCylinder(phone, { tag: 'JUG-1', gross: '33' });
  await phone.press('Edit cylinder');
  await phone.createPin();
  await expect(phone.text('corrects the weight that it came in with')).toBeVisible();
  await fillCylinder(phone, { tag: 'JUG-2', gross: '35', truck: 'Truck 4' });
  await saveForm(phone, 'Save changes');
  await expect(phone.heading('JUG-2')).toBeVisible();
  await expect(phone.group('25.00 lb net')).toBeVisible();
  await expect(phone.group('Timeline')).toContainText('Moved to Truck 4');
  await expect(phone.group('Timeline')).not.toContainText('unaccounted');

  await phone.press('Edit cylinder');
  await expect(phone.field('Gross')).toHaveValue('35.00');
});

test('editing a used cylinder, and one that is away, changes only what was typed', async ({
  phone,
}) => {
  await phone.openDemo();
  await openCylinder(phone, 'TB-0114');
  await phone.press('Edit cylinder');
  await phone.unlock();
  await expect(phone.text('its type can’t change')).toBeVisible();
  await fillCylinder(phone, { cost: '410' });
  await saveForm(phone, 'Save changes');
  await expect(phone.text('$410.00')).toBeVisible();
  await expect(phone.group('Timeline')).not.toContainText('Weighed');

  await phone.press('Edit cylinder');
  const gross = Number(await phone.field('Gross').inputValue());
  await fillCylinder(phone, { gross: (gross - 1.5).toFixed(2) });
  await expect(phone.text('records a weighing, 1.50 lb under the book')).toBeVisible();
  await phone.inspect('cylinder-edit');
  await saveForm(phone, 'Save changes');
  await expect(phone.group('Timeline')).toContainText('−1.50 lb unaccounted');

  await phone.openDemo();
  await openCylinder(phone, 'RN-4388');
  await phone.press('Edit cylinder');
  await phone.unlock();
  await expect(phone.text('RN-4388 isn’t on hand')).toBeVisible();
  await expect(phone.field('Gross')).toHaveCount(0);
  await phone.inspect('cylinder-edit-away');
  await fillCylinder(phone, { tag: 'RN-4388A' });
  await saveForm(phone, 'Save changes');
  await expect(phone.heading('RN-4388A')).toBeVisible();
  await expect(phone.button('Receive again')).toBeVisible();
});
