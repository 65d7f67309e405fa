import type { Screens } from '../../routes';

export const entryScreens = {} satisfies Screens;
