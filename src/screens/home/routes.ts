import type { Screens } from '../../routes';
import { AlertsScreen } from './AlertsScreen';
import { HomeScreen } from './HomeScreen';

export const homeScreens = { Home: HomeScreen, Alerts: AlertsScreen } satisfies Screens;
