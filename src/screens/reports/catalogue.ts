import type { IconName } from '../../components/Icon';
import type { RouteParams } from '../../routes';
import type { ReportName } from '../../services/exports/reportFiles';

/** In the order in which they are listed. */
export const REPORTS = {
  compliance: { route: 'ComplianceReport', icon: 'clipboard-check-outline' },
  usage: { route: 'UsageReport', icon: 'office-building-outline' },
  leaks: { route: 'LeakReport', icon: 'pipe-leak' },
  inventory: { route: 'InventoryReport', icon: 'propane-tank-outline' },
  revenue: { route: 'RevenueReport', icon: 'currency-usd' },
  rentals: { route: 'RentalReport', icon: 'calendar-clock-outline' },
} as const satisfies Record<ReportName, { route: keyof RouteParams; icon: IconName }>;
