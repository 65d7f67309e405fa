import { SyncFailure } from '../../../src/sync/client';
import { keepInSync } from '../../../src/sync/schedule';
import { memoryServer } from '../../support/sync/memoryServer';
import { syncedPhone } from '../../support/sync/syncedPhone';

afterEach(() => jest.useRealTimers());

const pass = (seconds: number) => jest.advanceTimersByTimeAsync(seconds * 1000);

async function scheduledPhone() {
  const server = memoryServer();
  const phone = await syncedPhone(server, await server.createCompany('Acme Air'));
  jest.useFakeTimers();
  const start = Date.now();
  const line = {
    isDown: false,
    pulledAt: [] as number[],
    setOnline: (online: boolean): void => void online,
  };
  phone.tap.pull = async (request, client) => {
    line.pulledAt.push((Date.now() - start) / 1000);
    if (line.isDown) throw new SyncFailure('unreachable');
    return client.pull(request);
  };
  const schedule = keepInSync(phone.engine, {
    watch(listener) {
      (line.setOnline = listener)(true);
      return () => undefined;
    },
  });
  await pass(0);
  return { phone, line, schedule };
}

test('it syncs on opening, each minute, after a save and on a nudge, until stopped', async () => {
  const { phone, line, schedule } = await scheduledPhone();
  await pass(130);
  await phone.site();
  await pass(10);
  schedule.nudge();
  await pass(70);
  schedule.stop();
  await pass(600);
  expect(line.pulledAt).toEqual([0, 60, 120, 130, 140, 200]);
});

test('it backs off after failures, up to five minutes, and recovers', async () => {
  const { line } = await scheduledPhone();
  line.isDown = true;
  await pass(1000);
  line.isDown = false;
  await pass(240);
  const waits = line.pulledAt.slice(1).map((time, index) => time - line.pulledAt[index]);
  expect(waits).toEqual([60, 2, 4, 8, 16, 32, 64, 128, 256, 300, 300, 60]);
});

test('offline it sends nothing, and on reconnecting it syncs at once', async () => {
  const { phone, line } = await scheduledPhone();
  line.setOnline(false);
  await phone.site();
  await pass(500);
  expect(phone.engine.status.waiting).toBe(1);
  line.setOnline(true);
  await pass(60);
  expect(line.pulledAt).toEqual([0, 500, 560]);
  expect(phone.engine.status.waiting).toBe(0);
});

test('many nudges at once make one sync and one more after it', async () => {
  const { line, schedule } = await scheduledPhone();
  await pass(5);
  for (let nudges = 0; nudges < 10; nudges++) schedule.nudge();
  await pass(1);
  expect(line.pulledAt).toEqual([0, 5, 5]);
});
