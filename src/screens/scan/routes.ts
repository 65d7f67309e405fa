import type { Screens } from '../../routes';
import { ScanScreen } from './ScanScreen';

export const scanScreens = { Scan: ScanScreen } satisfies Screens;
