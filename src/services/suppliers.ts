import type { Supplier } from '../domain/records';
import { managerService } from './service';

export type SupplierInput = Omit<Supplier, 'id'>;

export const addSupplier = managerService((change, input: SupplierInput) =>
  change.create('suppliers', input),
);

export const editSupplier = managerService(
  (change, { id, ...edits }: { id: string } & Partial<SupplierInput>) =>
    change.edit('suppliers', id, edits),
);
