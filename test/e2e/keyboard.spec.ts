import { expect, test } from './support/phone';

test('the field being typed in and the main button stay in sight when the keyboard takes half the screen', async ({
  phone,
  page,
}) => {
  await phone.openFresh();
  await phone.row('Add your first site').click();
  await phone.field('Notes').click();

  await page.setViewportSize({ width: 390, height: 420 });

  await expect(phone.field('Notes')).toBeInViewport({ ratio: 1 });
  await expect(phone.button('Save site')).toBeInViewport({ ratio: 1 });
  await expect(phone.field('Name')).not.toBeInViewport();
});
