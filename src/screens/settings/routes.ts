import type { Screens } from '../../routes';
import { SettingsScreen } from './SettingsScreen';

export const settingsScreens = { Settings: SettingsScreen } satisfies Screens;
