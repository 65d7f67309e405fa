import type { Screens } from '../../routes';

export const scanScreens = {} satisfies Screens;
