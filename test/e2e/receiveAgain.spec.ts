import { openCylinder } from './support/cylinders';
import { daysFromToday, fillCylinder, JUG, saveForm } from './support/intake';
import { expect, test } from './support/phone';

test.beforeEach(({ phone }) => phone.openDemo());

test('a returned rental comes back full of another gas, on a new rental period', async ({
  phone,
}) => {
  await openCylinder(phone, 'RN-4388');
  await phone.press('Receive again');
  await expect(phone.field('Gross')).toHaveValue('152.00');
  await phone.inspect('receive-again');
  await fillCylinder(phone, { gas: 'R-404A' });
  await phone.type('Date', daysFromToday(-100));
  await phone.press('Receive');
  await expect(phone.text('RN-4388 was still on hand')).toBeInViewport();

  await phone.type('Date', daysFromToday(-2));
  await expect(phone.text(`it is due ${daysFromToday(58)}`)).toBeVisible();
  await saveForm(phone, 'Receive');
  await expect(phone.group('100.00 lb net')).toBeVisible();
  await expect(phone.row('Refrigerant: R-404A')).toBeVisible();
  await expect(phone.group(`Rental due: ${daysFromToday(58)}`)).toBeVisible();
});

test('a recovery cylinder comes back empty from the reclaimer, with no terms to enter', async ({
  phone,
}) => {
  await openCylinder(phone, 'RC-0209');
  await phone.press('Receive again');
  await expect(phone.field('Gross')).toHaveValue('17.00');
  await expect(phone.field('Deposit')).toHaveCount(0);
  await phone.inspect('receive-again-reclaimer');
  await fillCylinder(phone, { gas: 'R-22' });
  await saveForm(phone, 'Receive');
  await expect(phone.group('0.00 lb net')).toBeVisible();
  await expect(phone.group('Location: Shop')).toBeVisible();
});

test('a delivery takes returning cylinders, typed or picked, beside new ones', async ({
  phone,
}) => {
  await phone.press('Suppliers');
  await phone.row('Depot Gas').click();
  await phone.press('Receive stock');
  await fillCylinder(phone, { ...JUG, tag: 'NEW-1' });
  await phone.press('Returning cylinder');
  await phone.row('RC-0209').click();
  await phone.press('Add a new cylinder');
  await fillCylinder(phone, { tag: 'rn-4388' });
  await phone.press('Receive');
  await phone.press('Receive it again');
  await expect(phone.field('Gross')).toHaveValue('152.00');
  await phone.inspect('receive-returning');
  await saveForm(phone, 'Receive');
  await expect(phone.group('3 cylinders')).toBeVisible();
  await expect(phone.group('125.00 lb received')).toBeVisible();
});
