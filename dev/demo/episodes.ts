import { readEntryRecords } from '../../src/database/entries';
import { correctEntry } from '../../src/services/corrections';
import {
  markEmpty,
  retireCylinder,
  returnCylinder,
  sendForReclamation,
  transferCylinder,
  weighCylinder,
} from '../../src/services/cylinderActions';
import { deleteRecord } from '../../src/services/deletion';
import type { LineInput, LineKind } from '../../src/services/lines';
import { addEquipment } from '../../src/services/sites';
import { voidOrder } from '../../src/services/voids';
import { CREW, OFFICE, SUPPLIERS, type Gas } from './cast';
import { recoveryTank, rentedTank } from './fleet';
import { jug, present, type Office } from './office';

type Episode = [daysAgo: number, who: string, happen: () => Promise<unknown>];

const [{ technician: MARCUS }, { technician: DANA }, { technician: PRIYA }, { technician: TOM }] =
  CREW;

const pallet = (firstNumber: number, count: number, gas: Gas) =>
  Array.from({ length: count }, (_, index) => jug(`TB-0${firstNumber + index}`, gas));

/** The less usual events, so that every part of the app has something to show. */
export function episodesOf({
  journal,
  cylinder,
  unit,
  receive,
  service,
  inDays,
}: Office): Episode[] {
  const on = async (tag: string) => ({ cylinderId: (await cylinder(tag)).id });
  const atHarborMarket = { at: 'site', siteId: unit('Rack A').siteId } as const;

  async function line(
    kind: LineKind,
    tag: string,
    lb: number,
    flags?: Partial<LineInput>,
  ): Promise<LineInput> {
    const { id: cylinderId, grossLb } = await cylinder(tag);
    const afterGrossLb = kind === 'charge' ? grossLb - lb : grossLb + lb;
    return { kind, cylinderId, measure: { beforeGrossLb: grossLb, afterGrossLb }, ...flags };
  }

  async function scrapOldUnit() {
    const { siteId, systemType, refrigerantId } = unit('Lab split');
    const old = await addEquipment(journal, {
      siteId,
      systemType,
      refrigerantId,
      name: 'Old waiting room unit',
      fullChargeLb: 15_00,
    });
    await service(old, [await line('recover', 'RC-0207', 14_20, { disposal: true })], {
      notes: 'Unit removed for scrap.',
    });
    await deleteRecord(journal, { table: 'equipment', id: old.id });
  }

  async function recoverAndPutBack() {
    const tank = await on('RC-0212');
    const lines: LineInput[] = [
      { ...tank, kind: 'recover', measure: { lb: 8_40 } },
      { ...tank, kind: 'charge', measure: { lb: 8_40 } },
    ];
    await service(unit('Pharmacy split'), lines, {
      notes: 'Moved the line set. The same gas went back in.',
    });
  }

  async function logTwice() {
    const { id } = await service(unit('Gym RTU'), [await line('charge', 'TB-0118', 2_75)]);
    await voidOrder(journal, { id, reason: 'Entered twice' });
  }

  async function mistypeAmount() {
    const { id } = await service(unit('Branch heat pump'), [
      { ...(await on('TB-0121')), kind: 'charge', measure: { lb: 12_50 } },
    ]);
    const [entry] = await journal.database.read(db => readEntryRecords(db, { serviceOrderId: id }));
    await correctEntry(journal, {
      id: present(entry).id,
      measure: { lb: 1_25 },
      reason: 'Decimal point in the wrong place',
    });
  }

  const shipment = { recipient: SUPPLIERS.bank.name, reference: 'BOL 5521' };
  const rentedRecoveryTank = {
    ...recoveryTank('TC-7730', 'r448a', 50, inDays(820)),
    costUsd: null,
  };
  return [
    [
      150,
      OFFICE,
      () => receive('rentals', [rentedTank('RN-4388', 'r448a', inDays(1100))], atHarborMarket),
    ],
    [
      141,
      MARCUS,
      async () => service(unit('Rack A'), [await line('charge', 'RN-4388', 58_00, { leak: true })]),
    ],
    [104, TOM, async () => service(unit('Dock freezer'), [await line('charge', 'RN-4388', 36_00)])],
    [96, OFFICE, async () => returnCylinder(journal, await on('RN-4388'))],
    [
      93,
      OFFICE,
      () => receive('bank', [{ ...rentedRecoveryTank, ownership: 'rented', depositUsd: 150_00 }]),
    ],
    [
      88,
      TOM,
      async () => service(unit('Glycol chiller'), [await line('recover', 'TC-7730', 31_60)]),
    ],
    [
      61,
      PRIYA,
      async () =>
        service(
          unit('Dining room RTU'),
          [await line('recover', 'RC-0209', 11_05, { asMixed: true })],
          { notes: 'Topped up with something else by a previous contractor.' },
        ),
    ],
    [
      55,
      OFFICE,
      () => receive('rentals', [rentedTank('RN-4471', 'r448a', inDays(1320))], atHarborMarket),
    ],
    [
      47,
      MARCUS,
      async () => service(unit('Rack A'), [await line('charge', 'RN-4471', 22_50, { leak: true })]),
    ],
    [
      33,
      OFFICE,
      async () =>
        sendForReclamation(journal, {
          ...(await on('RC-0209')),
          ...shipment,
          outcome: 'destroyed',
        }),
    ],
    [
      27,
      OFFICE,
      () =>
        receive('jugs', [
          ...pallet(116, 5, 'r410a'),
          ...pallet(121, 4, 'r454b'),
          ...pallet(130, 1, 'r134a'),
          ...pallet(131, 2, 'r404a'),
        ]),
    ],
    [20, DANA, scrapOldUnit],
    [18, OFFICE, () => receive('rentals', [rentedTank('RN-4502', 'r410a', inDays(1650))])],
    [16, PRIYA, recoverAndPutBack],
    [14, OFFICE, logTwice],
    [12, OFFICE, mistypeAmount],
    [
      11,
      MARCUS,
      async () =>
        service(unit('Walk-in freezer'), [await line('charge', 'TB-0132', 23_60)], {
          notes: 'New condensing unit.',
        }),
    ],
    [11, MARCUS, async () => markEmpty(journal, await on('TB-0132'))],
    [9, OFFICE, async () => weighCylinder(journal, { ...(await on('TB-0121')), grossLb: 26_75 })],
    [
      7,
      OFFICE,
      async () => retireCylinder(journal, { ...(await on('TB-0124')), retireReason: 'stolen' }),
    ],
    [3, OFFICE, () => receive('jugs', pallet(114, 2, 'r410a'))],
    [
      2,
      DANA,
      async () =>
        transferCylinder(journal, {
          ...(await on('TB-0114')),
          place: { at: 'truck', truck: 'Truck 2' },
        }),
    ],
    [
      0,
      PRIYA,
      async () =>
        service(unit('Gym RTU'), [await line('recover', 'RC-0212', 11_30)], {
          notes: 'Circuit 2 pumped down for a new compressor.',
        }),
    ],
    [
      0,
      MARCUS,
      async () =>
        service(unit('Rack A'), [await line('charge', 'RN-4471', 15_25, { leak: true })], {
          keepOpen: true,
          notes: 'Leak at the dairy case. Back tomorrow with a valve.',
        }),
    ],
    [
      0,
      DANA,
      async () => service(unit('RTU-1'), [await line('charge', 'TB-0114', 3_50, { leak: true })]),
    ],
  ];
}
