import type { Screens } from '../../routes';

export const settingsScreens = {} satisfies Screens;
