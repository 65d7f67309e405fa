import type { Screens } from '../../routes';
import { OrderFormScreen } from './OrderFormScreen';

export const orderFormScreens = { OrderForm: OrderFormScreen } satisfies Screens;
