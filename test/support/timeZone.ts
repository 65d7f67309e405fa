declare const setTimeZone: (zone?: string) => void;

/** Far behind UTC with no summer time, far ahead with it, and behind with it. */
export const ZONES = ['Pacific/Honolulu', 'Pacific/Auckland', 'America/Los_Angeles'];

/**
 * Runs the enclosing file or `describe` in a time zone. The file's first comment must hold
 * `@jest-environment ./test/support/zoneEnvironment.ts`.
 */
export function inTimeZone(zone: string): void {
  beforeAll(() => setTimeZone(zone));
  afterAll(() => setTimeZone());
}
