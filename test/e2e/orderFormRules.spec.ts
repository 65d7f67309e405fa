import { daysFromToday, tagCylinder } from './support/intake';
import { fillOrder, lineOf, pickCylinder, saveOrder, startDemoOrder } from './support/orders';
import { expect, test, type Phone } from './support/phone';

const RTU = { site: 'Elm Dental', equipment: 'RTU-1' };
const R22_SPLIT = { site: 'Elm Dental', equipment: 'Lab split' };
const NEW_SITE = { site: 'Elm Dental', newSiteAt: '220 Elm St' };
const EMPTY_TANK = {
  tag: 'RC-1',
  type: 'Recovery',
  capacity: '22',
  tare: '17',
  gross: '17',
} as const;

/** On a fresh install, opens an order from a jug with a 10 lb tare. */
async function startOrderFromJug(phone: Phone, gross: string) {
  await phone.openFresh();
  await tagCylinder(phone, { tag: 'JUG-1', gross });
  await phone.press('Use at site');
}

/** Goes back from the site screen to the cylinder screen, and asserts its net weight. */
async function expectCylinderNet(phone: Phone, lb: string) {
  await phone.press('Back');
  await expect(phone.group(`${lb} lb net`)).toBeVisible();
}

async function saveWeight(phone: Phone, gross: string) {
  await phone.sheet('Weigh').getByRole('textbox').first().fill(gross);
  await phone.press('Save weight');
}

test('check 3: a charge from 35 to 31.5 leaves 21.50 lb, in use, and shows on the site', async ({
  phone,
}) => {
  await startOrderFromJug(phone, '35');
  await fillOrder(phone, 'Charge', { ...NEW_SITE, before: '35', after: '31.5' });
  await saveOrder(phone);

  await expect(phone.heading('Elm Dental')).toBeVisible();
  await expect(phone.group('3.50 lb charged')).toBeVisible();
  await expectCylinderNet(phone, '21.50');
  await expect(phone.text(/^In use$/)).toBeVisible();
});

test('check 4: charging 3 lb from a cylinder with 2 lb is blocked, and the balance is unchanged', async ({
  phone,
}) => {
  await startOrderFromJug(phone, '12');
  await fillOrder(phone, 'Charge', { ...NEW_SITE, amount: '3' });
  await phone.press('Save order');

  await expect(phone.page.getByRole('alert')).toHaveText(
    'JUG-1 has only 2.00 lb left, so 3.00 lb can’t be charged from it.',
  );
  await phone.inspect('order-over-charge');
  await phone.press('Back');
  await phone.press('Discard');
  await expect(phone.group('2.00 lb net')).toBeVisible();
  await expect(phone.row('Charged at')).toHaveCount(0);
});

test('check 5: a reusable cylinder takes no recovery, and a recovery cylinder gains 4 lb', async ({
  phone,
}) => {
  await phone.openFresh();
  await tagCylinder(phone, { tag: 'RU-1', type: 'Reusable', gross: '20' });
  await phone.press('Back');
  await tagCylinder(phone, EMPTY_TANK);
  await expect(phone.group('0.00 lb net')).toBeVisible();
  await phone.press('Recover into');
  await fillOrder(phone, 'Recovery', { ...NEW_SITE, amount: '4' });

  await phone.row('RC-1').click();
  await expect(phone.row('RC-1')).toBeVisible();
  await expect(phone.row('RU-1')).toHaveCount(0);
  await phone.choose('All cylinders');
  await phone.row('RU-1').click();
  await phone.press('Save order');
  await expect(phone.page.getByRole('alert')).toContainText('RU-1 isn’t a recovery cylinder.');

  await phone.press('Choose another cylinder');
  await pickCylinder(phone, 'RC-1');
  await saveOrder(phone);
  await expect(phone.group('4.00 lb recovered')).toBeVisible();
  await expectCylinderNet(phone, '4.00');
});

for (const weights of [{ amount: '3' }, { after: '9' }]) {
  test(`an over-charge by ${Object.keys(weights).join()} can use what remains`, async ({
    phone,
  }) => {
    await startOrderFromJug(phone, '12');
    await fillOrder(phone, 'Charge', { ...NEW_SITE, ...weights });
    await phone.press(/^Use the remaining 2\.00/);
    await saveOrder(phone);
    await expect(phone.group('2.00 lb charged')).toBeVisible();
    await expectCylinderNet(phone, '0.00');
  });
}

