import { z } from 'zod';
import { MAX_CENTS } from './money';
import { isStorable, TEXT_LIMITS } from './text';
import { MAX_WEIGHT } from './weight';

export const CYLINDER_TYPES = ['disposable', 'reusable', 'recovery'] as const;
export const OWNERSHIPS = ['owned', 'rented'] as const;
export const ON_HAND_LOCATIONS = ['shop', 'truck', 'site'] as const;
export const LOCATION_TYPES = [...ON_HAND_LOCATIONS, 'supplier', 'reclaimer'] as const;
export const ON_HAND_STATUSES = ['full', 'in_use', 'empty'] as const;
export const CYLINDER_STATUSES = [
  ...ON_HAND_STATUSES,
  'returned',
  'at_reclaim',
  'retired',
] as const;
export const ORDER_STATUSES = ['open', 'closed', 'void'] as const;
export const SAFETY_CLASSES = ['A1', 'A2L', 'A2', 'A3', 'B1', 'B2L', 'B2', 'B3'] as const;
export const RETIRE_REASONS = ['scrapped', 'lost', 'stolen', 'condemned'] as const;
export const RECLAIM_OUTCOMES = ['reclaimed', 'destroyed'] as const;
const ENTRY_KINDS = [
  'acquire',
  'charge',
  'recover',
  'transfer',
  'return',
  'reclaim',
  'adjust',
] as const;
const ENTRY_SUBKINDS = ['opening', 'weigh', 'gas', 'empty', 'retire', 'delete'] as const;

export const MAX_RENTAL_DAYS = 3650;
export const MAX_DELIVERY_LINES = 200;

export type CylinderType = (typeof CYLINDER_TYPES)[number];
export type Ownership = (typeof OWNERSHIPS)[number];
export type LocationType = (typeof LOCATION_TYPES)[number];
export type CylinderStatus = (typeof CYLINDER_STATUSES)[number];
export type OrderStatus = (typeof ORDER_STATUSES)[number];
export type SafetyClass = (typeof SAFETY_CLASSES)[number];
export type RetireReason = (typeof RETIRE_REASONS)[number];
export type ReclaimOutcome = (typeof RECLAIM_OUTCOMES)[number];

const text = (limit: number) =>
  z.string().max(limit).refine(isStorable, 'Holds a NUL or half of an emoji');
const id = z.string().regex(/^[\w:-]{1,64}$/);
const name = text(TEXT_LIMITS.name);
const weight = z.int().min(0).max(MAX_WEIGHT);
const cents = z.int().min(0).max(MAX_CENTS);
const day = z.iso.date();
const instant = z.iso.datetime({ precision: 3 });

const voiding = {
  voidedBy: name.nullable(),
  voidedAt: instant.nullable(),
  voidReason: text(TEXT_LIMITS.address).nullable(),
};

export const NOT_VOIDED = { voidedBy: null, voidedAt: null, voidReason: null };

const refrigerant = z.object({
  id,
  code: name,
  safetyClass: z.enum(SAFETY_CLASSES).nullable(),
  /** Thousandths, for saturated liquid at 77 °F. */
  specificGravity: z.int().min(1).max(9999).nullable(),
  pricePerLb: cents.nullable(),
  costPerLb: cents.nullable(),
});

const supplier = z.object({
  id,
  name,
  returnLocation: text(TEXT_LIMITS.address),
  rentalDays: z.int().min(1).max(MAX_RENTAL_DAYS),
});

/** Weight, gas, status and location are not here: the ledger derives them. */
const cylinder = z.object({
  id,
  tag: text(TEXT_LIMITS.tag),
  type: z.enum(CYLINDER_TYPES),
  capacityLb: weight,
  tareLb: weight,
  /** The WC stamped on a recovery cylinder's collar. */
  waterCapacityLb: weight.nullable(),
  ownership: z.enum(OWNERSHIPS),
  supplierId: id.nullable(),
  costUsd: cents.nullable(),
  depositUsd: cents.nullable(),
  rentalDueDate: day.nullable(),
  dotExpiry: day.nullable(),
  createdAt: instant,
  deleted: z.boolean(),
});

