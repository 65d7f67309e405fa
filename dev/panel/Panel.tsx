import { lazy, Suspense, useSyncExternalStore } from 'react';
import { DEMO_COMPANY, DEMO_PIN } from '../demo/logins';
import { openInAnotherTab } from '../standIns/sqlite';
import { SyncControls } from './SyncControls';
import './panel.css';

const Samples = lazy(async () => ({ default: (await import('./Samples')).Samples }));

const wideWindow = matchMedia('(min-width: 900px)');

function followWidth(listener: () => void) {
  wideWindow.addEventListener('change', listener);
  return () => wideWindow.removeEventListener('change', listener);
}

const PHONES = [
  { name: null, title: DEMO_COMPANY, about: 'Six months of work' },
  { name: 'fresh', title: 'Fresh install', about: 'Starts empty' },
];

/** The controls beside the phone on a wide window. */
export function Panel({ phone }: { phone: string | null }) {
  const isWide = useSyncExternalStore(followWidth, () => wideWindow.matches);
  const isTaken = useSyncExternalStore(openInAnotherTab.subscribe, openInAnotherTab.get);
  if (!isWide) return null;
  return (
    <div className="panel">
      {isTaken && (
        <p role="alert">This phone is open in another tab. Close that one, then press Retry.</p>
      )}
      <h2>Phones</h2>
      <nav className="cards">
        {PHONES.map(({ name, title, about }) => (
          <a
            key={title}
            href={name === null ? '/' : `/?phone=${name}`}
            aria-current={name === phone}
          >
            <b>{title}</b>
            {about}
          </a>
        ))}
      </nav>
      <p>
        Any <code>/?phone=NAME</code> is another phone. The demo’s manager PIN is{' '}
        <code>{DEMO_PIN}</code>.
      </p>
      <SyncControls phone={phone} />
      <h2>Sample barcodes</h2>
      <p>Press one to hold it up to the camera, and open Scan.</p>
      <Suspense>
        <Samples />
      </Suspense>
    </div>
  );
}
