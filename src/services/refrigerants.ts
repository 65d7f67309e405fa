import { readRecord } from '../database/rows';
import type { Refrigerant } from '../domain/records';
import { normalizeCode, refrigerantIdOf } from '../domain/refrigerants';
import { OLDEST_STAMP } from '../domain/rows';
import { refuse } from './refusal';
import { managerService, service } from './service';

export type RefrigerantInput = Omit<Refrigerant, 'id'>;

/** Anyone may add a gas that they meet on a job. Its money and its fill limit are a manager's. */
export const addRefrigerant = service(
  async (change, input: RefrigerantInput) => {
    const code = normalizeCode(input.code) ?? refuse('notARefrigerantCode', {}, 'code');
    const id = refrigerantIdOf(code);
    const existing = await readRecord(change.db, 'refrigerants', id);
    if (existing) refuse('refrigerantExists', { code: existing.code }, 'code');

    // Null fields get OLDEST_STAMP, so they lose the merge if another phone added this gas too.
    const blank = {
      id,
      code,
      safetyClass: null,
      specificGravity: null,
      pricePerLb: null,
      costPerLb: null,
    };
    change.create('refrigerants', blank, OLDEST_STAMP);
    await change.edit('refrigerants', id, { ...input, code });
    return { ...input, id, code };
  },
  ({ pricePerLb, costPerLb, specificGravity }) =>
    [pricePerLb, costPerLb, specificGravity].some(value => value !== null),
);

/** The code is the gas's identity, so it does not change. */
export const editRefrigerant = managerService(
  (change, { id, ...edits }: { id: string } & Partial<Omit<RefrigerantInput, 'code'>>) =>
    change.edit('refrigerants', id, { ...edits, code: undefined }),
);
