import type { Screens } from '../../routes';

export const supplierScreens = {} satisfies Screens;