const site = z.object({
  id,
  name,
  address: text(TEXT_LIMITS.address),
  lat: z.number().min(-90).max(90).nullable(),
  lng: z.number().min(-180).max(180).nullable(),
  notes: text(TEXT_LIMITS.notes),
  deleted: z.boolean(),
});

const equipment = z.object({
  id,
  siteId: id,
  name,
  systemType: name,
  refrigerantId: id,
  fullChargeLb: weight.nullable(),
  deleted: z.boolean(),
});

const serviceOrder = z.object({
  id,
  siteId: id,
  equipmentId: id.nullable(),
  date: day,
  technician: name,
  notes: text(TEXT_LIMITS.notes),
  status: z.enum(ORDER_STATUSES),
  ...voiding,
  createdAt: instant,
});

/** An entry in a cylinder's ledger. Fields that its kind does not use are null. */
const transaction = z.object({
  id,
  cylinderId: id,
  kind: z.enum(ENTRY_KINDS),
  subkind: z.enum(ENTRY_SUBKINDS).nullable(),
  refrigerantId: id,
  date: day,
  time: z.iso.time({ precision: 3 }),
  technician: name,
  createdAt: instant,
  lb: weight,
  beforeGrossLb: weight.nullable(),
  afterGrossLb: weight.nullable(),

  // A charge or a recovery.
  serviceOrderId: id.nullable(),
  siteId: id.nullable(),
  equipmentId: id.nullable(),
  /** `beforeGrossLb` was read off a scale, not taken from the book. */
  weighed: z.boolean(),
  leak: z.boolean(),
  disposal: z.boolean(),
  pricePerLb: cents.nullable(),
  costPerLb: cents.nullable(),

  // Where the entry puts the cylinder.
  locationType: z.enum(LOCATION_TYPES).nullable(),
  locationLabel: name.nullable(),
  locationSiteId: id.nullable(),

  // Trade with a supplier or a reclaimer, and the terms of a stay that the entry ends.
  supplierId: id.nullable(),
  reference: name.nullable(),
  costUsd: cents.nullable(),
  ownership: z.enum(OWNERSHIPS).nullable(),
  depositUsd: cents.nullable(),
  rentalDueDate: day.nullable(),
  recipient: name.nullable(),
  outcome: z.enum(RECLAIM_OUTCOMES).nullable(),
  retireReason: z.enum(RETIRE_REASONS).nullable(),

  /** The voided entry that this one replaces. */
  correctsId: id.nullable(),
  voided: z.boolean(),
  ...voiding,
});

/** A company-wide setting. Its id is its key. */
const setting = z.object({
  id,
  value: text(TEXT_LIMITS.address).nullable(),
});

export type SettingKey = 'companyName' | 'managerPinHash';

/** Every record that syncs, by table. */
export const recordSchemas = {
  refrigerants: refrigerant,
  suppliers: supplier,
  cylinders: cylinder,
  sites: site,
  equipment,
  serviceOrders: serviceOrder,
  transactions: transaction,
  settings: setting,
};

export type Table = keyof typeof recordSchemas;
export type RecordOf<T extends Table> = z.infer<(typeof recordSchemas)[T]>;

export const TABLES = z.object(recordSchemas).keyof().options;

export type Refrigerant = RecordOf<'refrigerants'>;
export type Supplier = RecordOf<'suppliers'>;
export type Cylinder = RecordOf<'cylinders'>;
export type Site = RecordOf<'sites'>;
export type Equipment = RecordOf<'equipment'>;
export type ServiceOrder = RecordOf<'serviceOrders'>;
export type Entry = RecordOf<'transactions'>;
