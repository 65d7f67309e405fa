import type { Screens } from '../../routes';
import { RefrigerantScreen } from './RefrigerantScreen';
import { RefrigerantsScreen } from './RefrigerantsScreen';

export const refrigerantScreens = {
  Refrigerants: RefrigerantsScreen,
  Refrigerant: RefrigerantScreen,
} satisfies Screens;