for (const [answer, gross] of [
  ['Not yet', '17'],
  ['Already made', '14'],
]) {
  test(`an over-charge is resolved by weighing from the line (${answer})`, async ({ phone }) => {
    await startOrderFromJug(phone, '12');
    await fillOrder(phone, 'Charge', { ...NEW_SITE, amount: '3' });
    await phone.press('Save order');
    await phone.press('Weigh this cylinder');
    await saveWeight(phone, gross);
    // The notice that opened the prompt unmounts once the new weight resolves the over-charge.
    await expect(phone.text('Weigh this cylinder')).toBeHidden();
    await phone.press(answer);
    await expect(phone.text('4.00 lb will be left')).toBeVisible();
    await phone.inspect(`order-weighed-${gross}`);
    await saveOrder(phone);
    await expect(phone.group('3.00 lb charged')).toBeVisible();
    await expectCylinderNet(phone, '4.00');
  });
}

test('the over-charge hint is delayed while a number is being typed', async ({ phone, page }) => {
  await page.clock.install();
  await startDemoOrder(phone, 'Charge', { ...RTU, tag: 'TB-0114', after: '29' });
  await expect(phone.text('2.50 lb charged')).toBeVisible();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);

  await page.keyboard.press('Backspace');
  await expect(phone.text('Waiting for the scale’s reading')).toBeVisible();
  await expect(phone.text('has only')).toHaveCount(0);

  await page.clock.resume();
  await expect(phone.text('TB-0114 has only 21.50 lb left')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a line dated before a weighing cancels that weighing’s unaccounted weight', async ({
  phone,
}) => {
  await startOrderFromJug(phone, '31.5');
  await fillOrder(phone, 'Charge', { ...NEW_SITE, before: '29', after: '27' });
  await expect(phone.text('Before is 2.50 lb less than the book.')).toBeVisible();
  await phone.inspect('order-off-book');
  await phone.press(/^Use the book’s 31\.50/);
  await expect(phone.field('Before')).toHaveValue('31.50');
  await phone.type('Before', '29');
  await saveOrder(phone);
  await expectCylinderNet(phone, '17.00');
  await expect(phone.row('unaccounted')).toBeVisible();

  await phone.press('Use at site');
  await fillOrder(phone, 'Charge', { site: 'Elm Dental', after: '24.5' });
  await expect(phone.text('left exactly 2.50 lb unaccounted')).toBeVisible();
  await phone.inspect('order-gap');
  await phone.press('This happened before that weighing');
  await saveOrder(phone);
  await expect(phone.group('4.50 lb charged')).toBeVisible();
  await expectCylinderNet(phone, '17.00');
  await expect(phone.row('unaccounted')).toHaveCount(0);
});

test('each invalid weight shows a message that names the cause', async ({ phone, page }) => {
  await startDemoOrder(phone, 'Charge', { ...RTU, tag: 'TB-0114' });
  const cases = [
    ['31.5', '', 'Fill this in.'],
    ['31.5', '2.8.1', 'more than one decimal point'],
    ['31.5', '31.5', 'no gas moved'],
    ['315', '28', 'too heavy for a tare of 10.00 lb'],
  ];
  for (const [before, after, expectedMessage] of cases) {
    await phone.type('Before', before);
    await phone.type('After', after);
    await phone.press('Save order');
    await expect(page.getByRole('alert')).toContainText(expectedMessage);
  }
});

test('reversed weights are swapped only on request', async ({ phone, page }) => {
  await startDemoOrder(phone, 'Charge', { ...RTU, tag: 'TB-0114', before: '28', after: '31,5' });
  await phone.press('Save order');
  await expect(page.getByRole('alert')).toContainText('Are the weights swapped?');
  await phone.inspect('order-swapped');
  await phone.press('Swap them');
  await expect(phone.text('3.50 lb charged')).toBeVisible();
});

