import { expect, test } from './support/phone';

const figureOf = (label: string | null) =>
  Math.round(
    100 *
      Number(
        /[−+]?[\d,]+\.\d\d/
          .exec(label ?? '')?.[0]
          .replace('−', '-')
          .replace(',', ''),
      ),
  );

test('a gas shows where it is, its margin, and a balance that closes at what is on hand', async ({
  phone,
}) => {
  await phone.openDemo();
  await phone.press('Refrigerants');
  await expect(phone.row(/R-454B A2L/)).toContainText('at cost');
  await phone.inspect('refrigerants');

  await phone.row(/^R-410A/).click();
  await expect(phone.group('$46.00 margin')).toBeVisible();
  await phone.inspect('refrigerant');

  const read = async (name: RegExp) => figureOf(await phone.group(name).getAttribute('aria-label'));
  const lines = await phone
    .group('Monthly balance')
    .getByRole('group')
    .evaluateAll(all => all.map(line => line.ariaLabel));
  const closing = figureOf(lines.pop()!);
  expect(lines.map(figureOf).reduce((sum, lb) => sum + lb)).toBe(closing);
  const stock = await read(/lb in stock$/);
  expect(stock + (await read(/lb recovered$/))).toBe(closing);
  await expect(phone.group('Pounds charged').getByRole('group')).toHaveCount(6);
  await phone.text('Stock and recovered gas together').scrollIntoViewIfNeeded();
  await phone.inspect('refrigerant-balance');

  const opening = await read(/^Opening/);
  await phone.press('Previous month');
  await expect.poll(() => read(/^Closing/)).toBe(opening);
});

test('a new gas is added however its number is typed, and a manager prices it', async ({
  phone,
}) => {
  await phone.openFresh();
  await phone.press('Refrigerants');
  await expect(phone.heading('No gas on hand')).toBeVisible();
  await phone.inspect('refrigerants-empty');

  await phone.press('Add');
  await phone.type('Number', 'r 410a');
  await phone.press('Save refrigerant');
  await phone.giveName();
  await expect(phone.text('R-410A is already in the list.')).toBeVisible();
  await phone.inspect('refrigerant-form');
  await phone.type('Number', '507a');
  await phone.press('Save refrigerant');
  await expect(phone.heading('R-507A')).toBeVisible();
  await expect(phone.group('Not set margin')).toBeVisible();
  await phone.inspect('refrigerant-empty');

  await phone.press('Set prices');
  await phone.createPin();
  await phone.type('Price per lb', '$48');
  await phone.type('Cost per lb', '12,5');
  await phone.press('Save changes');
  await expect(phone.group('$35.50 margin')).toBeVisible();
});
