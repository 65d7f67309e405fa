import type { Screens } from '../../routes';

export const refrigerantScreens = {} satisfies Screens;
