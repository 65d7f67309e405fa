import type { Screens } from '../../routes';

export const syncScreens = {} satisfies Screens;
