import { useRef } from 'react';
import { Vibration } from 'react-native';

const BUZZ_MS = 60;
// A code counts as a new read only after it has been out of sight this long.
const OUT_OF_SIGHT_MS = 1500;

/**
 * Turns a camera's stream of sightings into single reads. `handle` deals with one code at a time,
 * and a code that stays in view is not read again, even after it has been dealt with.
 */
export function useCodeReader(handle: (code: string) => unknown) {
  const busy = useRef(false);
  const lastSeen = useRef(new Map<string, number>());

  async function read(code: string): Promise<void> {
    if (busy.current) return;
    busy.current = true;
    try {
      await handle(code);
    } finally {
      lastSeen.current.set(code, Date.now());
      busy.current = false;
    }
  }

  function sight(code: string): void {
    if (busy.current) return;
    const isStillInView = Date.now() - (lastSeen.current.get(code) ?? 0) < OUT_OF_SIGHT_MS;
    lastSeen.current.set(code, Date.now());
    if (isStillInView) return;
    Vibration.vibrate(BUZZ_MS);
    void read(code);
  }

  return { sight, read };
}
