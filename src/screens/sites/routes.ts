import type { Screens } from '../../routes';
import { SiteScreen } from './SiteScreen';
import { SitesScreen } from './SitesScreen';

export const siteScreens = { Sites: SitesScreen, Site: SiteScreen } satisfies Screens;
