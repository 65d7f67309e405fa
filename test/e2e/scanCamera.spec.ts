import { cameraAimedAt } from './support/camera';
import { fillCylinder, saveForm } from './support/intake';
import { expect, test } from './support/phone';

const TAG = 'CYL-2040';

test.use({ launchOptions: cameraAimedAt(TAG) });

test.describe('with the camera allowed', () => {
  test.use({ permissions: ['camera'] });

  test('check 2: an unknown tag, read through the camera, becomes a full 25 lb cylinder', async ({
    phone,
  }) => {
    await phone.openFresh();
    await phone.press('Scan');
    await expect(phone.sheet('New tag')).toContainText(TAG);
    await phone.inspect('scan-unknown');
    await phone.press('Tag a new cylinder');
    await expect(phone.field('Tag')).toHaveValue(TAG);
    await fillCylinder(phone, { gas: 'R-410A', capacity: '25', tare: '10', gross: '35' });
    await saveForm(phone, 'Save cylinder');

    await expect(phone.heading(TAG)).toBeVisible();
    await expect(phone.group('25.00 lb net')).toBeVisible();
    await expect(phone.text(/^Full$/)).toBeVisible();

    await phone.press('Back');
    await phone.press('Scan');
    await expect(phone.heading(TAG)).toBeVisible();
    await expect(phone.page.locator('video')).toHaveCount(0);
    await phone.press('Back');
    await expect(phone.heading('Tarebook')).toBeVisible();
  });
});

test('check 11: with the camera denied, Scan explains why it is needed and takes a typed tag', async ({
  phone,
}) => {
  await phone.openDemo();
  await phone.press('Scan');
  await expect(phone.text('Tarebook needs the camera to read barcodes')).toBeVisible();
  await expect(phone.button('Open settings')).toBeVisible();
  await phone.inspect('scan-denied');

  await phone.type('Tag', ' tb-0114 ');
  await phone.press('Find');
  await expect(phone.heading('TB-0114')).toBeVisible();
});
