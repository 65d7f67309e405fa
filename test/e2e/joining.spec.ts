import type { Route } from '@playwright/test';
import qrcode from 'qrcode';
import { formatInvitation } from '../../src/domain/syncCode';
import { editCylinder } from '../../src/services/cylinders';
import { addEquipment, editEquipment, editSite } from '../../src/services/sites';
import { httpSyncClient } from '../../src/sync/httpClient';
import { TANK } from '../support/phone';
import { caller, changeOf, siteRow } from '../support/sync/samples';
import {
  COMPANY_PIN,
  enterSyncCode,
  emitForegroundEvent,
  navigateHome,
  joinCompany,
  test,
} from './support/company';
import { latestEntry, openCylinder } from './support/cylinders';
import { tagCylinder } from './support/intake';
import { fillOrder } from './support/orders';
import { expect, type Phone } from './support/phone';

/** Replaces the camera stream with a QR code. A video file cannot serve: `text` holds a random port. */
async function showQrCodeToCamera(phone: Phone, text: string) {
  const dataUrl = await qrcode.toDataURL(text, { width: 300 });
  await phone.page.evaluate(async src => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 640 });
    const image = Object.assign(new Image(), { src });
    await image.decode();
    setInterval(() => canvas.getContext('2d')!.drawImage(image, 170, 170), 50);
    navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
  }, dataUrl);
}

async function scanSyncQrCode(phone: Phone, text: string) {
  await phone.openFresh();
  await showQrCodeToCamera(phone, text);
  await phone.press('Settings');
  await phone.press('Enter sync code');
  await phone.press('Scan the QR code');
}

async function openSyncScreen(phone: Phone) {
  await phone.openFresh();
  await phone.row('Join your company').click();
}

test('a sync code of the wrong length shows the expected length', async ({ company, phone }) => {
  await openSyncScreen(phone);
  await phone.inspect('sync-alone');
  await enterSyncCode(phone, company.code.slice(1));
  await expect(phone.text('A sync code has 20 letters and digits')).toBeVisible();
});

test('an unknown sync code shows an error', async ({ phone }) => {
  await openSyncScreen(phone);
  await enterSyncCode(phone, 'W'.repeat(20));
  await expect(phone.text('Sync code not recognised')).toBeVisible();
  await phone.inspect('sync-join-bad-code');
});

test('an http:// server address is rejected', async ({ company, phone }) => {
  await openSyncScreen(phone);
  await phone.press('Enter sync code');
  await phone.type('Sync code', company.code);
  await phone.press('Use another server');
  await phone.type('Server address', 'http://sync.example.com');
  await phone.press('Join');
  await expect(phone.text('Use an https:// address')).toBeVisible();
  await phone.inspect('sync-join-address');
});

test('the text of the QR code, pasted as a sync code, joins', async ({ company, phone }) => {
  await openSyncScreen(phone);
  await phone.press('Enter sync code');
  await phone.type('Sync code', formatInvitation(company));
  await phone.press('Join');
  await expect(phone.group('Company: Acme Air')).toBeVisible();
});

test('scanning the company’s QR code joins', async ({ company, phone }) => {
  await scanSyncQrCode(phone, formatInvitation(company));
  await expect(phone.group('Company: Acme Air')).toBeVisible();
});

test('scanning a cylinder’s QR code as a sync code shows an error', async ({ phone }) => {
  await scanSyncQrCode(phone, 'RC-0212');
  await expect(phone.text('That isn’t a company’s QR code')).toBeVisible();
  await phone.inspect('sync-scan');
});

test('a phone with records of its own asks before adding them', async ({ company, phone }) => {
  await phone.openFresh();
  await tagCylinder(phone, { tag: 'MINE' });
  await navigateHome(phone);
  await phone.press('On this phone only');
  await enterSyncCode(phone, company.code);
  await expect(phone.sheet('Add this phone’s records?')).toContainText('Acme Air');
  await phone.inspect('sync-add-records');
  await phone.press('Cancel');
  await expect(phone.heading('Join your company')).toBeVisible();

  await enterSyncCode(phone, company.code);
  await phone.press('Add and join');
  await phone.press('Back');
  await expect(phone.button('Synced')).toBeVisible();
  await expect(phone.group('2 cylinders')).toBeVisible();
});

