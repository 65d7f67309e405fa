import sql from 'sql-template-tag';
import {
  alertsOf,
  compareAlerts,
  DOT_NOTICE_DAYS,
  RENTAL_NOTICE_DAYS,
  type Alert,
} from '../domain/alerts';
import { shiftDay, type Day } from '../domain/calendar';
import type { Db } from './connection';
import { CYLINDER_VIEWS, type CylinderView } from './cylinders';

export interface CylinderAlert extends Alert {
  id: string;
  cylinder: CylinderView;
}

/** Worst first. The SQL only narrows the field: the domain decides what is an alert. */
export async function listAlerts(db: Db, today: Day): Promise<CylinderAlert[]> {
  const candidates = await db.all<CylinderView>(sql`${CYLINDER_VIEWS} WHERE c.id IN (
    SELECT id FROM cylinderStates JOIN cylinders ON id = cylinderId
      WHERE isOnHand = 1 AND (weightAlert IS NOT NULL OR dotExpiry <= ${shiftDay(today, DOT_NOTICE_DAYS)})
    UNION SELECT id FROM cylinderStates JOIN cylinders ON id = cylinderId
      WHERE isOpenRental = 1 AND rentalDueDate <= ${shiftDay(today, RENTAL_NOTICE_DAYS)}
    UNION SELECT id FROM cylinders
      WHERE tagKey IN (SELECT tagKey FROM cylinders GROUP BY tagKey HAVING COUNT(*) > 1)
    ) ORDER BY c.tagKey`);
  return candidates
    .flatMap(cylinder =>
      alertsOf(cylinder, today).map(alert => ({
        ...alert,
        id: `${cylinder.id}/${alert.kind}`,
        cylinder,
      })),
    )
    .sort(compareAlerts);
}
