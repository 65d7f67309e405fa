import { subDays } from 'date-fns/subDays';
import { findByTag } from '../../src/database/cylinders';
import { dayOf } from '../../src/domain/calendar';
import type { Equipment } from '../../src/domain/records';
import type { KeyValueStore, SqliteConnection } from '../../src/platform';
import { receiveStock, type NewCylinderLine } from '../../src/services/deliveries';
import { openJournal } from '../../src/services/journal';
import type { LineInput } from '../../src/services/lines';
import { saveOrder, type OrderInput } from '../../src/services/orders';
import { setPin } from '../../src/services/pin';
import type { Place } from '../../src/services/places';
import { editRefrigerant } from '../../src/services/refrigerants';
import { setCompanyName } from '../../src/services/settings';
import { addEquipment, addSite } from '../../src/services/sites';
import { addSupplier } from '../../src/services/suppliers';
import { GASES, OFFICE, SITES, SUPPLIERS, type Gas } from './cast';
import { DEMO_COMPANY, DEMO_PIN } from './logins';

export const DAYS_OF_HISTORY = 170;
export const SHOP: Place = { at: 'shop' };

export const hundredths = (whole: number) => Math.round(whole * 100);

export function jug(tag: string, gas: Gas): NewCylinderLine {
  const { jugLb, tareLb, cost } = GASES[gas];
  return {
    tag,
    type: 'disposable',
    refrigerantId: gas,
    capacityLb: hundredths(jugLb),
    tareLb: hundredths(tareLb),
    grossLb: hundredths(tareLb + jugLb),
    waterCapacityLb: null,
    ownership: 'owned',
    costUsd: hundredths(cost * jugLb),
    depositUsd: null,
    rentalDueDate: null,
    dotExpiry: null,
  };
}

/** Sets the company up, on a clock that the story moves through the past months. */
export async function openOffice(sqlite: SqliteConnection, storage: KeyValueStore) {
  const morning = new Date().setHours(7, 30, 0, 0);
  let now = 0;
  const journal = await openJournal({
    openSqlite: () => Promise.resolve(sqlite),
    storage,
    clock: { now: () => now },
  });

  function turnTo(daysAgo: number, technician = OFFICE) {
    now = Math.min(Math.max(subDays(morning, daysAgo).getTime(), now + 47 * 60_000), Date.now());
    journal.preferences = { ...journal.preferences, technician };
    journal.unlockedAt = now;
  }

  turnTo(DAYS_OF_HISTORY);
  await setPin(journal, DEMO_PIN);
  await setCompanyName(journal, DEMO_COMPANY);
  for (const [id, { price, cost }] of Object.entries(GASES)) {
    await editRefrigerant(journal, {
      id,
      pricePerLb: hundredths(price),
      costPerLb: hundredths(cost),
    });
  }
  const suppliers = {
    jugs: await addSupplier(journal, SUPPLIERS.jugs),
    rentals: await addSupplier(journal, SUPPLIERS.rentals),
    bank: await addSupplier(journal, SUPPLIERS.bank),
  };
  const equipment: Equipment[] = [];
  for (const { units, notes = '', ...named } of SITES) {
    const { id: siteId } = await addSite(journal, { ...named, notes, lat: null, lng: null });
    for (const [name, systemType, refrigerantId, charge] of units) {
      equipment.push(
        await addEquipment(journal, {
          siteId,
          name,
          systemType,
          refrigerantId,
          fullChargeLb: hundredths(charge),
        }),
      );
    }
  }

  let invoice = 88_000;
  return {
    journal,
    equipment,
    turnTo,
    inDays: (days: number) => dayOf(subDays(morning, -days)),
    unit: (name: string) => present(equipment.find(unit => unit.name === name)),
    cylinder: async (tag: string) =>
      present((await journal.database.read(db => findByTag(db, tag)))[0]),
    receive: (from: keyof typeof suppliers, lines: NewCylinderLine[], place = SHOP) =>
      receiveStock(journal, {
        supplierId: suppliers[from].id,
        reference: String((invoice += 13)),
        place,
        lines,
      }),
    service: (unit: Equipment, lines: LineInput[], rest?: Partial<OrderInput>) =>
      saveOrder(journal, { siteId: unit.siteId, equipmentId: unit.id, lines, ...rest }),
  };
}

export type Office = Awaited<ReturnType<typeof openOffice>>;

export function present<Value>(value: Value | undefined): Value {
  if (value === undefined) throw new Error('The demo story names something that it has not made');
  return value;
}
