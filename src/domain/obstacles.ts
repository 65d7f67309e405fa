import { EMPTY_AT } from './fill';
import type { Action } from './ledger/entries';
import type { CylinderState } from './ledger/types';
import type { Cylinder } from './records';
import { MIXED_ID } from './refrigerants';

/** What a cylinder's screen offers to do with it. */
export type OfferedAction = Exclude<Action, 'opening' | 'acquire' | 'delete'>;

type Judged = CylinderState & Pick<Cylinder, 'type' | 'deleted'>;

/** Why an action cannot apply to a cylinder as it is today, or null if it can. */
export function obstacleTo(action: OfferedAction, cylinder: Judged) {
  const { type, status, netLb } = cylinder;
  if (cylinder.deleted) return 'deleted';
  if (status === 'retired' || status === 'returned') return status;
  if (status === 'at_reclaim') return action === 'return' || action === 'retire' ? null : status;

  const isEmpty = netLb <= EMPTY_AT;
  const holdsRecovered = type === 'recovery' && !isEmpty;
  switch (action) {
    case 'charge':
      return isEmpty ? 'nothingLeft' : cylinder.refrigerantId === MIXED_ID ? 'mixed' : null;
    case 'recover':
      return type !== 'recovery' ? 'notRecovery' : netLb >= cylinder.limitLb ? 'noRoom' : null;
    case 'return':
      return holdsRecovered ? 'holdsRecovered' : null;
    case 'empty':
      // An overdrawn cylinder reads as empty too, and marking it so is what squares its book.
      return holdsRecovered ? 'holdsRecovered' : isEmpty && netLb >= 0 ? 'alreadyEmpty' : null;
    case 'gas':
      return isEmpty ? null : 'holdsGas';
    default:
      return null;
  }
}
