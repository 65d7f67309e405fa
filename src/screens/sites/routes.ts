import type { Screens } from '../../routes';
import { EquipmentScreen } from './EquipmentScreen';
import { SiteScreen } from './SiteScreen';
import { SitesScreen } from './SitesScreen';

export const siteScreens = {
  Sites: SitesScreen,
  Site: SiteScreen,
  Equipment: EquipmentScreen,
} satisfies Screens;
