import { Refused } from '../../../src/services/refusal';
import type { TestPhone } from '../phone';
import { ACTIONS, type ActionName } from './actions';
import { NothingToPick, sceneOf } from './scene';

const HOUR = 60 * 60_000;
const SETTING_UP: ActionName[] = [
  'addSupplier',
  'addSite',
  'addEquipment',
  'receiveStock',
  'tagCylinder',
];
const LOTS = (Object.keys(ACTIONS) as ActionName[]).flatMap(name =>
  Array<ActionName>(ACTIONS[name].share).fill(name),
);

/**
 * Someone doing every kind of work on a phone through the real services, the same for the same seed.
 * The clock moves `hoursApart` on average before each action, so by default 300 span five months.
 */
export function randomWork(
  phone: Pick<TestPhone, 'journal' | 'wait' | 'unlock'>,
  seed: number,
  { hoursApart = 12 } = {},
) {
  const scene = sceneOf(phone.journal, seed);
  const planned = [...SETTING_UP];

  /** The next action, ready to be previewed or saved. Either may be refused. */
  async function next() {
    phone.wait(scene.between(1, 2 * hoursApart * HOUR));
    phone.unlock();
    for (;;) {
      const name = planned.shift() ?? scene.pick(LOTS);
      try {
        return { name, ...(await ACTIONS[name].prepare(phone.journal, scene)) };
      } catch (error) {
        if (!(error instanceof NothingToPick)) throw error;
      }
    }
  }

  /** Tries that many actions, and gives the names of those that were not refused. */
  async function run(count: number): Promise<ActionName[]> {
    const saved: ActionName[] = [];
    for (let tried = 0; tried < count; tried++) {
      const { name, save } = await next();
      try {
        await save();
        saved.push(name);
      } catch (error) {
        if (!(error instanceof Refused)) throw error;
      }
    }
    return saved;
  }

  return { next, run };
}
