import { openJournal } from '../../../src/services/journal';
import { isUnlocked, lockManager } from '../../../src/services/managerLock';
import { readManagerStatus, setPin, unlockManager } from '../../../src/services/pin';
import { readSetting } from '../../../src/database/settings';
import { refusalOf, testPhone, type TestPhone } from '../../support/phone';

const MINUTE = 60_000;

let phone: TestPhone;
beforeEach(async () => void (phone = await testPhone()));

const tryPin = (pin: string) => refusalOf(unlockManager(phone.journal, pin));

test('anyone can create the first PIN, which is stored as a hash and unlocks', async () => {
  expect(await readManagerStatus(phone.journal)).toEqual({
    hasPin: false,
    isUnlocked: false,
    waitMs: 0,
  });
  expect(await tryPin('0042')).toMatchObject({ code: 'noPinYet' });
  await setPin(phone.journal, '0042');
  expect(await readManagerStatus(phone.journal)).toEqual({
    hasPin: true,
    isUnlocked: true,
    waitMs: 0,
  });
  expect(await phone.read(db => readSetting(db, 'managerPinHash'))).toMatch(/^[$]2b[$]08[$].{53}$/);
});

test.each(['', '123', '123456789', '12 34', 'abcd', '1234\n'])('%j is not a PIN', async pin => {
  expect(await refusalOf(setPin(phone.journal, pin))).toMatchObject({
    code: 'notAPin',
    field: 'pin',
  });
});

describe('with a PIN set and the phone locked', () => {
  beforeEach(async () => {
    await setPin(phone.journal, '2468');
    lockManager(phone.journal);
  });

  async function missFiveTimes() {
    for (let tries = 0; tries < 4; tries++)
      expect(await tryPin('0000')).toMatchObject({ code: 'wrongPin' });
    expect(await tryPin('0000')).toMatchObject({ code: 'pinWait', values: { waitMs: MINUTE / 2 } });
  }

  test('changing it needs the old one, which then stops working', async () => {
    expect(await refusalOf(setPin(phone.journal, '13579246'))).toMatchObject({ code: 'needsPin' });
    await unlockManager(phone.journal, '2468');
    await setPin(phone.journal, '13579246');
    lockManager(phone.journal);
    expect(await tryPin('2468')).toMatchObject({ code: 'wrongPin' });
    await unlockManager(phone.journal, '13579246');
    expect(isUnlocked(phone.journal)).toBe(true);
  });

  test.each([
    [5 * MINUTE - 1, true],
    [5 * MINUTE, false],
    [-1, false],
  ])('%i ms after an unlock it is unlocked: %s', async (elapsed, expected) => {
    await unlockManager(phone.journal, '2468');
    phone.wait(elapsed);
    expect(isUnlocked(phone.journal)).toBe(expected);
  });

  test('an unlock does not survive a restart', async () => {
    await unlockManager(phone.journal, '2468');
    expect(isUnlocked(await openJournal(phone.parts))).toBe(false);
  });

  test('the wait holds off even the right PIN, and survives a restart', async () => {
    await missFiveTimes();
    phone.wait(10_000);
    const restarted = await openJournal(phone.parts);
    expect(await refusalOf(unlockManager(restarted, '2468'))).toMatchObject({
      code: 'pinWait',
      values: { waitMs: 20_000 },
    });
  });

  test('the wait doubles up to an hour, and the right PIN starts the count afresh', async () => {
    await missFiveTimes();
    for (const minutes of [1, 2, 4, 8, 16, 32, 60, 60]) {
      phone.wait((await readManagerStatus(phone.journal)).waitMs);
      expect(await tryPin('0000')).toMatchObject({ values: { waitMs: minutes * MINUTE } });
    }
    phone.wait(60 * MINUTE);
    await unlockManager(phone.journal, '2468');
    await missFiveTimes();
  });

  test('a clock set back a year does not make the wait a year', async () => {
    await missFiveTimes();
    phone.setTime('2026-04-15T10:00');
    expect(await readManagerStatus(phone.journal)).toMatchObject({ waitMs: MINUTE / 2 });
    phone.wait(MINUTE / 2);
    expect(await readManagerStatus(phone.journal)).toMatchObject({ waitMs: 0 });
  });
});
