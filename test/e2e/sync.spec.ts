import { editSite } from '../../src/services/sites';
import { TANK } from '../support/phone';
import { codeIn } from '../support/sync/realServer';
import {
  COMPANY_PIN,
  enterSyncCode,
  emitForegroundEvent,
  navigateHome,
  joinCompany,
  setOffline,
  test,
} from './support/company';
import { expectHolding, latestEntry, openCylinder } from './support/cylinders';
import { saveForm, tagCylinder } from './support/intake';
import { fillOrder, lineOf, logCharge, logRecovery, saveOrder } from './support/orders';
import { expect, type Phone } from './support/phone';

async function logChargeFromHome(phone: Phone, amount: string) {
  await phone.press('New service order');
  await logCharge(phone, { site: 'Elm Dental', tag: 'JUG-1', amount });
  await navigateHome(phone);
}

test('check 10: a charge logged offline waits, syncs, and appears on a second phone', async ({
  company,
  phone,
  secondPhone,
}) => {
  await joinCompany(phone, company.code);
  await joinCompany(secondPhone, company.code);

  await setOffline(phone, true);
  await logChargeFromHome(phone, '3.5');
  await expect(phone.button('1 change waiting')).toBeVisible();
  await phone.inspect('sync-home-waiting');
  await phone.press('1 change waiting');
  await expect(phone.text('This phone is offline')).toBeVisible();
  await phone.inspect('sync-waiting');
  await phone.press('Back');

  await setOffline(phone, false);
  await expect(phone.button('Synced')).toBeVisible();

  await secondPhone.press('Settings');
  await secondPhone.press('Sync now');
  await expect(secondPhone.text('Everything is synced.')).toBeVisible();
  await expect(secondPhone.group(/^Last sync: (Today|Yesterday), /)).toBeVisible();
  await secondPhone.inspect('sync-settings');
  await secondPhone.press('Back');
  await openCylinder(secondPhone, 'JUG-1');
  await expectHolding(secondPhone, '21.50', 'In use');
  await expect(latestEntry(secondPhone)).toContainText('Elm Dental');
});

test('a server that never answers times out, and the change stays waiting', async ({
  company,
  phone,
}) => {
  await joinCompany(phone, company.code);
  await phone.page.route('**/sync/push', () => undefined);
  await logChargeFromHome(phone, '3.5');
  await phone.press('1 change waiting');
  await expect(phone.text('didn’t answer within 15 seconds')).toBeVisible({ timeout: 60_000 });
  await phone.inspect('sync-timeout');

  await phone.openFresh();
  await expect(phone.button('1 change waiting')).toBeVisible();
  await phone.page.unrouteAll();
  await emitForegroundEvent(phone);
  await expect(phone.button('Synced')).toBeVisible({ timeout: 60_000 });
  await company.officePhone.sync();
  expect((await company.officePhone.cylinder(company.jugId)).netLb).toBe(21_50);
});

test('a rotated sync code keeps the queue, which syncs with the new code', async ({
  company,
  phone,
}) => {
  await joinCompany(phone, company.code);
  const rotatedCode = codeIn(await company.server.company('rotate', 'Acme Air'));
  await logChargeFromHome(phone, '3.5');
  await expect(phone.button('Sync code not recognised')).toBeVisible();
  await expect(phone.group('21.50 lb in stock')).toBeVisible();
  await phone.inspect('sync-home-bad-code');

  await phone.press('Sync code not recognised');
  await expect(phone.group('Waiting to send: 1 change')).toBeVisible();
  await phone.inspect('sync-bad-code');
  await enterSyncCode(phone, rotatedCode);
  await expect(phone.text(/^Synced$/)).toBeVisible();
  await phone.inspect('sync-synced');
});

test('Home shows alerts for merge conflicts: overdrawn, overfilled and duplicate tag', async ({
  company: { code, officePhone, jugId, siteId },
  phone,
}) => {
  const tankId = await officePhone.tag(TANK);
  await officePhone.sync();
  await joinCompany(phone, code);
  await setOffline(phone, true);
  await logChargeFromHome(phone, '15');
  await phone.press('New service order');
  await logRecovery(phone, { site: 'Elm Dental', tag: 'TANK-1', amount: '15' });
  await navigateHome(phone);
  await tagCylinder(phone, { tag: 'TWIN' });
  await navigateHome(phone);

  const measure = { lb: 15_00 };
  await officePhone.order(
    [
      { kind: 'charge', cylinderId: jugId, measure },
      { kind: 'recover', cylinderId: tankId, measure },
    ],
    { siteId },
  );
  await officePhone.tag({ tag: 'twin' });
  await officePhone.sync();
  await setOffline(phone, false);
  for (const alert of ['Overdrawn', 'Overfilled', 'Tag is on two cylinders'])
    await expect(phone.row(alert).first()).toBeVisible();
  await phone.inspect('sync-merge-alerts');
});

test('a pull refreshes the screen without resetting the order form’s input', async ({
  company: { code, officePhone, jugId, siteId },
  phone,
}) => {
  await joinCompany(phone, code);
  await phone.press('New service order');
  await fillOrder(phone, 'Charge', { site: 'Elm Dental', tag: 'JUG-1', amount: '3.' });

  await officePhone.order([{ kind: 'charge', cylinderId: jugId, measure: { lb: 5_00 } }], {
    siteId,
  });
  await officePhone.sync();
  await emitForegroundEvent(phone);
  await expect(phone.text(/20\.00.lb left/)).toBeVisible();
  await phone.page.keyboard.type('5');
  await expect(lineOf(phone).field('Amount')).toHaveValue('3.5');
  await saveOrder(phone);
  await expect(phone.group('8.50 lb charged')).toBeVisible();
});

test('an edit form open during a pull keeps its input and does not overwrite pulled fields', async ({
  company: { code, officePhone, siteId },
  phone,
}) => {
  await joinCompany(phone, code);
  await phone.press('Sites');
  await phone.row('Elm Dental').click();
  await phone.press(/^Edit/);
  await phone.unlock(COMPANY_PIN);
  await phone.type('Notes', 'Ladder at the back');

  officePhone.unlock();
  await editSite(officePhone.journal, { id: siteId, name: 'Elm Orthodontics' });
  await officePhone.sync();
  await emitForegroundEvent(phone);
  await expect(phone.text('Elm Orthodontics').first()).toBeVisible();
  await expect(phone.field('Notes')).toBeFocused();
  await saveForm(phone, 'Save changes');
  await expect(phone.text('Ladder at the back')).toBeVisible();
  await expect(phone.heading('Elm Orthodontics')).toBeVisible();
});

test('a change that the server rejects is shown with its reason', async ({ company, phone }) => {
  await joinCompany(phone, company.code);
  await phone.page.route('**/sync/push', route =>
    route.continue({ postData: route.request().postData()!.replace('"lb":350', '"lb":-350') }),
  );
  await logChargeFromHome(phone, '3.5');
  await phone.press('1 change rejected');
  await expect(phone.row('Service order')).toContainText('the server can’t store');
  await phone.inspect('sync-rejected');

  await phone.page.unrouteAll();
  await phone.press('Sync now');
  await expect(phone.text(/^Synced$/)).toBeVisible();
});
