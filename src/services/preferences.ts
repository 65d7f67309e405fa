import { z } from 'zod';
import type { KeyValueStore } from '../platform';
import type { Journal } from './journal';
import { storedValue } from './storedValue';

const schema = z.object({
  technician: z.string().catch(''),
  weightUnits: z.enum(['lb', 'lbOz']).catch('lb'),
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
  /** How the last line was entered, which is how the next one starts. */
  measureBy: z.enum(['scale', 'amount']).catch('scale'),
});

/** What belongs to this phone alone, and never syncs. */
export type Preferences = z.infer<typeof schema>;

export const DEFAULT_PREFERENCES = schema.parse({});

const stored = storedValue('preferences', schema);

export const readPreferences = async (storage: KeyValueStore) =>
  (await stored.read(storage)) ?? DEFAULT_PREFERENCES;

export async function savePreferences(
  journal: Journal,
  edits: Partial<Preferences>,
): Promise<Preferences> {
  journal.preferences = { ...journal.preferences, ...edits };
  await stored.write(journal.storage, journal.preferences);
  return journal.preferences;
}
