import type { Screens } from '../../routes';
import { HomeScreen } from './HomeScreen';

export const homeScreens = { Home: HomeScreen } satisfies Screens;
