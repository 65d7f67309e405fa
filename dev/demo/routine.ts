import {
  retireCylinder,
  sendForReclamation,
  transferCylinder,
} from '../../src/services/cylinderActions';
import { receiveStock } from '../../src/services/deliveries';
import type { LineInput } from '../../src/services/lines';
import { seededRandom } from '../seededRandom';
import { CREW, SUPPLIERS, type Gas } from './cast';
import { jug, SHOP, type Office } from './office';

const RECOVERY_TANKS: Record<string, string | undefined> = {
  r22: 'RC-0203',
  r410a: 'RC-0204',
  r404a: 'RC-0205',
  r134a: 'RC-0206',
};

const NOTES = {
  leak: [
    'Leak at the service valve. Replaced the core.',
    'Rub-through on the liquid line, brazed.',
    'Leaking flare nut, remade.',
  ],
  recovery: ['Compressor replaced.', 'New expansion valve and drier.', 'Evaporator coil changed.'],
};

/** The everyday calls: top-ups, leaks and repairs, with jugs bought as they run out. */
export function routineWork(office: Office) {
  const { journal, turnTo, cylinder } = office;
  const random = seededRandom(7);
  const openJugs: Partial<Record<Gas, string>> = { r410a: 'TB-0071', r22: 'TB-0072' };
  const emptied: string[] = [];
  const atReclaimer = new Map<string, number>();
  let lastJug = 72;

  async function chargeLines(
    gas: Gas,
    wantedLb: number,
    truck: string,
    leak: boolean,
  ): Promise<LineInput[]> {
    if (!openJugs[gas]) {
      openJugs[gas] = `TB-${String(++lastJug).padStart(4, '0')}`;
      for (const { id } of await office.receive('jugs', [jug(openJugs[gas], gas)])) {
        await transferCylinder(journal, { cylinderId: id, place: { at: 'truck', truck } });
      }
    }
    const { id: cylinderId, netLb, grossLb } = await cylinder(openJugs[gas]);
    const lb = Math.min(wantedLb, netLb);
    const line: LineInput = {
      kind: 'charge',
      cylinderId,
      leak,
      measure: { beforeGrossLb: grossLb, afterGrossLb: grossLb - lb },
    };
    if (lb === netLb) {
      delete openJugs[gas];
      emptied.push(cylinderId);
    }
    return lb === wantedLb
      ? [line]
      : [line, ...(await chargeLines(gas, wantedLb - lb, truck, leak))];
  }

  async function recoveryLines(gas: string, lb: number, daysAgo: number): Promise<LineInput[]> {
    const tag = RECOVERY_TANKS[gas];
    if (!tag || atReclaimer.has(tag)) return [];
    const { id: cylinderId, netLb, limitLb, grossLb } = await cylinder(tag);
    if (netLb + lb <= limitLb) {
      return [
        {
          kind: 'recover',
          cylinderId,
          measure: { beforeGrossLb: grossLb, afterGrossLb: grossLb + lb },
        },
      ];
    }
    const reference = `BOL ${5400 - daysAgo}`;
    await sendForReclamation(journal, {
      cylinderId,
      recipient: SUPPLIERS.bank.name,
      outcome: 'reclaimed',
      reference,
    });
    atReclaimer.set(tag, daysAgo - 9);
    return [];
  }

  async function collectFromReclaimer(daysAgo: number) {
    for (const [tag, backOn] of atReclaimer) {
      if (daysAgo > backOn) continue;
      const { id: cylinderId, refrigerantId, tareLb: grossLb } = await cylinder(tag);
      await receiveStock(journal, {
        supplierId: null,
        reference: null,
        place: SHOP,
        lines: [{ cylinderId, refrigerantId, grossLb }],
      });
      atReclaimer.delete(tag);
    }
  }

  return async function answerCall(daysAgo: number): Promise<void> {
    if (!random.chance(0.62)) return;
    const { technician, truck } = random.pick(CREW);
    const unit = random.pick(office.equipment);
    const gas = unit.refrigerantId as Gas;
    const sizeLb = Math.min(unit.fullChargeLb ?? 0, 40_00);
    turnTo(daysAgo, technician);
    await collectFromReclaimer(daysAgo);

    const repairLb = Math.min(sizeLb, random.between(7_00, 14_00));
    const recovery = random.chance(0.3)
      ? await recoveryLines(gas, repairLb - random.between(20, 90), daysAgo)
      : [];
    const leak = recovery.length === 0 && random.chance(0.35);
    const lb = recovery.length > 0 ? repairLb : random.between(sizeLb * 0.06, sizeLb * 0.2);
    const notes =
      recovery.length > 0 ? random.pick(NOTES.recovery) : leak ? random.pick(NOTES.leak) : '';
    await office.service(
      unit,
      [...recovery, ...(await chargeLines(gas, lb - (lb % 5), truck, leak))],
      { notes },
    );
    for (const cylinderId of emptied.splice(0))
      await retireCylinder(journal, { cylinderId, retireReason: 'scrapped' });
  };
}
