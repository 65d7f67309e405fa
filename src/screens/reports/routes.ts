import type { Screens } from '../../routes';
import { ComplianceScreen } from './ComplianceScreen';
import { InventoryScreen } from './InventoryScreen';
import { LeaksScreen } from './LeaksScreen';
import { RentalsScreen } from './RentalsScreen';
import { ReportsScreen } from './ReportsScreen';
import { RevenueScreen } from './RevenueScreen';
import { UsageScreen } from './UsageScreen';

export const reportScreens = {
  Reports: ReportsScreen,
  ComplianceReport: ComplianceScreen,
  UsageReport: UsageScreen,
  LeakReport: LeaksScreen,
  InventoryReport: InventoryScreen,
  RevenueReport: RevenueScreen,
  RentalReport: RentalsScreen,
} satisfies Screens;
