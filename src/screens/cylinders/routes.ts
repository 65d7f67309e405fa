import type { Screens } from '../../routes';

export const cylinderScreens = {} satisfies Screens;
