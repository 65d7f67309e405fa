import type { Screens } from '../../routes';

export const orderFormScreens = {} satisfies Screens;
