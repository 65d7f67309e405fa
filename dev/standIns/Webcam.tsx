import { useEffect, useEffectEvent, useRef, useSyncExternalStore } from 'react';
import type { Scanner, ViewfinderProps } from '../../src/platform';
import { signal } from '../signal';

const FRAME_MS = 100;
const SAMPLE_IN_VIEW_MS = 600;
const FILL = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;
const HELD = {
  position: 'absolute',
  inset: 0,
  margin: 'auto',
  maxWidth: 200,
  maxHeight: 140,
  borderRadius: 6,
} as const;

/** The picture of a sample barcode that the panel is holding up to the camera. */
export const heldSample = signal<string | null>(null);

const readCodes = async (picture: HTMLVideoElement | HTMLImageElement) =>
  (await import('./decoder')).readCodes(picture);

function Camera({ onState, onCode }: ViewfinderProps) {
  const video = useRef<HTMLVideoElement>(null);
  const report = useEffectEvent(onState);
  const found = useEffectEvent(onCode);

  useEffect(() => {
    const opening = navigator.mediaDevices
      .getUserMedia({ video: { facingMode: 'environment' } })
      .then(
        stream => {
          if (video.current) video.current.srcObject = stream;
          report({ status: 'ready', hasTorch: false });
          return stream;
        },
        (error: DOMException) =>
          report({ status: error.name === 'NotAllowedError' ? 'denied' : 'unavailable' }),
      );
    const frames = setInterval(() => {
      const picture = video.current;
      if (!picture || picture.readyState < picture.HAVE_CURRENT_DATA) return;
      void readCodes(picture).then(codes => video.current && codes.forEach(code => found(code)));
    }, FRAME_MS);
    return () => {
      clearInterval(frames);
      void opening.then(stream => stream?.getTracks().forEach(track => track.stop()));
    };
  }, []);

  return <video ref={video} aria-hidden autoPlay muted playsInline style={FILL} />;
}

function Sample({ picture, onState, onCode }: ViewfinderProps & { picture: string }) {
  async function read(image: HTMLImageElement) {
    onState({ status: 'ready', hasTorch: false });
    const [codes] = await Promise.all([
      readCodes(image),
      new Promise(done => setTimeout(done, SAMPLE_IN_VIEW_MS)),
    ]);
    codes.forEach(code => onCode(code));
    heldSample.set(null);
  }
  return <img alt="" src={picture} style={HELD} onLoad={event => void read(event.currentTarget)} />;
}

function Viewfinder(props: ViewfinderProps) {
  const sample = useSyncExternalStore(heldSample.subscribe, heldSample.get);
  if (!props.active) return null;
  return sample === null ? <Camera {...props} /> : <Sample {...props} picture={sample} />;
}

export const webcamScanner: Scanner = {
  Viewfinder,
  openSettings: () =>
    alert('Allow the camera from the icon in the address bar, then open Scan again.'),
};
