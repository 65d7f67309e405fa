import {
  addSupplier,
  daysFromToday,
  fillCylinder,
  JUG,
  receiveStock,
  saveForm,
} from './support/intake';
import { expect, test, type Phone } from './support/phone';

async function typeIntoScanner(phone: Phone, tag: string, remark: string) {
  await phone.type('Tag', tag);
  await phone.field('Tag').press('Enter');
  await expect(phone.text(remark)).toBeVisible();
}

async function addLikeThis(phone: Phone, count: number) {
  await phone.press('Add more like this');
  await phone.type('How many', String(count));
  await saveForm(phone, `Add ${count} like this`);
}

test.beforeEach(async ({ phone }) => {
  await phone.openFresh();
  await addSupplier(phone, { name: 'Gulf Gas', returnLocation: '14 Depot Rd', days: '30' });
});

test('check 7: a rental received 25 days ago shows on Home as due, with its return location', async ({
  phone,
}) => {
  await receiveStock(phone, {
    date: daysFromToday(-25),
    lines: [{ tag: 'RN-1', type: 'Reusable', ownership: 'Rented', deposit: '250' }],
  });
  await phone.press('Back');
  await expect(phone.row('RN-1')).toContainText(`Due ${daysFromToday(5)}`);
  await expect(phone.group('$250.00 deposits held')).toBeVisible();
  await phone.press('Back');
  await phone.press('Back');
  await expect(phone.heading('Tarebook')).toBeVisible();
  await expect(phone.row('Rental due in 5 days')).toContainText('RN-1 · return to 14 Depot Rd');
});

test('a pallet gets generated tags, which are listed to write on the jugs', async ({ phone }) => {
  await phone.press('Receive stock');
  await phone.inspect('receive-blank');
  await phone.press('Add more like this');
  await expect(phone.text('Choose one.')).toBeInViewport();

  await phone.type('Invoice reference', '88213');
  await fillCylinder(phone, { gas: 'R-410A', capacity: '25', tare: '6.5', cost: '310' });
  await expect(phone.page.getByRole('alert')).toHaveCount(0);
  await expect(phone.field('Gross')).toHaveValue('31.50');
  await phone.inspect('receive-line');
  await phone.press('Add more like this');
  await phone.inspect('receive-pallet');
  await phone.press('Add 12 like this');
  await expect(phone.group('Total')).toHaveText(/12 cylinders.*\$3,720\.00.*300\.00/);
  await phone.inspect('receive-rows');

  await saveForm(phone, 'Receive');
  const tags = phone.sheet('Write these 12 tags').getByRole('checkbox');
  await expect(tags).toHaveCount(12);
  await tags.first().check();
  const tag = (await tags.first().getAttribute('aria-label')) ?? '';
  await phone.inspect('receive-tags');
  await phone.press('Done');
  await expect(phone.heading('Invoice 88213')).toBeVisible();
  await expect(phone.group('300.00 lb received')).toBeVisible();
  await phone.row(tag).click();
  await expect(phone.group('25.00 lb net')).toBeVisible();
});

test('tags scanned one after another take after the line above', async ({ phone }) => {
  await phone.press('Receive stock');
  await phone.press('Scan several');
  await typeIntoScanner(phone, 'A-1', 'A-1 added. That makes 1.');
  await typeIntoScanner(phone, 'A-2', 'A-2 added. That makes 2.');
  await typeIntoScanner(phone, 'a-1', 'already on line 1');
  await typeIntoScanner(phone, 'A-3', 'A-3 added. That makes 3.');
  await phone.inspect('receive-scan');
  await phone.press('Done');

  await fillCylinder(phone, { gas: 'R-134a', capacity: '30', tare: '7' });
  await expect(phone.row('A-3')).toContainText('Line 3 · R-134a30.00 lb');
  await phone.row('A-2').click();
  await fillCylinder(phone, { gross: '36' });
  await phone.inspect('receive-middle-line');
  await phone.row('A-1').click();
  await phone.press('Remove this line');
  await phone.press('Remove');
  await saveForm(phone, 'Receive');
  await expect(phone.row(/^A-\d/)).toHaveText([/A-2.*29\.00/, /A-3.*30\.00/]);
});

test('a duplicate tag on line 9 opens that line and keeps the others as typed', async ({
  phone,
}) => {
  await receiveStock(phone, { reference: 'OLD', lines: [{ tag: 'J-9' }] });
  await phone.press('Back');
  await phone.press('Receive stock');
  await fillCylinder(phone, JUG);
  for (let line = 1; line <= 12; line++) {
    if (line > 1) await phone.press('Add a new cylinder');
    await fillCylinder(phone, { tag: `J-${line}`, gross: String(20 + line) });
  }
  await phone.press('Receive');
  await expect(phone.group('Line 9').getByRole('alert')).toHaveText('Tag already on cylinder J-9');
  await expect(phone.text('Tag already on cylinder J-9')).toBeInViewport();
  await phone.inspect('receive-duplicate');

  await phone.type('Tag', 'j-10');
  await phone.press('Receive');
  await expect(phone.group('Line 10')).toContainText('Tag J-10 is already on line 9.');
  await phone.press('Use a generated tag');
  await expect(phone.field('Tag')).toHaveValue(/^TB-/);
  await saveForm(phone, 'Receive');
  await expect(phone.sheet('Write this tag')).toBeVisible();
  await phone.press('Done');
  await expect(phone.group('12 cylinders')).toBeVisible();
  await expect(phone.group('198.00 lb received')).toBeVisible();
});

test('a delivery takes 200 lines and no more, and finds the one at fault', async ({ phone }) => {
  await phone.press('Receive stock');
  await fillCylinder(phone, { ...JUG, tag: 'FIRST' });
  await phone.press('Add more like this');
  await phone.type('How many', '200');
  await phone.press('Add');
  await expect(phone.text('Use a whole number from 1 to 199.')).toBeVisible();
  await phone.press('Close');
  await addLikeThis(phone, 199);
  await phone.press('Add a new cylinder');
  await expect(phone.text('At most 200 lines')).toBeVisible();

  await phone.row('Line 150 ').click();
  await fillCylinder(phone, { cost: '3.1.0' });
  await phone.row('FIRST').click();
  await phone.press('Receive');
  await expect(phone.group('Line 150').getByRole('alert')).toBeInViewport();
  await fillCylinder(phone, { cost: '310' });
  await saveForm(phone, 'Receive');
  await phone.press('Done');
  await expect(phone.group('5,000.00 lb received')).toBeVisible();
});
