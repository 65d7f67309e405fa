import { readCompliance } from '../database/reports/compliance';
import { readHeadlines } from '../database/reports/headlines';
import { readInventory } from '../database/reports/inventory';
import { readLeaks } from '../database/reports/leaks';
import type { ReportPeriod } from '../database/reports/month';
import { readRentals } from '../database/reports/rentals';
import { readRevenue } from '../database/reports/revenue';
import { readUsageBySite } from '../database/reports/siteUsage';
import type { Platform } from '../platform';
import { ledgerFile } from '../services/exports/ledgerFile';
import { reportFile, type ReportName } from '../services/exports/reportFiles';
import { api, createReadEndpoint, createUntaggedEndpoint } from './api';

interface ReportExport extends Pick<Platform, 'shareFile'> {
  report: ReportName;
  period: ReportPeriod;
}

interface LedgerExport extends Pick<Platform, 'shareFile'> {
  onProgress: (share: number) => void;
}

export const {
  useReportHeadlinesQuery,
  useComplianceReportQuery,
  useUsageReportQuery,
  useLeakReportQuery,
  useInventoryReportQuery,
  useRevenueReportQuery,
  useRentalReportQuery,
  useExportReportMutation,
  useExportLedgerMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    reportHeadlines: build.query(createReadEndpoint(readHeadlines)),
    complianceReport: build.query(createReadEndpoint(readCompliance)),
    usageReport: build.query(createReadEndpoint(readUsageBySite)),
    leakReport: build.query(createReadEndpoint(readLeaks)),
    inventoryReport: build.query(createReadEndpoint(readInventory)),
    revenueReport: build.query(createReadEndpoint(readRevenue)),
    rentalReport: build.query(createReadEndpoint(readRentals)),
    exportReport: build.mutation(
      createUntaggedEndpoint((journal, { report, period, shareFile }: ReportExport) =>
        shareFile(reportFile(journal, report, period)),
      ),
    ),
    exportLedger: build.mutation(
      createUntaggedEndpoint((journal, { onProgress, shareFile }: LedgerExport) =>
        shareFile(ledgerFile(journal, onProgress)),
      ),
    ),
  }),
});
