import { EMPTY_AT } from '../domain/fill';
import { isLine } from '../domain/ledger/entries';
import type { When } from '../domain/ledger/timing';
import type { Cylinder, Entry } from '../domain/records';
import { tagKey } from '../domain/tags';
import type { Weight } from '../domain/weight';
import { t } from '../i18n';
import type { Change } from './change';
import { replaceEntry } from './corrections';
import { addGasChange, addTransfer, addWeighing, reading } from './cylinderActions';
import type { Ledger } from './ledger';
import { isSameLocation, locate, type Place } from './places';
import { refuse } from './refusal';
import { managerService, service } from './service';
import { settleTerms } from './stays';
import { requireFreeTag } from './tags';

export interface CylinderInput extends Omit<Cylinder, 'id' | 'createdAt' | 'deleted'> {
  refrigerantId: string;
  grossLb: Weight;
  place: Place;
}

/** Brings a cylinder that the company already holds into the journal. */
export const tagCylinder = service(async (change, input: CylinderInput & When) => {
  await requireFreeTag(change, input.tag);
  const terms = await settleTerms(change, input, change.workDate(input.date));
  const ledger = await change.createCylinder({ ...input, ...terms });
  change.addEntry(
    ledger,
    {
      ...change.moment(ledger, input),
      ...(await locate(change, input.place)),
      ...reading(ledger, input.grossLb),
      kind: 'acquire',
      subkind: 'opening',
      refrigerantId: (await change.gas(input.refrigerantId)).id,
      supplierId: terms.supplierId,
      costUsd: input.costUsd,
    },
    'grossLb',
  );
  return ledger.cylinder;
});

/** Takes only what changed, so that it never undoes what another phone did meanwhile. */
export const editCylinder = managerService(
  async (change, input: { id: string } & Partial<CylinderInput>) => {
    const { id, refrigerantId, grossLb, place, ...fields } = input;
    const ledger = await change.liveLedger(id);
    const { tag, type } = ledger.cylinder;

    if (fields.tag !== undefined && tagKey(fields.tag) !== tagKey(tag))
      await requireFreeTag(change, fields.tag, id);
    if ((fields.type ?? type) !== type && hasLines(ledger)) refuse('typeIsFixed', { tag }, 'type');
    await change.editCylinder(ledger, fields);
    await change.editCylinder(
      ledger,
      await settleTerms(change, ledger.cylinder, ledger.state().heldSince),
    );

    await editContents(change, ledger, { refrigerantId, grossLb });
    if (place && !isSameLocation(await locate(change, place), ledger.state())) {
      await addTransfer(change, ledger, { place });
    }
    return ledger.state();
  },
);

const hasLines = (ledger: Ledger) => ledger.entries.some(entry => isLine(entry) && !entry.voided);

/** A slip made on receiving is corrected at its source; what has changed since is a new entry. */
async function editContents(
  change: Change,
  ledger: Ledger,
  { refrigerantId, grossLb }: Partial<Pick<CylinderInput, 'refrigerantId' | 'grossLb'>>,
): Promise<void> {
  const state = ledger.state();
  const entries = ledger.fold().steps.map(step => step.entry);
  const arrival = entries.filter(entry => entry.kind === 'acquire').at(-1);
  const since = arrival ? entries.slice(entries.indexOf(arrival) + 1) : entries;
  const mends: Partial<Entry> = {};

  if (refrigerantId !== undefined && refrigerantId !== state.refrigerantId) {
    const wasMislabelled =
      !hasLines(ledger) && state.netLb > EMPTY_AT && since.every(entry => entry.subkind !== 'gas');
    if (wasMislabelled || since.length === 0)
      mends.refrigerantId = (await change.gas(refrigerantId)).id;
    else await addGasChange(change, ledger, { refrigerantId });
  }
  if (grossLb !== undefined && grossLb !== state.netLb + ledger.cylinder.tareLb) {
    if (since.length === 0) Object.assign(mends, reading(ledger, grossLb));
    else addWeighing(change, ledger, { grossLb });
  }
  if (arrival && Object.keys(mends).length > 0) {
    await replaceEntry(change, ledger, {
      entry: arrival,
      mends,
      reason: t('journal.edited'),
      field: 'grossLb',
    });
  }
}
