import type { Screens } from '../../routes';
import { CylinderScreen } from './detail/CylinderScreen';
import { CylindersScreen } from './list/CylindersScreen';

export const cylinderScreens = {
  Cylinders: CylindersScreen,
  Cylinder: CylinderScreen,
} satisfies Screens;
