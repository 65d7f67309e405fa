import { daysFromToday } from './support/intake';
import {
  chooseWorkplace,
  fillLine,
  fillOrder,
  lineOf,
  logCharge,
  openDetails,
  saveOrder,
  startDemoOrder,
} from './support/orders';
import { expect, test, type Phone } from './support/phone';

const RTU = { site: 'Elm Dental', equipment: 'RTU-1' };

/** Counts `pointerdown` events in the page, so presses made by helper functions are included. */
async function startPressCounter({ page }: Phone) {
  const counter = await page.evaluateHandle(() => {
    const state = { pressCount: 0 };
    document.addEventListener('pointerdown', () => state.pressCount++, true);
    return state;
  });
  return () => counter.evaluate(state => state.pressCount);
}

const PRESS_SEQUENCES = {
  'New service order': [/^New service order$/, 'Elm Dental', 'RTU-1', 'Choose cylinder', 'TB-0114'],
  Scan: [/^Scan$/, 'TB-0114', 'Use at site', 'Elm Dental', 'RTU-1'],
};

for (const [entryPoint, buttonNames] of Object.entries(PRESS_SEQUENCES)) {
  test(`from Home by ${entryPoint}, a charge takes at most 6 presses and one number`, async ({
    phone,
    page,
  }) => {
    await phone.openDemo();
    const getPressCount = await startPressCounter(phone);

    for (const name of buttonNames) await phone.row(name).first().click();
    await expect(phone.field('After')).toBeFocused();
    await page.keyboard.type('28.25');
    await phone.press('Save order');

    await expect(phone.heading('Elm Dental')).toBeVisible();
    await expect(phone.row(/Today.*3\.25/)).toBeVisible();
    expect(await getPressCount()).toBe(6);
  });
}

test('a line shows its result as it is typed', async ({ phone }) => {
  await startDemoOrder(phone, 'Charge', { ...RTU, tag: 'TB-0114', after: '28', leak: true });
  await expect(phone.field('Before')).toHaveValue('31.50');
  await expect(phone.text('18.00 lb will be left')).toBeVisible();
  await expect(phone.group('Total')).toHaveText('1 line3.50 lb');
  await phone.inspect('order-charge');
});

test('a line’s result and the save button stay visible above the keyboard', async ({
  phone,
  page,
}) => {
  await startDemoOrder(phone, 'Charge', { ...RTU, tag: 'TB-0114', after: '28' });
  await phone.field('After').click();
  await page.setViewportSize({ width: 390, height: 500 });
  await expect(phone.text('3.50 lb charged')).toBeInViewport({ ratio: 1 });
  await expect(phone.button('Save order')).toBeInViewport({ ratio: 1 });
});

test('Before follows the earlier lines and the date until it is typed in', async ({ phone }) => {
  await startDemoOrder(phone, 'Charge', { ...RTU, tag: 'TB-0114', after: '28' });
  await phone.press('Add another line');
  await fillLine(phone, 'Charge', { tag: 'TB-0114' }, 2);
  const [first, second] = [lineOf(phone, 1), lineOf(phone, 2)];
  await expect(second.field('Before')).toHaveValue('28.00');

  await first.field('After').fill('27.5');
  await expect(second.field('Before')).toHaveValue('27.50');

  await openDetails(phone);
  await phone.type('Date', daysFromToday(-1));
  await expect(first.field('Before')).toHaveValue('35.00');
  await phone.inspect('order-details');

  await second.field('Before').fill('27');
  await first.field('After').fill('30');
  await expect(second.card).toContainText('Book: 30.00 lb');
  await expect(second.field('Before')).toHaveValue('27');
});

test('removing a line recalculates Before on the next line', async ({ phone }) => {
  await startDemoOrder(phone, 'Charge', { ...RTU, tag: 'TB-0114', after: '28', leak: true });
  await phone.press('Add another line');
  await fillLine(phone, 'Charge', { tag: 'TB-0114', after: '27' }, 2);
  await expect(phone.group('Total')).toHaveText('2 lines4.50 lb');

  await phone.press('Remove line 1');
  await phone.press('Discard');

  await expect(phone.group('Total')).toHaveText('1 line4.50 lb');
  await expect(phone.field('Before')).toHaveValue('31.50');
  await expect(phone.field('After')).toHaveValue('27');
  await expect(lineOf(phone).flag('Leak')).not.toBeChecked();
});

test('gas is recovered, put back and topped up on one order', async ({ phone }) => {
  await startDemoOrder(phone, 'Recovery', {
    ...RTU,
    tag: 'RC-0212',
    after: '34.3',
    notes: 'New filter drier.',
  });
  await expect(phone.text('Stop at 39.19 lb on the scale')).toBeVisible();
  await expect(lineOf(phone).card).toContainText('6.00 lb recovered4.89 lb of room left');
  await openDetails(phone);
  await phone.inspect('order-recovery');

  await phone.press('Add another line');
  await fillLine(phone, 'Charge', { tag: 'RC-0212', after: '28.3' }, 2);
  await expect(lineOf(phone, 2).card).toContainText('same owner’s equipment (40 CFR 82.156(h))');
  await expect(lineOf(phone, 2).card).toContainText('6.00 lb put back');
  await phone.inspect('order-put-back');

  await phone.press('Add another line');
  await fillLine(phone, 'Charge', { tag: 'TB-0114', amount: '2' }, 3);
  await phone.press('Add another line');
  await expect(phone.group('Total')).toHaveText('6.00 lb recovered6.00 lb put back2.00 lb charged');
  await phone.inspect('order-three-lines');
  await saveOrder(phone);

  await phone
    .row(/^Today.*RTU-1/)
    .first()
    .click();
  await expect(phone.text('New filter drier.')).toBeVisible();
  await expect(phone.row(/Recovered into RC-0212.*6\.00/)).toBeVisible();
  await expect(phone.row(/Put back from RC-0212.*6\.00/)).toBeVisible();
  await expect(phone.row(/Charged from TB-0114.*2\.00/)).toBeVisible();
});

