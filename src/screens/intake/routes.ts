import type { Screens } from '../../routes';
import { EditCylinderScreen } from './EditCylinderScreen';
import { NewCylinderScreen } from './NewCylinderScreen';
import { ReceiveStockScreen } from './ReceiveStockScreen';

export const intakeScreens = {
  NewCylinder: NewCylinderScreen,
  EditCylinder: EditCylinderScreen,
  ReceiveStock: ReceiveStockScreen,
} satisfies Screens;
