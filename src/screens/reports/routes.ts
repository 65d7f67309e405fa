import type { Screens } from '../../routes';

export const reportScreens = {} satisfies Screens;
