import { readWholeLedger, type LedgerLine } from '../../database/reports/wholeLedger';
import { dayOf } from '../../domain/calendar';
import { actionOf } from '../../domain/ledger/entries';
import { HEADING_SIGNS } from '../../domain/ledger/types';
// Straight from the catalogue: a call to `t` for each cell would be most of the export's time.
import { journal as words } from '../../i18n/en/journal';
import type { SharedFile } from '../../platform';
import type { Journal } from '../journal';
import { csvFile, type Column, type CsvRow } from './csv';

const COLUMNS: Column[] = [
  'date',
  'time',
  'action',
  'voided',
  'tag',
  'refrigerantCode',
  'enteredLb',
  'beforeGrossLb',
  'afterGrossLb',
  'reportMonth',
  'heading',
  'changeLb',
  'unaccountedLb',
  'netLb',
  'technician',
  'siteName',
  'address',
  'equipmentName',
  'leak',
  'disposal',
  'pricePerLb',
  'costPerLb',
  'location',
  'supplierName',
  'reference',
  'costUsd',
  'ownership',
  'depositUsd',
  'rentalDueDate',
  'recipient',
  'outcome',
  'retireReason',
  'createdAt',
  'voidedBy',
  'voidedAt',
  'voidReason',
  'id',
  'correctsId',
  'serviceOrderId',
];

function rowOf(line: LedgerLine): CsvRow {
  const { heading, movedLb, locationType, ownership, outcome, retireReason } = line;
  return {
    ...line,
    time: line.time.slice(0, 'HH:mm:ss'.length),
    action: words.action[actionOf(line)],
    enteredLb: line.lb,
    heading: line.reportMonth === null ? words.notCounted : heading && words.balance[heading],
    changeLb: heading && movedLb ? HEADING_SIGNS[heading] * movedLb : movedLb,
    location: line.locationLabel ?? (locationType && words.location[locationType]),
    ownership: ownership && words.ownership[ownership],
    outcome: outcome && words.outcome[outcome],
    retireReason: retireReason && words.retireReason[retireReason],
  };
}

/** Every entry ever written, voids included. `onProgress` hears how much is done, from 0 to 1. */
export function ledgerFile(
  { database, clock }: Journal,
  onProgress: (share: number) => void,
): SharedFile {
  return csvFile(`ledger-${dayOf(clock.now())}`, COLUMNS, addRows =>
    readWholeLedger(database, async (lines, done) => {
      await addRows(lines.map(rowOf));
      onProgress(done);
    }),
  );
}
