import sql from 'sql-template-tag';
import type { Day } from '../../domain/calendar';
import type { Entry } from '../../domain/records';
import type { Weight } from '../../domain/weight';
import type { Db } from '../connection';
import { sumOf } from '../fragments';
import { readSetting } from '../settings';
import {
  gasColumns,
  NEWEST_FIRST,
  SITE_COLUMNS,
  WITH_WORKPLACE,
  type NamedGas,
  type NamedSite,
} from './columns';
import { entriesIn, totalsOf, type ReportPeriod } from './month';

interface Movement extends NamedGas {
  entryId: string;
  date: Day;
  lb: Weight;
  tag: string;
  technician: string;
}

export interface Recovery extends Movement, NamedSite {
  equipmentName: string | null;
  disposal: boolean;
}

export type Shipment = Movement & Pick<Entry, 'recipient' | 'outcome' | 'reference'>;

interface GasTotal extends NamedGas {
  recoveredLb: Weight;
  /** The part of `recoveredLb` that came from equipment being disposed of. */
  disposalLb: Weight;
  sentLb: Weight;
}

const MOVEMENT = sql`l.id AS entryId, l.date, l.movedLb AS lb, c.tag, l.technician, ${gasColumns()}`;

export async function readCompliance(db: Db, { month }: ReportPeriod) {
  const source = sql`${entriesIn(month)} JOIN cylinders c ON c.id = l.cylinderId`;
  const recoveries = await db.all<Recovery>(sql`
    SELECT ${MOVEMENT}, ${SITE_COLUMNS}, q.name AS equipmentName, l.disposal
    FROM ${source} ${WITH_WORKPLACE} WHERE heading = 'recovered' ${NEWEST_FIRST}`);
  const shipments = await db.all<Shipment>(sql`
    SELECT ${MOVEMENT}, l.recipient, l.outcome, l.reference
    FROM ${source} WHERE heading = 'sent' ${NEWEST_FIRST}`);
  const gases = await db.all<GasTotal>(sql`
    SELECT ${gasColumns()}, ${sumOf('recovered')} AS recoveredLb,
      ${sumOf('recovered', sql`disposal`)} AS disposalLb, ${sumOf('sent')} AS sentLb
    FROM ${entriesIn(month)} WHERE heading IN ('recovered', 'sent')
    GROUP BY l.refrigerantId ORDER BY recoveredLb DESC, refrigerantCode`);
  return {
    companyName: await readSetting(db, 'companyName'),
    recoveries,
    shipments,
    gases,
    totals: totalsOf(gases, ['recoveredLb', 'disposalLb', 'sentLb']),
  };
}

export type ComplianceReport = Awaited<ReturnType<typeof readCompliance>>;
