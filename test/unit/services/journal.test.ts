import { openJournal } from '../../../src/services/journal';
import { memoryStorage } from '../../support/phone';
import { memorySqlite } from '../../support/sqlite';

test('a storage error at start-up closes the SQLite connection', async () => {
  const close = jest.fn();
  const openSqlite = async () => ({ ...(await memorySqlite()), close });
  const storage = { ...memoryStorage(), getItem: () => Promise.reject(new Error('I/O error')) };
  await expect(openJournal({ openSqlite, storage, clock: Date })).rejects.toThrow('I/O error');
  expect(close).toHaveBeenCalledTimes(1);
});
