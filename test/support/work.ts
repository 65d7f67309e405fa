import sql from 'sql-template-tag';
import { EMPTY_BALANCE, readBalances } from '../../src/database/balances';
import { readRecord } from '../../src/database/rows';
import type { When } from '../../src/domain/ledger/timing';
import type { Table } from '../../src/domain/records';
import { sendForReclamation } from '../../src/services/cylinderActions';
import { receiveStock, type Delivery } from '../../src/services/deliveries';
import type { LineInput, LineKind } from '../../src/services/lines';
import { addEquipment } from '../../src/services/sites';
import { addSupplier } from '../../src/services/suppliers';
import { carryRows } from './journals';
import { JUG, testPhone } from './phone';

/** A full rented 100 lb cylinder of R-410A with a 50 lb tare. It needs a supplier. */
export const RENTAL: typeof JUG = {
  ...JUG,
  tag: 'RENT-1',
  type: 'reusable',
  capacityLb: 100_00,
  tareLb: 50_00,
  grossLb: 150_00,
  ownership: 'rented',
  depositUsd: 250_00,
};

/** An amount, or the scale's readings before and after. */
const line =
  (kind: LineKind) =>
  (cylinderId: string, lb: number | [number, number], rest?: Partial<LineInput>): LineInput => ({
    kind,
    cylinderId,
    measure: Array.isArray(lb) ? { beforeGrossLb: lb[0], afterGrossLb: lb[1] } : { lb },
    ...rest,
  });

export const charge = line('charge');
export const recovery = line('recover');

/** A test phone that stays unlocked as its clock is set, with short ways to do the office's work. */
export async function officePhone(localTime?: string) {
  const phone = await testPhone(localTime);
  const { journal, read } = phone;
  phone.unlock();
  return {
    ...phone,
    setTime(time: string) {
      phone.setTime(time);
      phone.unlock();
    },
    supplier: async (name = 'Depot Gas', rentalDays = 30) =>
      (await addSupplier(journal, { name, returnLocation: `${name} dock`, rentalDays })).id,
    /** A new site with one piece of equipment. */
    async workplace(refrigerantId = 'r410a', siteName?: string) {
      const { id: siteId } = await phone.site(siteName);
      const unit = { siteId, refrigerantId, name: 'RTU-1', systemType: '', fullChargeLb: 12_00 };
      return { siteId, equipmentId: (await addEquipment(journal, unit)).id };
    },
    async receive(lines: Delivery['lines'], rest?: Partial<Delivery>) {
      const delivery = { supplierId: null, reference: null, place: JUG.place, lines, ...rest };
      return (await receiveStock(journal, delivery))[0]!.id;
    },
    reclaim: (cylinderId: string, rest?: When & { lb?: number }) =>
      sendForReclamation(journal, {
        cylinderId,
        recipient: 'Tri-County',
        outcome: 'reclaimed',
        ...rest,
      }),
    record: async <T extends Table>(table: T, id: string) =>
      (await read(db => readRecord(db, table, id)))!,
    latest: async (cylinderId: string) => (await phone.timeline(cylinderId))[0]!,
    balance: async (gas = 'r410a', month = '2027-04') =>
      (await read(db => readBalances(db, month)))[gas] ?? EMPTY_BALANCE,
    waiting: async () => (await read(db => db.all(sql`SELECT id FROM pendingChanges`))).length,
  };
}

export type OfficePhone = Awaited<ReturnType<typeof officePhone>>;

/** Another phone of the same company, up to date as of now. */
export async function secondPhone(first: OfficePhone, localTime: string) {
  const second = await officePhone(localTime);
  await carryRows(first, second);
  return second;
}
