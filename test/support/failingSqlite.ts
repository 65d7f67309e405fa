import type { SqliteConnection } from '../../src/platform';

const FULL = new Error('database or disk is full');

/**
 * Runs `work` again and again, with its first statement failing, then its second, and so on,
 * until it has fewer statements than that and goes through. Gives the number of failures.
 */
export async function failEachStatement(
  sqlite: SqliteConnection,
  work: () => Promise<unknown>,
  afterFailure: () => Promise<void>,
): Promise<number> {
  const { execute } = sqlite;
  for (let failures = 0; ; failures++) {
    let run = 0;
    sqlite.execute = (...statement) =>
      run++ === failures ? Promise.reject(FULL) : execute(...statement);
    try {
      await work();
      if (run > failures) throw new Error(`The failure of statement ${failures + 1} was swallowed`);
      return failures;
    } catch (error) {
      if (error !== FULL) throw error;
    } finally {
      sqlite.execute = execute;
    }
    await afterFailure();
  }
}
