import type { Screens } from '../../routes';
import { EditCylinderScreen } from './EditCylinderScreen';
import { NewCylinderScreen } from './NewCylinderScreen';

export const intakeScreens = {
  NewCylinder: NewCylinderScreen,
  EditCylinder: EditCylinderScreen,
} satisfies Screens;
