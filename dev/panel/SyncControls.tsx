import { useSyncExternalStore } from 'react';
import { formatSyncCode } from '../../src/domain/syncCode';
import { DEMO_SYNC_CODE } from '../demo/logins';
import { demoCompanyId, hasNoServer, SECOND_PHONE, technicianOn } from '../phones';
import { switchedOffline } from '../standIns/network';

export function SyncControls({ phone }: { phone: string | null }) {
  const offline = useSyncExternalStore(switchedOffline.subscribe, switchedOffline.get);
  return (
    <>
      <h2>Sync</h2>
      {hasNoServer || !demoCompanyId ? (
        <p>
          No server is running. Start PostgreSQL or set <code>DATABASE_URL</code>, then run{' '}
          <code>npm run dev</code> again.
        </p>
      ) : (
        <>
          <p>
            The demo’s sync code is <code>{formatSyncCode(DEMO_SYNC_CODE)}</code>.
          </p>
          {phone === SECOND_PHONE ? (
            <p>This is the second phone, which {technicianOn(SECOND_PHONE)} carries.</p>
          ) : (
            <p>
              <a href={`/?phone=${SECOND_PHONE}`} target={SECOND_PHONE}>
                Open a second phone
              </a>{' '}
              in the demo company.
            </p>
          )}
        </>
      )}
      <label>
        <input
          type="checkbox"
          role="switch"
          checked={offline}
          onChange={() => switchedOffline.set(!offline)}
        />
        Offline
      </label>
    </>
  );
}
