import { findByTag } from '../database/cylinders';
import { randomTag, tagKey } from '../domain/tags';
import type { Change } from './change';
import type { Journal } from './journal';
import { refuse } from './refusal';

export async function requireFreeTag(change: Change, tag: string, ownerId?: string): Promise<void> {
  if (tagKey(tag) === '') refuse('invalid', {}, 'tag');
  const holder = (await findByTag(change.db, tag)).find(({ id }) => id !== ownerId);
  if (holder)
    refuse(
      holder.deleted ? 'tagOnDeleted' : 'tagTaken',
      { tag: holder.tag, cylinderId: holder.id },
      'tag',
    );
}

/** Short tags that no cylinder has, to write on jugs and unmarked cylinders. */
export const generateTags = (journal: Journal, count: number) =>
  journal.database.read(async db => {
    const tags = new Set<string>();
    while (tags.size < count) {
      const tag = randomTag();
      if ((await findByTag(db, tag)).length === 0) tags.add(tag);
    }
    return [...tags];
  });
