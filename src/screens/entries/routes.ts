import type { Screens } from '../../routes';
import { EntriesScreen } from './EntriesScreen';
import { EntryScreen } from './EntryScreen';

export const entryScreens = { Entries: EntriesScreen, Entry: EntryScreen } satisfies Screens;
