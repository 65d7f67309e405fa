import type { z } from 'zod';
import type { KeyValueStore } from '../platform';

/** One JSON value in the key-value store. What is missing or unreadable reads as null. */
export function storedValue<Schema extends z.ZodType>(key: string, schema: Schema) {
  return {
    async read(storage: KeyValueStore): Promise<z.output<Schema> | null> {
      const text = await storage.getItem(key);
      try {
        return text === null ? null : schema.parse(JSON.parse(text));
      } catch {
        return null;
      }
    },
    write: (storage: KeyValueStore, value: z.output<Schema>) =>
      storage.setItem(key, JSON.stringify(value)),
    clear: (storage: KeyValueStore) => storage.removeItem(key),
  };
}
