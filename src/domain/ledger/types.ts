import type { Day } from '../calendar';
import type { CylinderSize } from '../fill';
import type { Cylinder, CylinderStatus, LocationType } from '../records';
import type { Weight } from '../weight';
import type { FoldedEntry } from './entries';

export type FoldedCylinder = CylinderSize & Pick<Cylinder, 'deleted'>;

/** Each gas's specific gravity, by refrigerant id. */
export type Gravities = ReadonlyMap<string, { specificGravity: number | null }>;

/** What moved gas counts as, and which way it moves a balance. */
export const HEADING_SIGNS = {
  received: 1,
  recovered: 1,
  charged: -1,
  putBack: -1,
  returned: -1,
  sent: -1,
  writtenOff: -1,
} as const;

export type Heading = keyof typeof HEADING_SIGNS;

/** Something that cannot have happened as written. A save may not add one; a sync may. */
export type Fault =
  | 'usedWhileAway'
  | 'receivedWhileHere'
  | 'receivedWhileRetired'
  | 'wrongGas'
  | 'notRecoveryCylinder'
  | 'mixedPutBack'
  | 'belowTare'
  | 'readingTooHigh'
  | 'belowZero'
  | 'overLimit'
  | 'gasChangedWhileHolding'
  | 'recoveredGasDiscarded';

export interface Location {
  locationType: LocationType;
  /** A truck's or a reclaimer's name, or a site's or a supplier's at the time. */
  locationLabel: string | null;
  locationSiteId: string | null;
}

/** A cylinder at one point in its ledger. */
export interface CylinderState extends Location {
  refrigerantId: string;
  netLb: Weight;
  limitLb: Weight;
  status: CylinderStatus;
  /** The day on which the present stay began. A trip to the reclaimer does not end a stay. */
  heldSince: Day;
}

/** What one entry did to its cylinder. */
export interface Step<E extends FoldedEntry = FoldedEntry> {
  entry: E;
  /** The entry's date, except that an opening counts from the cylinder's earliest entry. */
  date: Day;
  before: CylinderState;
  after: CylinderState;
  heading: Heading | null;
  /** The gas that `movedLb` and `unaccountedLb` count under. */
  refrigerantId: string;
  movedLb: Weight;
  /** What the balance gained (or, below zero, lost) that no entry explains. */
  unaccountedLb: Weight;
  /** Where an entry mixes two gases, what the other one's balance gained or lost, unaccounted. */
  otherGas: { refrigerantId: string; unaccountedLb: Weight } | null;
  fault: Fault | null;
  /** How far past the bound the fault is, so that making one worse counts as adding one. */
  excessLb: Weight;
}

export interface Fold<E extends FoldedEntry = FoldedEntry> {
  steps: Step<E>[];
  /** Null until the cylinder has an entry, as when a sync has brought only the cylinder so far. */
  state: CylinderState | null;
}
