import type { Screens } from '../../routes';
import { OrdersScreen } from './OrdersScreen';

export const orderScreens = { Orders: OrdersScreen } satisfies Screens;
