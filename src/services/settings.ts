import { readRecord } from '../database/rows';
import type { SettingKey } from '../domain/records';
import type { Change } from './change';
import { managerService } from './service';

export async function writeSetting(change: Change, id: SettingKey, value: string): Promise<void> {
  if (await readRecord(change.db, 'settings', id)) await change.edit('settings', id, { value });
  else change.create('settings', { id, value });
}

export const setCompanyName = managerService((change, name: string) =>
  writeSetting(change, 'companyName', name),
);
