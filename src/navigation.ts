import { createStaticNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { cylinderScreens } from './screens/cylinders/routes';
import { entryScreens } from './screens/entries/routes';
import { homeScreens } from './screens/home/routes';
import { intakeScreens } from './screens/intake/routes';
import { orderFormScreens } from './screens/orderForm/routes';
import { orderScreens } from './screens/orders/routes';
import { refrigerantScreens } from './screens/refrigerants/routes';
import { reportScreens } from './screens/reports/routes';
import { scanScreens } from './screens/scan/routes';
import { settingsScreens } from './screens/settings/routes';
import { siteScreens } from './screens/sites/routes';
import { supplierScreens } from './screens/suppliers/routes';
import { syncScreens } from './screens/sync/routes';
import { Overlays } from './shell/Overlays';

const stack = createNativeStackNavigator({
  initialRouteName: 'Home',
  screenOptions: { headerShown: false },
  layout: Overlays,
  groups: {
    home: { screens: homeScreens },
    scan: { screens: scanScreens },
    cylinders: { screens: cylinderScreens },
    intake: { screens: intakeScreens },
    entries: { screens: entryScreens },
    refrigerants: { screens: refrigerantScreens },
    sites: { screens: siteScreens },
    orders: { screens: orderScreens },
    orderForm: { screens: orderFormScreens },
    suppliers: { screens: supplierScreens },
    reports: { screens: reportScreens },
    settings: { screens: settingsScreens },
    sync: { screens: syncScreens },
  },
});

export const Navigation = createStaticNavigation(stack);
