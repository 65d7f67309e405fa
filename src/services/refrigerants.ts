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
    // The trade says "134" for R-134a and "507" for R-507A.
    const listed =
      (await readRecord(change.db, 'refrigerants', id)) ??
      (await readRecord(change.db, 'refrigerants', `${id}a`));
    if (listed) refuse('refrigerantExists', { code: listed.code }, 'code');

    // Another phone may have added this gas too, so what is left blank here must not outrank it.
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
