import type { KeyValueStore, Platform, SqliteConnection } from '../src/platform';
import { openJournal } from '../src/services/journal';
import { savePreferences } from '../src/services/preferences';
import { storedMembership } from '../src/sync/stored';
import { DEMO_SYNC_CODE } from './demo/logins';
import { demoCompanyId, technicianOn } from './phones';
import { onEscapeKey } from './standIns/backButton';
import { BrowserDatePicker } from './standIns/DatePicker';
import { downloadFile } from './standIns/download';
import { browserNetwork, browserSync } from './standIns/network';
import { openBrowserSqlite } from './standIns/sqlite';
import { browserStorage } from './standIns/storage';
import { webcamScanner } from './standIns/Webcam';

type SetUp = (sqlite: SqliteConnection, storage: KeyValueStore) => Promise<void>;

const writeDemoLocally: SetUp = async (sqlite, storage) =>
  (await import('./demo')).writeDemoCompany(sqlite, storage);

const joinDemoOnServer =
  (companyId: string, technician: string): SetUp =>
  async (sqlite, storage) => {
    const openSqlite = () => Promise.resolve(sqlite);
    await savePreferences(await openJournal({ openSqlite, storage, clock: Date }), { technician });
    const invitation = { address: location.origin, code: DEMO_SYNC_CODE };
    await storedMembership.write(storage, { ...invitation, companyId });
  };

/** Where a phone keeps its data, and how it starts. A local demo never mixes with the server's. */
function planFor(phone: string | null): { home: string; setUp?: SetUp } {
  const home = phone === null ? 'demo' : `phone-${encodeURIComponent(phone)}`;
  const technician = technicianOn(phone);
  if (demoCompanyId && technician)
    return { home: `${home}-${demoCompanyId}`, setUp: joinDemoOnServer(demoCompanyId, technician) };
  return { home, setUp: phone === null ? writeDemoLocally : undefined };
}

/** The browser's stand-ins for one phone's parts. Each named phone keeps its own data. */
export function browserPlatform(phone: string | null): Platform {
  const { home, setUp } = planFor(phone);
  const storage = browserStorage(home);
  return {
    openSqlite: () => openBrowserSqlite(home, setUp && (sqlite => setUp(sqlite, storage))),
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
