import { toCanvas } from 'bwip-js/browser';
import { useSyncExternalStore } from 'react';
import { formatInvitation } from '../../src/domain/syncCode';
import { DEMO_SYNC_CODE } from '../demo/logins';
import { demoCompanyId } from '../phones';
import { heldSample } from '../standIns/Webcam';

function draw(bcid: string, text: string): string {
  const size = bcid === 'qrcode' ? {} : { height: 12 };
  const options = { bcid, text, scale: 3, padding: 8, backgroundcolor: 'FFFFFF', ...size };
  const canvas = document.createElement('canvas');
  toCanvas(canvas, options);
  return canvas.toDataURL();
}

const TAGS = [
  { symbology: 'code128', tag: 'TB-0114', about: 'R-410A jug' },
  { symbology: 'qrcode', tag: 'RC-0212', about: 'Recovery cylinder' },
  { symbology: 'code128', tag: 'RN-4471', about: 'Rental, due soon' },
  { symbology: 'ean13', tag: '0036000291452', about: 'Not tagged yet' },
].map(sample => ({ ...sample, picture: draw(sample.symbology, sample.tag) }));

const INVITATION = {
  tag: 'Join QR',
  about: 'Scan it from Sync',
  picture: draw('qrcode', formatInvitation({ address: location.origin, code: DEMO_SYNC_CODE })),
};

const SAMPLES = demoCompanyId ? [...TAGS, INVITATION] : TAGS;

export function Samples() {
  const held = useSyncExternalStore(heldSample.subscribe, heldSample.get);
  return (
    <div className="cards">
      {SAMPLES.map(({ tag, about, picture }) => (
        <button
          key={tag}
          aria-pressed={held === picture}
          onClick={() => heldSample.set(held === picture ? null : picture)}
        >
          <img alt="" src={picture} />
          <b>{tag}</b>
          {about}
        </button>
      ))}
    </div>
  );
}
