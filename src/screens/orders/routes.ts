import type { Screens } from '../../routes';

export const orderScreens = {} satisfies Screens;
