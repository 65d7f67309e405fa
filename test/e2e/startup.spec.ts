import { test } from './support/phone';

test('the demo company opens', async ({ phone }) => {
  await phone.openDemo();
  await phone.inspect('home');
});
