import { preview } from 'vite';
import { formatSyncCode } from '../../../src/domain/syncCode';
import { setPin } from '../../../src/services/pin';
import {
  overHttp,
  startServer,
  throwawayDatabase,
  type RealServer,
} from '../../support/sync/realServer';
import { syncedPhone, type SyncedPhone } from '../../support/sync/syncedPhone';
import { test as base, drive, expect, watchConsoleErrors, type Phone } from './phone';

export const COMPANY_PIN = '8642';

// Chromium logs every failed request, and the sync tests make requests fail on purpose.
const FAILED_REQUEST_ERROR = /Failed to load resource/;

interface CompanyFixture {
  server: RealServer;
  /** The origin that serves the app and proxies `/sync/` to `server`. */
  address: string;
  code: string;
  /** A headless client. It has set the PIN, and added the site Elm Dental and the cylinder JUG-1. */
  officePhone: SyncedPhone;
  jugId: string;
  siteId: string;
}

export async function enterSyncCode(phone: Phone, code: string) {
  await phone.press(/^(Enter sync|Change) code$/);
  await phone.type('Sync code', formatSyncCode(code).toLowerCase());
  await phone.press('Join');
}

/** Joins from a fresh install, and ends on Home after the first sync. */
export async function joinCompany(phone: Phone, code: string) {
  await phone.openFresh();
  await phone.press('On this phone only');
  await enterSyncCode(phone, code);
  await phone.press('Back');
  await expect(phone.button('Synced')).toBeVisible();
}

export async function navigateHome(phone: Phone) {
  while (!(await phone.heading('Tarebook').isVisible())) await phone.press('Back');
}

export const setOffline = (phone: Phone, isOffline: boolean) =>
  phone.page.context().setOffline(isOffline);

/** Emits the event that react-native-web reports as AppState `active`. */
export const emitForegroundEvent = (phone: Phone) =>
  phone.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

/** Gives each test the real server on a temporary database, with the company Acme Air. */
export const test = base.extend<{ company: CompanyFixture; secondPhone: Phone }>({
  expectedErrors: FAILED_REQUEST_ERROR,

  // eslint-disable-next-line no-empty-pattern -- Playwright parses this pattern for dependencies
  company: async ({}, use) => {
    const database = await throwawayDatabase();
    const server = await startServer(database.url);
    const webServer = await preview({
      configFile: false,
      logLevel: 'silent',
      build: { outDir: 'build/e2e' },
      preview: { host: '127.0.0.1', port: 0, proxy: { '/sync/': server.address } },
    });
    const address = new URL(webServer.resolvedUrls!.local[0]).origin;

    const invitation = await server.createCompany('Acme Air');
    const officePhone = await syncedPhone(overHttp, invitation);
    officePhone.setTime(new Date().toISOString());
    await officePhone.sync();
    await setPin(officePhone.journal, COMPANY_PIN);
    const jugId = await officePhone.tag();
    const { id: siteId } = await officePhone.site();
    await officePhone.sync();

    await use({ server, address, code: invitation.code, officePhone, jugId, siteId });
    await webServer.close();
    await server.stop();
    await database.drop();
  },

  baseURL: ({ company }, use) => use(company.address),

  secondPhone: async ({ browser, baseURL }, use) => {
    const context = await browser.newContext({ baseURL });
    const page = await context.newPage();
    const expectNoErrors = watchConsoleErrors(page, FAILED_REQUEST_ERROR);
    await use(drive(page));
    await context.close();
    expectNoErrors();
  },
});
