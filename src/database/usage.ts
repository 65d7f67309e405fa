import sql from 'sql-template-tag';
import type { Weight } from '../domain/weight';
import { sumOf } from './fragments';

/** What service work moved. Gas put back is not part of what was charged; a leak can be either. */
export interface Usage {
  chargedLb: Weight;
  putBackLb: Weight;
  recoveredLb: Weight;
  leakedLb: Weight;
}

/** The columns of a `Usage`, summed over rows of `ledger`. */
export const USAGE_SUMS = sql`
  ${sumOf('charged')} AS chargedLb, ${sumOf('putBack')} AS putBackLb,
  ${sumOf('recovered')} AS recoveredLb,
  ${sumOf('charged', sql`leak`)} + ${sumOf('putBack', sql`leak`)} AS leakedLb`;