test('switching company needs the PIN and a confirmation, and clears the old company’s data', async ({
  company,
  phone,
}) => {
  const readLocalStorage = () => phone.page.evaluate(() => JSON.stringify(localStorage));
  await joinCompany(phone, company.code);
  await phone.press('New service order');
  await fillOrder(phone, 'Charge', { site: 'Elm Dental', notes: 'Half typed', tag: 'JUG-1' });
  await expect.poll(readLocalStorage).toContain('Half typed');
  await phone.openFresh();

  await phone.press('Synced');
  await enterSyncCode(phone, (await company.server.createCompany('Borealis')).code);
  await phone.unlock(COMPANY_PIN);
  await expect(phone.sheet('Switch company?')).toContainText('Borealis');
  await phone.inspect('sync-switch');
  await phone.press('Switch');
  await expect(phone.group('Company: Borealis')).toBeVisible();
  await phone.press('Back');
  await expect(phone.row('Add your first cylinder')).toBeVisible();
  await expect(phone.text(/Acme|Elm Dental|Join your company/)).toHaveCount(0);
  await expect.poll(readLocalStorage).not.toMatch(new RegExp(`Half typed|${company.code}`));
});

test('a phone that has lost its stored settings keeps its records and asks for the code', async ({
  company,
  phone,
}) => {
  await joinCompany(phone, company.code);
  await phone.page.evaluate(() => localStorage.clear());
  await phone.openFresh();
  await expect(phone.group('25.00 lb in stock')).toBeVisible();
  await phone.press('Sync code needed');
  await phone.inspect('sync-needs-code');
  await enterSyncCode(phone, company.code);
  await expect(phone.text(/^Synced$/)).toBeVisible();
});

test('screens render a partial first sync, and refresh when it completes', async ({
  company: { server, code, officePhone, jugId, siteId },
  phone,
}) => {
  const equipment = await addEquipment(officePhone.journal, {
    ...{ siteId, name: 'RTU-1', systemType: 'Rooftop equipment' },
    ...{ refrigerantId: 'r410a', fullChargeLb: 12_00 },
  });
  const tankId = await officePhone.tag(TANK);
  const measure = { lb: 5_00 };
  await officePhone.order(
    [
      { kind: 'charge', cylinderId: jugId, measure, leak: true },
      { kind: 'recover', cylinderId: tankId, measure },
    ],
    { siteId, equipmentId: equipment.id, keepOpen: true },
  );
  await officePhone.sync();
  // The edits move the site, equipment and cylinder rows to page 2, after the rows that reference them.
  const paddingRows = Array.from({ length: 1500 }, (_, index) =>
    siteRow({ name: `Store ${index}` }),
  );
  await caller(httpSyncClient({ address: server.address, code })).push(changeOf(...paddingRows));
  officePhone.unlock();
  await editSite(officePhone.journal, { id: siteId, notes: 'Late' });
  await editEquipment(officePhone.journal, { id: equipment.id, name: 'RTU-2' });
  await editCylinder(officePhone.journal, { id: tankId, tag: 'TANK-2' });
  await officePhone.sync();

  const pendingRoutes: Route[] = [];
  await phone.page.route(/pull\?since=/, route => void pendingRoutes.push(route));
  await phone.openFresh();
  await phone.row('Join your company').click();
  await enterSyncCode(phone, code);
  await phone.press('Back');
  await expect(phone.button('Syncing 66%')).toBeVisible();
  await phone.inspect('sync-home-first');

  await phone.page.route(/pull\?since=/, route => route.abort());
  for (const route of pendingRoutes) await route.abort();
  await expect(phone.button('Partly synced')).toBeVisible();
  await expect(phone.group('20.00 lb in stock')).toBeVisible();
  await phone.inspect('sync-home-partly');
  await openCylinder(phone, 'JUG-1');
  await phone.inspect('sync-partly-cylinder');
  await latestEntry(phone).click();
  await phone.inspect('sync-partly-entry');
  await navigateHome(phone);
  await phone.press('Reports');
  for (const report of ['Compliance', 'Usage by site', 'Leak loss']) {
    await phone.row(report).click();
    await phone.inspect(`sync-partly-${report.split(' ')[0]}`);
    await expect(phone.text('totals may be short')).toBeVisible();
    await expect(phone.text(/undefined|null|NaN|didn’t load/)).toHaveCount(0);
    await phone.press('Back');
  }

  await phone.row('Usage by site').click();
  await phone.page.unrouteAll();
  await emitForegroundEvent(phone);
  await expect(phone.text('Elm Dental')).toBeVisible();
  await expect(phone.text('totals may be short')).toBeHidden();
});
