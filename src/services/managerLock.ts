import type { Journal } from './journal';

const UNLOCK_MS = 5 * 60_000;

export function isUnlocked({ unlockedAt, clock }: Journal): boolean {
  const elapsed = unlockedAt === null ? Infinity : clock.now() - unlockedAt;
  // Setting the phone's clock back does not stretch an unlock.
  return elapsed >= 0 && elapsed < UNLOCK_MS;
}

export function lockManager(journal: Journal): void {
  journal.unlockedAt = null;
}
