import type { Screens } from '../../routes';
import { SyncScreen } from './SyncScreen';

export const syncScreens = { Sync: SyncScreen } satisfies Screens;
