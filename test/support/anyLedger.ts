import fc from 'fast-check';
import { UNUSED_ENTRY_FIELDS } from '../../src/domain/ledger/entries';
import {
  CYLINDER_TYPES,
  LOCATION_TYPES,
  RETIRE_REASONS,
  type Cylinder,
  type Entry,
} from '../../src/domain/records';
import { STARTER_REFRIGERANTS } from '../../src/domain/refrigerants';

export const GRAVITIES = new Map(STARTER_REFRIGERANTS.map(gas => [gas.id, gas]));

const CREATED = ['2027-04-01T10:00:00.000Z', '2027-04-02T10:00:00.000Z'] as const;
const KINDS: Pick<Entry, 'kind' | 'subkind'>[] = [
  { kind: 'acquire', subkind: 'opening' },
  ...(
    [
      'acquire',
      'acquire',
      'charge',
      'charge',
      'recover',
      'recover',
      'transfer',
      'return',
      'reclaim',
    ] as const
  ).map(kind => ({ kind, subkind: null })),
  ...(['weigh', 'gas', 'empty', 'retire', 'delete'] as const).map(subkind => ({
    kind: 'adjust' as const,
    subkind,
  })),
];

const reading = fc.nat(45_00);
const anyEntry = fc.record({
  action: fc.constantFrom(...KINDS),
  refrigerantId: fc.constantFrom('r410a', 'r410a', 'r22', 'mixed'),
  date: fc.constantFrom('2027-01-31', '2027-02-01', '2027-02-28', '2027-04-01'),
  time: fc.constantFrom('00:00:00.000', '10:00:00.000', '23:59:59.999'),
  createdAt: fc.constantFrom(...CREATED),
  lb: fc.nat(20_00),
  beforeGrossLb: reading,
  afterGrossLb: reading,
  weighed: fc.boolean(),
  locationType: fc.option(fc.constantFrom(...LOCATION_TYPES)),
  retireReason: fc.option(fc.constantFrom(...RETIRE_REASONS)),
  correctsId: fc.constantFrom(null, null, null, 'corrected'),
  voided: fc.constantFrom(false, false, false, false, true),
});
const anyCylinder = fc.record({
  type: fc.constantFrom(...CYLINDER_TYPES),
  tareLb: fc.nat(15_00),
  waterCapacityLb: fc.option(fc.constant(26_20)),
  deleted: fc.boolean(),
});

/** A cylinder with entries that need make no sense together, as merging offline phones can leave. */
export const anyLedger = (
  cylinderId: string,
): fc.Arbitrary<{ cylinder: Cylinder; entries: Entry[] }> =>
  fc
    .tuple(anyCylinder, fc.array(anyEntry, { maxLength: 14, size: 'max' }))
    .map(([cylinder, entries]) => ({
      cylinder: {
        ...cylinder,
        id: cylinderId,
        tag: cylinderId,
        capacityLb: 25_00,
        ownership: 'owned',
        supplierId: null,
        costUsd: null,
        depositUsd: null,
        rentalDueDate: null,
        dotExpiry: null,
        createdAt: CREATED[0],
      },
      entries: entries.map(({ action, ...fields }, index) => ({
        ...UNUSED_ENTRY_FIELDS,
        ...action,
        ...fields,
        id: `${cylinderId}-${index}`,
        cylinderId,
        technician: 'Dana',
      })),
    }));
