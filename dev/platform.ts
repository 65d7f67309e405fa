import type { Platform } from '../src/platform';
import { onEscapeKey } from './standIns/backButton';
import { BrowserDatePicker } from './standIns/DatePicker';
import { downloadFile } from './standIns/download';
import { browserNetwork, browserSync } from './standIns/network';
import { openBrowserSqlite } from './standIns/sqlite';
import { browserStorage } from './standIns/storage';
import { webcamScanner } from './standIns/Webcam';

/** The browser's stand-ins for one phone's parts. Each named phone keeps its own data. */
export function browserPlatform(phone: string | null): Platform {
  const home = phone === null ? 'demo' : `phone-${encodeURIComponent(phone)}`;
  const storage = browserStorage(home);
  return {
    openSqlite: () =>
      openBrowserSqlite(
        home,
        phone === null
          ? async sqlite => (await import('./demo')).writeDemoCompany(sqlite, storage)
          : undefined,
      ),
    storage,
    scanner: webcamScanner,
    DatePicker: BrowserDatePicker,
    shareFile: downloadFile,
    network: browserNetwork,
    onBackButton: onEscapeKey,
    clock: Date,
    sync: browserSync,
  };
}
