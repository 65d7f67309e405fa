import type { Equipment, Site } from '../domain/records';
import type { Change } from './change';
import { refuse } from './refusal';
import { managerService, service } from './service';

export type SiteInput = Omit<Site, 'id' | 'deleted'>;
export type EquipmentInput = Omit<Equipment, 'id' | 'deleted'>;

/** A site or a piece of equipment that can take new work. */
export async function findLive<T extends 'sites' | 'equipment'>(
  change: Change,
  table: T,
  id: string,
  field: string,
) {
  const record = await change.find(table, id, field);
  if (record.deleted) refuse('recordDeleted', { name: record.name }, field);
  return record;
}

export const addSite = service((change, input: SiteInput) =>
  change.create('sites', { ...input, deleted: false }),
);

export const editSite = managerService(
  (change, { id, ...edits }: { id: string } & Partial<SiteInput>) =>
    change.edit('sites', id, edits),
);

export const addEquipment = service(async (change, input: EquipmentInput) => {
  await findLive(change, 'sites', input.siteId, 'siteId');
  await change.gas(input.refrigerantId);
  return change.create('equipment', { ...input, deleted: false });
});

/** Equipment stays at its site, where its history is. */
export const editEquipment = managerService(
  (change, { id, ...edits }: { id: string } & Partial<Omit<EquipmentInput, 'siteId'>>) =>
    change.edit('equipment', id, { ...edits, siteId: undefined }),
);
