import { createContext, useContext, useRef } from 'react';
import { refusalMessage } from '../../i18n/words';
import type { Refusal } from '../../services/refusal';
import { showToast } from '../toast';

/** What a save may have to ask for first. Each resolves to false when the person declines. */
export interface Gates {
  needsTechnician: () => Promise<boolean>;
  needsPin: () => Promise<boolean>;
}

const shut = () => Promise.resolve(false);

export const GatesContext = createContext<Gates>({ needsTechnician: shut, needsPin: shut });

/** `if (await askManager()) …` goes in front of every edit, so that the PIN comes before the typing. */
export const useAskManager = () => useContext(GatesContext).needsPin;

/** A query's or a mutation's error, as something to show. */
export function asRefusal(error: unknown): Refusal {
  if (typeof error === 'object' && error !== null && 'code' in error && 'values' in error)
    return error as Refusal;
  console.error(error);
  return { code: 'failed', values: {} };
}

/** Runs work that awaits a mutation's `unwrap()`. If a gate refuses it, asks in place and carries on. */
export function useAttempt() {
  const gates = useContext(GatesContext);
  return async function attempt(
    work: () => unknown,
  ): Promise<{ done: boolean; refusal?: Refusal }> {
    try {
      await work();
      return { done: true };
    } catch (error) {
      const refusal = asRefusal(error);
      if (refusal.code !== 'needsTechnician' && refusal.code !== 'needsPin')
        return { done: false, refusal };
      return (await gates[refusal.code]()) ? attempt(work) : { done: false };
    }
  };
}

/** `useAttempt` for a button with no form: it runs once on a double tap, and a refusal is a toast. */
export function useAction() {
  const attempt = useAttempt();
  const busy = useRef(false);
  return async (work: () => unknown): Promise<void> => {
    if (busy.current) return;
    busy.current = true;
    const { refusal } = await attempt(work);
    busy.current = false;
    if (refusal) showToast('why', refusalMessage(refusal));
  };
}
