import sql from 'sql-template-tag';
import type { Db } from './connection';
import { readCylinder, type CylinderView } from './cylinders';

/** What a cylinder's past means for editing it. */
interface History {
  /** It has a charge or a recovery, so its type is fixed. */
  hasLines: boolean;
  /** Nothing has followed its latest receipt, so another gross corrects that entry. */
  isAsReceived: boolean;
}

export type EditableCylinder = CylinderView & History;

export async function readEditableCylinder(db: Db, id: string) {
  const cylinder = await readCylinder(db, id);
  const kinds = sql`SELECT kind FROM ledger WHERE cylinderId = ${id}`;
  const history = await db.one<History>(sql`
    SELECT EXISTS (${kinds} AND kind IN ('charge', 'recover')) AS hasLines,
      (${kinds} ORDER BY position DESC LIMIT 1) IS 'acquire' AS isAsReceived`);
  return cylinder && { ...cylinder, ...history };
}