test('a future date expands the collapsed details to show its error', async ({ phone }) => {
  const date = daysFromToday(2);
  await startDemoOrder(phone, 'Charge', { ...RTU, tag: 'TB-0114', after: '28', date });
  await phone.row('Date and time').click();
  await phone.press('Save order');
  await expect(phone.text('Work can’t be dated in the future.')).toBeInViewport();
});

test('a recovery past the fill limit is blocked', async ({ phone, page }) => {
  await startDemoOrder(phone, 'Recovery', { ...RTU, tag: 'RC-0212', after: '39.2' });
  await phone.press('Save order');
  await expect(page.getByRole('alert')).toContainText('RC-0212 has room for only 10.89 lb');
  await phone.inspect('order-over-limit');
  await phone.type('After', '39.19');
  await saveOrder(phone);
});

test('the wrong gas is named before any weight is typed', async ({ phone, page }) => {
  await startDemoOrder(phone, 'Charge', { ...R22_SPLIT, tag: 'TB-0114' });
  await expect(page.getByRole('alert')).toHaveText('This line is R-22, but TB-0114 holds R-410A.');
  await expect(phone.field('After')).not.toBeFocused();
  await expect(phone.button('Log the gas as MIXED')).toHaveCount(0);
});

test('an empty recovery cylinder is switched to the equipment’s gas, and to its limit', async ({
  phone,
}) => {
  await phone.openDemo();
  await tagCylinder(phone, { ...EMPTY_TANK, gas: 'R-22', wc: '26.2', capacity: '24.9' });
  await phone.press('Recover into');
  await fillOrder(phone, 'Recovery', { ...RTU, amount: '4', disposal: true });
  await expect(phone.text('This line is R-410A, but RC-1 holds R-22.')).toBeVisible();
  await phone.inspect('order-wrong-gas');

  await phone.press('Switch RC-1 to R-410A');
  await expect(phone.text('Stop at 39.19 lb on the scale')).toBeVisible();
  await phone.inspect('order-switched');
  await saveOrder(phone);
  await expectCylinderNet(phone, '4.00');
  await expect(phone.row('Gas changed to R-410A')).toBeVisible();
  await expect(phone.row(/Recovered at Elm Dental.*Disposal/)).toBeVisible();
});

test('gas that matches no cylinder is logged as MIXED into a MIXED one', async ({ phone }) => {
  await phone.openDemo();
  await tagCylinder(phone, { ...EMPTY_TANK, gas: 'MIXED' });
  await phone.press('Back');
  await phone.press('New service order');
  await fillOrder(phone, 'Recovery', { ...R22_SPLIT, tag: 'RC-0212', amount: '4.44' });
  await expect(phone.text('This line is R-22, but RC-0212 holds R-410A.')).toBeVisible();
  await expect(phone.button(/^Switch/)).toHaveCount(0);

  await phone.press('Log the gas as MIXED');
  await phone.row('RC-1').click();
  await expect(lineOf(phone).card).toContainText('4.44 lb recovered');
  await saveOrder(phone);
  await phone.row(/Today.*4\.44/).click();
  await expect(phone.row(/Recovered into RC-1.*MIXED/)).toBeVisible();
});

test('recovering into an expired cylinder needs a confirmation', async ({ phone }) => {
  await startDemoOrder(phone, 'Recovery', { ...R22_SPLIT, tag: 'RC-0207', amount: '2.22' });
  await expect(phone.page.getByRole('alert')).toContainText('The DOT test on RC-0207 expired');
  await phone.press('Save order');
  await expect(phone.text('Turn this on to save')).toBeVisible();
  await expect(phone.text('The DOT test on RC-0207 expired')).toHaveCount(1);
  await phone.inspect('order-dot-expired');

  await phone.toggle('It was filled anyway');
  await saveOrder(phone);
  await expect(phone.row(/Today.*2\.22/)).toBeVisible();
});

test('a line dated before tagging says that it changes today’s balance', async ({ phone }) => {
  await phone.openFresh();
  await tagCylinder(phone, EMPTY_TANK);
  await phone.press('Recover into');
  await fillOrder(phone, 'Recovery', { ...NEW_SITE, amount: '4', date: daysFromToday(-40) });
  await expect(phone.text('dated before RC-1 was tagged')).toBeVisible();
  await saveOrder(phone);
  await expectCylinderNet(phone, '4.00');
});
