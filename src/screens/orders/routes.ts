import type { Screens } from '../../routes';
import { OrderScreen } from './OrderScreen';
import { OrdersScreen } from './OrdersScreen';

export const orderScreens = { Orders: OrdersScreen, Order: OrderScreen } satisfies Screens;
