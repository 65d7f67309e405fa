import {
  daysFromToday,
  fillCylinder,
  JUG,
  passManagerGate,
  saveForm,
  tagCylinder,
} from './support/intake';
import { expect, test } from './support/phone';

test.beforeEach(({ phone }) => phone.openFresh());

test('a cylinder is tagged with a generated tag, and its net shows as it is typed', async ({
  phone,
}) => {
  const net = phone.page.getByRole('status', { name: 'Net weight' });
  await phone.press(/Add your first cylinder/);
  await phone.inspect('cylinder-form-blank');
  await phone.press('Save cylinder');
  await expect(phone.text('Fill this in.')).toHaveCount(4);
  await expect(phone.text('Choose one.')).toBeVisible();
  await phone.inspect('cylinder-form-errors');

  await phone.press('Generate');
  await expect(phone.field('Tag')).toHaveValue(/^TB-\w{5}$/);
  const tag = await phone.field('Tag').inputValue();
  await fillCylinder(phone, { gas: 'R-410A', capacity: '25', tare: '10' });
  await phone.press('It’s full: 35.00 lb');
  await expect(net).toContainText('25.00 lb net');

  await phone.choose('lb oz');
  await phone.type('Gross, pounds', '31');
  await phone.type('Gross, ounces', '8');
  await expect(net).toContainText('21.50 lb net');
  await net.scrollIntoViewIfNeeded();
  await phone.inspect('cylinder-form-ounces');

  await saveForm(phone, 'Save cylinder');
  await expect(phone.heading(tag)).toBeVisible();
  await expect(phone.group('21.50 lb net')).toBeVisible();
  await phone.press('Back');
  await expect(phone.heading('Tarebook')).toBeVisible();
});

test('a WC fills in a safe fill that follows the gas until it is typed over', async ({ phone }) => {
  await phone.press(/Add your first cylinder/);
  await fillCylinder(phone, {
    tag: 'RC-1',
    type: 'Recovery',
    gas: 'R-410A',
    wc: '26.2',
    tare: '17',
  });
  await expect(phone.field('Capacity')).toHaveValue('22.19');
  await phone.press('It’s empty: 17.00 lb');
  await expect(phone.text('Room for 22.19 lb')).toBeVisible();
  await phone.inspect('cylinder-form-recovery');

  await fillCylinder(phone, { gas: 'R-22' });
  await expect(phone.field('Capacity')).toHaveValue('24.96');
  await fillCylinder(phone, { capacity: '20' });
  await fillCylinder(phone, { gas: 'MIXED', dot: '3/2031' });
  await expect(phone.field('Capacity')).toHaveValue('20');
  await saveForm(phone, 'Save cylinder');
  await expect(phone.group(/^DOT.*Mar 31, 2031$/)).toBeVisible();
});

test('fields that no longer apply are neither checked nor saved', async ({ phone }) => {
  await phone.press(/Add your first cylinder/);
  await fillCylinder(phone, {
    ...JUG,
    tag: 'JUG-1',
    type: 'Recovery',
    gas: 'MIXED',
    wc: 'heavy',
    ownership: 'Rented',
    due: 'soon',
    deposit: '75',
  });
  await fillCylinder(phone, { type: 'Disposable', ownership: 'Owned' });
  await phone.press('Save cylinder');
  await expect(phone.page.getByRole('alert')).toHaveText(['Choose one.']);
  await fillCylinder(phone, { gas: 'R-22' });
  await saveForm(phone, 'Save cylinder');
  await expect(phone.group('25.00 lb net')).toBeVisible();
  await expect(phone.text('$75.00')).toHaveCount(0);
});

test('a rental needs a supplier, which can be added from the form', async ({ phone }) => {
  await phone.press(/Add your first cylinder/);
  await fillCylinder(phone, {
    ...JUG,
    tag: 'RN-1',
    type: 'Reusable',
    ownership: 'Rented',
    cost: '$1,250',
    deposit: '250',
  });
  await phone.press('Save cylinder');
  await phone.giveName();
  await expect(phone.text('Choose who it is rented from.')).toBeInViewport();

  await phone.press('Add a supplier');
  await passManagerGate(phone, 'Return location');
  await phone.type('Name', 'Gulf Gas');
  await phone.type('Rental period', '45');
  await saveForm(phone, 'Save supplier');
  await expect(
    phone.text(`it is due ${daysFromToday(45)}, after the supplier’s 45 days`),
  ).toBeVisible();
  await phone.inspect('cylinder-form-rented');
  await saveForm(phone, 'Save cylinder');
  await expect(phone.group(`Rental due: ${daysFromToday(45)}`)).toBeVisible();
  await expect(phone.text('$1,250.00')).toBeVisible();
});

test('a tag in use offers a generated one, and a deleted cylinder’s offers Restore', async ({
  phone,
}) => {
  async function tagAgain() {
    await phone.press('Add');
    await phone.row('Tag a cylinder').click();
    await fillCylinder(phone, { ...JUG, tag: ' jug-1 ', gross: '30' });
    await phone.press('Save cylinder');
    await expect(phone.text('Tag already on cylinder JUG-1')).toBeInViewport();
  }
  await tagCylinder(phone, { tag: 'JUG-1' });
  await phone.press('Back');
  await phone.press('Cylinders');
  await tagAgain();
  await phone.inspect('cylinder-form-tag-taken');
  await phone.press('Use a generated tag');
  await expect(phone.text('Write it on the cylinder')).toBeVisible();
  await saveForm(phone, 'Save cylinder');
  await expect(phone.group('20.00 lb net')).toBeVisible();

  await phone.press('Back');
  await phone.row('JUG-1').click();
  await phone.press('Delete cylinder');
  await phone.createPin();
  await saveForm(phone, 'Delete');
  await phone.press('Back');
  await tagAgain();
  await phone.press('Restore');
  await expect(phone.heading('JUG-1')).toBeVisible();
  await expect(phone.group('25.00 lb net')).toBeVisible();
});

test('a slip on the scale is refused, and leaving asks before the rest is lost', async ({
  phone,
}) => {
  await phone.press(/Add your first cylinder/);
  await phone.press('Scan the tag');
  await phone.type('Tag', 'JUG-9');
  await phone.press('Find');
  await fillCylinder(phone, { ...JUG, gross: '350' });
  await expect(phone.text('More than its capacity of 25.00 lb')).toBeVisible();
  await phone.press('Save cylinder');
  await phone.giveName();
  await expect(phone.text('350.00 lb is too heavy')).toBeInViewport();
  await phone.press('Back');
  await phone.press('Keep editing');
  await expect(phone.field('Tag')).toHaveValue('JUG-9');
});
