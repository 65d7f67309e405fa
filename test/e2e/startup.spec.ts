import { drive, expect, test } from './support/phone';

test('a journal that won’t open offers Retry and is left whole', async ({ phone, context }) => {
  await phone.openDemo();
  const secondTab = drive(await context.newPage());
  await secondTab.page.goto('/');
  await expect(secondTab.heading('The journal didn’t open')).toBeVisible();
  await secondTab.inspect('startup-failed');

  await phone.page.close();
  await secondTab.press('Retry');
  await expect(secondTab.row('DOT test expired yesterday')).toBeVisible();
});
