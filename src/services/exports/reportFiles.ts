import type { Db } from '../../database/connection';
import { readCompliance } from '../../database/reports/compliance';
import { readInventory } from '../../database/reports/inventory';
import { readLeaks } from '../../database/reports/leaks';
import type { ReportPeriod } from '../../database/reports/month';
import { readRentals } from '../../database/reports/rentals';
import { readRevenue } from '../../database/reports/revenue';
import { listIdleSites, readUsageBySite } from '../../database/reports/siteUsage';
import { leakShare } from '../../domain/leaks';
import { t } from '../../i18n';
import { locationName } from '../../i18n/words';
import type { SharedFile } from '../../platform';
import type { Journal } from '../journal';
import { csvFile, type Column, type CsvRow } from './csv';

interface ReportTable {
  fileName: string;
  columns: Column[];
  readRows(db: Db, period: ReportPeriod): Promise<CsvRow[]>;
}

// Totals have columns of their own, so that summing a column never counts a pound twice.

const compliance: ReportTable = {
  fileName: 'compliance',
  columns: [
    'companyName',
    'month',
    'record',
    'date',
    'refrigerantCode',
    'recoveredLb',
    'siteName',
    'address',
    'equipmentName',
    'disposal',
    'sentLb',
    'recipient',
    'outcome',
    'reference',
    'tag',
    'technician',
    'totalRecoveredLb',
    'totalDisposalLb',
    'totalSentLb',
  ],
  async readRows(db, period) {
    const { companyName, recoveries, shipments, gases } = await readCompliance(db, period);
    const rows: CsvRow[] = [
      ...recoveries.reverse().map(recovery => ({
        ...recovery,
        record: t('csv.record.recovery'),
        recoveredLb: recovery.lb,
      })),
      ...shipments.reverse().map(shipment => ({
        ...shipment,
        record: t('csv.record.shipment'),
        sentLb: shipment.lb,
        outcome: shipment.outcome && t(`journal.outcome.${shipment.outcome}`),
      })),
      ...gases.map(gas => ({
        record: t('csv.record.total'),
        refrigerantCode: gas.refrigerantCode,
        totalRecoveredLb: gas.recoveredLb,
        totalDisposalLb: gas.disposalLb,
        totalSentLb: gas.sentLb,
      })),
    ];
    return rows.map(row => ({ ...row, companyName }));
  },
};

const usage: ReportTable = {
  fileName: 'usage-by-site',
  columns: ['month', 'siteName', 'address', 'chargedLb', 'putBackLb', 'recoveredLb', 'leakedLb'],
  async readRows(db, period) {
    const { sites } = await readUsageBySite(db, period);
    return [...sites, ...(await listIdleSites(db, sites))];
  },
};

const leaks: ReportTable = {
  fileName: 'leak-loss',
  columns: [
    'month',
    'siteName',
    'address',
    'equipmentName',
    'refrigerantCode',
    'charges',
    'leakedLb',
    'fullChargeLb',
    'leakShare',
  ],
  readRows: async (db, period) =>
    (await readLeaks(db, period)).equipment.map(leak => ({
      ...leak,
      equipmentName: leak.equipmentName ?? t('reports.leaks.noEquipment'),
      leakShare: leakShare(leak.leakedLb, leak.fullChargeLb),
    })),
};

const inventory: ReportTable = {
  fileName: 'inventory-on-hand',
  columns: [
    'asOf',
    'record',
    'refrigerantCode',
    'tag',
    'type',
    'status',
    'location',
    'stockLb',
    'recoveredGasLb',
    'openingLb',
    'receivedLb',
    'recoveredLb',
    'chargedLb',
    'putBackLb',
    'returnedLb',
    'sentLb',
    'writtenOffLb',
    'unaccountedLb',
    'closingLb',
  ],
  async readRows(db, period) {
    const { asOf, balances, cylinders } = await readInventory(db, period);
    return [
      ...balances.map(({ refrigerantId, refrigerantCode, ...balance }) => ({
        asOf,
        record: t('csv.record.balance'),
        refrigerantCode,
        ...Object.fromEntries(Object.entries(balance).map(([line, lb]) => [`${line}Lb`, lb])),
      })),
      ...cylinders.map(cylinder => ({
        ...cylinder,
        asOf,
        record: t('csv.record.cylinder'),
        type: t(`journal.type.${cylinder.type}`),
        status: t(`journal.status.${cylinder.status}`),
        location: locationName(cylinder),
        [cylinder.type === 'recovery' ? 'recoveredGasLb' : 'stockLb']: cylinder.netLb,
      })),
    ];
  },
};

const revenue: ReportTable = {
  fileName: 'revenue-per-lb',
  columns: [
    'month',
    'refrigerantCode',
    'soldLb',
    'revenueUsd',
    'costUsd',
    'marginUsd',
    'marginPerLb',
    'putBackLb',
  ],
  readRows: async (db, period) => (await readRevenue(db, period)).gases,
};

const rentals: ReportTable = {
  fileName: 'open-rentals',
  columns: [
    'asOf',
    'tag',
    'refrigerantCode',
    'supplierName',
    'returnLocation',
    'heldSince',
    'rentalDueDate',
    'daysHeld',
    'daysOverdue',
    'depositUsd',
  ],
  async readRows(db, period) {
    const report = await readRentals(db, period);
    return report.rentals.map(rental => ({ ...rental, asOf: report.asOf }));
  },
};

const TABLES = { compliance, usage, leaks, inventory, revenue, rentals };

export type ReportName = keyof typeof TABLES;

export function reportFile(
  { database }: Journal,
  report: ReportName,
  period: ReportPeriod,
): SharedFile {
  const { fileName, columns, readRows } = TABLES[report];
  const { month } = period;
  return csvFile(`${fileName}-${month}`, columns, async addRows => {
    const rows = await database.read(db => readRows(db, period));
    await addRows(rows.map(row => ({ ...row, month })));
  });
}
