import { EMPTY_AT } from '../domain/fill';
import { isLine, liveEntries } from '../domain/ledger/entries';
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
import { arrivalOf, settleTerms } from './stays';
import { requireFreeTag } from './tags';

export interface CylinderInput extends Omit<Cylinder, 'id' | 'createdAt' | 'deleted'> {
  refrigerantId: string;
  grossLb: Weight;
  place: Place;
}

/** Brings a cylinder that the company already holds into the journal. */
export const tagCylinder = service(async (change, input: CylinderInput & When) => {
  await requireFreeTag(change, input.tag);
  const terms = await settleTerms(change, input, change.resolveWorkDate(input));
  const ledger = await change.createCylinder({ ...input, ...terms });
  change.addEntry(
    ledger,
    {
      ...change.resolveMoment(ledger, input),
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
    const former = ledger.cylinder;
    const { tag, type } = former;

    if (fields.tag !== undefined && tagKey(fields.tag) !== tagKey(tag))
      await requireFreeTag(change, fields.tag, id);
    if ((fields.type ?? type) !== type && hasLines(ledger)) refuse('typeIsFixed', { tag }, 'type');
    await change.editCylinder(ledger, fields);
    await change.editCylinder(
      ledger,
      await settleTerms(change, ledger.cylinder, ledger.state().heldSince),
    );

    const contents = await editContents(change, ledger, { refrigerantId, grossLb });
    await correctReceipts(change, ledger, former, contents);
    if (place && !isSameLocation(await locate(change, place), ledger.state())) {
      await addTransfer(change, ledger, { place });
    }
    return ledger.state();
  },
);

const hasLines = (ledger: Ledger) => ledger.entries.some(entry => isLine(entry) && !entry.voided);

/** The latest receipt, and the entries after it. */
function sinceReceipt(ledger: Ledger): { receipt?: Entry; since: Entry[] } {
  const entries = liveEntries(ledger.entries);
  const index = entries.map(entry => entry.kind).lastIndexOf('acquire');
  return { receipt: entries[index], since: entries.slice(index + 1) };
}

/** Adds entries for what has changed since the receipt, and gives what was a slip in the receipt. */
async function editContents(
  change: Change,
  ledger: Ledger,
  { refrigerantId, grossLb }: Partial<Pick<CylinderInput, 'refrigerantId' | 'grossLb'>>,
): Promise<Partial<Entry>> {
  const state = ledger.state();
  const { since } = sinceReceipt(ledger);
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
  return mends;
}

/** A supplier's purchases are summed from receipts, so the stay's receipt takes an edited cost too. */
async function correctReceipts(
  change: Change,
  ledger: Ledger,
  former: Cylinder,
  contents: Partial<Entry>,
): Promise<void> {
  const { supplierId, costUsd } = ledger.cylinder;
  const purchase = {
    ...(supplierId !== former.supplierId && { supplierId }),
    ...(costUsd !== former.costUsd && { costUsd }),
  };
  // These are one entry, unless the cylinder has been to the reclaimer and back.
  const [arrival, { receipt }] = [arrivalOf(ledger), sinceReceipt(ledger)];
  for (const entry of new Set([arrival, receipt])) {
    const mends = { ...(entry === arrival && purchase), ...(entry === receipt && contents) };
    if (!entry || Object.keys(mends).length === 0) continue;
    await replaceEntry(change, ledger, {
      entry,
      mends,
      reason: t('journal.edited'),
      field: 'grossLb',
    });
  }
}
