import sql from 'sql-template-tag';
import { lastDayOf, type Month } from '../../domain/calendar';
import type { CylinderSize } from '../../domain/fill';
import type { Weight } from '../../domain/weight';
import { gasColumns, type NamedGas } from './columns';

/** A cylinder and what was in it at a month's end. */
export interface HeldCylinder extends NamedGas, CylinderSize {
  cylinderId: string;
  tag: string;
  netLb: Weight;
  specificGravity: number | null;
}

export const HELD_CYLINDER = sql`
  l.cylinderId, c.tag, c.type, c.capacityLb, c.tareLb, c.waterCapacityLb, l.netLb,
  ${gasColumns(sql`l.heldGasId`)},
  (SELECT specificGravity FROM refrigerants WHERE id = l.heldGasId) AS specificGravity`;

/**
 * Each cylinder `c` whose stay was open at a month's end, with its last row `l` of `ledger` by then.
 * Nearly every entry is older than that, so `+date` keeps SQLite off `effectsByDate`.
 */
export const heldAtEndOf = (month: Month) => sql`(
  SELECT * FROM ledger WHERE entryKey IN (
    SELECT entryKey FROM effects
    WHERE (nextDate IS NULL OR nextDate > ${lastDayOf(month)}) AND +date <= ${lastDayOf(month)}
      AND status NOT IN ('returned', 'retired'))
  ) l JOIN cylinders c ON c.id = l.cylinderId`;
