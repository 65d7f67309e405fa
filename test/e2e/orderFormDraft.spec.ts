import { fillOrder, lineOf, saveOrder, startDemoOrder } from './support/orders';
import { expect, test, type Phone } from './support/phone';

const CHARGE = { site: 'Elm Dental', equipment: 'RTU-1', tag: 'TB-0114' };
const DRAFT_ROW_TITLE = 'Unfinished service order';

/** A page load ends the app with no cleanup, as when the OS kills the process. */
async function restartApp(phone: Phone) {
  await phone.openDemo();
  await expect(phone.button('Sites')).toBeVisible();
}

test('a half-typed order survives the app being killed between two weighings', async ({
  phone,
}) => {
  await startDemoOrder(phone, 'Charge', {
    ...CHARGE,
    before: '31.25',
    leak: true,
    notes: 'Schrader core.',
  });
  await restartApp(phone);
  await expect(phone.row(DRAFT_ROW_TITLE)).toContainText('Elm Dental · TB-0114');
  await phone.inspect('order-resume');

  await phone.row(DRAFT_ROW_TITLE).click();
  await expect(phone.field('After')).toBeFocused();
  await expect(phone.field('Before')).toHaveValue('31.25');
  await expect(lineOf(phone).flag('Leak')).toBeChecked();
  await expect(phone.row('Schrader core.')).toBeVisible();
  await phone.type('After', '30.14');
  await saveOrder(phone);
  await expect(phone.row(/Today.*1\.11/)).toBeVisible();

  await phone.press('Back');
  await expect(phone.button('Sites')).toBeVisible();
  await expect(phone.row(DRAFT_ROW_TITLE)).toHaveCount(0);
});

test('a resumed draft keeps its Before after the cylinder’s balance has changed', async ({
  phone,
}) => {
  await startDemoOrder(phone, 'Charge', CHARGE);
  await expect(phone.field('Before')).toHaveValue('31.50');
  await phone.toggle('Leak');
  await restartApp(phone);
  await phone.press('Scan');
  await phone.row('TB-0114').click();
  await phone.press('Weigh');
  await phone.sheet('Weigh').getByRole('textbox').first().fill('29');
  await phone.press('Save weight');
  await phone.press('Back');

  await phone.row(DRAFT_ROW_TITLE).click();
  await expect(phone.text('Book: 29.00 lb')).toBeVisible();
  await expect(phone.field('Before')).toHaveValue('31.50');
  await phone.type('After', '29');
  await expect(phone.text('2.50 lb charged')).toBeVisible();
});

test('a new order offers to resume the stored draft', async ({ phone }) => {
  await startDemoOrder(phone, 'Charge', { ...CHARGE, after: '28', leak: true });
  await restartApp(phone);
  await phone.press('New service order');
  await expect(phone.button('Resume it')).toBeVisible();
  await phone.inspect('order-draft-question');
  await phone.press('Back');

  await phone.press('New service order');
  await phone.press('Resume it');
  await expect(phone.field('After')).toHaveValue('28');
});

test('a new order can discard the stored draft', async ({ phone }) => {
  await startDemoOrder(phone, 'Charge', { ...CHARGE, after: '28', leak: true });
  await restartApp(phone);
  await phone.press('New service order');
  await phone.press('Discard it');
  await phone.press('Close');
  await phone.press('Back');
  await expect(phone.button('Sites')).toBeVisible();
  await expect(phone.row(DRAFT_ROW_TITLE)).toHaveCount(0);
});

test('Back asks for confirmation, and Discard deletes the draft', async ({ phone }) => {
  await startDemoOrder(phone, 'Charge', { ...CHARGE, after: '28' });
  await phone.press('Back');
  await phone.press('Keep editing');
  await expect(phone.field('After')).toHaveValue('28');
  await phone.press('Back');
  await phone.press('Discard');

  await phone.press('New service order');
  await expect(phone.sheet('Choose a site')).toBeVisible();
});

test('lines for an order that was closed meanwhile are saved as a new order', async ({ phone }) => {
  await phone.openDemo();
  await phone.row(/Harbor Market.*Rack A/).click();
  await phone.press('Add lines');
  await fillOrder(phone, 'Charge', { tag: 'RN-4471', amount: '5.55', leak: true });
  await restartApp(phone);
  await phone.row(/Harbor Market.*Rack A/).click();
  await phone.press('Close order');
  await phone.sheet(/Close/).getByRole('button', { name: 'Close order' }).click();
  await phone.press('Back');

  await phone.row(DRAFT_ROW_TITLE).click();
  await expect(phone.text('This order is no longer open')).toBeVisible();
  await saveOrder(phone);
  await expect(phone.row(/Today.*5\.55/)).toBeVisible();
});
