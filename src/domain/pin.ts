const PIN_DIGITS = { least: 4, most: 8 };

const FREE_TRIES = 5;
const FIRST_WAIT_MS = 30_000;
const LONGEST_WAIT_MS = 60 * 60_000;

export const isPin = (text: string) =>
  new RegExp(`^\\d{${PIN_DIGITS.least},${PIN_DIGITS.most}}$`).test(text);

/** The fifth wrong try starts a wait, and each one after it doubles the wait. */
export const waitAfter = (wrongTries: number) =>
  wrongTries < FREE_TRIES
    ? 0
    : Math.min(FIRST_WAIT_MS * 2 ** (wrongTries - FREE_TRIES), LONGEST_WAIT_MS);
