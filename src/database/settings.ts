import type { SettingKey } from '../domain/records';
import type { Db } from './connection';
import { readRecord } from './rows';

export const readSetting = async (db: Db, key: SettingKey) =>
  (await readRecord(db, 'settings', key))?.value ?? null;