test('the Amount and lb oz choices are the defaults of the next order', async ({ phone }) => {
  await startDemoOrder(phone, 'Recovery', { ...RTU, tag: 'RC-0212' });
  await phone.choose('lb oz');
  await expect(phone.field('Before, ounces')).toHaveValue('4.8');
  await expect(phone.text('Stop at 39 lb 3 oz on the scale')).toBeVisible();
  await phone.inspect('order-lb-oz');
  await phone.choose('Amount');
  await phone.type('Amount, pounds', '2');
  await phone.type('Amount, ounces', '10');
  await expect(phone.text('2.63 lb recovered')).toBeVisible();
  await saveOrder(phone);

  await phone.press('New service order');
  await phone.press('Choose cylinder');
  await phone.inspect('order-cylinder-picker');
  await expect(phone.row(/Empty|RC-/)).toHaveCount(0);
  await phone.row('TB-0114').click();
  await expect(phone.field('Amount, pounds')).toBeFocused();
});

test('a cylinder is scanned onto a line', async ({ phone }) => {
  await phone.openDemo();
  await phone.press('New service order');
  await chooseWorkplace(phone, RTU);
  await phone.press('Scan tag');
  await phone.type('Tag', 'tb-0115');
  await phone.press('Find');
  await expect(phone.field('Before')).toHaveValue('35.00');
});

test('a double tap on Save order saves once', async ({ phone }) => {
  await startDemoOrder(phone, 'Charge', { ...RTU, tag: 'TB-0115', after: '33.89' });
  await phone.button('Save order').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });

  await expect(phone.row(/Today.*1\.11/)).toHaveCount(1);
  await phone.press('Back');
  await expect(phone.heading('Tarebook')).toBeVisible();
});

test('an order begun at a site’s equipment returns to that same site', async ({ phone }) => {
  await phone.openDemo();
  await phone.press('Sites');
  await phone.row('Elm Dental').click();
  await phone.group('Equipment').getByRole('button', { name: 'RTU-1' }).click();
  await phone.press('New service order');
  await expect(phone.row(/Elm Dental.*RTU-1/)).toBeVisible();
  await logCharge(phone, { tag: 'TB-0114', amount: '1' });

  await expect(phone.heading('Elm Dental')).toBeVisible();
  await phone.press('Back');
  await expect(phone.heading('Sites')).toBeVisible();
});

test('saving without a site shows an error on the site row', async ({ phone }) => {
  await phone.openFresh();
  await phone.press('New service order');
  await phone.press('Close');
  await phone.press('Save order');
  await expect(phone.text('Choose the site that this work was done at.')).toBeVisible();
  await phone.inspect('order-no-site');
});

test('saving without a cylinder shows an error on the line', async ({ phone }) => {
  await phone.openDemo();
  await phone.press('New service order');
  await chooseWorkplace(phone, RTU);
  await phone.press('Save order');
  await expect(phone.text('Scan or choose a cylinder, or keep the order open.')).toBeVisible();
  await phone.inspect('order-no-line');
});

test('a site and its first equipment are added without leaving the order', async ({ phone }) => {
  await phone.openFresh();
  await phone.press('New service order');
  await chooseWorkplace(phone, { site: 'Corner Deli', newSiteAt: '5 Main St' });
  await phone.giveName();
  await phone.row('Choose or add equipment').click();
  await phone.press('Add equipment');
  await phone.type('Name or model', 'Deli case');
  await phone.select('System type', 'Reach-in');
  await phone.select('Refrigerant', 'R-134a');
  await phone.press('Save equipment');
  await expect(phone.row(/Corner Deli.*Deli case · R-134a/)).toBeVisible();

  await phone.toggle('Keep open');
  await saveOrder(phone);
  await expect(phone.row(/Open.*Deli case/)).toBeVisible();
});

test('lines added to an open order use its site and equipment', async ({ phone }) => {
  await phone.openDemo();
  await phone.row(/Harbor Market.*Rack A/).click();
  await phone.press('Add lines');
  await fillOrder(phone, 'Charge', { tag: 'RN-4471', amount: '5', keepOpen: true });
  await expect(phone.text('Rack A · R-448A')).toBeVisible();
  await expect(phone.row('Harbor Market')).toHaveCount(0);
  await phone.inspect('order-continued');
  await saveOrder(phone);

  await phone.row(/Open.*Rack A.*20\.25/).click();
  await expect(phone.row('Charged from RN-4471')).toHaveCount(2);
});

test('an open order is closed from the form without new lines', async ({ phone }) => {
  await phone.openDemo();
  await phone.row(/Harbor Market.*Rack A/).click();
  await phone.press('Add lines');
  await expect(phone.heading('Add to service order')).toBeVisible();
  await phone.press('Close order');
  await expect(phone.text('Service order closed')).toBeVisible();
  await expect(phone.heading('Harbor Market')).toBeVisible();
  await expect(phone.row(/Open.*Rack A/)).toHaveCount(0);
});
