import { seededRandom } from '../../../dev/seededRandom';
import { SyncFailure } from '../../../src/sync/client';
import { Refused } from '../../../src/services/refusal';
import { memoryServer } from './memoryServer';
import { Crash, SimulatedPhone } from './simulatedPhone';
import { tapped } from './syncedPhone';

const STEPS = 70;
const [SECOND, HOUR] = [1000, 3_600_000];
const CLOCK_ERRORS = [0, 45 * SECOND, -45 * SECOND, 3 * HOUR, -3 * HOUR, 9000 * HOUR, -900 * HOUR];

/**
 * Three phones and a late joiner work and sync while everything that can go wrong does. Then the
 * faults stop and they sync until quiet. Gives the phones and every entry and void ever stored.
 */
export async function simulate(seed: number) {
  const random = seededRandom(seed);
  let now = Date.UTC(2027, 3, 15);
  const clock = { now: () => now };
  const server = memoryServer(clock);
  const invitation = await server.createCompany('Simulated Air');
  const backups = [server.backUp()];
  const strayRequests: (() => Promise<unknown>)[] = [];
  const faults = new Set<string>();
  const [entryIds, voidIds] = [new Set<unknown>(), new Set<unknown>()];
  let isStormy = true;

  function happens(fault: string, probability: number): boolean {
    if (!isStormy || !random.chance(probability)) return false;
    faults.add(fault);
    return true;
  }

  async function deliver<Reply extends object>(phone: SimulatedPhone, call: () => Promise<Reply>) {
    if (happens('lost request', 0.04)) throw new SyncFailure('unreachable');
    if (happens('request repeated at once', 0.1)) await call();
    if (happens('request repeated much later', 0.1)) strayRequests.push(call);
    const reply = await call();
    if ('reset' in reply) faults.add('restore noticed');
    if (JSON.stringify(reply).includes('futureStamp')) faults.add('stamp refused');
    if (happens('edit during a sync', 0.15)) await phone.work.run(1);
    if (happens('lost reply', 0.07)) throw new SyncFailure('timeout');
    return reply;
  }

  const accessFor = (phone: SimulatedPhone) =>
    tapped(server.access, {
      push: (request, client) => deliver(phone, () => client.push(request)),
      pull(request, client) {
        const limit = Math.min(request.limit, random.between(3, 80));
        return deliver(phone, () => client.pull({ ...request, limit }));
      },
    });

  const phones: SimulatedPhone[] = [];
  const addPhone = async () =>
    phones.push(await SimulatedPhone.create(clock, accessFor, seed * 1000 + phones.length * 200));

  async function sync({ engine }: SimulatedPhone) {
    if (engine.status.standing !== 'joined')
      await engine.join({ ...invitation, agreedTo: 'addRecords' });
    await engine.sync();
  }

  const work = (phone: SimulatedPhone) => phone.work.run(random.between(1, 5));

  async function step(phone: SimulatedPhone) {
    now += random.chance(0.5) ? random.between(1, 20 * SECOND) : random.between(1, 6 * HOUR);
    if (happens('wrong clock', 0.12)) phone.clockError = random.pick(CLOCK_ERRORS);
    if (random.chance(0.08)) backups.push(server.backUp());
    if (happens('restored server', 0.03)) random.pick(backups)();
    if (strayRequests.length > 0 && random.chance(0.1)) await random.pick(strayRequests)();
    if (happens('wiped storage', 0.02)) {
      phone.storedValues.clear();
      await phone.restart();
    }
    if (random.chance(0.12)) phone.life.momentsLeft = random.between(1, 20);

    await random
      .pick([work, sync])(phone)
      .catch((error: unknown) => {
        const isOutOfReach = error instanceof Refused && /timeout|unreachable/.test(error.message);
        if (!(error instanceof Crash) && !isOutOfReach) throw error;
      });
    await new Promise(resolve => setImmediate(resolve));
    if (phone.life.isOver) {
      faults.add('crash');
      await phone.restart();
    }
    for (const entry of await phone.sqlite.execute('SELECT id, voided FROM transactions', [])) {
      entryIds.add(entry.id);
      if (entry.voided) voidIds.add(entry.id);
    }
  }

  while (phones.length < 3) await addPhone();
  for (let taken = 0; taken < STEPS; taken++) {
    if (taken === Math.round(STEPS * 0.7)) await addPhone();
    await step(random.pick(phones));
  }

  isStormy = false;
  for (const phone of phones) phone.life.momentsLeft = Infinity;
  for (const phone of [...phones, ...phones]) await sync(phone);
  return { phones, entryIds, voidIds, faults };
}
