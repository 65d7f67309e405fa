import { expect, test } from './support/phone';

test('with no camera a tag is typed, and a near miss offers the cylinder that was meant', async ({
  phone,
}) => {
  await phone.page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('No camera', 'NotFoundError'));
  });
  await phone.openDemo();
  await phone.press('Scan');
  await expect(phone.heading('No camera to scan with')).toBeVisible();
  await phone.press('Find');
  await expect(phone.text('Fill this in.')).toBeVisible();
  await phone.inspect('scan-no-camera');

  await phone.type('Tag', 'tb0114');
  await phone.press('Find');
  await phone.inspect('scan-near-miss');
  await phone.group('Did you mean').getByRole('button', { name: 'TB-0114' }).click();
  await expect(phone.heading('TB-0114')).toBeVisible();
});

test.describe('on a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('the panel’s Code 128, QR and EAN samples are read by the real decoder', async ({
    phone,
  }) => {
    const scanSample = async (tag: string) => {
      await phone.press('Scan');
      await phone.page.locator('#panel').getByRole('button', { name: tag }).click();
    };
    await phone.openDemo();
    for (const tag of ['TB-0114', 'RC-0212']) {
      await scanSample(tag);
      await expect(phone.heading(tag)).toBeVisible();
      await phone.press('Back');
    }
    await scanSample('0036000291452');
    await expect(phone.sheet('New tag')).toContainText('036000291452');
  });
});
